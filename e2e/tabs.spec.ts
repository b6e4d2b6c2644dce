import { fileURLToPath } from 'node:url';
import { postListing } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import { waitForContent } from './support/demo';
import { buildPhotoFile, test } from './support/fixtures';

const VIDEO_PATH = fileURLToPath(
  new URL('../dev/kit/fixtures/clip-with-location.mov', import.meta.url),
);

async function expectScrollToTop(phone, tabName) {
  const getScrollOffset = () =>
    phone.page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map((element) => element.scrollTop)),
    );
  await phone.openTab(tabName);
  await phone.page.mouse.move(190, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    expect(await getScrollOffset()).toBeGreaterThan(200);
  }).toPass();
  await phone.openTab(tabName);
  await expect.poll(getScrollOffset).toBe(0);
}

test('Check 12: tapping Explore again scrolls its list to the top', async ({
  server,
  addRider,
  openPhone,
}) => {
  const rider = await addRider('Ana');
  for (let index = 0; index < 40; index++) {
    await server.addPlace({ name: `School ${index}` }, rider);
  }
  await expectScrollToTop(await openPhone(rider), 'Explore');
});

test('every other tab scrolls to the top too', async ({ addRider, planSession, openPhone }) => {
  const rider = await addRider('Ana');
  for (let index = 0; index < 12; index++) {
    await Promise.all([postListing(rider), planSession(rider)]);
  }
  const phone = await openPhone(rider);
  for (const tabName of ['Spots', 'Sessions', 'Gear', 'Profile']) {
    await expectScrollToTop(phone, tabName);
  }
});

test('a search within a category leads to contacts and a map pin', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'), '/explore');
  await phone.choose('Lodging');
  await phone.fill('Search in Lodging', 'imaginaria');
  await expect(phone.page.getByRole('link')).toHaveText([/Pousada Imaginária/]);
  await phone.openLink('Pousada Imaginária');
  await expect(phone.getByRole('button', 'Email pousada@example.com')).toBeVisible();
  await expect(phone.getByRole('button', 'Pin')).toBeVisible();
});

test('a suggested place is pending', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'), '/explore');
  await phone.tap('Suggest a place');
  await phone.fill('Name', 'Oficina Nova');
  await phone.choose('Repair workshop');
  await phone.getByRole('group', 'Map').click();
  await phone.fill('WhatsApp', '(85) 90000-0000');
  await phone.tap('Send');
  await expect(phone.getText(/^Pending: only you/)).toBeVisible();
  await expect(phone.getText('+5585900000000')).toBeVisible();
});

test('a gear post keeps its draft through failures and then succeeds once', async ({
  server,
  addRider,
  openPhone,
}) => {
  const rider = await addRider('Ana');
  const phone = await openPhone(rider, '/gear');
  await phone.tap('Post gear');
  await phone.pickFiles('Add photos', [await buildPhotoFile('red'), await buildPhotoFile('blue')]);
  await expect(phone.getByRole('button', 'Remove photo')).toHaveCount(2);
  await phone.fill('Title', 'Freeride kite');
  await phone.fill('Price (R$)', 'R$ 1.234,56');
  await phone.waitUntilSaved('Fortaleza');
  await phone.goOffline();
  await phone.tap('Post gear');
  await expect(phone.getText(/^No connection/)).toBeVisible();

  await phone.goOnline();
  await phone.open('/listings/new');
  await phone.loseNextReply(`${server.url}/listings`);
  await phone.tap('Post gear');
  await expect(phone.getText(/^No connection/)).toBeVisible();
  await phone.tap('Post gear');
  await phone.tap('Mark sold');
  await expect(phone.getText('Sold')).toBeVisible();
  expect(await rider.list(`/listings?ownerId=${rider.id}`)).toMatchObject([
    { title: 'Freeride kite', priceCentavos: 123456, photoIds: { length: 2 } },
  ]);
});

test('a dragged highlight keeps its position after a reload', async ({ addRider, openPhone }) => {
  const rider = await addRider('Ana');
  const listIds = async () =>
    (await rider.get(`/riders/${rider.id}`)).highlights.map(({ id }) => id);
  const phone = await openPhone(rider, '/profile');
  await phone.pickFiles(
    'Add highlight',
    await Promise.all(['red', 'green', 'blue'].map(buildPhotoFile)),
  );
  await expect.poll(listIds).toHaveLength(3);
  const [red, green, blue] = await listIds();
  await phone.waitUntilSaved(blue);
  await phone.open('/profile');
  await waitForContent(phone);
  await phone.getByRole('button', 'Photo 3').hover();
  // The grid ignores a drag until it has measured its tiles, and gives no signal when it has.
  await phone.page.waitForTimeout(2000);
  const { x, y } = await phone.getByRole('button', 'Photo 1').boundingBox();
  await phone.holdTouch({ x: x + 48, y: y + 48 }, { x: x + 270, y: y + 48 });
  await expect.poll(listIds).toEqual([green, blue, red]);
  await phone.open('/profile');
  await expect(phone.getByRole('button', 'Photo 3').locator('img')).toHaveAttribute(
    'src',
    new RegExp(red),
  );
});

test('a video highlight plays, and can be removed', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'), '/profile');
  await phone.pickFiles('Add highlight', VIDEO_PATH);
  await phone.tap('Video 1');
  await expect(phone.page.locator('video')).toHaveJSProperty('ended', true);
  await phone.tap('Remove');
  await phone.tap('Remove', phone.getByRole('dialog', 'Highlights'));
  await expect(phone.getText('0/10')).toBeVisible();
});

test('the language switch translates the app', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'));
  await phone.openTab('Profile');
  await phone.choose('Português');
  await phone.openTab('Picos');
  await expect(phone.getByRole('group', 'Cumbuco')).toContainText('rajadas 22');
});

test('weight, quiver and free hours shape the Spots tab', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'), '/profile');
  await phone.tap('Kite size calculator');
  await phone.fill('Weight (kg)', '75');
  await phone.tap('Save as my weight');
  for (const size of ['8 m²', '12 m²']) await phone.getByRole('checkbox', size).click();
  await phone.tap('Back');
  await phone.tap('My hours');
  await phone.getByRole('switch', 'Free all day').first().click();
  await phone.tap('Back');
  await phone.openTab('Spots');
  await expect(phone.getByRole('group', 'Cumbuco')).toContainText(/Good 14:00–17:39.*Your 8 m²/);
});
