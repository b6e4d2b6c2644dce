import type { Credentials, SignUp, Tokens } from '@kitesurf/domain/auth';
import { sql } from 'kysely';
import type { Caller } from '../../access/viewer';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { startLogin } from './logins';
import { hashNewPassword, verifyPassword } from './passwords';
import { consumeAttempt, resetAttempts } from './throttle';

// A literal, to match the partial unique index on riders.email.
const IS_NOT_DELETED = sql<boolean>`status <> 'deleted'`;

interface Account {
  id: string;
  passwordHash: string;
}

export function findAccount(db: Db, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('riders')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where(IS_NOT_DELETED)
    .executeTakeFirst();
}

export async function signUp(context: Context, { password, ...profile }: SignUp): Promise<Tokens> {
  const now = context.clock.now();
  const account = await context.db
    .insertInto('riders')
    .values({
      ...profile,
      passwordHash: await hashNewPassword(password),
      createdAt: now,
      profileUpdatedAt: now,
    })
    .onConflict((conflict) => conflict.column('email').where(IS_NOT_DELETED).doNothing())
    .returning(['id', 'passwordHash'])
    .executeTakeFirstOrThrow(() => new ApiError('email_taken', 'email already has an account'));
  return startLogin(context, account);
}

async function matchCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<Account | undefined> {
  await consumeAttempt(context, 'password', email);
  const account = await findAccount(context.db, email);
  if (!(await verifyPassword(account?.passwordHash, password))) return undefined;
  await resetAttempts(context, 'password', email);
  return account;
}

export async function verifyCredentials(
  context: Context,
  credentials: Credentials,
): Promise<Account> {
  const account = await matchCredentials(context, credentials);
  if (!account) throw new ApiError('invalid_credentials', 'email or password is incorrect');
  return account;
}

/** Ends every login but the caller's. */
export async function changePassword(
  context: Context,
  caller: Caller,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const { email } = await context.db
    .selectFrom('riders')
    .select('email')
    .where('id', '=', caller.riderId)
    .executeTakeFirstOrThrow();
  if (!(await matchCredentials(context, { email, password: currentPassword }))) {
    throw new ApiError('wrong_password', 'currentPassword is incorrect');
  }
  const passwordHash = await hashNewPassword(newPassword);
  await context.db.transaction().execute(async (db) => {
    await db.deleteFrom('passwordResets').where('riderId', '=', caller.riderId).execute();
    await db.updateTable('riders').set({ passwordHash }).where('id', '=', caller.riderId).execute();
    await db
      .deleteFrom('logins')
      .where('riderId', '=', caller.riderId)
      .where('id', '!=', caller.loginId)
      .execute();
  });
}
