import { describeRule, type ValidationRule } from '@kitesurf/domain/fields';
import { parseDecimal, parsePriceCentavos } from '@kitesurf/domain/typed-number';
import * as z from 'zod';
import { formatNumber } from '../i18n/format';

// These adapt a domain schema to what a control holds. Blank text becomes null.

function acceptParsedText<Value>(
  schema: z.ZodType<Value>,
  parse: (text: string) => unknown,
  rule: ValidationRule,
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parse(text) !== null,
      describeRule(rule, `Must be a valid ${rule}`),
    )
    .transform((text) => (text === '' ? null : parse(text)))
    .pipe(schema);
}

export function acceptTypedNumber<Value>(schema: z.ZodType<Value>): z.ZodType<Value, string> {
  return acceptParsedText(schema, parseDecimal, 'number');
}

/** An amount out of range is reported as an invalid price, because the bounds are in centavos. */
export function acceptTypedPrice<Value>(schema: z.ZodType<Value>): z.ZodType<Value, string> {
  return acceptParsedText(
    schema,
    (text) => schema.safeParse(parsePriceCentavos(text)).data ?? null,
    'price',
  );
}

export function acceptOptionalText<Value>(schema: z.ZodType<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(schema);
}

/** For a picker that starts with nothing chosen. */
export function requireChoice<Value>(schema: z.ZodType<Value>): z.ZodType<Value, Value | null> {
  return z.transform((choice: Value | null): unknown => choice).pipe(schema);
}

export function toNumberText(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value, 2) : '';
}
