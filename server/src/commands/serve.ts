import type { Config } from '../config';
import { startServer } from '../server';

const stopWithinMs = 30_000;

export async function serveCommand(config: Config) {
  // One Ctrl-C can arrive twice, from the terminal and from npm, so a repeat changes nothing.
  const stopAsked = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  void stopAsked.then(() => setTimeout(giveUpWaiting, stopWithinMs).unref());

  console.log(
    config.databaseUrl
      ? 'Connecting to PostgreSQL…'
      : `Opening the data in ${config.dataDir}…`,
  );
  const server = await startServer(config);
  console.log(`Pilotlight is running at ${server.url}`);

  await stopAsked;
  await server.close();
  console.log('Pilotlight has stopped.');
}

function giveUpWaiting() {
  console.error(
    'Pilotlight stopped without waiting for unfinished work. All that it confirmed is saved.',
  );
  process.exit(1);
}
