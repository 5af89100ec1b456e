// The crash test at full length, on each database. `npm test` runs a few rounds of it.
import { ensureInstalled } from './lib/setup.mjs';
import { fail, run } from './lib/system.mjs';

await ensureInstalled();
const env = { CRASHES: '50', ...process.env };
for (const script of ['jest', 'test:postgres']) {
  const args = [
    'run',
    '--silent',
    script,
    '--',
    '--testPathPattern=system/durability',
  ];
  if ((await run('npm', args, { env })) !== 0) fail('The crash test failed.');
}
