import { clientFrameSchema, CLOSE_CODES, type ClientFrame } from '@kitesurf/domain/chat';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Connection } from './connection';
import type { Hub } from './hub';
import type { MessageWriter } from './message-writer';

const MAX_ROOMS_PER_CONNECTION = 20;

export interface ChatServices {
  context: Context;
  hub: Hub;
  writeMessage: MessageWriter;
}

/** Answers a malformed frame with an error, and returns null for it. */
function parseFrame(connection: Connection, text: string): ClientFrame | null {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    connection.send({ type: 'error', code: 'invalid_input', message: 'The frame is not JSON' });
    return null;
  }
  const { data, error } = clientFrameSchema.safeParse(json);
  if (data) return data;
  const id = idParamsSchema.safeParse(json).data?.id;
  connection.send({ type: 'error', code: 'invalid_input', message: z.prettifyError(error), id });
  return null;
}

/** Also renews the token of an open socket, which must stay with the same login. */
async function authenticateConnection(
  { context, hub }: ChatServices,
  connection: Connection,
  accessToken: string,
): Promise<void> {
  const caller = await context.authenticator.findCaller(accessToken);
  if (
    caller?.status !== 'active' ||
    (connection.caller && connection.caller.loginId !== caller.loginId)
  ) {
    connection.close(CLOSE_CODES.unauthenticated);
  } else if (connection.isOpen) {
    connection.caller = caller;
    hub.addConnection(connection, caller.riderId);
    connection.send({ type: 'authenticated' });
  }
}

export async function handleFrame(
  services: ChatServices,
  connection: Connection,
  text: string,
): Promise<void> {
  const { context, hub, writeMessage } = services;
  const frame = parseFrame(connection, text);
  if (!frame) return;
  if (frame.type === 'authenticate') {
    return authenticateConnection(services, connection, frame.accessToken);
  }

  const { caller } = connection;
  if (!caller || caller.tokenExpiresAt <= context.clock.now()) {
    return connection.close(CLOSE_CODES.unauthenticated);
  }

  switch (frame.type) {
    case 'ping':
      return connection.send({ type: 'pong' });
    case 'join':
      if (connection.threadIds.size >= MAX_ROOMS_PER_CONNECTION) {
        return connection.send({
          type: 'error',
          code: 'rate_limited',
          message: `A socket can join ${MAX_ROOMS_PER_CONNECTION} threads at most`,
        });
      }
      return hub.joinRoom(connection, frame.threadId);
    case 'leave':
      return hub.leaveRoom(connection, frame.threadId);
    case 'message':
      return writeMessage({
        connection,
        row: { id: frame.id, threadId: frame.threadId, text: frame.text, loginId: caller.loginId },
      });
    case 'typing':
      if (!connection.threadIds.has(frame.threadId)) return;
      await sql`select pg_notify('rider_typing', ${`${frame.threadId} ${caller.riderId}`})`.execute(
        context.db,
      );
  }
}
