import type { Socket } from 'node:net';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@kitesurf/domain/chat';
import type { WebSocket } from '@fastify/websocket';
import type { Context } from '../../context';
import { getConnectionConfig } from '../../db/database';
import { listenForEvents } from '../../platform/listener';
import { Connection } from './connection';
import { handleFrame, type ChatServices } from './frames';
import type { Hub } from './hub';
import type { StoredMessage } from './room-queries';

const MAX_FRAMES_PER_HEARTBEAT = 500;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Runs a socket until it closes. A socket that floods, goes silent or has no valid token is dropped. */
export function serveSocket(services: ChatServices, webSocket: WebSocket, tcpSocket: Socket): void {
  const { context, hub } = services;
  const connection = new Connection(webSocket, tcpSocket);
  let frameCount = 0;

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > 2 * MAX_FRAMES_PER_HEARTBEAT) webSocket.terminate();
    else if (frameCount > MAX_FRAMES_PER_HEARTBEAT) connection.close(CLOSE_CODES.rateLimited);
  }

  const heartbeat = setInterval(() => {
    const hasValidToken =
      connection.caller !== null && connection.caller.tokenExpiresAt > context.clock.now();
    if (frameCount === 0) webSocket.terminate();
    else if (hasValidToken) webSocket.ping();
    else connection.close(CLOSE_CODES.unauthenticated);
    frameCount = 0;
  }, HEARTBEAT_INTERVAL_MS);

  webSocket.on('ping', countFrame).on('pong', countFrame);
  webSocket.on('message', (data: Buffer) => {
    countFrame();
    if (!connection.isOpen) return;
    handleFrame(services, connection, data.toString()).catch((error: unknown) => {
      context.logger.error({ err: error }, 'chat frame failed');
      connection.close(CLOSE_CODES.restarting);
    });
  });
  webSocket.on('close', () => {
    clearInterval(heartbeat);
    if (connection.caller) hub.removeConnection(connection, connection.caller.riderId);
  });
}

/** Feeds the hub with PostgreSQL's announcements and the passage of time, until `signal` aborts. */
export async function feedHub(
  hub: Hub,
  { databaseUrl, logger }: Context,
  signal: AbortSignal,
): Promise<void> {
  const expiryTimer = setInterval(() => hub.refreshExpiredRooms(), EXPIRY_CHECK_INTERVAL_MS);
  await listenForEvents({
    connection: getConnectionConfig(databaseUrl),
    logger,
    signal,
    onConnected: () => hub.refreshEverything(),
    channels: {
      rider_notified: (riderId) => hub.notifyRider(riderId),
      rider_changed: (riderId) => hub.enqueueEvent({ type: 'riderChanged', riderId }),
      thread_changed: (threadId) => hub.enqueueEvent({ type: 'threadChanged', threadId }),
      message_stored(payload) {
        const message = JSON.parse(payload) as StoredMessage;
        hub.enqueueEvent({ type: 'messageStored', threadId: message.threadId, message });
      },
      rider_typing(payload) {
        const [threadId = '', riderId = ''] = payload.split(' ');
        hub.enqueueEvent({ type: 'typing', threadId, riderId });
      },
    },
  });
  clearInterval(expiryTimer);
}
