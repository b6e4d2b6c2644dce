import * as z from 'zod';
import { idSchema } from './fields';

export const PLUS_PLANS = ['monthly', 'yearly'] as const;
export type PlusPlan = (typeof PLUS_PLANS)[number];

export function hasPlus(plusExpiresAt: Date | string | null, now: Date): boolean {
  return plusExpiresAt !== null && new Date(plusExpiresAt) > now;
}

export const verificationRequestSchema = z.object({ selfieId: idSchema });

export const verificationSchema = z
  .object({
    status: z.enum(['none', 'pending', 'approved', 'rejected']),
    selfieId: idSchema.nullable(),
    rejectionReason: z.string().nullable(),
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;
