import type { NewFlag } from '@kitesurf/domain/flag';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import { acquireLock, type Db } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import { notifyModerators } from '../notifications/queue';

/** A rider flags a target once. A repeat changes nothing. */
export function addFlag(db: Db, caller: Caller, flag: NewFlag): Promise<void> {
  const { targetType, targetId } = flag;
  const reporterId = caller.riderId;
  return db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `flag:${reporterId}:${targetId}`);
    const existing = await transaction
      .selectFrom('flags')
      .select('id')
      .where((row) => row.and({ targetId, targetType, reporterId }))
      .executeTakeFirst();
    if (existing) return;

    await requireVisible(transaction, caller, targetType, targetId);
    const content = await transaction
      .selectFrom('contentItems')
      .select(['authorId', 'text', 'mediaIds'])
      .where('type', '=', targetType)
      .where('id', '=', targetId)
      .executeTakeFirst();
    const copy = requireFound(content, targetType);
    if (copy.authorId === reporterId) {
      throw new ApiError('self_target', "targetId is the caller's own content");
    }

    const { id } = await transaction
      .insertInto('flags')
      .values({ ...flag, reporterId, createdAt: caller.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('flagCopies')
      .values({ ...copy, flagId: id })
      .execute();
    await notifyModerators(transaction, caller.now);
  });
}
