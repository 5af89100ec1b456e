import type { Config } from '../config';
import { codeOf, OperatorError } from '../operatorError';
import { startServer } from '../server';

const STOP_WITHIN_MS = 30_000;

export async function serveCommand(config: Config) {
  // One Ctrl-C can arrive twice, from the terminal and from npm, so a repeat changes nothing.
  const stopAsked = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  void stopAsked.then(() => setTimeout(giveUpWaiting, STOP_WITHIN_MS).unref());

  console.log(
    config.databaseUrl
      ? 'Connecting to PostgreSQL…'
      : `Opening the data in ${config.dataDir}…`,
  );
  const server = await startServer(config).catch(error => {
    throw explained(error, config);
  });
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

function explained(error: unknown, { host, port }: Config) {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return new OperatorError(
        `Port ${port} is in use. Stop what is using it, or set another PORT.`,
      );
    case 'EACCES':
      return new OperatorError(
        `This user may not listen on port ${port}. Set PORT to 1024 or higher.`,
      );
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new OperatorError(
        `HOST must be an address of this machine, and ${host} is not.`,
      );
    default:
      return error;
  }
}
