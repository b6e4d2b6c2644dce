import { addHours, addMinutes } from '@kitesurf/domain/time';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import * as z from 'zod';
import { iterateBatches, type PageOrder } from '../../db/pagination';
import { eb, pickColumns, type Db } from '../../db/sql';
import { defineQueuedJob, type Job } from '../../job';
import { MAX_PUSH_BATCH_SIZE, type PushOutcome, type PushSender } from '../../platform/push';
import { lockDueDeliveries } from './deliveries';

const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_LIFETIME_HOURS = 24;

/** Drops a dead token. After any other failure, the next sync delivers the notification. */
async function recordFailure(
  db: Db,
  key: { notificationId: string; loginId: string },
  outcome: PushOutcome,
): Promise<void> {
  if (outcome.status === 'unregistered') {
    await db.deleteFrom('pushTokens').where('loginId', '=', key.loginId).execute();
  } else {
    await db
      .updateTable('notificationDeliveries')
      .set({ channel: 'sync', ticketId: null })
      .where((row) => row.and(key))
      .execute();
  }
}

/** Returns the number of deliveries attempted. If the request fails, the rollback releases them. */
async function sendBatch(transaction: Db, push: PushSender, now: Date): Promise<number> {
  const deliveries = await lockDueDeliveries(
    transaction,
    now,
    sql`channel is null`,
    MAX_PUSH_BATCH_SIZE,
  );
  if (deliveries.length === 0) return 0;
  const outcomes = await push.send(
    deliveries.map(({ notification, token, staleAt }) => ({ ...notification, token, staleAt })),
  );
  for (const [index, { notification, loginId }] of deliveries.entries()) {
    const key = { notificationId: notification.id, loginId };
    const outcome = outcomes[index] ?? { status: 'failed' };
    if (outcome.status === 'accepted') {
      await transaction
        .updateTable('notificationDeliveries')
        .set({ channel: 'push', ticketId: outcome.ticketId, pushedAt: now })
        .where((row) => row.and(key))
        .execute();
    } else {
      await recordFailure(transaction, key, outcome);
    }
  }
  return deliveries.length;
}

/** The job queue retries a failed request with exponential backoff. */
export const sendPushesJob = defineQueuedJob(
  'send-pushes',
  z.object({}),
  async ({ db, push, clock }) => {
    if (!push) return;
    let attemptedCount: number;
    do {
      attemptedCount = await db
        .transaction()
        .execute((transaction) => sendBatch(transaction, push, clock.now()));
    } while (attemptedCount === MAX_PUSH_BATCH_SIZE);
  },
);

export const readPushReceiptsJob: Job = {
  name: 'read-push-receipts',
  schedule: '*/15 * * * *',
  async run({ db, push, clock }) {
    if (!push) return;
    const columns = {
      ...pickColumns('notificationDeliveries', ['notificationId', 'loginId']),
      ticketId: eb.ref('notificationDeliveries.ticketId').$notNull(),
    };
    const order: PageOrder = { key: columns.ticketId, id: columns.loginId, direction: 'asc' };
    const awaitingReceipt = db
      .selectFrom('notificationDeliveries')
      .select(jsonBuildObject(columns).as('item'))
      .where('ticketId', 'is not', null)
      .where('pushedAt', '<=', addMinutes(clock.now(), -RECEIPT_DELAY_MINUTES))
      .where('pushedAt', '>', addHours(clock.now(), -RECEIPT_LIFETIME_HOURS));
    for await (const deliveries of iterateBatches(awaitingReceipt, order)) {
      const outcomes = await push.readReceipts(deliveries.map((delivery) => delivery.ticketId));
      for (const { ticketId, ...key } of deliveries) {
        const outcome = outcomes.get(ticketId);
        if (outcome?.status === 'accepted') {
          await db
            .deleteFrom('notificationDeliveries')
            .where((row) => row.and(key))
            .execute();
        } else if (outcome) {
          await recordFailure(db, key, outcome);
        }
      }
    }
  },
};
