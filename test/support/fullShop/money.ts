import { randomUUID } from 'node:crypto';
import {
  addDays,
  editDocument,
  rulebook,
  seesPrices,
} from '@pilotlight/domain';
import type { FullShop } from '.';
import { queued } from '../account';
import { cash, listed, refund } from '../books';
import { newDocument } from '../shop';
import { distinctiveCents } from './plants';

export async function fillMoney(full: FullShop) {
  const {
    shop,
    owner,
    tech,
    ownJob,
    ownInvoice,
    earlierJob,
    othersJob,
    plants,
  } = full;
  const cents = (what: string) => plants.cents(what, 'seeAllInvoices');
  const words = (what: string) => plants.words(what, 'seeAllInvoices');

  await owner.save(
    cash(randomUUID(), cents('cash that needs review')),
    listed(
      'Sealed system',
      'labor',
      plants.cents('a listed price', seesPrices),
    ),
    editDocument.with({
      id: ownInvoice.id,
      note: plants.words('a note on their own invoice', seesPrices),
    }),
  );
  await tech.save(
    cash(ownInvoice.id, 5000, {
      method: 'check',
      checkNo: words('a check on their own invoice'),
    }),
  );

  const longAgo = `${addDays(shop.today, -200)}T15:00:00.000Z`;
  for (const [whose, heading, at] of [
    ['an earlier visit to the appliance', { jobId: earlierJob.id }],
    ['another’s job', { jobId: othersJob.id }],
    [
      'an old invoice to their customer',
      { customerId: ownJob.ids.customerId },
      longAgo,
    ],
  ] as const) {
    const lines = ['labor', 'part'].map(category => ({
      category,
      description: words(`a line of ${whose}`),
      unitCents: cents(`a price of ${whose}`),
      taxable: !at,
    }));
    const invoice = newDocument(
      { ...heading, note: words(`the note of ${whose}`) },
      lines,
    );
    const paidCents = at
      ? lines[0].unitCents + lines[1].unitCents
      : lines[0].unitCents + 500_000;
    const payment = cash(invoice.id, paidCents, {
      method: 'check',
      checkNo: words(`a check for ${whose}`),
    });
    await owner.save(
      ...[...invoice.intents, payment].map(intent => queued(intent, at)),
    );
    if (at) continue;
    await owner.save(
      refund(payment.payload.id, {
        amountCents: cents(`a refund for ${whose}`),
        reason: words('a refund’s reason'),
      }),
    );
  }
}

/** Totals, tax, balances and payment links, which the server worked out from what was planted. */
export async function plantDerivedAmounts({
  stored,
  tech,
  ownJob,
  plants,
}: FullShop) {
  const rows = await stored();
  function plantAmounts(what: string, right, row: object) {
    for (const [field, value] of Object.entries(row)) {
      if (field.endsWith('Cents') && Math.abs(value) >= distinctiveCents)
        plants.note(`${field} of ${what}`, right, Math.abs(value));
    }
  }

  for (const { name, noun, reach } of rulebook.entities) {
    const right = person => reach(person) !== 'none';
    if (!right(tech.user))
      rows[name].forEach(row => plantAmounts(`a ${noun}`, right, row));
  }
  for (const row of rows.document.filter(({ jobId }) => jobId !== ownJob.id)) {
    plantAmounts('another’s invoice', 'seeAllInvoices', row);
    if (row.paymentLinkUrl)
      plants.note(
        'another’s payment link',
        'seeAllInvoices',
        row.paymentLinkUrl.split('/').at(-1),
      );
  }
}
