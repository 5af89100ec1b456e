// Checks as much of both phone apps as can be checked without their SDKs.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

const app = join(import.meta.dirname, '../app');
const modules = join(import.meta.dirname, '../node_modules');
const output = join(modules, '.cache/native');
const hermesc = join(
  modules,
  'hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin',
  'hermesc',
);
const platforms = ['android', 'ios'];

const read = file => readFileSync(join(app, file), 'utf8');
const run = (command, ...args) =>
  promisify(execFile)(command, args, { cwd: app, maxBuffer: Infinity });
const node = (script, ...args) =>
  run(process.execPath, join(modules, script), ...args);

function hasNativeCode(name) {
  const folder = [join(app, 'node_modules', name), join(modules, name)].find(
    existsSync,
  );
  return readdirSync(folder).some(
    file => file.endsWith('.podspec') || file === 'expo-module.config.json',
  );
}

/** Asks the same two commands that Gradle and CocoaPods ask. */
async function checkAutolinking(platform) {
  const ask = command =>
    node(
      'expo/bin/autolinking',
      command,
      '--json',
      '--platform',
      platform,
    ).then(({ stdout }) => JSON.parse(stdout));
  const [reactNative, expo] = await Promise.all([
    ask('react-native-config'),
    ask('resolve'),
  ]);
  const linked = [
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(({ packageName }) => packageName),
  ];
  const { dependencies } = JSON.parse(read('package.json'));
  const needed = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const missing = needed.filter(name => !linked.includes(name));
  assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing}`);
  console.log(`${platform}: ${needed.length} native packages are linked`);
}

function checkPackagePaths() {
  for (const file of [
    'android/settings.gradle',
    'android/app/build.gradle',
    'ios/Podfile',
  ]) {
    for (const path of read(file).match(/(\.\.\/)+node_modules[^'"]+/g)) {
      assert(existsSync(join(app, file, '..', path)), `${file}: no ${path}`);
    }
  }
}

async function bundle(platform) {
  const file = join(output, `${platform}.js`);
  await node(
    'react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    // As in a release build, which leaves the shrinking to Hermes.
    '--dev=false',
    '--minify=false',
  );
  return file;
}

async function compile(platform, file) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${platform}: bundled, but not compiled: Hermes has no compiler for ${process.arch} Linux`,
    );
    return;
  }
  const bytecode = join(output, `${platform}.hbc`);
  // Optimising finds no further errors and takes several times as long.
  await run(hermesc, '-emit-binary', '-O0', '-w', '-out', bytecode, file);
  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  console.log(`${platform}: bundled (${megabytes} MB) and compiled by Hermes`);
}

mkdirSync(output, { recursive: true });
checkPackagePaths();
const checks = platforms.map(checkAutolinking);
// Metro uses every core, so the bundles take turns.
for (const platform of platforms) {
  checks.push(compile(platform, await bundle(platform)));
}
await Promise.all(checks);
