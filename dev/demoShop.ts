import { Account } from '../test/support/account';
import { buildSampleShop } from './sampleShop';
import { addStockAndClaims } from './sampleShop/stockAndClaims';
import type { StandIns } from './standIns';

export const demoLogins = {
  domain: 'northside.example',
  password: 'blue-flame-demo',
};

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

  const shop = await buildSampleShop(url, demoLogins, {
    days: 35,
    jobs: 700,
    customers: 560,
  });
  await addStockAndClaims(shop);
  const line = await standIns.connect(url, shop.owner.session);
  await line.missCall('+12165550131');
  await line.text(
    '+12165550131',
    'Our dishwasher is full of water and beeping',
  );
}
