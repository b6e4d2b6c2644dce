import { once } from 'node:events';

import { createServer as createTcpServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '@kitesurf/kit/databases';
import { runExpo } from '@kitesurf/kit/expo-cli';
import { Mailbox } from '@kitesurf/kit/fakes';
import { createLocalParts } from '@kitesurf/kit/local-parts';
import { PASSWORD } from '@kitesurf/kit/seed';
import { migrateDatabase } from '@kitesurf/server/db/migrate';
import { selectForecastSource } from '@kitesurf/server/features/forecast/select-source';
import { exitWithError } from '@kitesurf/server/platform/operator-error';
import { waitForShutdownSignal } from '@kitesurf/server/platform/shutdown';
import { createServer } from '@kitesurf/server/server';
import { forecastSettingsSchema, portSchema, readSettings } from '@kitesurf/server/settings';
import { runWorker } from '@kitesurf/server/worker';
import type { ResultPromise } from 'execa';

import * as z from 'zod';
import { DEMO_RIDERS } from './demo/riders';
import { seedDemo } from './demo/seed-demo';
import { registerDevRoutes } from './dev-routes';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));

const devSettingsSchema = forecastSettingsSchema.extend({
  FORECAST_SOURCE: forecastSettingsSchema.shape.FORECAST_SOURCE.default('bundled'),
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
  LAN_ADDRESS: z.hostname().default(findLanAddress),
});

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function requireFreePort(port: number): Promise<void> {
  const probe = createTcpServer().listen(port, '127.0.0.1');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

function startBundler(servesPhone: boolean, port: number, apiUrl: string): ResultPromise {
  const args = ['start', '--port', String(port)];
  const env = { EXPO_PUBLIC_API_URL: apiUrl };
  return servesPhone
    ? runExpo([...args, '--dev-client'], {
        cwd: new URL('../../phone', import.meta.url),
        env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname },
        stdio: 'inherit',
        reject: false,
      })
    : runExpo([...args, '--web', '--localhost'], {
        cwd: new URL('../../browser', import.meta.url),
        env: { ...env, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
        stdio: ['ignore', 'inherit', 'inherit'],
        reject: false,
      });
}

async function runDevServer(): Promise<void> {
  const servesPhone = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values
    .phone;
  const databaseUrl = getDevDatabaseUrl();
  const settings = readSettings(devSettingsSchema);
  await requireFreePort(settings.PORT);
  await requireFreePort(settings.APP_PORT);
  await createDatabaseIfMissing(databaseUrl);

  console.log('Preparing the database…');
  const parts = createLocalParts(databaseUrl, MEDIA_DIRECTORY);
  await migrateDatabase(parts);

  const publicUrl = `http://${servesPhone ? settings.LAN_ADDRESS : 'localhost'}:${settings.PORT}`;
  const browserUrl = `http://localhost:${settings.APP_PORT}`;
  const browserSettings = {
    appUrl: `${browserUrl}/`,
    allowedOrigins: [browserUrl, `http://127.0.0.1:${settings.APP_PORT}`],
  };
  const mailbox = new Mailbox((mail) => console.log(`\nMail to ${mail.to}: ${mail.text}\n`));
  const server = await createServer({
    ...parts,
    mail: mailbox,
    forecast: selectForecastSource(settings, parts.db, parts.logger),
    settings: { ...parts.settings, publicUrl, ...(!servesPhone && browserSettings) },
  });
  registerDevRoutes(server, mailbox);
  await seedDemo(server.context);
  await server.api.listen({ host: servesPhone ? '0.0.0.0' : 'localhost', port: settings.PORT });
  const workerShutdown = new AbortController();
  const worker = runWorker(server.context, workerShutdown.signal);

  const signIns = Object.values(DEMO_RIDERS).map(
    ({ email, description }) => `    ${email.padEnd(24)}${description}`,
  );
  console.log(
    `\n  App: ${servesPhone ? 'open your development build' : browserUrl}\n  API: ${publicUrl}\n`,
  );
  console.log(`  Demo sign-ins, all with the password ${PASSWORD}\n${signIns.join('\n')}\n`);

  const bundler = startBundler(servesPhone, settings.APP_PORT, publicUrl);
  await Promise.race([waitForShutdownSignal(), bundler]);
  process.exitCode = bundler.exitCode ?? 0;
  bundler.kill();
  workerShutdown.abort();
  await Promise.all([bundler, server.api.close(), worker]);
  await parts.pool.end();
}

await runDevServer().catch(exitWithError);
