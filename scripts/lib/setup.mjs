// Runs before any dependency exists, so it imports only what Node has.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { fail, root, run, say } from './system.mjs';

const inRoot = path => join(root, path);
const readJson = path => JSON.parse(readFileSync(inRoot(path), 'utf8'));

const notAnInput =
  /^(\..*|node_modules|dist|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$/;

const installFlags = [
  '--ignore-scripts',
  '--prefer-offline',
  '--no-audit',
  '--no-fund',
  '--loglevel=error',
];

const builds = [
  {
    name: 'server',
    title: 'Building the server',
    inputs: [
      'server',
      'domain',
      'scripts/bundle-server.mjs',
      'package-lock.json',
    ],
    output: 'dist/server/cli.js',
    command: [process.execPath, ['scripts/bundle-server.mjs']],
  },
  {
    name: 'web',
    title: 'Building the web app',
    inputs: ['app', 'domain', 'package-lock.json'],
    output: 'app/dist/index.html',
    command: ['npm', ['run', '--silent', '--workspace=app', 'build']],
  },
];

/** When npm runs this for a global install, its settings must not steer the npm that we run. */
const ownEnv = () =>
  Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^npm_config_(global|location|prefix|local_prefix|dry_run|json)$/i.test(
          name,
        ),
    ),
  );

async function step(title, program, args, cwd = root) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  say(`${title}…`);
  const heartbeat = setInterval(
    () => say(`  still working (${seconds()} s)`),
    15_000,
  );
  const code = await run(program, args, {
    cwd,
    env: ownEnv(),
    stdio: ['ignore', process.stderr, process.stderr],
  });
  clearInterval(heartbeat);
  if (code !== 0) fail(`${title} failed.`);
  say(`  done in ${seconds()} s`);
}

function checkNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (
    process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0
  ) {
    fail(
      `Pilotlight needs Node ${oldest} or later, and this is ${process.versions.node}.`,
    );
  }
}

function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(inRoot(record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, wanted]) =>
      !path || wanted.optional || installed[path]?.version === wanted.version,
  );
}

export async function ensureInstalled() {
  checkNode();
  if (isInstalled()) return;
  await step('Installing dependencies', 'npm', [
    'ci',
    '--include=dev',
    ...installFlags,
  ]);
}

/** Installs only the packages that stay outside the server's bundle. */
export async function installRuntimeInto(cwd) {
  const { dependencies } = readJson('package.json');
  writeFileSync(join(cwd, 'package.json'), JSON.stringify({ dependencies }));
  await step(
    'Installing the runtime',
    'npm',
    ['install', '--no-package-lock', ...installFlags],
    cwd,
  );
}

function filesIn(path) {
  if (notAnInput.test(basename(path))) return [];
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .sort()
    .flatMap(name => filesIn(`${path}/${name}`));
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(readFileSync(inRoot(file)));
  return hash.digest('hex');
}

/** Builds only what has changed, judged by content, since a checkout resets every file's time. */
export async function ensureBuilt(names = ['server', 'web']) {
  mkdirSync(inRoot('dist'), { recursive: true });
  for (const { name, title, inputs, output, command } of builds) {
    if (!names.includes(name)) continue;
    const stamp = inRoot(`dist/${name}.stamp`);
    const built =
      existsSync(inRoot(output)) &&
      existsSync(stamp) &&
      readFileSync(stamp, 'utf8');
    const wanted = fingerprint(inputs);
    if (built === wanted) continue;
    rmSync(stamp, { force: true });
    await step(title, ...command);
    writeFileSync(stamp, wanted);
  }
}

export async function setUp() {
  await ensureInstalled();
  await ensureBuilt();
}
