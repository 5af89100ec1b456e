import { Job } from '@pilotlight/domain';
import { expect } from '@playwright/test';
import { newJob, type TestShop } from '../../support/shop';

export async function hire(shop: TestShop, names: string[], values = {}) {
  const ids = [];
  for (const name of names)
    ids.push((await shop.hire('tech', { name, ...values })).id);
  return ids;
}

export const bookMany = (shop: TestShop, count: number, values) =>
  shop.owner.save(
    ...Array.from({ length: count }, () => newJob(values).intents).flat(),
  );

export const onServer = (shop: TestShop, { id }) =>
  expect.poll(async () => (await shop.owner.rows()).find(Job, id), {
    timeout: 20_000,
  });
