import type { FlagDecision, Review } from '@kitesurf/domain/moderation';
import type { PlaceFields } from '@kitesurf/domain/place';
import type { SpotFields } from '@kitesurf/domain/spot';
import type { Caller } from '../../access/viewer';
import { FLAG_EXEMPT_TYPES } from '../../access/visibility';
import { acquireLock, type Db } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import { claimMedia } from '../media/claim-media';
import { queueNotifications } from '../notifications/queue';
import { runEffect, writeFields, type Decision } from './effects';
import { getEditable } from './submissions';

/** What must still be undecided: the target's open flags, or the target's own state. */
type Basis = 'flags' | 'target';

/** Decisions on one target run in turn, so the second of two moderators sees the first's result. */
function runOnTarget(
  db: Db,
  targetId: string,
  decide: (transaction: Db) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `moderation:${targetId}`);
    await decide(transaction);
  });
}

async function notifySubject(
  db: Db,
  decision: Decision,
  isUndone: boolean,
  now: Date,
): Promise<void> {
  const { action, targetType, targetId, subjectId, reason } = decision;
  // After a dismissal the author is not told that anyone flagged them.
  if (!subjectId || action === 'dismiss') return;
  const spotId =
    targetType === 'spot' && (action === 'approve' || action === 'edit') ? targetId : undefined;
  await queueNotifications(db, now, [
    {
      riderId: subjectId,
      kind: 'moderationDecision',
      spotId,
      details: { action, targetType, reason, isUndone },
    },
  ]);
}

async function logDecision(
  db: Db,
  { riderId, now }: Caller,
  entry: Decision & { changedTarget: boolean; previousFields?: object },
): Promise<string> {
  const { id } = await db
    .insertInto('moderationActions')
    .values({ ...entry, moderatorId: riderId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (entry.changedTarget) await notifySubject(db, entry, false, now);
  return id;
}

async function findSubjectId(
  db: Db,
  { targetType, targetId }: FlagDecision | Review,
  basis: Basis,
): Promise<string | null> {
  let query;
  if (basis === 'flags') {
    // From the copy, because the flagged content may no longer exist.
    query = db
      .selectFrom('flags')
      .leftJoin('flagCopies', 'flagId', 'id')
      .select('authorId as subjectId')
      .where((flag) => flag.and({ targetType, targetId }))
      .orderBy('authorId');
  } else if (targetType === 'verification') {
    query = db
      .selectFrom('verificationRequests')
      .select('riderId as subjectId')
      .where('id', '=', targetId);
  } else if (targetType === 'correction') {
    query = db
      .selectFrom('spotCorrections')
      .select('createdBy as subjectId')
      .where('id', '=', targetId);
  } else {
    query = db
      .selectFrom('contentItems')
      .select('authorId as subjectId')
      .where('type', '=', targetType)
      .where('id', '=', targetId);
  }
  return requireFound(await query.executeTakeFirst(), targetType).subjectId;
}

async function applyDecision(
  transaction: Db,
  caller: Caller,
  decision: Decision,
  basis: Basis,
): Promise<void> {
  const { action, targetType, targetId } = decision;
  const changedTarget = await runEffect(transaction, decision, 'apply', caller.now);
  if (basis === 'target' && !changedTarget) {
    throw new ApiError('already_decided', 'The target is already decided');
  }
  const actionId = await logDecision(transaction, caller, { ...decision, changedTarget });
  if (basis === 'target' && action !== 'hide') return;

  const { numUpdatedRows } = await transaction
    .updateTable('flags')
    .set({
      status: action === 'dismiss' ? 'dismissed' : 'actioned',
      actionId,
      closedAt: caller.now,
    })
    .where((flag) => flag.and({ targetType, targetId, status: 'open' }))
    .executeTakeFirst();
  if (basis === 'flags' && numUpdatedRows === 0n) {
    throw new ApiError('already_decided', 'The target has no open flags');
  }
}

export function makeDecision(
  db: Db,
  caller: Caller,
  request: FlagDecision | Review,
  basis: Basis,
): Promise<void> {
  return runOnTarget(db, request.targetId, async (transaction) => {
    const decision = {
      reason: '',
      ...request,
      subjectId: await findSubjectId(transaction, request, basis),
    };
    if (
      basis !== 'flags' ||
      request.action !== 'suspend' ||
      FLAG_EXEMPT_TYPES.includes(request.targetType)
    ) {
      await applyDecision(transaction, caller, decision, basis);
      return;
    }
    // The content is hidden too, or it would return once its flags no longer counted.
    await applyDecision(transaction, caller, { ...decision, action: 'hide' }, basis);
    if (await runEffect(transaction, decision, 'apply', caller.now)) {
      await logDecision(transaction, caller, { ...decision, changedTarget: true });
    }
  });
}

export function editSubmission(
  db: Db,
  caller: Caller,
  target: { targetType: 'spot' | 'place'; targetId: string },
  { reason, ...fields }: (SpotFields | PlaceFields) & { reason: string },
): Promise<void> {
  const { targetType, targetId } = target;
  return runOnTarget(db, targetId, async (transaction) => {
    const { item, createdBy } = await getEditable(transaction, targetType, targetId);
    await claimMedia(transaction, {
      riderId: caller.riderId,
      mediaIds: [fields.photoId],
      contentType: targetType,
      contentId: targetId,
    });
    await writeFields(transaction, target, fields);
    await logDecision(transaction, caller, {
      ...target,
      subjectId: createdBy,
      previousFields: item,
      action: 'edit',
      reason,
      changedTarget: true,
    });
  });
}

/** Only the latest standing decision on a target can be undone. */
export async function undoDecision(
  db: Db,
  { riderId, now }: Caller,
  actionId: string,
): Promise<void> {
  const entry = requireFound(
    await db
      .selectFrom('moderationActions')
      .selectAll()
      .where('id', '=', actionId)
      .executeTakeFirst(),
    'action',
  );
  await runOnTarget(db, entry.targetId, async (transaction) => {
    const latest = await transaction
      .selectFrom('moderationActions')
      .select('id')
      .where('targetId', '=', entry.targetId)
      .where('undoneAt', 'is', null)
      .orderBy('sequence', 'desc')
      .executeTakeFirst();
    if (latest?.id !== actionId) {
      throw new ApiError('cannot_undo', 'The action is undone or superseded');
    }

    if (entry.action === 'edit') {
      await writeFields(transaction, entry, entry.previousFields);
    } else if (entry.changedTarget && !(await runEffect(transaction, entry, 'revert', now))) {
      throw new ApiError('cannot_undo', 'The target has changed since the action');
    }
    await transaction
      .updateTable('flags')
      .set({ status: 'open', actionId: null, closedAt: null })
      .where('actionId', '=', actionId)
      .execute();
    await transaction
      .updateTable('moderationActions')
      .set({ undoneAt: now, undoneBy: riderId })
      .where('id', '=', actionId)
      .execute();
    if (entry.changedTarget) await notifySubject(transaction, entry, true, now);
  });
}
