import { createTemporaryDatabase, dropDatabase } from '@kitesurf/kit/databases';
import { PROJECT_ROOT, ServerProcess } from '@kitesurf/kit/server-process';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';

export async function createDatabase({ isEmpty = false } = {}) {
  const databaseUrl = await createTemporaryDatabase(
    isEmpty ? undefined : process.env.TEMPLATE_DATABASE_URL,
  );
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function startServer(settings = {}) {
  const server = await ServerProcess.start({
    ...settings,
    DATABASE_URL: settings.DATABASE_URL ?? (await createDatabase()),
  });
  onTestFinished(() => server.stop());
  return server;
}

export async function runAdmin(databaseUrl, ...args) {
  return (
    await execa('npm', ['run', '--silent', 'admin', '--', ...args], {
      cwd: PROJECT_ROOT,
      env: { DATABASE_URL: databaseUrl },
    })
  ).stdout;
}
