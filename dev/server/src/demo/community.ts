import { randomUUID } from 'node:crypto';
import type { DirectThread } from '@kitesurf/domain/chat';
import { addCalendarDays, type LocalDate } from '@kitesurf/domain/local-time';
import {
  addPendingSpot,
  findCityId,
  postListing,
  postMessage,
  uploadMedia,
} from '@kitesurf/kit/seed';
import { findSpot } from './find-spot';
import { drawPortrait, drawSeascape } from './pictures';
import type { DemoClients } from './riders';

async function seedProfiles({ ana, marina, joao, theo, moderator }: DemoClients): Promise<void> {
  for (const rider of [marina, joao, theo]) await rider.put(`/connections/${ana.id}`);
  for (const rider of [marina, joao]) await ana.put(`/connections/${rider.id}`);

  for (const picture of [
    drawSeascape('#7CC7E8', '#FF6B3D'),
    drawSeascape('#F6B27C', '#5B47B8'),
    drawSeascape('#A9B4EC', '#F2DC5D'),
  ]) {
    await marina.post('/me/highlights', { mediaId: await uploadMedia(marina, await picture) });
  }
  const selfieId = await uploadMedia(marina, await drawPortrait('#BFE3F2'));
  await marina.post('/me/verification', { selfieId });
  await moderator.post('/moderation/reviews', {
    action: 'approve',
    targetType: 'verification',
    targetId: selfieId,
  });

  const cumbuco = await findSpot(marina, 'Cumbuco');
  await marina.put(`/spots/${cumbuco.id}/account`, {
    text: 'A fictional account: the wind fills in around eleven and holds until sunset. Launch upwind of the fishing boats.',
  });
}

async function seedGear({ ana, marina, joao, theo }: DemoClients): Promise<void> {
  const fictional = { brand: 'Exemplo', description: 'A fictional listing in the demo.' };
  // Numbers from +44 7700 900000 to 900999 are reserved for fiction.
  const kiteId = await postListing(marina, {
    ...fictional,
    title: 'Freeride kite with bar',
    priceCentavos: 450_000,
    year: 2025,
    condition: 'excellent',
    whatsapp: '+447700900123',
  });
  await postListing(joao, {
    ...fictional,
    title: 'Light-wind wing',
    sport: 'wing',
    type: 'wing',
    size: '5 m²',
    priceCentavos: 280_000,
    condition: 'good',
  });
  await postListing(joao, {
    ...fictional,
    title: 'Carbon foil set',
    mode: 'rent',
    sport: 'both',
    type: 'foil',
    size: '1250 cm²',
    priceCentavos: 15_000,
  });
  await postListing(ana, {
    ...fictional,
    title: 'Twin tip with straps',
    type: 'board',
    size: '138 cm',
    priceCentavos: 159_990,
    condition: 'good',
  });
  const spamId = await postListing(theo, {
    ...fictional,
    title: 'Harness, best price!!!',
    type: 'harness',
    size: 'M',
    priceCentavos: 60_000,
  });
  await joao.post('/flags', {
    targetType: 'listing',
    targetId: spamId,
    reason: 'spam',
    text: 'Posted in every group.',
  });

  const thread = await joao.post<DirectThread>('/direct-threads', {
    riderId: marina.id,
    listingId: kiteId,
  });
  await postMessage(joao, thread.id, 'Is the 9 still available?');
}

async function seedTrip({ marina }: DemoClients, today: LocalDate): Promise<void> {
  const path = `/trips/${randomUUID()}`;
  await marina.put(path, {
    cityId: await findCityId(marina, 'Jericoacoara'),
    fromDate: addCalendarDays(today, 3),
    toDate: addCalendarDays(today, 10),
  });
  for (const name of ['Preá', 'Tatajuba', 'Ilha do Guajiru']) {
    await marina.post(`${path}/items`, { type: 'spot', itemId: (await findSpot(marina, name)).id });
  }
}

async function seedModerationQueue({ joao, theo }: DemoClients): Promise<void> {
  await addPendingSpot(theo, {
    name: 'Lagoa Imaginária',
    lat: -3.66,
    lng: -38.69,
    shoreBearing: null,
    risks: ['A fictional spot'],
  });
  await joao.patch('/me', { avatarId: await uploadMedia(joao, await drawPortrait('#F2DC5D')) });
  await joao.post('/me/verification', {
    selfieId: await uploadMedia(joao, await drawPortrait('#8FDCCB')),
  });
}

/** The part of the demo that does not depend on the hour. */
export async function seedCommunity(riders: DemoClients, today: LocalDate): Promise<void> {
  await seedProfiles(riders);
  await seedGear(riders);
  await seedTrip(riders, today);
  await seedModerationQueue(riders);
}
