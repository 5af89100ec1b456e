import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { fail, findProgram, installSystemPackage } from './system.mjs';

const debianHome = '/usr/lib/postgresql';

function findTools() {
  const onPath = findProgram('pg_ctl');
  if (onPath) return dirname(realpathSync(onPath));
  return (existsSync(debianHome) ? readdirSync(debianHome) : [])
    .sort((a, b) => b - a)
    .map(version => join(debianHome, version, 'bin'))
    .find(folder => existsSync(join(folder, 'pg_ctl')));
}

export function ensurePostgres() {
  if (!findTools()) installSystemPackage('postgresql');
  return (
    findTools() ??
    fail('Install PostgreSQL 15 or later, with pg_ctl on the PATH.')
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return null;
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL on loopback. As on a hosted one, its user is no superuser. */
export async function startPostgres() {
  const tools = ensurePostgres();
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'pilotlight-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const password = randomUUID();
  const env = {
    PATH: process.env.PATH,
    LC_ALL: 'C',
    PGDATA: folder,
    PGHOST: folder,
    PGPORT: port,
    PGUSER: 'postgres',
  };
  const tool = (name, ...args) =>
    promisify(execFile)(join(tools, name), args, { ...user, env, cwd: folder });
  const start = () => tool('pg_ctl', 'start', '--wait', '--log=server.log');
  const stop = () => tool('pg_ctl', 'stop', '--mode=immediate');

  await tool(
    'initdb',
    '--username=postgres',
    '--encoding=UTF8',
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
    '--no-sync',
  );
  appendFileSync(
    join(folder, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
     unix_socket_directories = '${folder}'
     max_connections = 300
     fsync = off`,
  );
  await start();
  await tool(
    'psql',
    `--command=CREATE ROLE pilotlight LOGIN CREATEROLE CREATEDB PASSWORD '${password}'`,
    '--command=CREATE DATABASE pilotlight OWNER pilotlight',
  );

  return {
    url: `postgres://pilotlight:${password}@127.0.0.1:${port}/pilotlight`,
    start,
    stop,
    dispose: () =>
      stop().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
