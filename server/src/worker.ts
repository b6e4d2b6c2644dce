import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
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
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
  };
}

export function startWorker(context: Context): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    // A tick is not retried for long, because the next one repeats its work.
    schedule
      ? [{ task: name, match: schedule, options: { maxAttempts: 3, backfillPeriod: 0 } }]
      : [],
  );
  return run({
    ...getWorkerOptions(context),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
