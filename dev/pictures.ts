// `npm run pictures` retakes the README's pictures from the demo shop that `npm run dev` is serving.
import { mkdirSync, writeFileSync } from 'node:fs';
import { Alert, palette, readAlert } from '@pilotlight/domain';
import { chromium, type Page, type ViewportSize } from '@playwright/test';
import { PNG } from 'pngjs';
import { ensureChromium } from '../scripts/lib/chromium.mjs';
import { button, fill, text } from '../test/browser/support/actions';
import { Account } from '../test/support/account';
import { demoLogins } from './demoShop';

const server = `http://127.0.0.1:${process.env.PORT ?? 3100}`;
const folder = new URL('../docs/images/', import.meta.url);
const phone = { width: 390, height: 844 };
const desktop = { width: 1440, height: 900 };

const browser = await chromium.launch({
  executablePath: await ensureChromium(),
});

/** An unread alert would cover part of each picture. */
async function readAlerts() {
  const account = await Account.signIn(
    server,
    `dana@${demoLogins.domain}`,
    demoLogins.password,
  );
  const alerts = (await account.rows()).all(Alert);
  await account.save(
    ...alerts.map(({ id }) => readAlert.with({ id, read: true })),
  );
}

async function signIn(name: string, viewport: ViewportSize) {
  const page = await browser.newPage({
    viewport,
    locale: 'en-US',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  page.setDefaultTimeout(120_000);
  await page.goto(`${server}/app/`);
  await fill(page, {
    Email: `${name}@${demoLogins.domain}`,
    Password: demoLogins.password,
  });
  await button(page, 'Sign in').click();
  return page;
}

async function photograph(page: Page, onceItShows: RegExp) {
  await text(page, onceItShows).first().waitFor();
  await page.mouse.move(0, 0);
  // Icons, the map and the chart arrive after the words.
  await page.waitForTimeout(3000);
  await button(page, /^(View|Undo)$/).waitFor({ state: 'hidden' });
  return page.screenshot();
}

async function sideBySide(screens: Buffer[]) {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      body { display: flex; width: max-content; gap: 32px; margin: 0; padding: 40px; background: ${palette.brand.tint} }
      img { border-radius: 24px; box-shadow: 0 8px 24px ${palette.brand.dark}33 }
    </style>
    ${screens.map(screen => `<img src="data:image/png;base64,${screen.toString('base64')}">`).join('')}`);
  return page.locator('body').screenshot();
}

function keep(name: string, picture: Buffer) {
  const smallest = {
    colorType: 2,
    deflateLevel: 9,
    deflateStrategy: 0,
    filterType: 0,
  };
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    new URL(name, folder),
    PNG.sync.write(PNG.sync.read(picture), smallest),
  );
}

await readAlerts();
const owner = await signIn('dana', desktop);
keep('desktop.png', await photograph(owner, /Ana Ruiz/));

await owner.setViewportSize(phone);

const dispatch = await photograph(owner, /Ana Ruiz/);
await button(owner, 'Money').click();
const money = await photograph(owner, /Owed to you/);
await button(owner, /^Not overdue/).click();
await button(owner, /Partly paid/)
  .first()
  .click();
const invoice = await photograph(owner, /Subtotal/);

const technician = await signIn('ana', phone);
await button(technician, 'Optimize route').click();
const myDay = await photograph(technician, /Optimize route/);
keep('phone.png', await sideBySide([dispatch, myDay, invoice, money]));

await browser.close();
