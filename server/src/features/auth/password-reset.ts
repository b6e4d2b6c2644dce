import { randomInt } from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  RESET_CODE_MAX_ATTEMPTS,
  type PasswordReset,
  type Tokens,
} from '@kitesurf/domain/auth';
import { idSchema } from '@kitesurf/domain/fields';
import type { Language } from '@kitesurf/domain/rider';
import { addMinutes } from '@kitesurf/domain/time';
import * as z from 'zod';
import type { Context } from '../../context';
import { defineQueuedJob } from '../../job';
import { ApiError } from '../../platform/api-error';
import type { Mail } from '../../platform/mail';
import { findAccount } from './credentials';
import { computeKeyedHash } from './keyed-hash';
import { startLogin } from './logins';
import { hashNewPassword } from './passwords';
import { consumeAttempt, resetAttempts } from './throttle';

const RESET_MAILS: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: 'Your Kitesurf Community code',
    text: `Your password reset code is ${code}.\n\nIt works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this message.`,
  }),
  pt: (code) => ({
    subject: 'Seu código do Kitesurf Community',
    text: `Seu código para redefinir a senha é ${code}.\n\nEle vale uma vez, por ${RESET_CODE_LIFETIME_MINUTES} minutos. Se você não pediu, ignore esta mensagem.`,
  }),
};

// The job generates the code, so the queue never stores one and a retry never mails an expired one.
export const sendResetCodeJob = defineQueuedJob(
  'send-reset-code',
  z.object({ riderId: idSchema.nullable() }),
  async (context, { riderId }) => {
    const { db, clock, mail } = context;
    const rider = await db
      .selectFrom('riders')
      .select(['id', 'email', 'language'])
      .where('id', '=', riderId)
      .where('status', '!=', 'deleted')
      .executeTakeFirst();
    if (!rider) return;
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const reset = {
      codeHash: computeKeyedHash(context, rider.id, code),
      attemptCount: 0,
      expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES),
    };
    await db
      .insertInto('passwordResets')
      .values({ riderId: rider.id, ...reset })
      .onConflict((conflict) => conflict.column('riderId').doUpdateSet(reset))
      .execute();
    await mail.send({ to: rider.email, ...RESET_MAILS[rider.language](code) });
  },
);

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await consumeAttempt(context, 'resetMail', email);
  const account = await findAccount(context.db, email);
  // Enqueued for an unknown email too, so that timing reveals no account.
  await sendResetCodeJob.enqueue(context.db, { riderId: account?.id ?? null });
}

/** Ends every existing login and starts a new one. */
export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<Tokens> {
  const passwordHash = await hashNewPassword(password);
  const account = await findAccount(context.db, email);
  const riderId = await context.db.transaction().execute(async (db) => {
    const reset = await db
      .updateTable('passwordResets')
      .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
      .where('riderId', '=', account?.id ?? null)
      .where('attemptCount', '<', RESET_CODE_MAX_ATTEMPTS)
      .where('expiresAt', '>', context.clock.now())
      .returning(['riderId', 'codeHash'])
      .executeTakeFirst();
    // Returns instead of throwing, so that the failed attempt is committed.
    if (!reset || reset.codeHash !== computeKeyedHash(context, reset.riderId, code)) return null;
    await db.deleteFrom('passwordResets').where('riderId', '=', reset.riderId).execute();
    await db.updateTable('riders').set({ passwordHash }).where('id', '=', reset.riderId).execute();
    await db.deleteFrom('logins').where('riderId', '=', reset.riderId).execute();
    return reset.riderId;
  });
  if (!riderId) throw new ApiError('invalid_reset_code', 'code is incorrect, expired or used');
  await resetAttempts(context, 'password', email);
  return startLogin(context, { id: riderId, passwordHash });
}
