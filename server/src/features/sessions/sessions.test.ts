import { createSession, CUMBUCO } from '@kitesurf/kit/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectError, listField, planSession, useTestServer } from '../../../test/support';

const server = useTestServer();
let host;
let guest;
beforeEach(async () => {
  host = await server.addPlusRider('Marina');
  guest = await server.addRider('Ana');
});

const listNoticeKinds = (rider) => listField(rider, '/notifications', 'kind');

describe('planning', () => {
  test.each([
    [0, 'start_in_past'],
    [60 * 24 + 0.01, 'start_too_far'],
  ])('a start in %d hours is refused', async (hours, code) => {
    await expect(
      planSession(server, host, [], { startsAt: server.getTimeInHours(hours) }),
    ).rejects.toThrow(code);
  });

  test('a start in exactly 60 days is accepted', async () => {
    const { id } = await planSession(server, host, [], {
      startsAt: server.getTimeInHours(60 * 24),
    });
    expect(await listField(host, '/sessions', 'id')).toEqual([id]);
  });

  test("an invitee is told in the spot's time", async () => {
    const { path } = await planSession(server, host, [], { inviteeIds: [guest.id] });
    expect(await guest.list('/notifications')).toMatchObject([
      {
        title: 'Marina invited you to a session',
        body: expect.stringMatching(/10 Aug 14:00$/),
        path,
      },
    ]);
    expect(await listField(guest, '/sessions?scope=invites', 'ownState')).toEqual(['invited']);
  });

  test('a repeated invite does not downgrade going', async () => {
    const { path } = await planSession(server, host, [guest]);
    await host.post(`${path}/invites`, { inviteeIds: [guest.id] });
    expect((await guest.get(path)).ownState).toBe('going');
  });

  test.each([
    [5, []],
    [6, ['sessionRescheduled']],
  ])('an edit to start in %d hours sends %j', async (hours, kinds) => {
    const { path } = await planSession(server, host, [guest]);
    await host.put(path, {
      startsAt: server.getTimeInHours(hours),
      sport: 'kite',
      note: 'Bring a pump',
    });
    expect(await listNoticeKinds(guest)).toEqual(kinds);
  });

  test('cancelling notifies attendees', async () => {
    await host.post(`${(await planSession(server, host, [guest])).path}/cancel`);
    expect(await listNoticeKinds(guest)).toEqual(['sessionCancelled']);
  });

  test('the host cannot leave', async () => {
    await expectError(
      host.request('DELETE', `${(await planSession(server, host)).path}/attendance`),
      'host_cannot_leave',
    );
  });

  test('a spot name stays text in the calendar file', async () => {
    const query = new URLSearchParams({
      ...CUMBUCO,
      name: 'Hi;\rEND:VEVENT',
      startsAt: server.getTimeInHours(5),
    });
    const { text } = await server.signedOut.request('GET', `/s/${host.id}/event.ics?${query}`);
    expect(text.split('\r\n')).toEqual(
      expect.arrayContaining(['DTSTART:20270810T170000Z', String.raw`LOCATION:Hi\;\nEND:VEVENT`]),
    );
  });

  test('a cancellation notice outlives its host', async () => {
    await host.post(`${(await planSession(server, host, [guest])).path}/cancel`);
    await host.delete('/me', { confirm: 'DELETE' });
    await server.runQueuedJobs();
    expect(await listNoticeKinds(guest)).toEqual(['sessionCancelled']);
  });

  test('flagging the spot keeps the sessions that a rider has there', async () => {
    const { id, spotId } = await planSession(server, host, [guest]);
    await guest.post('/flags', { targetType: 'spot', targetId: spotId, reason: 'other', text: '' });
    expect(await listField(guest, '/sessions', 'id')).toEqual([id]);
  });

  test('the share page leads to the app and names no rider', async () => {
    const { id } = await planSession(server, host);
    const { text } = await server.signedOut.request('GET', `/s/${id}`);
    expect(text).toContain(`href="kitesurf://sessions/${id}"`);
    expect(text).not.toContain('Marina');
  });
});

describe('as time passes', () => {
  test.each([
    [359, 'scheduled'],
    [360, 'done'],
  ])('%d minutes after the start it is %s, without any job', async (minutes, status) => {
    const { path } = await planSession(server, host);
    server.clock.advanceMinutes(5 * 60 + minutes);
    expect((await host.get(path)).status).toBe(status);
  });

  test('the job stores the done state', async () => {
    const { id } = await planSession(server, host);
    server.clock.advanceMinutes(11 * 60);
    await server.runScheduledJob('finish-sessions');
    expect(
      await server.db.selectFrom('sessions').select('status').where('id', '=', id).execute(),
    ).toEqual([{ status: 'done' }]);
  });

  test.each([
    [179, []],
    [180, ['sessionReminder']],
  ])('after %d of 300 minutes the reminders are %j', async (minutes, kinds) => {
    await planSession(server, host, [guest]);
    server.clock.advanceMinutes(minutes);
    await server.runScheduledJob('watch-sessions');
    await server.runScheduledJob('watch-sessions');
    expect(await listNoticeKinds(guest)).toEqual(kinds);
  });

  test.each([
    [[18, 8, 18, 30], ['sessionWindChanged']],
    [[8, 9], []],
  ])('forecasts of %j kn send %j', async (speeds, kinds) => {
    await planSession(server, host, [guest]);
    for (const speedKn of speeds) {
      server.forecast.script = () => ({ speedKn });
      await server.runScheduledJob('watch-sessions');
    }
    expect(await listNoticeKinds(guest)).toEqual(kinds);
  });
});

describe('exclusive sessions', () => {
  test('creating one needs Plus', async () => {
    await expect(
      createSession(guest, {
        spotId: await server.addSpot(),
        startsAt: server.getTimeInHours(1),
        exclusive: true,
      }),
    ).rejects.toThrow('plus_required');
  });

  test('a free rider cannot be invited', async () => {
    await expect(
      planSession(server, host, [], { exclusive: true, inviteeIds: [guest.id] }),
    ).rejects.toThrow('invitee_needs_plus');
  });

  test('a free rider can neither join nor check in', async () => {
    const { id, path, spotId } = await planSession(server, host, [], {
      exclusive: true,
      startsAt: server.getTimeInHours(1),
    });
    await expectError(
      guest.request('PUT', `${path}/attendance`, { state: 'going' }),
      'plus_required',
    );
    await expectError(
      guest.request('PUT', '/me/check-in', { ...CUMBUCO, spotId, sessionId: id }),
      'plus_required',
    );
  });

  test('a host whose Plus ended sees a locked row and can cancel', async () => {
    const { id, path } = await planSession(server, host, [], { exclusive: true });
    await server.updateRider(host, { plusExpiresAt: server.clock.now() });
    expect(await host.list('/me/locked-sessions')).toEqual([{ id, isHost: true }]);
    await host.post(`${path}/cancel`);
    expect(await host.list('/me/locked-sessions')).toEqual([]);
  });
});
