import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/support';
import { importCsv } from './import-rows';
import { placeFormat } from './place-format';
import { spotFormat } from './spot-format';

const server = useTestServer();
beforeEach(() => server.db.deleteFrom('spots').execute());

const importText = (content, options = {}, format = spotFormat) =>
  importCsv(server.db, format, Buffer.from(content), { now: server.clock.now(), ...options });
const listRows = (table = 'spots') => server.db.selectFrom(table).selectAll().execute();

test.each([
  ['plain', 'name,lat,lng\nPreá,-2.81,-40.41'],
  ['Brazilian spreadsheet', '\uFEFF NAME ;Lat;LNG;\r\n;;;\r\n\r\nPreá ;-2,81;-40,41;\r\n'],
  ['quoted decimal commas', '"name","lat","lng"\n"Preá","-2,81","-40,41"'],
  ['title and tabs', 'Picos de 2027\n\nlng\tlat\tname\n-40.41\t-2.81\tPreá'],
])('a %s file gives the same spot, with nothing invented', async (_, content) => {
  await importText(content);
  expect(await listRows()).toMatchObject([
    {
      name: 'Preá',
      lat: -2.81,
      lng: -40.41,
      timeZone: 'America/Fortaleza',
      status: 'approved',
      facilities: [],
      risks: [],
      idealWind: { kite: null, wing: null },
    },
  ]);
});

test('a second run updates, and keeps what its columns do not mention', async () => {
  await importText(
    'name,lat,lng,kite_min,kite_max,directions,risks\nPreá,-2.81,-40.41,15,25,e|ESE,Boats',
  );
  expect(await importText('name,lat,lng,kite_max\nPREA,-2.82,-40.41,30')).toEqual({
    addedCount: 0,
    updatedCount: 1,
  });
  expect(await listRows()).toMatchObject([
    {
      lat: -2.82,
      risks: ['Boats'],
      idealWind: { kite: { minKn: 15, maxKn: 30, dirs: ['E', 'ESE'] } },
    },
  ]);
});

test('every error is named by row and column, and nothing is imported', async () => {
  const result = importText(
    'name,lat,lng,kite_level\nGood,-2.8,-40.4,\n\nBad,south,-40.4,\nWorse,-3,-39,expert',
  );
  await expect(result).rejects.toThrow(
    /Row 4, column lat: Not a number \("south"\)\nRow 5, column kite_level: /,
  );
  expect(await listRows()).toEqual([]);
});

test.each([
  ['name,lat,lng\nPreá,-2,81,-40,41', 'Row 2, column 4: a value has no header'],
  ['name,lat,lng,risks\nPreá,-2.81,-40.41', 'Row 2, column risks: the row ends before'],
  ['name,lat,lng\nPreá,-2.81,-40.41\nprea,-2.81,-40.41', 'Row 3, column name: Repeats row 2'],
  ['name,lat,lng,riscos\nPreá,-2.81,-40.41,Boats', 'Unknown column "riscos"'],
  ['name,lat\nPreá,-2.81', 'required columns: name, lat, lng'],
  ['name,lat,lng\n"Preá,-2.81,-40.41\n"Atins",-2.5,-42.7', 'not valid CSV'],
  [Buffer.from('name,lat,lng\nPreá,-2.81,-40.41', 'latin1'), 'not UTF-8'],
])('a faulty file (%#) is refused with its cause', async (content, cause) => {
  await expect(importText(content)).rejects.toThrow(cause);
});

test('a dry run counts and changes nothing', async () => {
  expect(await importText('name,lat,lng\nPreá,-2.81,-40.41', { isDryRun: true })).toEqual({
    addedCount: 1,
    updatedCount: 0,
  });
  expect(await listRows()).toEqual([]);
});

test('places of different categories can share a name and address', async () => {
  await importText(
    'name;category;lat;lng;whatsapp\nRancho;School;-2,81;-40,41;(85) 90000-0000',
    {},
    placeFormat,
  );
  await importText('name;category;lat;lng\nRancho;restaurant;-2,81;-40,41', {}, placeFormat);
  expect(await listRows('places')).toMatchObject([
    { category: 'school', whatsapp: '+5585900000000' },
    { category: 'restaurant' },
  ]);
});
