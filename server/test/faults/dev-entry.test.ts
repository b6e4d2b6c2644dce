import { dropDatabase } from '@kitesurf/kit/databases';
import { CUMBUCO, signInRider } from '@kitesurf/kit/seed';
import { PROJECT_ROOT, ServerProcess } from '@kitesurf/kit/server-process';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { createDatabase } from './support';

test('the dev entry creates its database, seeds it once and stops on Ctrl-C', async () => {
  const DATABASE_URL = await createDatabase({ isEmpty: true });
  await dropDatabase(DATABASE_URL);
  await using server = await ServerProcess.start(
    { DATABASE_URL, APP_PORT: String(await getPort()) },
    'dev/server/src/main.ts',
  );
  const listSessions = async () =>
    (await signInRider(server.url, 'marina@example.com')).list(
      `/sessions?${new URLSearchParams({ ...CUMBUCO, scope: 'nearby' })}`,
    );
  const sessions = await listSessions();
  expect(await server.sendSignal('SIGINT')).toBe(0);

  await server.launch();
  const sessionsAfterRestart = await listSessions();
  expect(await server.sendSignal('SIGINT')).toBe(0);
  expect(sessions).not.toHaveLength(0);
  expect(sessionsAfterRestart).toEqual(sessions);
});

test('with PostgreSQL down, the dev entry says what to do', async () => {
  const { stderr } = await execa('npm', ['run', '--silent', 'dev'], {
    cwd: PROJECT_ROOT,
    env: { DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/none`, PORT: '0', APP_PORT: '0' },
    reject: false,
  });
  expect(stderr).toBe('PostgreSQL is not answering: start it, or set DATABASE_URL to its address.');
});
