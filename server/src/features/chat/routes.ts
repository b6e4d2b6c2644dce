import { messageSchema, readMarkerSchema } from '@kitesurf/domain/chat';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { listMessages, markThreadRead } from './history';
import { Hub } from './hub';
import { createMessageWriter } from './message-writer';
import { feedHub, serveSocket } from './socket';

export function registerChatRoutes(api: Api, context: Context): void {
  const shutdown = new AbortController();
  const hub = new Hub(context, shutdown.signal);
  const services = { context, hub, writeMessage: createMessageWriter(context) };

  let feed: Promise<void> | undefined;
  api.addHook('onListen', (done) => {
    feed = feedHub(hub, context, shutdown.signal);
    done();
  });
  api.addHook('onClose', async () => {
    shutdown.abort();
    await feed;
  });

  // Public because the token arrives in the first frame, which keeps it out of URLs and logs.
  api.get(
    '/chat',
    { websocket: true, config: { access: 'public' }, schema: { hide: true } },
    (webSocket, request) => serveSocket(services, webSocket, request.socket),
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'List the messages of a session or direct thread, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    ({ caller, params, query }) => listMessages(context.db, caller, params.id, query),
  );

  api.put(
    '/threads/:id/read-marker',
    {
      schema: {
        summary: 'Mark a thread as read up to a sequence number',
        params: idParamsSchema,
        body: readMarkerSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => markThreadRead(context.db, caller, params.id, body.sequence),
  );
}
