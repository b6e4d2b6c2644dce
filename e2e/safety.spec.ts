import { readFile } from 'node:fs/promises';
import { addPendingSpot, postListing, postMessage } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import { buildPhotoFile, test } from './support/fixtures';

test("Check 9: a block removes the rider's messages and listings and stops invites", async ({
  addRider,
  planSession,
  openPhone,
}) => {
  const [ana, bruno] = [await addRider('Ana'), await addRider('Bruno')];
  const session = await planSession(await addRider('Host'), [ana, bruno]);
  await postMessage(bruno, session.id, 'Rude words');
  await postListing(bruno, { title: 'Old kite' });
  const phone = await openPhone(ana, '/gear');
  await expect(phone.getText('Old kite')).toBeVisible();
  await phone.openTab('Sessions');
  await phone.openLink('Cumbuco');
  await expect(phone.getText('Rude words')).toBeVisible();
  await phone.tap('Bruno');
  await phone.tap('More options');
  await phone.tap('Block');
  await expect(phone.sheet).toContainText("You won't see each other");
  await phone.tap('Block');
  await expect(phone.getText('No messages yet. Say hello.')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Gear');
  await expect(phone.getText('No gear here')).toBeVisible();

  const blockedPhone = await openPhone(bruno, '/sessions/new');
  await expect(blockedPhone.page.getByRole('checkbox')).toHaveText([/Host/]);
  await expect(planSession(bruno, [], { inviteeIds: [ana.id] })).rejects.toThrow(
    'invitee_unavailable',
  );
});

test('Check 10: after deletion, signing in fails and old messages show "Deleted rider"', async ({
  addRider,
  planSession,
  openPhone,
}) => {
  const [ana, joao] = [await addRider('Ana'), await addRider('João')];
  const { email } = await ana.get('/me');
  const session = await planSession(joao, [ana]);
  await postMessage(ana, session.id, 'See you there');
  const witnessPhone = await openPhone(joao, session.path);
  const phone = await openPhone(ana, '/profile', { expectedRefusal: 401 });
  await phone.tap('Delete account');
  await expect(phone.getByRole('button', 'Delete my account')).toBeDisabled();
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');
  await phone.signIn(email);
  await expect(phone.getText("That email and password don't match.")).toBeVisible();
  await expect(witnessPhone.getByRole('button', /^Deleted rider See you there/)).toBeVisible();
});

test('a reported listing disappears for its reporter', async ({ addRider, openPhone }) => {
  await postListing(await addRider('Bruno'), { title: 'Old kite' });
  const phone = await openPhone(await addRider('Ana'), '/gear');
  await phone.openLink('Old kite');
  await phone.tap('Report');
  await phone.choose('Spam');
  await phone.getByRole('switch', 'Also block Bruno').click();
  await phone.tap('Send report');
  await expect(phone.getText('No gear here')).toBeVisible();
  await phone.openTab('Profile');
  await phone.tap('Blocked users');
  await phone.tap('Unblock');
  await expect(phone.getText('Nobody is blocked')).toBeVisible();
});

test('a rider downloads their data', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'), '/profile');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).riders).toMatchObject([
    { name: 'Ana' },
  ]);
});

test("a moderator's day", async ({ server, addRider, planSession, openPhone }) => {
  const [ana, bruno] = [await addRider('Ana', { hasPlus: true }), await addRider('Bruno')];
  const spotId = await addPendingSpot(ana, { name: 'lagoa nova' });
  const session = await planSession(ana, [bruno]);
  await postMessage(bruno, session.id, 'Rude words');
  const anaPhone = await openPhone(ana, session.path);
  await anaPhone.tap(/Rude words/);
  await anaPhone.tap('Report');
  await anaPhone.choose('Harassment');
  await anaPhone.tap('Send report');
  await expect(anaPhone.getText(/^Reported/)).toBeVisible();
  await anaPhone.open('/verification');
  await anaPhone.pickFiles('Send a selfie', await buildPhotoFile('tan'));
  await expect(anaPhone.getText('Waiting for review')).toBeVisible();

  const brunoPhone = await openPhone(bruno, '/hours', { expectedRefusal: 403 });
  const phone = await openPhone(
    await server.updateRider(await addRider('Dora'), { role: 'moderator' }),
    '/profile',
  );
  await phone.tap('Moderation 3');
  async function giveReason(action, reason) {
    await phone.fill('Reason', reason);
    await phone.tap(action, phone.sheet);
    await expect(phone.sheet).toHaveCount(0);
  }

  await test.step('edit and approve a spot', async () => {
    await phone.choose(/^Pending/);
    await phone.tap('Edit');
    await phone.fill('Name', 'Lagoa Nova');
    await phone.tap('Save');
    await giveReason('Save', 'Capitals');
    await phone.tap('Approve');
    await expect
      .poll(async () => (await bruno.request('GET', `/spots/${spotId}`)).body.spot?.name)
      .toBe('Lagoa Nova');
  });
  await test.step('hide a message', async () => {
    await phone.choose(/^Reports/);
    await expect(phone.getByRole('group', 'Message')).toContainText(/Rude words.*Harassment/);
    await phone.tap('Hide');
    await giveReason('Hide', 'Insults');
    expect(await bruno.list(`/threads/${session.id}/messages`)).toEqual([]);
  });
  await test.step('suspend a rider', async () => {
    await phone.choose('New content');
    await phone.tap('Suspend', phone.getByRole('group', 'Profile').filter({ hasText: 'Bruno' }));
    await giveReason('Suspend', 'Repeated insults');
    await expect(brunoPhone.getText('Repeated insults')).toBeVisible();
    await expect(brunoPhone.getText('contact@example.com')).toBeVisible();
  });
  await test.step('undo the suspension', async () => {
    await phone.choose('Log');
    await phone.tap('Undo', phone.getByRole('group', 'Profile'));
    await expect.poll(async () => (await bruno.get('/me')).status).toBe('active');
  });
  await test.step('approve a verification', async () => {
    await phone.choose(/^Verifications/);
    await expect(phone.getByRole('button', 'Selfie').locator('img')).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await phone.tap('Approve');
    await expect(anaPhone.getText('You are verified')).toBeVisible();
  });
});
