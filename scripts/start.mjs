// The `pilotlight` command, from a checkout: `npm start`, `npm start -- backup` and so on.
import { join } from 'node:path';
import { setUp } from './lib/setup.mjs';
import { root } from './lib/system.mjs';

// npm passes a signal only to the shell that it started, and some shells die without passing it on.
const parent = process.ppid;
const orphanWatch = setInterval(() => {
  try {
    process.kill(parent, 0);
  } catch (error) {
    clearInterval(orphanWatch);
    if (error.code === 'ESRCH') process.kill(process.pid, 'SIGTERM');
  }
}, 200).unref();
if (!process.env.npm_lifecycle_event) clearInterval(orphanWatch);

await setUp();
process.env.DATA_DIR ||= join(root, '.data', 'shop');
await import('../dist/server/cli.js');
