// npm runs this to pack the package, also from a git URL, and after every install in a checkout.
import { resolve } from 'node:path';
import { setUp } from './lib/setup.mjs';
import { root } from './lib/system.mjs';

const { npm_command: command, npm_config_local_prefix: project = '' } =
  process.env;
const packing =
  ['pack', 'publish', 'link'].includes(command) ||
  resolve(project) !== resolve(root);

if (packing) await setUp();
