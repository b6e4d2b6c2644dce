import { addMinutes } from '@kitesurf/domain/time';
import { postListing, postMessage } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('Check 7: a free rider opening an exclusive link gets the upsell and no details', async ({
  server,
  addRider,
  planSession,
  openPhone,
}) => {
  const host = await addRider('Marina', { hasPlus: true });
  const { id, spotId } = await planSession(host, [], {
    exclusive: true,
    note: 'Secret downwinder',
  });
  const phone = await openPhone(await addRider('Ana'), '/blocked', { expectedRefusal: 403 });
  const bodies = [];
  await phone.page.route(`${server.url}/**`, async (route) => {
    const response = await route.fetch();
    bodies.push(await response.text());
    await route.fulfill({ response });
  });
  await phone.page.goto(`${server.url}/s/${id}`);
  await phone.openLink('Open the session');
  await expect(phone.getByRole('region', 'Exclusive sessions come with Plus')).toBeVisible();
  expect(bodies.join()).toContain('plus_required');
  expect(bodies.join()).not.toMatch(new RegExp(`Secret downwinder|Marina|Cumbuco|${spotId}`));
});

test('a rider goes from the upsell to a chat with a seller, which turns read-only on expiry', async ({
  server,
  addRider,
  openPhone,
}) => {
  const [seller, buyer] = [await addRider('Marina', { hasPlus: true }), await addRider('Ana')];
  await postListing(seller, { title: 'Freeride kite' });
  const phone = await openPhone(buyer, '/gear');
  await phone.openLink('Freeride kite');
  await phone.tap('Contact');
  await expect(phone.getText('Marina')).toBeVisible();
  await phone.tap('See Plus plans');
  await phone.tap(/^Monthly/);
  await expect(phone.getText('You have Plus')).toBeVisible();
  await phone.tap('Back');
  await phone.openLink('Freeride kite');
  await phone.tap('Contact');
  await phone.sendMessage('Still for sale?');
  await expect
    .poll(() => seller.list('/direct-threads'))
    .toMatchObject([{ listing: { title: 'Freeride kite' } }]);
  await postMessage(seller, (await seller.list('/direct-threads'))[0].id, 'It is');
  await expect(phone.getText('It is')).toBeVisible();

  await server.updateRider(buyer, { plusExpiresAt: addMinutes(server.clock.now(), 1) });
  server.clock.advanceMinutes(1);
  await expect(phone.getText('Read-only without Plus')).toBeVisible();
  await expect(phone.getByRole('textbox', 'Message')).toHaveCount(0);
  await expect(phone.getText('It is')).toBeVisible();
});

test('a planned trip shows its forecast and reads fully offline', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana', { hasPlus: true }), '/profile');
  await phone.tap('Trip planner');
  await phone.tap('New trip');
  await phone.tap('Destination: Choose');
  await phone.chooseCity('Jericoacoara');
  await phone.fill('Last day', '2027-08-20');
  await phone.tap('Save');
  for (const [action, name] of [
    ['Add spots', /^Preá/],
    ['Add places', /^Pousada Quimera/],
  ]) {
    await phone.tap(action);
    await phone.getByRole('checkbox', name).click();
    await expect(phone.getByRole('checkbox', name)).toBeChecked();
    await phone.tap('Close');
  }
  await expect(phone.getByRole('img', /12 Aug · 18 kn · Good/)).toBeVisible();
  await expect(phone.getText(/18 Aug onwards starts arriving on .*11 Aug/)).toBeVisible();

  await phone.waitUntilSaved(String.raw`\"places\":[{`);
  await phone.goOffline();
  await phone.page.reload();
  await expect(phone.getText('Shore break at high tide')).toBeVisible();
  await expect(phone.getText('quimera@example.com')).toBeVisible();
});
