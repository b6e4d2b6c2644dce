import { randomUUID } from 'node:crypto';
import {
  createSession,
  CUMBUCO,
  postListing,
  postMessage,
  reportConditions,
  uploadMedia,
} from '@kitesurf/kit/seed';

const MARKER_NAMES = [
  'name',
  'bio',
  'spot',
  'place',
  'session',
  'message',
  'directMessage',
  'conditionReport',
  'spotAccount',
  'listing',
];

/** An author who has used every feature, and a viewer who can see all of it. Each text is a unique marker. */
export async function plantScene(server) {
  const markers = Object.fromEntries(
    MARKER_NAMES.map((name) => [name, `author-${name}-${randomUUID().slice(0, 8)}`]),
  );
  const [author, viewer, host] = await Promise.all(
    [markers.name, 'Viewer', 'Host'].map((name) => server.addPlusRider(name)),
  );
  const startsAt = server.getTimeInHours(1);
  const [avatarId, highlightId, photoId, spotPhotoId, mediaId] = await Promise.all(
    Array.from({ length: 5 }, () => uploadMedia(author)),
  );
  for (const rider of [author, viewer]) await rider.put('/me/push-token', { token: randomUUID() });

  await author.patch('/me', { bio: markers.bio, avatarId });
  await author.post('/me/highlights', { mediaId: highlightId });
  await author.put(`/connections/${viewer.id}`);

  const spotId = await server.addSpot({ name: markers.spot, photoId: spotPhotoId }, author);
  await author.put(`/spots/${spotId}/account`, { text: markers.spotAccount });
  await author.put('/me/check-in', { ...CUMBUCO, spotId });
  await viewer.put(`/spots/${spotId}/follow`, { muted: false });

  const sharedSessionId = await createSession(host, { spotId, startsAt });
  for (const rider of [author, viewer]) {
    await rider.put(`/sessions/${sharedSessionId}/attendance`, { state: 'going' });
  }

  const ids = {
    rider: author.id,
    highlight: highlightId,
    spot: spotId,
    place: await server.addPlace({ name: markers.place }, author),
    session: await createSession(author, {
      spotId,
      startsAt,
      note: markers.session,
      inviteeIds: [viewer.id],
    }),
    message: await postMessage(author, sharedSessionId, markers.message),
    conditionReport: await reportConditions(author, spotId, { note: markers.conditionReport }),
    spotAccount: (await author.list(`/spots/${spotId}/accounts`))[0].id,
    listing: await postListing(author, { title: markers.listing, photoIds: [photoId] }),
  };

  const { id: threadId } = await viewer.post('/direct-threads', {
    riderId: author.id,
    listingId: ids.listing,
  });
  await postMessage(author, threadId, markers.directMessage);

  const tripId = randomUUID();
  await viewer.put(`/trips/${tripId}`, { cityId: 1, fromDate: '2027-08-12', toDate: '2027-08-14' });
  for (const type of ['spot', 'place']) {
    await viewer.post(`/trips/${tripId}/items`, { type, itemId: ids[type] });
  }

  return {
    author,
    viewer,
    markers: { ...markers, highlight: highlightId },
    ids,
    spotId,
    sharedSessionId,
    threadId,
    tripId,
    mediaId,
    photoId,
    startsAt,
  };
}
