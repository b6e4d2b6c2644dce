import { findCityId, postListing } from '@kitesurf/kit/seed';
import { beforeAll, expect, test } from 'vitest';
import { listField, useTestServer } from '../../../test/support';

const server = useTestServer();
let seller, buyer, kiteId;
beforeAll(async () => {
  [seller, buyer] = [await server.addRider(), await server.addRider()];
  kiteId = await postListing(seller, {
    title: 'Kite',
    priceCentavos: 450_000,
    whatsapp: '(85) 90000-0000',
  });
  await postListing(seller, {
    title: 'Trapézio',
    type: 'harness',
    sport: 'both',
    mode: 'rent',
    priceCentavos: 5000,
    cityId: await findCityId(seller, 'Cumbuco'),
  });
  await postListing(seller, {
    title: 'Wing',
    type: 'wing',
    sport: 'wing',
    cityId: await findCityId(seller, 'Natal'),
  });
  await seller.put(`/listings/${await postListing(seller, { title: 'Sold' })}/status`, {
    status: 'sold',
  });
});

test.each([
  ['', ['Kite', 'Trapézio', 'Wing']],
  ['lat=-3.72&lng=-38.54', ['Kite', 'Trapézio']],
  ['mode=rent', ['Trapézio']],
  ['sport=wing', ['Trapézio', 'Wing']],
  ['type=kite', ['Kite']],
  ['minPriceCentavos=5001&maxPriceCentavos=300000', ['Wing']],
  ['q=TRAPEZIO', ['Trapézio']],
])('the filter %j gives %j', async (query, titles) => {
  expect((await listField(buyer, `/listings?${query}`, 'title')).sort()).toEqual(titles);
});

test('the owner still sees a sold listing', async () => {
  expect(await listField(seller, `/listings?ownerId=${seller.id}`, 'title')).toContain('Sold');
});

test('paging repeats and skips nothing when timestamps tie', async () => {
  const first = await buyer.get('/listings?limit=2');
  expect([...first.items, ...(await buyer.list(`/listings?cursor=${first.nextCursor}`))]).toEqual(
    await buyer.list('/listings'),
  );
});

test('only Plus riders and the owner get the WhatsApp number', async () => {
  const listings = await Promise.all(
    [buyer, await server.addPlusRider(), seller].map((rider) => rider.get(`/listings/${kiteId}`)),
  );
  expect(listings.map(({ whatsapp }) => whatsapp)).toEqual([
    null,
    '+5585900000000',
    '+5585900000000',
  ]);
});
