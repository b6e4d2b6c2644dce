import * as z from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  password_too_common: 400,
  invalid_reset_code: 400,
  wrong_password: 400,
  invalid_media: 400,
  start_in_past: 400,
  start_too_far: 400,
  self_target: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  plus_required: 403,
  suspended: 403,
  not_found: 404,
  invitee_unavailable: 404,
  email_taken: 409,
  invitee_needs_plus: 409,
  conflict: 409,
  session_closed: 409,
  host_cannot_leave: 409,
  spot_pending: 409,
  under_review: 409,
  highlight_limit: 409,
  trip_item_limit: 409,
  already_verified: 409,
  already_decided: 409,
  cannot_undo: 409,
  report_too_soon: 409,
  body_too_large: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  video_too_long: 413,
  unsupported_media: 415,
  invalid_range: 416,
  check_in_too_far: 422,
  check_in_outside_window: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  forecast_unavailable: 503,
  storage_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
