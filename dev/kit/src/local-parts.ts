import { randomBytes } from 'node:crypto';
import type { ServerParts } from '@kitesurf/server/context';
import { connectDatabase } from '@kitesurf/server/db/database';
import { createBundledSource } from '@kitesurf/server/features/forecast/bundled-source';
import { systemClock } from '@kitesurf/server/platform/clock';
import { createLogger } from '@kitesurf/server/platform/logger';
import { createDiskMediaStore } from '@kitesurf/server/platform/media-store';
import { Mailbox } from './fakes';

// New in each process. After a restart, clients renew their access tokens as usual.
const JWT_SECRET = randomBytes(32).toString('hex');

/** Server parts that need no settings and reach nothing but the database. */
export function createLocalParts(databaseUrl: string, mediaDirectory: string): ServerParts {
  return {
    ...connectDatabase(databaseUrl),
    logger: createLogger('error'),
    clock: systemClock,
    mail: new Mailbox(),
    media: createDiskMediaStore(mediaDirectory),
    forecast: createBundledSource(),
    push: null,
    settings: {
      publicUrl: 'http://localhost',
      appUrl: 'kitesurf://',
      jwtSecret: JWT_SECRET,
      contactEmail: 'contact@example.com',
      allowedOrigins: [],
      trustedProxies: [],
    },
  };
}
