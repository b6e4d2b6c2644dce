import { sql, type RawBuilder } from 'kysely';
import type * as z from 'zod';
import type { Context } from './context';
import type { Db, Operand } from './db/sql';

/** Must be idempotent: a failed or interrupted job runs again. */
export interface Job {
  name: string;
  /** A cron expression in UTC. Each tick runs on one instance. */
  schedule?: string;
  run(context: Context, payload?: unknown): Promise<void>;
}

interface QueuedJob<Payload> extends Job {
  /** Pass the transaction that causes the job, so that both commit or neither does. */
  enqueue(transaction: Db, payload: Payload): Promise<void>;
  /** The same as an expression, for use inside a statement. */
  buildEnqueueCall(payload: Operand<Payload>, delaySeconds: number): RawBuilder<unknown>;
}

export function defineQueuedJob<Payload extends object>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): QueuedJob<Payload> {
  function buildEnqueueCall(payload: Operand<Payload>, delaySeconds: number): RawBuilder<unknown> {
    const runAt = sql`now() + make_interval(secs => ${delaySeconds})`;
    return sql`graphile_worker.add_job(${name}, ${payload}::json, run_at => ${runAt})`;
  }
  return {
    name,
    run: (context, payload) => run(context, payloadSchema.parse(payload)),
    buildEnqueueCall,
    async enqueue(transaction, payload) {
      await sql`select ${buildEnqueueCall(payload, 0)}`.execute(transaction);
    },
  };
}
