import { PASSWORD } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('Check 1: a new account in a city with no spots sees the empty state', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.tap('Create account');
  await phone.fill('Name', 'Ana Lima');
  await phone.fill('Email', 'ana@example.com');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Accept rules and create account');
  await phone.fill('Weight (kg)', '72,5');
  await phone.tap('City: Choose');
  await phone.chooseCity('Manaus');
  await phone.tap('Show my spots');
  await expect(phone.getText('No spots here yet, add one.')).toBeVisible();
  await phone.getByRole('region', 'Nearest places with spots').getByRole('button').first().click();
  await expect(phone.getByRole('group', 'Atins')).toBeVisible();
});

test('granting location picks the nearest city and offers Near me', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.addRider(), '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: -2.81, longitude: -40.41 },
  });
  await phone.tap('Use my location');
  await expect(phone.getByRole('button', 'City: Preá')).toBeVisible();
  await phone.tap('Show my spots');
  await phone.tap('Spots near Preá');
  await phone.page.context().setGeolocation({ latitude: -3.62, longitude: -38.72 });
  await phone.tap('Near me');
  await expect(phone.getByRole('group', 'Cumbuco')).toBeVisible();
});

test('an unreachable server offers to retry the sign-in', async ({ addRider, openPhone }) => {
  const { email } = await (await addRider('Ana')).get('/me');
  const phone = await openPhone(null);
  await phone.goOffline();
  await phone.signIn(email);
  await expect(phone.getText("Can't sign in right now")).toBeVisible();
  await phone.goOnline();
  await phone.tap('Retry');
  await expect(phone.getByRole('group', 'Cumbuco')).toBeVisible();
});

test('an expired access token is renewed without the rider noticing', async ({
  server,
  addRider,
  openPhone,
}) => {
  const rider = await addRider('Ana');
  server.clock.advanceMinutes(20);
  const phone = await openPhone(rider, '/', { expectedRefusal: 401 });
  await expect(phone.getByRole('group', 'Cumbuco')).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({
  server,
  addRider,
  openPhone,
}) => {
  const { email } = await (await addRider('Ana')).get('/me');
  const phone = await openPhone(null);
  await phone.tap('Forgot your password?');
  await phone.fill('Email', email);
  await phone.tap('Send code');
  await phone.fill('New password', 'maré-cheia-22');
  await server.runQueuedJobs();
  await phone.fill('Code', /\d{6}/.exec(server.mailbox.mails[0].text)[0]);
  await phone.tap('Save password');
  await expect(phone.getByRole('group', 'Cumbuco')).toBeVisible();
});

test('the next rider inherits nothing after a sign-out', async ({ addRider, openPhone }) => {
  const [ana, joao] = [await addRider('Ana Lima'), await addRider('João')];
  const phone = await openPhone(ana, '/listings/new');
  await phone.fill('Title', 'Private draft');
  await phone.tap('Back');
  await phone.openTab('Profile');
  await phone.waitUntilSaved('Ana Lima');
  await phone.tap('Sign out');
  await phone.tap('Sign out', phone.sheet);
  await phone.signIn((await joao.get('/me')).email);
  await expect(phone.getByRole('group', 'Cumbuco')).toBeVisible();
  await phone.waitUntilSaved('João');
  expect(await phone.readStorage()).not.toMatch(new RegExp(`Ana Lima|Private draft|${ana.id}`));
  expect((await ana.request('GET', '/me')).status).toBe(401);
});
