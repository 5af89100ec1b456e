import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import {
  fail,
  findProgram,
  installSystemPackage,
  run,
  say,
} from './system.mjs';

const programs = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const applications = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

// On Linux the file may be a stub for a snap, or lack its libraries.
const works = path =>
  !!path &&
  existsSync(path) &&
  (process.platform !== 'linux' || spawnSync(path, ['--version']).status === 0);

/** A browser already on the machine; else the system's package; else Playwright's download. */
export async function ensureChromium() {
  const { chromium } = await import('@playwright/test');
  const find = () =>
    [
      process.env.CHROMIUM_PATH,
      ...programs.map(findProgram),
      ...applications,
      chromium.executablePath(),
    ].find(works);

  if (!find()) installSystemPackage('chromium');
  if (!find()) {
    say('Downloading Chromium…');
    await run('npx', ['playwright', 'install', '--no-shell', 'chromium']);
  }
  return (
    find() ??
    fail(
      'No browser could be installed. Set CHROMIUM_PATH to Chromium or Chrome.',
    )
  );
}
