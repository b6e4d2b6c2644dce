import { findCityId } from '@kitesurf/kit/seed';
import { expect, test } from 'vitest';
import { expectError, listField, useTestServer } from '../../../test/support';

const server = useTestServer();
const getConnection = async (viewer, other) => (await viewer.get(`/riders/${other.id}`)).connection;

test('riders are found by name, city, sport and level', async () => {
  const [viewer, match] = [
    await server.addRider(),
    await server.addRider('João Conceição'),
    await server.addRider('Joao Conceicao'),
  ];
  const cityId = await findCityId(viewer, 'Natal');
  await match.patch('/me', { cityId, sport: 'wing', level: 'advanced' });
  expect(
    await listField(
      viewer,
      `/riders?q=CONCEICAO+joao&cityId=${cityId}&sport=wing&level=advanced`,
      'id',
    ),
  ).toEqual([match.id]);
});

test('a public profile has neither email nor weight', async () => {
  const rider = await server.addRider();
  await rider.patch('/me', { weightKg: 72.5 });
  expect((await (await server.addRider()).request('GET', `/riders/${rider.id}`)).text).not.toMatch(
    /@example|72\.5/,
  );
});

test.each([{ role: 'moderator' }, { plusExpiresAt: '2030-01-01T00:00:00Z' }, { verified: true }])(
  'a rider cannot set %j',
  async (changes) => {
    await expectError((await server.addRider()).request('PATCH', '/me', changes), 'invalid_input');
  },
);

test('repeating a request does not accept it', async () => {
  const [ana, joao] = [await server.addRider(), await server.addRider()];
  await ana.put(`/connections/${joao.id}`);
  await ana.put(`/connections/${joao.id}`);
  expect([await getConnection(ana, joao), await getConnection(joao, ana)]).toEqual([
    'sent',
    'received',
  ]);
});

test('two simultaneous requests become one connection', async () => {
  const [ana, joao] = [await server.addRider(), await server.addRider()];
  await Promise.all([ana.put(`/connections/${joao.id}`), joao.put(`/connections/${ana.id}`)]);
  expect(await listField(ana, '/connections', 'connection')).toEqual(['connected']);
});

test('either rider can remove a connection', async () => {
  const [ana, joao] = [await server.addRider(), await server.addRider()];
  await ana.put(`/connections/${joao.id}`);
  await joao.delete(`/connections/${ana.id}`);
  expect(await getConnection(ana, joao)).toBe('none');
});
