import { join } from 'node:path';
import { root, run } from '../../scripts/lib/system.mjs';

/** Builds the web app with the local `PushGateway` in it, and gives the folder to serve as `WEB_ROOT`. */
export async function buildWebWithPush(
  relayUrl: string,
  { name = 'dev-web', mode = 'development' } = {},
) {
  const folder = join(root, 'dist', name);
  const entry = `${join(root, 'dev/web/index.js')}?${new URLSearchParams({ relay: relayUrl })}`;
  const options = [
    '--mode',
    mode,
    '--env',
    `entry=${entry}`,
    '--env',
    `output=${folder}`,
  ];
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
