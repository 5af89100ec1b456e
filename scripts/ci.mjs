import {
  closeSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './lib/chromium.mjs';
import { ensurePostgres } from './lib/postgres.mjs';
import { setUp } from './lib/setup.mjs';
import { run } from './lib/system.mjs';

// Longest first. Most keep about two cores busy.
const waiting = [
  'test',
  'test:package',
  'test:postgres',
  'check:native',
  'lint',
  'typecheck',
];
const lanes = Math.ceil(availableParallelism() / 2);

await setUp();
ensurePostgres();
process.env.CHROMIUM_PATH = await ensureChromium();

const logs = mkdtempSync(join(tmpdir(), 'pilotlight-ci-'));
const summary = [];

async function check(script) {
  console.log(`Started: npm run ${script}`);
  const started = Date.now();
  const file = join(logs, script.replace(':', '-'));
  const log = openSync(file, 'a');
  const code = await run('npm', ['run', '--silent', script], {
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const seconds = Math.round((Date.now() - started) / 1000);
  const outcome = `${code === 0 ? 'Passed' : 'FAILED'}: npm run ${script} (${seconds} s)`;
  console.log(`\n===== ${outcome} =====\n${readFileSync(file, 'utf8')}`);
  summary.push(outcome);
  if (code !== 0) process.exitCode = 1;
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    waiting.length = 0;
    process.exitCode = 1;
  });
}
await Promise.all(
  Array.from({ length: lanes }, async () => {
    while (waiting.length) await check(waiting.shift());
  }),
);
rmSync(logs, { recursive: true });
console.log(summary.join('\n'));
