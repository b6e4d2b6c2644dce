import { postMessage } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import { expectError, planSession, useTestServer } from '../../../test/support';

const server = useTestServer();
let blocker, blocked;
beforeEach(async () => {
  [blocker, blocked] = [await server.addPlusRider(), await server.addPlusRider()];
});

test('unblocking brings back neither the thread nor the connection', async () => {
  await blocked.put(`/connections/${blocker.id}`);
  await postMessage(
    blocked,
    (await blocked.post('/direct-threads', { riderId: blocker.id })).id,
    'Hello',
  );
  await blocker.put(`/blocks/${blocked.id}`);
  await blocker.delete(`/blocks/${blocked.id}`);
  expect([
    await blocker.list('/direct-threads'),
    (await blocker.get(`/riders/${blocked.id}`)).connection,
  ]).toEqual([[], 'none']);
});

test('a blocked rider cannot invite the blocker', async () => {
  await blocker.put(`/blocks/${blocked.id}`);
  await expect(planSession(server, blocked, [], { inviteeIds: [blocker.id] })).rejects.toThrow(
    'invitee_unavailable',
  );
});

test("neither can join the other's session", async () => {
  await blocker.put(`/blocks/${blocked.id}`);
  for (const [host, guest] of [
    [blocker, blocked],
    [blocked, blocker],
  ]) {
    await expectError(
      guest.request('PUT', `${(await planSession(server, host)).path}/attendance`, {
        state: 'going',
      }),
      'not_found',
    );
  }
});
