import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushOutcome, PushSender } from './push';

function describeFailure({ details }: ExpoPushErrorReceipt): PushOutcome {
  return { status: details?.error === 'DeviceNotRegistered' ? 'unregistered' : 'failed' };
}

export function createExpoPushSender(accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async send(messages) {
      const tickets = await expo.sendPushNotificationsAsync(
        messages.map(({ token, id, title, body, path, staleAt }) => ({
          to: token,
          title,
          body,
          data: { path },
          sound: 'default',
          // A batch that is resent after a lost reply replaces its first copy on the device.
          collapseId: id,
          tag: id,
          expiration: Math.floor(staleAt.getTime() / 1000),
        })),
      );
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { status: 'accepted', ticketId: ticket.id }
          : describeFailure(ticket),
      );
    },
    async readReceipts(ticketIds) {
      const outcomes = new Map<string, PushOutcome>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [ticketId, receipt] of Object.entries(
          await expo.getPushNotificationReceiptsAsync(chunk),
        )) {
          outcomes.set(
            ticketId,
            receipt.status === 'ok' ? { status: 'accepted', ticketId } : describeFailure(receipt),
          );
        }
      }
      return outcomes;
    },
  };
}
