// Runs the sync simulation over many seeds, shared out between the cores. Usage: simulate.mjs [seeds]
import { availableParallelism } from 'node:os';
import { run } from './lib/system.mjs';

const seeds = Number(process.argv[2] ?? 1000);
const share = Math.ceil(seeds / availableParallelism());

const runs = [];
for (let first = 1; first <= seeds; first += share) {
  const SEEDS = `${first}-${Math.min(seeds, first + share - 1)}`;
  runs.push(
    run('npm', ['run', '--silent', 'jest', '--', 'simulation.test'], {
      env: { ...process.env, SEEDS },
    }),
  );
}
process.exitCode = (await Promise.all(runs)).some(code => code !== 0) ? 1 : 0;
