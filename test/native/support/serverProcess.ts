import { startTestServer } from '../../support/server';

const server = await startTestServer();
// Also fires if Jest dies, so no server is left behind.
process.once('disconnect', () => server.close().finally(() => process.exit()));
process.send(server.url);
