import { randomUUID } from 'node:crypto';
import {
  CUMBUCO,
  LISTING_DEFAULTS,
  PASSWORD,
  PLACE_DEFAULTS,
  SPOT_DEFAULTS,
} from '@kitesurf/kit/seed';

/**
 * One request per route, aimed at the content of `scene.author`.
 * `access` is who may call it, by default any active rider.
 * `status` is what a permitted caller gets who has nothing to do with that content, by default 2xx.
 */
export function listRouteCases({ author, spotId, ids, threadId, tripId, mediaId, startsAt }) {
  const sanction = {
    targetType: 'listing',
    targetId: randomUUID(),
    action: 'hide',
    reason: 'Spam',
  };
  const session = { startsAt, sport: 'kite', note: '' };
  const listing = { ...LISTING_DEFAULTS, cityId: 1 };
  const trip = { cityId: 1, fromDate: '2027-09-01', toDate: '2027-09-02' };
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, name: 'New' };
  const withNewId = (body) => ({ ...body, id: randomUUID() });
  const moderatorLists = ['workload', 'flags', 'submissions', 'verifications', 'feed', 'log'];

  return {
    'GET /health': { access: 'public' },
    'GET /about': { access: 'public' },
    'GET /s/{id}': { access: 'public', id: ids.session },
    'GET /s/{id}/event.ics': {
      access: 'public',
      id: ids.session,
      query: { ...CUMBUCO, name: 'Beach', startsAt },
    },
    'GET /delete-account': { access: 'public' },
    'POST /delete-account': {
      access: 'public',
      body: { ...account, email: `${randomUUID()}@example.com`, confirm: 'DELETE' },
      status: 401,
    },
    'POST /auth/sign-up': { access: 'public', body: account },
    'POST /auth/sign-in': { access: 'public', body: account },
    'POST /auth/refresh': { access: 'public', body: { refreshToken: 'unknown' }, status: 401 },
    'POST /auth/sign-out': { access: 'public', body: { refreshToken: 'unknown' } },
    'POST /auth/reset-code': { access: 'public', body: account },
    'POST /auth/reset': { access: 'public', body: { ...account, code: '000000' }, status: 400 },
    'POST /auth/password': {
      access: 'account',
      body: { currentPassword: PASSWORD, password: PASSWORD },
    },

    'GET /me': { access: 'account' },
    'GET /me/export': { access: 'account' },
    'PATCH /me': { body: { bio: 'Hello' } },
    'DELETE /me': { access: 'account', body: { confirm: 'no' }, status: 400 },
    'PUT /me/push-token': { body: { token: randomUUID() } },
    'POST /me/highlights': { body: { mediaId }, status: 400 },
    'PUT /me/highlights/order': { body: { ids: [ids.highlight] } },
    'DELETE /me/highlights/{id}': { id: ids.highlight, status: 404 },
    'GET /me/verification': {},
    'POST /me/verification': { access: 'plus', body: { selfieId: mediaId }, status: 400 },
    'POST /media': { status: 400 },
    'GET /media/{id}': { access: 'public', id: mediaId },

    'GET /cities': { query: { q: 'Fortaleza' } },
    'GET /cities/nearest': { query: CUMBUCO },
    'GET /cities/with-spots': { query: CUMBUCO },
    'GET /forecast': { query: CUMBUCO },
    'GET /spots': { query: CUMBUCO },
    'GET /spot-outlooks': { query: CUMBUCO },
    'GET /spot-outlooks/in-view': { query: { south: -4, north: -3, west: -39, east: -38 } },
    'POST /spots': { body: withNewId(SPOT_DEFAULTS) },
    'GET /spots/{id}': { id: spotId },
    'GET /spots/{id}/tide': { id: spotId },
    'GET /spots/{id}/forecast-bias': { id: spotId },
    'GET /spots/{id}/sessions': { id: spotId },
    'GET /spots/{id}/condition-reports': { id: spotId },
    'POST /spots/{id}/condition-reports': {
      id: spotId,
      body: withNewId({ windKn: 20, water: 'flat', crowd: 'some', note: '' }),
    },
    'GET /spots/{id}/accounts': { id: spotId },
    'PUT /spots/{id}/account': { id: spotId, body: { text: 'Steady wind from late morning.' } },
    'DELETE /spots/{id}/account': { id: spotId },
    'POST /spots/{id}/corrections': { id: spotId, body: withNewId({ text: 'There is a reef.' }) },
    'PUT /spots/{id}/follow': { id: spotId, body: { muted: false } },
    'DELETE /spots/{id}/follow': { id: spotId },
    'GET /me/followed-spots': {},
    'PUT /me/check-in': { body: { ...CUMBUCO, spotId } },
    'DELETE /me/check-in': {},

    'GET /sessions': { query: { ...CUMBUCO, scope: 'nearby' } },
    'GET /me/locked-sessions': {},
    'POST /sessions': { body: withNewId({ ...session, spotId, exclusive: false, inviteeIds: [] }) },
    'GET /sessions/{id}': { id: ids.session },
    'PUT /sessions/{id}': { id: ids.session, body: session, status: 403 },
    'POST /sessions/{id}/invites': { id: ids.session, body: { inviteeIds: [] }, status: 403 },
    'POST /sessions/{id}/cancel': { id: ids.session, status: 403 },
    'PUT /sessions/{id}/attendance': { id: ids.session, body: { state: 'maybe' } },
    'DELETE /sessions/{id}/attendance': { id: ids.session },
    'GET /threads/{id}/messages': { id: threadId, status: 404 },
    'PUT /threads/{id}/read-marker': { id: threadId, body: { sequence: 1 }, status: 404 },
    'GET /direct-threads': {},
    'GET /direct-threads/{id}': { id: threadId, status: 404 },
    'POST /direct-threads': { access: 'plus', body: { riderId: author.id } },
    'GET /notifications': {},
    'GET /notifications/unread': {},
    'POST /notifications/read': { body: { ids: [] } },
    'POST /notifications/sync': { body: { shownIds: [] } },

    'GET /riders': { query: { q: 'author' } },
    'GET /riders/{id}': { id: author.id },
    'GET /connections': {},
    'PUT /connections/{id}': { id: author.id },
    'DELETE /connections/{id}': { id: author.id },
    'GET /places': { query: CUMBUCO },
    'GET /places/{id}': { id: ids.place },
    'POST /places': { body: withNewId(PLACE_DEFAULTS) },
    'GET /listings': {},
    'GET /listings/{id}': { id: ids.listing },
    'POST /listings': { body: withNewId(listing) },
    'PUT /listings/{id}': { id: ids.listing, body: listing, status: 404 },
    'PUT /listings/{id}/status': { id: ids.listing, body: { status: 'sold' }, status: 404 },
    'DELETE /listings/{id}': { id: ids.listing, status: 404 },
    'GET /trips': { access: 'plus' },
    'GET /trips/{id}': { access: 'plus', id: tripId, status: 404 },
    'PUT /trips/{id}': { access: 'plus', id: tripId, body: trip, status: 404 },
    'DELETE /trips/{id}': { access: 'plus', id: tripId, status: 404 },
    'POST /trips/{id}/items': {
      access: 'plus',
      id: tripId,
      body: { type: 'spot', itemId: spotId },
      status: 404,
    },
    'DELETE /trips/{id}/items/{itemId}': {
      access: 'plus',
      id: tripId,
      itemId: spotId,
      status: 404,
    },

    'GET /blocks': {},
    'PUT /blocks/{id}': { id: author.id },
    'DELETE /blocks/{id}': { id: author.id },
    'POST /flags': {
      body: { targetType: 'message', targetId: ids.message, reason: 'spam', text: '' },
      status: 404,
    },
    ...Object.fromEntries(
      moderatorLists.map((name) => [`GET /moderation/${name}`, { access: 'moderator' }]),
    ),
    'POST /moderation/flag-decisions': { access: 'moderator', body: sanction, status: 404 },
    'POST /moderation/sanctions': { access: 'moderator', body: sanction, status: 404 },
    'POST /moderation/reviews': {
      access: 'moderator',
      body: { targetType: 'spot', targetId: spotId, action: 'approve' },
      status: 409,
    },
    'GET /moderation/spots/{id}': { access: 'moderator', id: spotId },
    'GET /moderation/places/{id}': { access: 'moderator', id: ids.place },
    'PUT /moderation/spots/{id}': {
      access: 'moderator',
      id: spotId,
      body: { ...SPOT_DEFAULTS, reason: 'Typo' },
    },
    'PUT /moderation/places/{id}': {
      access: 'moderator',
      id: ids.place,
      body: { ...PLACE_DEFAULTS, reason: 'Typo' },
    },
    'POST /moderation/log/{id}/undo': { access: 'moderator', id: randomUUID(), status: 404 },
  };
}

export function requestRoute(client, route, routeCase) {
  const [method, template] = route.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(routeCase[name]));
  return client.request(method, `${path}?${new URLSearchParams(routeCase.query)}`, routeCase.body);
}

/** The operations of the OpenAPI document, keyed like the table. */
export async function fetchOperations(server) {
  const { paths } = await server.signedOut.get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}
