// Runs a command with TEST_DATABASE_URL naming a PostgreSQL that lasts as long as the command.
import { startPostgres } from './lib/postgres.mjs';
import { fail, run } from './lib/system.mjs';

const [program, ...args] = process.argv.slice(2);
if (!program)
  fail('Usage: node scripts/with-postgres.mjs <command> [arguments]');

const postgres = await startPostgres();
try {
  process.exitCode = await run(program, args, {
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
} finally {
  await postgres.dispose();
}
