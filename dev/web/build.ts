import { run } from '../../scripts/lib/system.mjs';
import { webBuild } from './options.mjs';

/** Builds the web app with the local `PushGateway` in it, and gives the folder to serve as `WEB_ROOT`. */
export async function buildWebWithPush(
  relayUrl: string,
  { name = 'dev-web', mode = 'development' } = {},
) {
  const { folder, options } = webBuild(relayUrl, { name, mode });
  const code = await run('npm', [
    'exec',
    '--workspace=app',
    '--',
    'webpack',
    ...options,
  ]);
  if (code !== 0) throw new Error('The web app could not be built.');
  return folder;
}
