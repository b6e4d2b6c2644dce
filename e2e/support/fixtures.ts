import { importDemoCatalogue } from '@kitesurf/dev-server/demo/catalogue';
import { findSpot } from '@kitesurf/dev-server/demo/find-spot';
import { registerDevRoutes } from '@kitesurf/dev-server/dev-routes';
import { createSession, drawPhoto, findCityId } from '@kitesurf/kit/seed';
import { TestServer } from '@kitesurf/kit/test-server';
import { serveWebExport } from '@kitesurf/kit/web-export';
import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'America/Fortaleza',
};

export const test = base.extend({
  async stack({}, provide) {
    const server = new TestServer();
    const app = await serveWebExport(() => server.url);
    await server.start({
      overrideParts: ({ settings }) => ({
        settings: { ...settings, allowedOrigins: [app.url], appUrl: `${app.url}/` },
      }),
      beforeListen: (instance) => registerDevRoutes(instance, server.mailbox),
    });
    await importDemoCatalogue(server.db, server.clock.now());
    await provide({ server, appUrl: app.url });
    app.close();
    await server.stop();
  },

  server: ({ stack }, provide) => provide(stack.server),

  /** Creates a rider who has finished onboarding in Fortaleza. */
  addRider: ({ server }, provide) =>
    provide(async (name, { hasPlus = false, ...profile } = {}) => {
      const rider = await (hasPlus ? server.addPlusRider(name) : server.addRider(name));
      await rider.patch('/me', {
        level: 'intermediate',
        cityId: await findCityId(rider, 'Fortaleza'),
        ...profile,
      });
      return rider;
    }),

  /** Creates a session at Cumbuco, in an hour, that `guests` are going to. */
  planSession: ({ server }, provide) =>
    provide(async (host, guests = [], fields = {}) => {
      const spotId = (await findSpot(host, 'Cumbuco')).id;
      const id = await createSession(host, {
        spotId,
        startsAt: server.getTimeInHours(1),
        ...fields,
      });
      for (const guest of guests) await guest.put(`/sessions/${id}/attendance`, { state: 'going' });
      return { id, spotId, path: `/sessions/${id}` };
    }),

  /** Opens the app at `path`, signed in as `rider` or signed out. Any console error fails the test. */
  async openPhone({ browser, stack: { server, appUrl } }, provide) {
    const phones = [];
    await provide(async (rider, path = '/', { expectedRefusal, ...options } = {}) => {
      const localStorage = rider ? [{ name: 'tokens', value: JSON.stringify(rider.tokens) }] : [];
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        ...options,
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      });
      await context.clock.setSystemTime(server.clock.now());
      const phone = new Phone(await context.newPage(), appUrl);
      phones.push(phone);
      if (expectedRefusal) phone.expectRefusal(expectedRefusal);
      await phone.open(path);
      return phone;
    });
    const consoleErrors = phones.flatMap((phone) => phone.consoleErrors);
    for (const { page } of phones) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(consoleErrors).toEqual([]);
  },
});

export async function buildPhotoFile(color) {
  return { name: `${color}.jpg`, mimeType: 'image/jpeg', buffer: await drawPhoto(color) };
}
