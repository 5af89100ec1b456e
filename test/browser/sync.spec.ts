import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  Customer,
  editCustomer,
  type Intent,
} from '@pilotlight/domain';
import type { Page } from '@playwright/test';
import { queued } from '../support/account';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  press,
  test,
  text,
} from './support';

test('the header says when signal is lost, and stops when it returns', async ({
  open,
  shop,
}) => {
  const page = await open(shop.owner, 'more');
  await goOffline(page);
  await press(page, 'Sync: Offline');
  await expect(text(page, 'No signal')).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await expect(text(page, 'Everything is synced')).toBeVisible();
});

/** Leaves work in a person's outbox, as an earlier visit without signal would have. */
async function leaveUnsent(
  page: Page,
  personId: string,
  work: Record<string, Intent>,
) {
  const entries = Object.entries(work).map(([summary, intent], position) => ({
    format: 1,
    item: queued(intent),
    position,
    summary,
    tries: 0,
  }));
  await page.evaluate(
    stored =>
      new Promise(done => {
        const opening = indexedDB.open('pilotlight');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          for (const [key, json] of stored) {
            writing.objectStore('entries').put(json, key);
          }
          writing.oncomplete = () => done(null);
        };
      }),
    entries.map(entry => [
      `outbox/${personId}/${entry.item.id}`,
      JSON.stringify(entry),
    ]),
  );
  await page.reload();
}

test('refused work shows its reason, and only money cannot be discarded', async ({
  open,
  shop,
}) => {
  const page = await open(shop.owner, 'more');
  const card = (name: string) => page.getByRole('group', { name });
  await goOffline(page);
  await leaveUnsent(page, shop.owner.id, {
    'Edited Lee': editCustomer.with({ id: randomUUID(), name: 'Lee' }),
    'Took cash': {
      entity: 'payment',
      op: 'create',
      payload: {
        id: randomUUID(),
        documentId: randomUUID(),
        method: 'cash',
        amountCents: 0,
      },
    },
    'Added Ann': addCustomer.with({ id: randomUUID(), name: 'Ann' }),
  });

  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText(
    '3 changes have not reached the shop',
  );
  await press(page, 'Cancel');

  await goOnline(page);
  await press(page, 'Review');
  await expect(card('Edited Lee')).toContainText(
    'That customer was not found.',
  );
  await expect(card('Added Ann')).toBeHidden();
  expect((await shop.owner.rows()).all(Customer)).toMatchObject([
    { name: 'Ann' },
  ]);
  await expect(button(card('Took cash'), 'Retry')).toBeVisible();
  await expect(button(card('Took cash'), 'Discard')).toBeHidden();

  await press(card('Edited Lee'), 'Discard');
  await press(page, 'Discard change');
  await expect(text(page, '1 change refused')).toBeVisible();
});
