import { setImmediate as flushTasks } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outbox } from './outbox';

function createOutbox(saved = new Map()) {
  const socket = {
    isConnected: true,
    sentIds: [],
    send: ({ id }) => socket.isConnected && socket.sentIds.push(id) > 0,
    subscribe: (listener) => (socket.receiveFrame = listener),
  };
  const outbox = new Outbox(socket, {
    getItem: async (key) => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
  });
  const enqueue = (id) =>
    outbox.enqueueMessage({ id, threadId: 'thread', text: id, createdAt: '' });
  return { outbox, socket, saved, enqueue };
}

test('a message written offline is sent after a restart', async () => {
  const before = createOutbox();
  before.socket.isConnected = false;
  await before.enqueue('first');
  const after = createOutbox(before.saved);
  await after.outbox.restoreMessages();
  after.socket.receiveFrame({ type: 'authenticated' });
  expect(after.socket.sentIds).toEqual(['first']);
});

test('a refused message stays as failed, and the next one is sent', async () => {
  const { outbox, socket, enqueue } = createOutbox();
  await enqueue('first');
  await enqueue('second');
  socket.receiveFrame({ type: 'error', id: 'first' });
  await flushTasks();
  expect(outbox.store.getState().messages[0].status).toBe('failed');
  expect(socket.sentIds).toEqual(['first', 'second']);
});

test('messages arrive in order whichever acknowledgements are lost', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 8 }), async (losses) => {
      const { socket, enqueue } = createOutbox();
      const ids = losses.map((_, index) => `message-${index}`);
      for (const id of ids) await enqueue(id);
      for (const isLost of losses) {
        if (isLost) socket.receiveFrame({ type: 'authenticated' });
        socket.receiveFrame({ type: 'acknowledged', id: socket.sentIds.at(-1) });
        await flushTasks();
      }
      expect([...new Set(socket.sentIds)]).toEqual(ids);
    }),
  );
});
