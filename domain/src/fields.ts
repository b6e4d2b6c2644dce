import * as z from 'zod';

// PostgreSQL prints UUIDs in lower case, and ids are compared as strings in TypeScript.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const cityIdSchema = z.int32().positive();

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorable, 'Must be valid Unicode without NUL characters');
}

/** Accepts `schema` in a query string, where numbers arrive as text. Blank text is not 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const searchTextSchema = createTextSchema(0, 80).optional();

/** Names a custom refinement, so that forms can translate its failure. */
export type ValidationRule =
  'rangeOrder' | 'dateOrder' | 'tripTooLong' | 'phoneNumber' | 'website' | 'number' | 'price';

export function describeRule(
  rule: ValidationRule,
  message: string,
  field?: string,
): { message: string; path: string[]; params: { rule: ValidationRule } } {
  return { message, path: field ? [field] : [], params: { rule } };
}
