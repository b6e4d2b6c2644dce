import { drawPhoto, uploadMedia } from '@kitesurf/kit/seed';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildPhotoFile, test } from './support/fixtures';

test('Check 2: a spot added from the map is pending for its creator and absent for others', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'));
  await phone.tap('Show map');
  await expect(phone.getByRole('button', 'Cumbuco, 18 kn')).toBeVisible();
  await phone.holdTouch({ x: 200, y: 600 });
  await phone.fill('Name', 'Lagoa Nova');
  await phone.pickFiles('Add photo', await buildPhotoFile('red'));
  await expect(phone.getByRole('button', 'Remove photo')).toBeVisible();
  await phone.fill('Min wind (kn)', '15');
  await phone.tap('Save spot');
  await expect(phone.getText('Required')).toBeVisible();
  await phone.fill('Max wind (kn)', '25');
  await phone.getByRole('checkbox', 'ESE').first().click();
  await phone.tap('Save spot');
  await expect(phone.getText('Kitesurf · 15–25 kn · ESE')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Show list');
  await expect(phone.getByRole('group', 'Lagoa Nova')).toContainText('Pending');

  const otherPhone = await openPhone(await addRider('João'));
  await otherPhone.tap('Search spots');
  await otherPhone.fill('Search spots', 'lagoa nova');
  await expect(otherPhone.getText('No spot has that name')).toBeVisible();
});

test('Check 3: 75 kg in 18 kn gives 9 m², and the chip follows the selected hour', async ({
  server,
  addRider,
  openPhone,
}) => {
  server.forecast.script = ({ hour }) => (hour === 10 ? { speedKn: 9 } : {});
  const phone = await openPhone(await addRider('Ana', { weightKg: 75 }));
  await phone.openLink('Cumbuco');
  await expect(phone.getText('9 m² for 75 kg')).toBeVisible();
  await phone.choose(/^10:00/);
  await expect(phone.getText('Too light')).toBeVisible();
});

test('Check 4: a report shows only in the Reports panel', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'));
  await phone.openLink('Cumbuco');
  const forecast = phone.getByRole('region', 'Forecast');
  await expect(forecast).toContainText('Add your weight');
  const forecastText = await forecast.textContent();
  await phone.tap('Report conditions');
  await phone.fill('Wind in knots (optional)', '20');
  await phone.choose('Chop');
  await phone.choose('Busy');
  await phone.tap('Post report');
  await expect(phone.getByRole('region', 'Reports from riders')).toContainText(
    /2 kn more than forecast.*20 kn/,
  );
  expect(await forecast.textContent()).toBe(forecastText);
});

test('Check 11: offline, after a restart, the cached forecast shows with its time', async ({
  addRider,
  openPhone,
}) => {
  const phone = await openPhone(await addRider('Ana'));
  await phone.openLink('Cumbuco');
  await phone.waitUntilSaved('conditionReports');
  await phone.goOffline();
  await phone.page.clock.setSystemTime(new Date('2027-08-10T15:00:00Z'));
  await phone.open('/');
  await phone.openLink('Cumbuco');
  await expect(phone.getByRole('region', 'Forecast')).toContainText('Updated at 09:00');
  await expect(phone.getByRole('radio', /^12:00 · 18 kn/)).toBeChecked();
  await expect(phone.getText("You're offline. Showing saved data.")).toBeVisible();
});

test('with no forecast and no cache the panel says so', async ({ server, addRider, openPhone }) => {
  server.forecast.getWind = async () => null;
  server.firstInstance.context.logger.level = 'silent';
  const phone = await openPhone(await addRider('Ana'), '/', { expectedRefusal: 503 });
  await phone.openLink('Cumbuco');
  await expect(phone.getByRole('region', 'Forecast')).toContainText('Forecast unavailable.');
});

test('a written account is saved and can be edited', async ({ addRider, openPhone }) => {
  const phone = await openPhone(await addRider('Ana'));
  await phone.openLink('Cumbuco');
  await phone.tap('Write account');
  await phone.fill('What is it like to ride here?', 'Steady wind from late morning.');
  await phone.tap('Save');
  await phone.tap('Edit account');
  await expect(phone.sheet.getByRole('textbox')).toHaveValue('Steady wind from late morning.');
});

test("the shared image is 1080×1920 and shows the spot's photo and the wind", async ({
  server,
  addRider,
  openPhone,
}) => {
  const rider = await addRider('Ana Lima');
  const spotId = await server.addSpot(
    { photoId: await uploadMedia(rider, await drawPhoto('#ff0000')) },
    rider,
  );
  const phone = await openPhone(rider, `/spots/${spotId}`);
  await phone.tap('Share forecast');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share image');
  const imagePath = test.info().outputPath('forecast.png');
  await (await download).saveAs(imagePath);

  const { data, info } = await sharp(imagePath)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [red, green] = data.subarray((1100 * info.width + 540) * 3);
  expect([info.width, info.height]).toEqual([1080, 1920]);
  expect(red - green).toBeGreaterThan(200);
  expect(data.includes(Buffer.from('7FD67F'.repeat(30), 'hex'))).toBe(true);
});

test.describe('where to ride', { tag: '@where-to-ride' }, () => {
  test('three taps lead from opening the app to a session at the best spot', async ({
    server,
    addRider,
    openPhone,
  }) => {
    server.forecast.script = ({ hour }, { lat }) =>
      hour >= 11 && hour < (lat === -3.59 ? 17 : 13) ? {} : { speedKn: 11, gustKn: 13 };
    const rider = await addRider('Ana', { weightKg: 75, quiver: [7, 9, 12] });
    const phone = await openPhone(rider);
    await phone.choose('Best wind');
    const bestCard = phone.getByRole('group', 'Lagoa do Cauípe');
    await expect(bestCard).toContainText(/Good 11:00–17:00.*Your 9 m²/);
    await expect.poll(async () => (await bestCard.boundingBox()).y).toBeLessThan(300);
    await phone.tap('Plan a session', bestCard);
    await phone.tap('Create session');
    await expect(phone.getText('Today, 11:00 · Kitesurf')).toBeVisible();
    expect(await rider.list('/sessions')).toMatchObject([{ spot: { name: 'Lagoa do Cauípe' } }]);
  });

  test('a beginner gets no window in offshore wind and is told why', async ({
    server,
    addRider,
    openPhone,
  }) => {
    server.forecast.script = () => ({ fromDeg: 205 });
    const phone = await openPhone(await addRider('Theo', { level: 'beginner' }));
    await expect(phone.getByRole('group', 'Cumbuco')).toContainText('Offshore wind');
    await expect(phone.getByRole('button', 'Plan a session')).toHaveCount(0);
  });

  test('a wing foiler sees wing ranges and no kite size', async ({ addRider, openPhone }) => {
    const phone = await openPhone(await addRider('João', { weightKg: 75 }), '/profile');
    await phone.choose('Wing foil');
    await phone.openTab('Spots');
    await phone.openLink('Cumbuco');
    await expect(phone.getText('Wing foil · 12–25 kn · E, ESE · Beginner')).toBeVisible();
    await expect(phone.getByRole('region', 'Forecast')).not.toContainText(/m²|Add your weight/);
  });
});
