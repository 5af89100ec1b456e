import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import pg from 'pg';
import { pino } from 'pino';
import { readConfig } from '../../server/src/config';
import { openDatabase } from '../../server/src/db/database';
import { copyFolder } from '../../server/src/db/embedded/folder';
import { migrate, migrationsFolder } from '../../server/src/db/migrate';
import { startTasks } from '../../server/src/db/tasks';
import { packagePath } from '../../server/src/paths';

export const silentLog = pino({ level: 'silent' });

/** Set by scripts/with-postgres.mjs. Without it, tests run on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  env: Record<string, string>;
  dispose(): Promise<void>;
}

const cache = packagePath('node_modules/.cache/test-databases');

export const connectTo = (env: Record<string, string>) =>
  openDatabase(readConfig(env), silentLog);

/** A database of the test's own, copied from one that has been migrated once. */
export async function freshDatabase({
  migrated = true,
  embedded = !postgresUrl,
} = {}): Promise<TestDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'pilotlight-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    if (migrated)
      await copyFolder(await oneAtATime(embeddedTemplate), DATA_DIR);
    return { env: { DATA_DIR }, dispose: removeFolder };
  }

  const name = uniqueName();
  const template = migrated ? await oneAtATime(postgresTemplate) : 'template0';
  await administer(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    env: { DATA_DIR, DATABASE_URL: urlOf(name) },
    async dispose() {
      // FORCE fails if autovacuum, which is not ours to stop, is visiting; a plain drop waits for it.
      await administer(`DROP DATABASE ${name} WITH (FORCE)`).catch(() =>
        administer(`DROP DATABASE ${name}`),
      );
      await removeFolder();
    },
  };
}

async function embeddedTemplate() {
  const folder = join(cache, templateName());
  if (!existsSync(folder)) {
    const DATA_DIR = join(cache, 'draft');
    await rm(DATA_DIR, { recursive: true, force: true });
    await prepare({ DATA_DIR });
    for (const old of readdirSync(cache).filter(name =>
      name.startsWith('template_'),
    )) {
      await rm(join(cache, old), { recursive: true });
    }
    await rename(DATA_DIR, folder);
  }
  return folder;
}

async function postgresTemplate() {
  const name = templateName();
  const { rowCount } = await administer(
    `SELECT FROM pg_database WHERE datname = '${name}'`,
  );
  if (!rowCount) {
    const draft = uniqueName();
    await administer(`CREATE DATABASE ${draft} TEMPLATE template0`);
    await prepare({ DATABASE_URL: urlOf(draft) });
    await administer(`ALTER DATABASE ${draft} RENAME TO ${name}`);
  }
  return name;
}

async function prepare(env: Record<string, string>) {
  const database = await connectTo(env);
  try {
    await migrate(database, silentLog);
    await (await startTasks(database, silentLog)).stop();
  } finally {
    await database.close();
  }
}

function templateName() {
  const hash = createHash('sha256').update(
    readFileSync(packagePath('package-lock.json')),
  );
  for (const file of readdirSync(migrationsFolder).sort()) {
    hash.update(file).update(readFileSync(join(migrationsFolder, file)));
  }
  return `template_${hash.digest('hex').slice(0, 16)}`;
}

/** Across all test processes. */
export async function oneAtATime<T>(work: () => Promise<T>) {
  await mkdir(cache, { recursive: true });
  const lock = await open(join(cache, 'lock'), 'a');
  try {
    await waitForLock(lock.fd);
    return await work();
  } finally {
    await lock.close();
  }
}

const uniqueName = () => `test_${randomUUID().replaceAll('-', '')}`;

function urlOf(name: string) {
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}
