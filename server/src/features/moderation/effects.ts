import type { ModerationTargetType } from '@kitesurf/domain/moderation';
import { placeFieldsSchema } from '@kitesurf/domain/place';
import { spotFieldsSchema, type ApprovalStatus } from '@kitesurf/domain/spot';
import { CONTENT_TABLES } from '../../access/entities';
import { selectNearestCityId } from '../../db/geo';
import type { Db, Row } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { cancelFutureSessions } from '../sessions/hosting';
import { locateSpot } from '../spots/commands';
import { eraseSelfie } from '../verification/requests';
import { SUBMISSION_TABLES } from './submissions';

export type Decision = Pick<
  Row<'moderationActions'>,
  'action' | 'targetType' | 'targetId' | 'subjectId' | 'reason'
>;
type Direction = 'apply' | 'revert';

// Each effect is a conditional update that reports whether the target was in the expected state.

function orientTransition<State>(
  direction: Direction,
  before: State,
  after: State,
): { from: State; to: State } {
  return direction === 'apply' ? { from: before, to: after } : { from: after, to: before };
}

function isSubmission(type: ModerationTargetType): type is keyof typeof SUBMISSION_TABLES {
  return type in SUBMISSION_TABLES;
}

async function changeSubmission(
  db: Db,
  type: keyof typeof SUBMISSION_TABLES,
  { action, targetId }: Decision,
  direction: Direction,
): Promise<boolean> {
  const { from, to } = orientTransition<ApprovalStatus>(
    direction,
    action === 'hide' ? 'approved' : 'pending',
    action === 'approve' ? 'approved' : 'hidden',
  );
  const { numUpdatedRows } = await db
    .updateTable(SUBMISSION_TABLES[type])
    .set({ status: to })
    .where('id', '=', targetId)
    .where('status', '=', from)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function changeVerification(
  db: Db,
  { action, targetId, subjectId, reason }: Decision,
  direction: Direction,
): Promise<boolean> {
  // The rider first, as a profile edit does, so that the two cannot deadlock.
  await db.selectFrom('riders').select('id').where('id', '=', subjectId).forNoKeyUpdate().execute();
  const { from, to } = orientTransition<Row<'verificationRequests'>['status']>(
    direction,
    'pending',
    action === 'approve' ? 'approved' : 'rejected',
  );
  const request = await db
    .updateTable('verificationRequests')
    .set({ status: to, rejectionReason: to === 'rejected' ? reason : null })
    .where('id', '=', targetId)
    .where('status', '=', from)
    .returning('riderId')
    .executeTakeFirst();
  if (!request) return false;
  await db
    .updateTable('riders')
    .set({ verified: to === 'approved' })
    .where('id', '=', request.riderId)
    .execute();
  await eraseSelfie(db, request.riderId);
  return true;
}

async function changeSuspension(
  db: Db,
  { subjectId, reason }: Decision,
  direction: Direction,
  now: Date,
): Promise<boolean> {
  const { from, to } = orientTransition<'active' | 'suspended'>(direction, 'active', 'suspended');
  const rider = await db
    .updateTable('riders')
    .set({ status: to, suspensionReason: to === 'suspended' ? reason : null })
    .where('id', '=', subjectId)
    .where('status', '=', from)
    .returning(['id', 'role'])
    .executeTakeFirst();
  if (rider && to === 'suspended') {
    if (rider.role === 'moderator') {
      throw new ApiError('forbidden', 'A moderator cannot be suspended');
    }
    await cancelFutureSessions(db, { hostId: rider.id }, now);
  }
  return rider !== undefined;
}

/** Applies or reverts any decision but an edit. Returns whether that changed the target. */
export async function runEffect(
  db: Db,
  decision: Decision,
  direction: Direction,
  now: Date,
): Promise<boolean> {
  const { action, targetType, targetId } = decision;
  if (action === 'dismiss') return false;
  if (action === 'suspend') return changeSuspension(db, decision, direction, now);
  if (targetType === 'verification') return changeVerification(db, decision, direction);
  if (targetType === 'spot' && action === 'hide' && direction === 'apply') {
    await cancelFutureSessions(db, { spotId: targetId }, now);
  }
  if (isSubmission(targetType)) return changeSubmission(db, targetType, decision, direction);
  if (targetType === 'rider') {
    throw new ApiError('invalid_input', 'A rider can be suspended but not hidden');
  }
  const { from, to } = orientTransition(direction, false, true);
  const { numUpdatedRows } = await db
    .updateTable(CONTENT_TABLES[targetType])
    .set({ hidden: to })
    .where('id', '=', targetId)
    .where('hidden', '=', from)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A photo that has since been erased becomes no photo. */
export async function writeFields(
  db: Db,
  { targetType, targetId }: Pick<Decision, 'targetType' | 'targetId'>,
  values: unknown,
): Promise<void> {
  const media = db.selectFrom('media').select('id');
  if (targetType === 'spot') {
    const fields = spotFieldsSchema.parse(values);
    await db
      .updateTable('spots')
      .set({ ...fields, ...locateSpot(fields), photoId: media.where('id', '=', fields.photoId) })
      .where('id', '=', targetId)
      .execute();
  } else {
    const fields = placeFieldsSchema.parse(values);
    await db
      .updateTable('places')
      .set({
        ...fields,
        cityId: selectNearestCityId(fields),
        photoId: media.where('id', '=', fields.photoId),
      })
      .where('id', '=', targetId)
      .execute();
  }
}
