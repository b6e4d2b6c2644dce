import { forecastSourceNameSchema } from '@kitesurf/domain/forecast';
import addressParser from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { OperatorError } from './platform/operator-error';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const forecastSettingsSchema = z.object({
  FORECAST_SOURCE: forecastSourceNameSchema,
  OPEN_METEO_URL: httpUrlSchema.optional(),
  OPEN_METEO_API_KEY: z.string().optional(),
});
export type ForecastSettings = z.infer<typeof forecastSettingsSchema>;

/** `Name <address>` or a bare address. */
export function extractMailAddress(mailbox: string): string {
  return addressParser(mailbox, { flatten: true })[0]?.address ?? '';
}

const mailAddressSchema = z.email({ pattern: z.regexes.html5Email });

export const portSchema = z.coerce.number().int().min(0).max(65_535);

export const settingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  ...forecastSettingsSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z
    .string()
    .refine(
      (mailbox) => mailAddressSchema.safeParse(extractMailAddress(mailbox)).success,
      'must contain a mail address',
    ),
  MEDIA_DIR: z.string(),
  CONTACT_EMAIL: mailAddressSchema.optional(),
  APP_URL: z.string().endsWith('/').default('kitesurf://'),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address or CIDR range',
        ),
      ),
    ),
  PUSH_DELIVERY: z.enum(['sync', 'expo']).default('sync'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Reports every missing or invalid setting at once. An empty value counts as missing. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment = process.env,
): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path: [name], message }) =>
      `  ${String(name)}: ${String(name) in values ? message : 'missing'}`,
  );
  throw new OperatorError(`These settings are missing or invalid:\n${problems.join('\n')}`);
}
