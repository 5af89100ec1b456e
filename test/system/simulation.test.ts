import { commandLine } from '../support/command';
import { postgresUrl } from '../support/database';
import { fillShop } from '../support/fullShop';
import { serverForThisFile } from '../support/server';
import { standInsForThisFile } from '../support/standIns';
import { simulate } from './simulation/simulate';

// SEEDS=1-1000 runs a range, and SEEDS=37 one seed.
const [first, last = first] = (process.env.SEEDS ?? '1-5')
  .split('-')
  .map(Number);
const seedsPerTest = 25;

const server = serverForThisFile();
const standIns = standInsForThisFile();
const pilotlight = commandLine();

const starts = Array.from(
  { length: Math.ceil((last - first + 1) / seedsPerTest) },
  (_, index) => first + index * seedsPerTest,
);

it.each(starts)(
  'leaves every device right and every payment counted once, from seed %i',
  async start => {
    const secondProcess = postgresUrl
      ? [(await pilotlight.serve(server.env)).url]
      : [];
    await server.services.database.pool.query('delete from rate_limits');
    for (
      let seed = start;
      seed <= Math.min(last, start + seedsPerTest - 1);
      seed++
    ) {
      // Some start with a row of every entity, those that only the server writes too.
      const full =
        seed % seedsPerTest === 1
          ? await fillShop(server, standIns)
          : undefined;
      await simulate(seed, server, [server.url, ...secondProcess], full).catch(
        error => {
          throw new Error(`Seed ${seed}: ${error.stack}`);
        },
      );
    }
  },
  1_200_000,
);
