import { emailSchema } from '@kitesurf/domain/auth';
import type { Db, Row } from '../db/sql';
import { OperatorError } from '../platform/operator-error';

export async function updateRiderByEmail(
  db: Db,
  email: string,
  changes: Partial<Pick<Row<'riders'>, 'role' | 'plusExpiresAt'>>,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('riders')
    .set(changes)
    .where('email', '=', emailSchema.safeParse(email).data ?? '')
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new OperatorError(`No rider has the email ${email}. They must sign up first.`);
  }
}
