import { randomUUID } from 'node:crypto';
import { addMinutes } from '@kitesurf/domain/time';
import { ChatClient } from '@kitesurf/kit/chat-client';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { joinChat, listField, planSession, useTestServer } from '../../../test/support';

const server = useTestServer();
let secondUrl;
let host, ana, joao, threadId, hostChat, anaChat, joaoChat;

beforeAll(async () => {
  secondUrl = (await server.addInstance()).context.settings.publicUrl;
});
beforeEach(async () => {
  [host, ana, joao] = await Promise.all(
    ['Host', 'Ana', 'João'].map((name) => server.addPlusRider(name)),
  );
  threadId = (await planSession(server, host, [ana, joao], { exclusive: true })).id;
  [hostChat, anaChat, joaoChat] = await Promise.all([
    joinChat(host, threadId),
    joinChat(ana, threadId, secondUrl),
    joinChat(joao, threadId),
  ]);
});

const listHistory = async (rider) =>
  (await listField(rider, `/threads/${threadId}/messages?limit=100`, 'text')).reverse();
const listFrames = (chat, type) => chat.frames.filter((frame) => frame.type === type);

describe('delivery', () => {
  test('concurrent messages reach both instances once, in the stored order', async () => {
    for (let index = 0; index < 60; index++) {
      [hostChat, anaChat, joaoChat][index % 3].sendFrame({
        type: 'message',
        threadId,
        id: randomUUID(),
        text: `message ${index}`,
      });
    }
    await expect
      .poll(() => [anaChat.messageTexts.length, hostChat.messageTexts.length])
      .toEqual([60, 60]);
    const history = await listHistory(host);
    expect([anaChat.messageTexts, hostChat.messageTexts]).toEqual([history, history]);
  });

  test('a message resent on another instance is acknowledged and stored once', async () => {
    const id = randomUUID();
    await anaChat.sendMessage(threadId, 'On my way', id);
    expect(await (await ChatClient.connect(ana)).sendMessage(threadId, 'On my way', id)).toEqual({
      type: 'acknowledged',
      id,
    });
    expect(await listHistory(host)).toEqual(['On my way']);
  });

  test.each([
    [1000, 'acknowledged'],
    [1001, 'error'],
  ])('a message of %d characters gets %s', async (length, type) => {
    expect(await anaChat.sendMessage(threadId, 'é'.repeat(length))).toMatchObject({
      type,
      id: expect.any(String),
    });
  });

  test('the message with the longest encoding crosses instances', async () => {
    const text = '\u0001'.repeat(1000);
    await anaChat.sendMessage(threadId, text);
    await expect.poll(() => hostChat.messageTexts).toEqual([text]);
  });

  test('a rider whose suspension was lifted is heard on every instance', async () => {
    await server.updateRider(ana, { status: 'suspended' });
    await expect.poll(() => hostChat.frames).toContainEqual({ type: 'resync', threadId });
    await server.updateRider(ana, { status: 'active' });
    await (await joinChat(ana, threadId, secondUrl)).sendMessage(threadId, 'I am back');
    await expect.poll(() => hostChat.messageTexts).toEqual(['I am back']);
  });

  test('typing crosses instances', async () => {
    anaChat.sendFrame({ type: 'typing', threadId });
    await expect
      .poll(() => listFrames(hostChat, 'typing'))
      .toMatchObject([{ rider: { name: 'Ana' } }]);
  });

  test('history comes in pages, newest first', async () => {
    for (const text of ['one', 'two', 'three']) await anaChat.sendMessage(threadId, text);
    const { nextCursor } = await host.get(`/threads/${threadId}/messages?limit=2`);
    expect(
      await listField(host, `/threads/${threadId}/messages?cursor=${nextCursor}`, 'text'),
    ).toEqual(['one']);
  });

  test('the unread count follows the read marker', async () => {
    for (const text of ['one', 'two', 'three']) await anaChat.sendMessage(threadId, text);
    await host.put(`/threads/${threadId}/read-marker`, { sequence: 1 });
    expect(await listField(host, '/sessions', 'unreadCount')).toEqual([2]);
  });
});

describe('authentication', () => {
  test('a rider who is not attending can neither join nor write', async () => {
    const outsiderChat = await ChatClient.connect(await server.addPlusRider());
    expect(await outsiderChat.joinThread(threadId)).toMatchObject({ type: 'refused' });
    expect(await outsiderChat.sendMessage(threadId, 'Hello')).toMatchObject({ code: 'forbidden' });
  });

  test('a socket with an expired token is closed', async () => {
    server.clock.advanceMinutes(15);
    anaChat.sendFrame({ type: 'ping' });
    expect(await anaChat.closed).toBe(4401);
  });

  test("a socket survives its token's renewal", async () => {
    server.clock.advanceMinutes(10);
    await ana.refreshTokens();
    await anaChat.exchangeFrame({ type: 'authenticate', accessToken: ana.tokens.accessToken }, [
      'authenticated',
    ]);
    server.clock.advanceMinutes(10);
    await anaChat.sendMessage(threadId, 'Still here');
    await expect.poll(() => anaChat.messageTexts).toEqual(['Still here']);
  });
});

describe('an open socket', () => {
  /** Resolves once the second instance has delivered `text` to everyone who may receive it. */
  async function sendAndSettle(text) {
    const witnessChat = await joinChat(host, threadId, secondUrl);
    await hostChat.sendMessage(threadId, text);
    await expect.poll(() => witnessChat.messageTexts).toContain(text);
  }

  test.each([
    ['sign-out', () => ana.post('/auth/sign-out', ana.tokens)],
    ['suspension', () => server.updateRider(ana, { status: 'suspended' })],
    ['deletion', () => ana.delete('/me', { confirm: 'DELETE' })],
  ])('is closed by %s before any later message', async (_, revokeAccess) => {
    await revokeAccess();
    await hostChat.sendMessage(threadId, 'Secret');
    expect([await anaChat.closed, anaChat.messageTexts]).toEqual([4401, []]);
  });

  test.each([
    ['leaving', () => ana.delete(`/sessions/${threadId}/attendance`)],
    ['a block by the host', () => host.put(`/blocks/${ana.id}`)],
    [
      'flagging the session',
      () =>
        ana.post('/flags', { targetType: 'session', targetId: threadId, reason: 'spam', text: '' }),
    ],
    ['the end of Plus', () => server.updateRider(ana, { plusExpiresAt: server.clock.now() })],
  ])('loses the room after %s', async (_, revokeAccess) => {
    await revokeAccess();
    await sendAndSettle('Secret');
    expect(await anaChat.sendMessage(threadId, 'Hello')).toMatchObject({ code: 'forbidden' });
    expect([listFrames(anaChat, 'refused').length, anaChat.messageTexts]).toEqual([1, []]);
  });

  test('loses the room when Plus expires by the clock alone', async () => {
    await server.updateRider(ana, { plusExpiresAt: addMinutes(server.clock.now(), 1) });
    await sendAndSettle('Before');
    server.clock.advanceMinutes(1);
    await hostChat.sendMessage(threadId, 'After');
    await expect.poll(() => listFrames(anaChat, 'refused')).toHaveLength(1);
    expect(anaChat.messageTexts).toEqual(['Before']);
  });

  test('carries neither messages nor typing between blocked riders', async () => {
    await ana.put(`/blocks/${joao.id}`);
    for (const [chat, text] of [
      [anaChat, 'From Ana'],
      [joaoChat, 'From João'],
    ]) {
      chat.sendFrame({ type: 'typing', threadId });
      await chat.sendMessage(threadId, text);
    }
    await expect.poll(() => listFrames(hostChat, 'typing')).toHaveLength(2);
    await hostChat.sendMessage(threadId, 'Last');
    await expect
      .poll(() => [anaChat.messageTexts, joaoChat.messageTexts])
      .toEqual([
        ['From Ana', 'Last'],
        ['From João', 'Last'],
      ]);
    expect(JSON.stringify(anaChat.frames)).not.toContain(joao.id);
    expect(JSON.stringify(joaoChat.frames)).not.toContain(ana.id);
  });

  test('is told to reload when a message is hidden', async () => {
    const { id } = await joaoChat.sendMessage(threadId, 'Rude');
    await expect.poll(() => anaChat.messageTexts).toEqual(['Rude']);
    await (
      await server.addModerator()
    ).post('/moderation/sanctions', {
      targetType: 'message',
      targetId: id,
      action: 'hide',
      reason: 'Rude',
    });
    await expect.poll(() => anaChat.frames.at(-1)).toEqual({ type: 'resync', threadId });
  });
});
