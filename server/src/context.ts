import type { Logger } from 'pino';
import type { Authenticator } from './access/authenticator';
import type { Database } from './db/database';
import type { Clock } from './platform/clock';
import type { ForecastSource } from './platform/forecast-source';
import type { NetworkSettings } from './platform/http/create-api';
import type { MailSender } from './platform/mail';
import type { MediaStore } from './platform/media-store';
import type { PushSender } from './platform/push';

interface ServerSettings extends NetworkSettings {
  publicUrl: string;
  /** The prefix of links that open the app, ending in a slash. */
  appUrl: string;
  jwtSecret: string;
  contactEmail: string;
}

/** What an entry point hands to `createServer`. */
export interface ServerParts extends Database {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  mail: MailSender;
  media: MediaStore;
  forecast: ForecastSource;
  /** Null when notifications are delivered only on sync. */
  push: PushSender | null;
}

export interface Context extends ServerParts {
  authenticator: Authenticator;
}
