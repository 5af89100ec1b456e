// `npm run dev`. It runs before any dependency exists, so it imports only what Node has.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { ensureInstalled } from '../scripts/lib/setup.mjs';
import { root } from '../scripts/lib/system.mjs';
import { webBuild } from './web/options.mjs';

await ensureInstalled();

const port = Number(process.env.PORT ?? 3100);
const web = webBuild(`http://127.0.0.1:${port + 1}/push`, {
  name: 'dev-web',
  reload: true,
});
const env = {
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  LOG_LEVEL: 'warn',
  ...process.env,
  // The demo's logins are public, so it must never land in a real shop's database.
  DATABASE_URL: '',
  DATA_DIR: join(root, '.data', 'demo'),
  PORT: port,
  STAND_INS_PORT: port + 1,
  ALLOW_PRIVATE_GATEWAYS: 'true',
  WEB_ROOT: web.folder,
};

const start = (program, args, cwd = root) =>
  spawn(process.execPath, [join(root, 'node_modules', program), ...args], {
    cwd,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });

const children = [
  start(
    'webpack/bin/webpack.js',
    [...web.options, '--watch', '--stats=minimal'],
    join(root, 'app'),
  ),
  start('tsx/dist/cli.mjs', ['watch', '--clear-screen=false', 'dev/serve.ts']),
];
const stopAll = () => children.forEach(child => child.kill());
for (const child of children) child.on('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
