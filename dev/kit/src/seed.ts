import { randomUUID } from 'node:crypto';
import type { SignUp, Tokens } from '@kitesurf/domain/auth';
import type { City } from '@kitesurf/domain/city';
import type { NewConditionReport } from '@kitesurf/domain/condition-report';
import type { NewListing } from '@kitesurf/domain/listing';
import type { Media } from '@kitesurf/domain/media';
import type { NewPlace, PlaceFields } from '@kitesurf/domain/place';
import type { NewSession } from '@kitesurf/domain/session';
import type { NewSpot, SpotFields } from '@kitesurf/domain/spot';
import sharp from 'sharp';
import { ApiClient } from './api-client';
import { ChatClient } from './chat-client';

// Each function creates something through the API, with defaults, and returns its id.

export const PASSWORD = 'vento-leste-18';
export const CUMBUCO = { lat: -3.6256, lng: -38.7298 };

export const SPOT_DEFAULTS: SpotFields = {
  ...CUMBUCO,
  name: 'Test Beach',
  photoId: null,
  shoreBearing: 25,
  facilities: [],
  risks: [],
  idealWind: {
    kite: { minKn: 15, maxKn: 25, dirs: ['E'] },
    wing: { minKn: 12, maxKn: 25, dirs: ['E'] },
  },
  level: { kite: 'beginner', wing: 'beginner' },
};

export const PLACE_DEFAULTS: PlaceFields = {
  ...CUMBUCO,
  category: 'school',
  name: 'Test School',
  description: '',
  photoId: null,
  phone: null,
  whatsapp: null,
  website: null,
  email: null,
};

export const LISTING_DEFAULTS: Omit<NewListing, 'id' | 'cityId'> = {
  title: 'Test kite',
  mode: 'sale',
  sport: 'kite',
  type: 'kite',
  size: '9 m²',
  priceCentavos: 300_000,
  photoIds: [],
  description: '',
  brand: '',
  year: null,
  condition: null,
  whatsapp: null,
};

async function createEntity(rider: ApiClient, path: string, fields: object): Promise<string> {
  const body = { id: randomUUID(), ...fields };
  await rider.post(path, body);
  return body.id;
}

export async function signUpRider(
  baseUrl: string,
  fields: Partial<SignUp> = {},
): Promise<ApiClient> {
  const body = {
    name: 'Test Rider',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    ...fields,
  };
  return new ApiClient(baseUrl, await new ApiClient(baseUrl).post<Tokens>('/auth/sign-up', body));
}

export async function signInRider(baseUrl: string, email: string): Promise<ApiClient> {
  return new ApiClient(
    baseUrl,
    await new ApiClient(baseUrl).post<Tokens>('/auth/sign-in', { email, password: PASSWORD }),
  );
}

export async function findCityId(rider: ApiClient, name: string): Promise<number> {
  const [city] = await rider.list<City>(`/cities?q=${encodeURIComponent(name)}`);
  if (!city) throw new Error(`No city matches ${name}`);
  return city.id;
}

export function addPendingSpot(rider: ApiClient, fields: Partial<NewSpot> = {}): Promise<string> {
  return createEntity(rider, '/spots', { ...SPOT_DEFAULTS, ...fields });
}

export function addPendingPlace(rider: ApiClient, fields: Partial<NewPlace> = {}): Promise<string> {
  return createEntity(rider, '/places', { ...PLACE_DEFAULTS, ...fields });
}

export function reportConditions(
  rider: ApiClient,
  spotId: string,
  fields: Partial<NewConditionReport> = {},
): Promise<string> {
  return createEntity(rider, `/spots/${spotId}/condition-reports`, {
    windKn: 20,
    water: 'chop',
    crowd: 'some',
    note: '',
    ...fields,
  });
}

export function createSession(
  host: ApiClient,
  fields: Pick<NewSession, 'spotId' | 'startsAt'> & Partial<NewSession>,
): Promise<string> {
  return createEntity(host, '/sessions', {
    sport: 'kite',
    note: '',
    exclusive: false,
    inviteeIds: [],
    ...fields,
  });
}

export async function postListing(
  rider: ApiClient,
  fields: Partial<NewListing> = {},
): Promise<string> {
  return createEntity(rider, '/listings', {
    ...LISTING_DEFAULTS,
    cityId: await findCityId(rider, 'Fortaleza'),
    ...fields,
  });
}

export async function postMessage(
  rider: ApiClient,
  threadId: string,
  text: string,
): Promise<string> {
  const id = randomUUID();
  const chat = await ChatClient.connect(rider);
  const reply = await chat.sendMessage(threadId, text, id);
  chat.socket.close();
  if (reply.type === 'error') throw new Error(reply.message);
  return id;
}

export function buildUploadBody(bytes: Uint8Array): FormData {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
  return body;
}

export function drawPhoto(background = 'teal', width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function uploadMedia(rider: ApiClient, bytes?: Uint8Array): Promise<string> {
  return (await rider.post<Media>('/media', buildUploadBody(bytes ?? (await drawPhoto())))).id;
}
