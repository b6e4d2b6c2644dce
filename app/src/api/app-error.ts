import { errorBodySchema, type ErrorBody, type ErrorCode } from '@kitesurf/domain/error';

type ClientErrorCode = 'network' | 'location_unavailable' | 'camera_denied';

/** A failure that has a translation. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode | ClientErrorCode,
    readonly details: NonNullable<ErrorBody['details']> = {},
  ) {
    super(code);
  }
}

/** A body that is not the API's own, such as a proxy's error page, counts as a network failure. */
export function parseErrorResponse(text: string): AppError {
  try {
    const { code, details } = errorBodySchema.parse(JSON.parse(text));
    return new AppError(code, details);
  } catch {
    return new AppError('network');
  }
}

export function hasErrorCode(error: unknown, ...codes: AppError['code'][]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
