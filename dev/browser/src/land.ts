import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-10m.json';

export const LAND = feature(atlas as unknown as Parameters<typeof feature>[0], 'land');
