import { addAbortListener } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type { Context } from './context';
import { sendResetCodeJob } from './features/auth/password-reset';
import { notifyAbsentMembersJob } from './features/chat/jobs';
import { removeMediaFilesJob } from './features/media/files';
import { readPushReceiptsJob, sendPushesJob } from './features/notifications/push-jobs';
import { eraseRiderJob } from './features/privacy/deletion';
import { cleanUpJob } from './features/privacy/retention';
import { finishSessionsJob, watchSessionsJob } from './features/sessions/jobs';
import { sendWindAlertsJob } from './features/wind-alerts/jobs';
import type { Job } from './job';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const JOBS: Job[] = [
  cleanUpJob,
  eraseRiderJob,
  finishSessionsJob,
  notifyAbsentMembersJob,
  readPushReceiptsJob,
  removeMediaFilesJob,
  sendPushesJob,
  sendResetCodeJob,
  sendWindAlertsJob,
  watchSessionsJob,
];

export function getWorkerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    // Unbatched, a job's result is recorded without being awaited, and a failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
  };
}

// A tick is not retried for long, because the next one repeats its work.
const CRON_ITEMS = parseCronItems(
  JOBS.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { maxAttempts: 3, backfillPeriod: 0 } }]
      : [],
  ),
);

/** Runs jobs until `signal` aborts. The runner stops when it loses the database, so it is restarted. */
export async function runWorker(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      const runner = await run({
        ...getWorkerOptions(context),
        concurrency: CONCURRENCY,
        parsedCronItems: CRON_ITEMS,
      });
      const abortListener = addAbortListener(signal, () => void runner.stop());
      await runner.promise.finally(() => abortListener[Symbol.dispose]());
    } catch (error) {
      context.logger.error({ err: error }, 'job runner stopped');
      await delay(RESTART_DELAY_MS);
    }
  }
}
