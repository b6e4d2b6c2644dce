const SHUTDOWN_TIMEOUT_MS = 20_000;
const PARENT_CHECK_INTERVAL_MS = 500;

/** npm passes SIGTERM only to its shell, and dash exits without passing it on. */
function watchNpmShell(onExit: () => void): void {
  if (!process.env.npm_lifecycle_event) return;
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) onExit();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

/** Resolves on SIGTERM or SIGINT. The process is ended if it has not exited by the timeout. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise<void>((resolve) => {
    // The listeners stay, because npm forwards the terminal's Ctrl-C, which then arrives twice.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    watchNpmShell(resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
