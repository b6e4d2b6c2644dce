import {
  notificationIdsSchema,
  notificationSchema,
  pushTokenSchema,
} from '@kitesurf/domain/notification';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import * as z from 'zod';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { countUnreadNotifications, listInbox, markNotificationsRead } from './inbox';
import { savePushToken, syncDeliveries } from './sync';

export function registerNotificationRoutes(api: Api, { db }: Context): void {
  api.get(
    '/notifications',
    {
      schema: {
        summary: 'List the inbox, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ caller, query }) => listInbox(db, caller, query),
  );

  api.get(
    '/notifications/unread',
    {
      schema: {
        summary: 'Count unread notifications',
        response: { 200: z.object({ unreadCount: z.int() }) },
      },
    },
    async ({ caller }) => ({ unreadCount: await countUnreadNotifications(db, caller) }),
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark notifications as read',
        body: z.object({ ids: notificationIdsSchema }),
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => markNotificationsRead(db, caller, body.ids),
  );

  api.post(
    '/notifications/sync',
    {
      schema: {
        summary: 'Confirm what this device has shown, and get what it has yet to show',
        body: z.object({ shownIds: notificationIdsSchema }),
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    async ({ caller, body }) => ({
      items: await syncDeliveries(db, caller, body.shownIds),
      nextCursor: null,
    }),
  );

  api.put(
    '/me/push-token',
    {
      schema: {
        summary: "Store this device's Expo push token or installation id",
        body: pushTokenSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => savePushToken(db, caller, body.token),
  );
}
