import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_SAVED_CHARACTERS, serializeCache } from './saved-cache';

function buildQuery(path, data, state = {}) {
  return { queryKey: [path], state: { data, dataUpdatedAt: 0, ...state } };
}

function saveQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

test('a query whose refetch failed is saved with its data', () => {
  const [saved] = saveQueries([buildQuery('/forecast', { hourly: [] }, { status: 'error' })]);
  expect(saved.state).toMatchObject({ status: 'success', data: { hourly: [] } });
});

test('only the first page of a list is saved', () => {
  const [saved] = saveQueries([
    buildQuery('/listings', { pages: [1, 2], pageParams: [null, 'a'] }),
  ]);
  expect(saved.state.data).toEqual({ pages: [1], pageParams: [null] });
});

test('the cache stays within its limit and keeps the profile', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200_000)), (lengths) => {
      const saved = saveQueries([
        ...lengths.map((length) =>
          buildQuery('/spots', { text: 'x'.repeat(length) }, { dataUpdatedAt: 1 }),
        ),
        buildQuery('/me', {}),
      ]);
      expect(saved.map((query) => JSON.stringify(query)).join('').length).toBeLessThanOrEqual(
        MAX_SAVED_CHARACTERS,
      );
      expect(saved[0].queryKey).toEqual(['/me']);
    }),
  );
});
