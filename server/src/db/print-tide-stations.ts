import { stations } from '@neaps/tide-database';

// A script of its own, because a process never frees the memory of an imported package.
const usableStations = stations
  .filter((station) => station.license.commercial_use)
  .map((station) => ({ disclaimers: '', ...station }));
process.stdout.write(JSON.stringify(usableStations));
