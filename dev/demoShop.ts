import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { Account } from '../test/support/account';
import { ringTheShop } from './demoCalls';
import { addTheUnusual } from './demoWeek';
import { buildSampleShop } from './sampleShop';
import { addStockAndClaims } from './sampleShop/stockAndClaims';
import type { StandIns } from './standIns';

export const demoLogins = {
  domain: 'northside.example',
  password: 'blue-flame-demo',
};

const demoData = new URL('../.data/demo/', import.meta.url);
const unfinished = new URL('unfinished', demoData);

/** Saving a file restarts the server, perhaps in the middle of building the shop. */
export function discardHalfBuiltDemo() {
  if (existsSync(unfinished)) rmSync(demoData, { recursive: true });
}

/** Builds the demo shop unless the server already has it, and connects it to the stand-ins. */
export async function ensureDemoShop(url: string, standIns: StandIns) {
  const owner = await Account.signIn(
    url,
    `dana@${demoLogins.domain}`,
    demoLogins.password,
  ).catch(() => undefined);
  if (owner) {
    await standIns.connect(url, owner.session);
    return;
  }

  writeFileSync(unfinished, '');
  const shop = await buildSampleShop(url, demoLogins, {
    days: 35,
    jobs: 700,
    customers: 560,
  });
  await addStockAndClaims(shop);
  await addTheUnusual(shop);
  await ringTheShop(
    await standIns.connect(url, shop.owner.session),
    shop.today,
  );
  rmSync(unfinished);
}
