import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { selectForecastSource } from './features/forecast/select-source';
import { systemClock } from './platform/clock';
import { createExpoPushSender } from './platform/expo-push';
import { createLogger } from './platform/logger';
import { createSmtpSender } from './platform/mail';
import { createDiskMediaStore } from './platform/media-store';
import { exitWithError } from './platform/operator-error';
import { waitForShutdownSignal } from './platform/shutdown';
import { createServer } from './server';
import { extractMailAddress, readSettings, settingsSchema } from './settings';
import { runWorker } from './worker';

async function runServer(): Promise<void> {
  const settings = readSettings(settingsSchema);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(database);

  const { api, context } = await createServer({
    ...database,
    logger,
    clock: systemClock,
    mail: createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    media: createDiskMediaStore(settings.MEDIA_DIR),
    forecast: selectForecastSource(settings, database.db, logger),
    push:
      settings.PUSH_DELIVERY === 'expo' ? createExpoPushSender(settings.EXPO_ACCESS_TOKEN) : null,
    settings: {
      publicUrl: settings.PUBLIC_URL,
      appUrl: settings.APP_URL,
      jwtSecret: settings.JWT_SECRET,
      contactEmail: settings.CONTACT_EMAIL ?? extractMailAddress(settings.MAIL_FROM),
      allowedOrigins: [],
      trustedProxies: settings.TRUSTED_PROXIES,
    },
  });
  const workerShutdown = new AbortController();
  const worker = runWorker(context, workerShutdown.signal);
  const shutdownSignal = waitForShutdownSignal();
  await api.listen({ host: settings.HOST, port: settings.PORT });

  await shutdownSignal;
  logger.info('stopping');
  workerShutdown.abort();
  await Promise.all([api.close(), worker]);
  await database.pool.end();
}

await runServer().catch(exitWithError);
