/** A failure whose message tells the operator what to change. It is printed without a stack. */
export class OperatorError extends Error {}

const ADVICE_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: 'PostgreSQL is not answering: start it, or set DATABASE_URL to its address.',
  ENOTFOUND: 'The host in DATABASE_URL does not resolve: correct the address.',
  '28P01':
    'PostgreSQL refused the user or password: correct them in DATABASE_URL (postgres://user:password@host/database).',
  '28000':
    'PostgreSQL has no such role, or does not admit it: create one with "createuser --createdb NAME", or name another in DATABASE_URL.',
  '3D000': 'The database in DATABASE_URL does not exist: create it with "createdb NAME".',
  '42501':
    'The role in DATABASE_URL lacks a privilege: it must own the database, and needs CREATEDB for development and tests.',
};

function findAdvice(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is taken: stop the program that uses it, or choose another port.`;
  }
  // pg reports a missing password from its SASL code, without an error code.
  return ADVICE_BY_ERROR_CODE[error.message.startsWith('SASL') ? '28P01' : code];
}

export function exitWithError(error: unknown): never {
  console.error(findAdvice(error) ?? error);
  process.exit(1);
}
