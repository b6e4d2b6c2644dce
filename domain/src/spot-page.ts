import * as z from 'zod';
import { conditionReportSchema } from './condition-report';
import { riderSummarySchema } from './rider';
import { sessionSummarySchema } from './session';
import { followSchema, spotSchema } from './spot';
import { spotAccountSchema } from './spot-account';

/** How many rows of each list the page embeds. Each list also has a paged route. */
export const SPOT_PAGE_LIMITS = {
  conditionReports: 20,
  checkIns: 20,
  sessions: 5,
  spotAccounts: 3,
} as const;

export const spotPageSchema = z
  .object({
    spot: spotSchema,
    follow: followSchema.nullable(),
    isCheckedIn: z.boolean(),
    checkInCount: z.int(),
    checkedInRiders: z.array(riderSummarySchema),
    conditionReports: z.array(conditionReportSchema),
    sessions: z.array(sessionSummarySchema),
    spotAccounts: z.array(spotAccountSchema),
    ownAccountText: z.string().nullable(),
  })
  .meta({ id: 'SpotPage' });
export type SpotPage = z.infer<typeof spotPageSchema>;
