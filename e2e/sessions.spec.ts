import { CUMBUCO } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const locateAt = (kmNorth) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: CUMBUCO.lat + kmNorth / 111.195, longitude: CUMBUCO.lng },
});

test('Check 5: an invited rider sees "invited", and confirming moves them to "going"', async ({
  addRider,
  openPhone,
}) => {
  const [ana, joao] = [await addRider('Ana'), await addRider('João')];
  const guestPhone = await openPhone(joao);
  const hostPhone = await openPhone(ana, '/sessions', { timezoneId: 'Europe/Berlin' });
  await hostPhone.tap('Plan a session');
  await hostPhone.tap('Spot: Choose');
  await hostPhone.tap(/^Cumbuco/);
  await hostPhone.fill('Time', '14:00');
  await hostPhone.getByRole('checkbox', /^João/).click();
  await hostPhone.tap('Create session');
  await expect(hostPhone.getText('Today, 14:00 · Fortaleza time · Kitesurf')).toBeVisible();

  await guestPhone.banners.filter({ hasText: 'Ana invited you' }).click();
  await expect(guestPhone.getText('Today, 14:00 · Kitesurf')).toBeVisible();
  await expect(guestPhone.getByRole('button', 'João invited')).toBeVisible();
  await guestPhone.tap('Confirm');
  await hostPhone.tap('2 going');
  await expect(hostPhone.getByRole('button', 'João going')).toBeVisible();
});

test('Check 6: check-in 5 km away is refused with the distance', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'), '/', {
    ...locateAt(5),
    expectedRefusal: 422,
  });
  await phone.openLink('Cumbuco');
  await phone.tap('Check in');
  await expect(phone.sheet).toContainText('You are 5 km from Cumbuco');
});

test('without location permission, check-in explains and offers Settings', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'), '/', { permissions: [] });
  await phone.openLink('Cumbuco');
  await phone.tap('Check in');
  await expect(phone.sheet).toContainText(/within 1 km.*Open Settings/);
});

test('Check 8: a muted spot sends no alert and stays followed, while an unmuted one alerts', async ({
  server,
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'));
  for (const name of ['Praia do Futuro', 'Cumbuco']) {
    await phone.openLink(name);
    await phone.tap('Follow');
    await phone.tap('Back');
  }
  await phone.openLink('Cumbuco');
  await phone.tap('Mute alerts');
  await expect(phone.getText(/Wind alerts are muted/)).toBeVisible();

  await server.runScheduledJob('send-wind-alerts');
  await expect(phone.banners).toHaveText([/Wind at Praia do Futuro/]);
  await phone.open('/notifications');
  await expect(phone.page.getByRole('link', { name: /^Wind at/ })).toHaveText([/Praia do Futuro/]);
  await phone.open('/followed-spots');
  await expect(phone.getByRole('button', /^Cumbuco Alerts muted/)).toBeVisible();
  await expect(phone.banners).toHaveCount(0);
});

test('two riders find each other and connect', async ({ addRider, openPhone }) => {
  const joaoPhone = await openPhone(await addRider('João Pedro'));
  const anaPhone = await openPhone(await addRider('Ana'), '/sessions');
  await anaPhone.tap('Find riders');
  await anaPhone.fill('Search riders by name', 'joao');
  await anaPhone.tap(/^João Pedro/);
  await anaPhone.tap('Connect');
  await joaoPhone.banners.click();
  await joaoPhone.tap('Accept');
  await expect(anaPhone.getByRole('button', 'Connected')).toBeVisible();
});

test('members see each other type, talk and arrive', async ({
  addRider,
  planSession,
  openPhone,
}) => {
  const [ana, joao] = [await addRider('Ana'), await addRider('João')];
  const { path } = await planSession(ana, [joao]);
  const [anaPhone, joaoPhone] = [
    await openPhone(ana, path),
    await openPhone(joao, path, locateAt(0.2)),
  ];
  await anaPhone.sendMessage('Two seats free');
  await expect(joaoPhone.getText('Two seats free')).toBeVisible();
  await joaoPhone.fill('Message', 'Save me');
  await expect(anaPhone.getText('João is typing…')).toBeVisible();
  await joaoPhone.tap('Check in');
  await expect(anaPhone.getText('2 going · 1 checked in')).toBeVisible();
});

test('messages written offline survive a restart and arrive once, in order', async ({
  addRider,
  planSession,
  openPhone,
}) => {
  const [ana, joao] = [await addRider('Ana'), await addRider('João')];
  const { path } = await planSession(ana, [joao]);
  const [anaPhone, joaoPhone] = [await openPhone(ana, path), await openPhone(joao, path)];
  await anaPhone.waitUntilSaved('attendees');
  await anaPhone.goOffline();
  for (const text of ['Note one', 'Note two', 'Note three']) await anaPhone.sendMessage(text);
  await anaPhone.open(path);
  await expect(anaPhone.getText('sending')).toHaveCount(3);
  await anaPhone.goOnline();
  await expect(anaPhone.getText('sending')).toHaveCount(0);
  await expect
    .poll(() => joaoPhone.listTextsFromTop(/^Note /))
    .toEqual(['Note one', 'Note two', 'Note three']);
});

test('a share link opens the session after signing in', async ({
  server,
  addRider,
  planSession,
  openPhone,
}) => {
  const { id } = await planSession(await addRider('Ana'));
  const phone = await openPhone(null);
  await phone.page.goto(`${server.url}/s/${id}`);
  await phone.openLink('Open the session');
  await phone.signIn((await (await addRider('João')).get('/me')).email);
  await expect(phone.getByRole('button', 'Ana Host going')).toBeVisible();
});

test('a guest sees the host reschedule and cancel', async ({
  addRider,
  planSession,
  openPhone,
}) => {
  const [ana, joao] = [await addRider('Ana'), await addRider('João')];
  const { path } = await planSession(ana, [joao]);
  const [guestPhone, hostPhone] = [await openPhone(joao, path), await openPhone(ana, path)];
  await hostPhone.tap('More options');
  await hostPhone.tap('Edit session');
  await hostPhone.fill('Time', '15:30');
  await hostPhone.tap('Save');
  await expect(guestPhone.getText('Today, 15:30 · Kitesurf')).toBeVisible();
  await hostPhone.tap('More options');
  await hostPhone.tap('Cancel session');
  await hostPhone.tap('Cancel session', hostPhone.getByRole('dialog', 'Cancel session'));
  await expect(guestPhone.getText('Cancelled')).toBeVisible();
});
