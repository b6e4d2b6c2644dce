import type { ErrorBody, ErrorCode } from '@kitesurf/domain/error';

/** A refusal that the client can act on. Any other error is reported as `internal`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
  }
}

/** Missing and invisible rows give the same error, so a response never reveals which it was. */
export function requireFound<Row>(row: Row | null | undefined, entityName: string): Row {
  if (row === null || row === undefined) throw new ApiError('not_found', `${entityName} not found`);
  return row;
}
