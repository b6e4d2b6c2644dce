import * as z from 'zod';
import { idSchema } from './fields';
import { languageSchema, riderNameSchema } from './rider';

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
export const RESET_CODE_LIFETIME_MINUTES = 10;
export const RESET_CODE_MAX_ATTEMPTS = 5;
export const RESET_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const newPasswordSchema = z.string().min(8).max(128);
const existingPasswordSchema = z.string().min(1).max(128);

export const signUpSchema = z.object({
  name: riderNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  language: languageSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .length(RESET_CODE_LENGTH),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const accountDeletionSchema = z.object({ confirm: z.literal('DELETE') });

export const tokensSchema = z
  .object({ riderId: idSchema, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;
