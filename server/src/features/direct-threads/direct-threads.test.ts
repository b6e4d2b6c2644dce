import { ChatClient } from '@kitesurf/kit/chat-client';
import { postListing, postMessage } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import { listField, useTestServer } from '../../../test/support';

const server = useTestServer();
let buyer, seller, thread;
beforeEach(async () => {
  [buyer, seller] = [await server.addPlusRider(), await server.addPlusRider()];
  thread = await buyer.post('/direct-threads', {
    riderId: seller.id,
    listingId: await postListing(seller),
  });
  await postMessage(buyer, thread.id, 'Still for sale?');
});

test('the seller sees the listing, the last message and the unread count', async () => {
  expect(await seller.list('/direct-threads')).toMatchObject([
    {
      peer: { id: buyer.id },
      listing: { title: 'Test kite' },
      lastMessage: { text: 'Still for sale?' },
      unreadCount: 1,
    },
  ]);
});

test('a pair has one thread', async () => {
  expect((await seller.post('/direct-threads', { riderId: buyer.id })).id).toBe(thread.id);
});

test('without Plus the socket refuses, but the history stays readable', async () => {
  await server.updateRider(seller, { plusExpiresAt: server.clock.now() });
  expect(await (await ChatClient.connect(seller)).joinThread(thread.id)).toMatchObject({
    type: 'refused',
  });
  await expect(postMessage(seller, thread.id, 'Yes')).rejects.toThrow('cannot write');
  expect(await listField(seller, `/threads/${thread.id}/messages`, 'text')).toEqual([
    'Still for sale?',
  ]);
});

test('the other member is told that Plus has ended', async () => {
  await server.updateRider(seller, { plusExpiresAt: server.clock.now() });
  expect((await buyer.get(`/direct-threads/${thread.id}`)).peerHasPlus).toBe(false);
});
