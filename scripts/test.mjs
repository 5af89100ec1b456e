import { ensureChromium } from './lib/chromium.mjs';
import { setUp } from './lib/setup.mjs';
import { fail, run, say } from './lib/system.mjs';

const suites = {
  jest: 'Rules, sync and server',
  'jest:native': 'The app as iOS and as Android',
  'test:browser': 'Journeys in the browser',
};

await setUp();
process.env.CHROMIUM_PATH = await ensureChromium();

let interrupted = false;
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => (interrupted = true));

const failed = [];
for (const [script, title] of Object.entries(suites)) {
  if (interrupted) fail('Interrupted.');
  say(`\n${title} (npm run ${script})`);
  if ((await run('npm', ['run', '--silent', script])) !== 0)
    failed.push(`npm run ${script}`);
}
if (failed.length) fail(`\nFailed: ${failed.join(', ')}`);
say('\nAll tests passed.');
