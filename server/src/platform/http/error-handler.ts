import { ERROR_STATUSES, type ErrorBody } from '@kitesurf/domain/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';

const MAX_REPORTED_ISSUES = 20;
const DATA_EXCEPTION_PATTERN = /^22\w{3}$/;
const FOREIGN_KEY_VIOLATION = '23503';
// Connection exceptions, deadlock, too many connections, shutdown and socket errors.
const TRANSIENT_CODE_PATTERN = /^(08|40P01|53300|57P|ECONN)/;

function describeError(error: FastifyError): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => [issue.instancePath.slice(1) || 'body', issue.message ?? 'Invalid'] as const);
    return {
      code: 'invalid_input',
      message: issues.map((issue) => issue.join(': ')).join('; '),
      details: Object.fromEntries(issues),
    };
  }
  if (error.statusCode === 416) return { code: 'invalid_range', message: error.message };
  if (error.statusCode === 413) return { code: 'body_too_large', message: error.message };
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'invalid_input', message: error.message };
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return { code: 'invalid_input', message: 'The cursor or another value is malformed' };
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return { code: 'not_found', message: 'An id in the request refers to no row' };
  }
  if (TRANSIENT_CODE_PATTERN.test(error.code)) {
    return { code: 'unavailable', message: 'The database is unavailable; retry later' };
  }
  return { code: 'internal', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error);
  const status = ERROR_STATUSES[body.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (body.details?.retryAfterSeconds) reply.header('retry-after', body.details.retryAfterSeconds);
  reply.code(status).type('application/json').send(body);
}
