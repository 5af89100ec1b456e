import { fillShop } from '../../support/fullShop';
import { startTestServer } from '../../support/server';
import { startStandIns } from '../../support/standIns';
import { planTour } from '../../support/tour';

const server = await startTestServer();
// Also fires if Jest dies, so no server is left behind.
process.once('disconnect', () => server.close().finally(() => process.exit()));
process.on('message', async () =>
  process.send(await planTour(await fillShop(server, await startStandIns()))),
);
process.send(server.url);
