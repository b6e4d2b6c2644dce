import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  connection: pg.ClientConfig;
  logger: Logger;
  signal: AbortSignal;
  channels: Record<string, (payload: string) => void>;
  /** Events sent while disconnected are lost, so this must recover from the tables. */
  onConnected: () => void;
}

/** Holds a LISTEN connection open, reconnecting until `signal` aborts. */
export async function listenForEvents({
  connection,
  logger,
  signal,
  channels,
  onConnected,
}: ListenerOptions): Promise<void> {
  while (!signal.aborted) {
    const client = new pg.Client(connection);
    client.on('error', () => undefined);
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload));
    try {
      await client.connect();
      await client.query(
        Object.keys(channels)
          .map((channel) => `listen ${channel}`)
          .join(';'),
      );
      onConnected();
      await once(client, 'end', { signal });
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') return;
      logger.warn({ err: error }, 'LISTEN connection lost');
    } finally {
      await client.end();
    }
    await delay(RECONNECT_DELAY_MS);
  }
}
