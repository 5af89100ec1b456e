import { join } from 'node:path';
import { root } from '../../scripts/lib/system.mjs';

/** The webpack options for the web app with the local `PushGateway` in it, and the folder that they fill. */
export function webBuild(
  relayUrl,
  { name, mode = 'development', reload = false },
) {
  const folder = join(root, 'dist', name);
  const entry = `${join(root, 'dev/web/index.js')}?${new URLSearchParams({ relay: relayUrl, reload })}`;
  return {
    folder,
    options: [
      '--mode',
      mode,
      '--env',
      `entry=${entry}`,
      '--env',
      `output=${folder}`,
    ],
  };
}
