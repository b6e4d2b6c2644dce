import { once } from 'node:events';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Resolves on SIGTERM or SIGINT. The process is ended if it has not exited by the timeout. */
export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  // npm forwards the terminal's Ctrl-C, so the signal can arrive twice.
  process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
