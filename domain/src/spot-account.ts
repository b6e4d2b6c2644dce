import * as z from 'zod';
import { createTextSchema, idSchema } from './fields';
import { riderSummarySchema } from './rider';
import { timestampSchema } from './time';

export const spotAccountFieldsSchema = z.object({ text: createTextSchema(20, 2000) });

export const spotAccountSchema = spotAccountFieldsSchema
  .extend({ id: idSchema, author: riderSummarySchema, updatedAt: timestampSchema })
  .meta({ id: 'SpotAccount' });
export type SpotAccount = z.infer<typeof spotAccountSchema>;
