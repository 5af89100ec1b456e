// npm runs this to pack the package, also from a git URL, and after every install in a checkout.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { installRuntimeInto, setUp } from './lib/setup.mjs';
import { root } from './lib/system.mjs';

const {
  npm_command: command,
  npm_config_global: isGlobal,
  npm_config_global_prefix: globalPrefix = '',
  npm_config_local_prefix: project = '',
} = process.env;
const isForAnotherProject = resolve(project) !== resolve(root);

/**
 * During `install --global <git URL>`, npm replaces the package's folder, dependencies and all,
 * with a link to its temporary clone. It then deletes the clone and reports success.
 */
async function repairGlobalGitInstall() {
  const home = join(
    globalPrefix,
    process.platform === 'win32' ? '' : 'lib',
    'node_modules/pilotlight',
  );
  if (!basename(root).startsWith('git-clone') || !existsSync(home)) return;
  if (realpathSync(home) !== realpathSync(root)) return;
  unlinkSync(home);
  mkdirSync(home);
  await installRuntimeInto(home);
}

if (
  isGlobal ||
  isForAnotherProject ||
  ['pack', 'publish', 'link'].includes(command)
)
  await setUp();
if (isGlobal && isForAnotherProject) await repairGlobalGitInstall();
