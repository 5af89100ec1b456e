import { randomUUID } from 'node:crypto';
import {
  addDays,
  addLine,
  addPriceItem,
  Document,
  editDocument,
  linesOf,
  receivablesOf,
  recordPayment,
  recordRefund,
  Review,
  summarizeTakings,
  takingsIn,
} from '@pilotlight/domain';
import { queued } from './account';
import { newDocument, newHousehold, type TestShop } from './shop';
import { ShopInMemory } from './shopInMemory';

export const cash = (
  documentId: string,
  amountCents: number,
  values: object = {},
) =>
  recordPayment.with({
    id: randomUUID(),
    documentId,
    method: 'cash',
    amountCents,
    ...values,
  });

export const charge = (documentId: string, values: object) =>
  addLine.with({ id: randomUUID(), documentId, ...values });

export const refund = (paymentId: string, values: object = {}) =>
  recordRefund.with({ id: randomUUID(), paymentId, ...values });

export const listed = (
  name: string,
  category: any,
  priceCents: number,
  values: object = {},
) =>
  addPriceItem.with({
    id: randomUUID(),
    name,
    category,
    priceCents,
    ...values,
  });

/** A repair that was billed and paid so long ago that it has left the devices. */
export async function paidLongAgo(shop: TestShop, name: string) {
  const day = addDays(shop.today, -200);
  const household = newHousehold({ name });
  const { id, intents } = newDocument({ customerId: household.ids.customerId });
  const payment = cash(id, 15_400);
  await shop.owner.save(
    ...[...household.intents, ...intents, payment].map(intent =>
      queued(intent, `${day}T18:00:00.000Z`),
    ),
  );
  return { id, day, paymentId: payment.payload.id };
}

/** A shop in memory with one technician on one job, and short ways to read its books. */
export class Books extends ShopInMemory {
  readonly tech = this.hire('tech');
  readonly job = this.book({ techId: this.tech.id });

  /** On the job: $154.00 unless other lines are given. */
  invoice(lines?: object[], values: object = {}) {
    return this.bill({ jobId: this.job.id, status: 'Open', ...values }, lines);
  }

  /** Saves one intent, and gives the id of its row. */
  add(intent, actor = this.owner): string {
    this.save(actor, intent);
    return intent.payload.id;
  }

  edit(id: string, values: object, actor = this.owner) {
    this.save(actor, editDocument.with({ id, ...values }));
  }

  document = (id: string) => this.rows.find(Document, id);

  lines = (id: string) => linesOf(this.rows, id);

  get toReview() {
    return this.rows
      .all(Review)
      .filter(review => !review.resolvedAt)
      .map(review => review.reason)
      .sort();
  }

  get owedCents() {
    return receivablesOf(this.rows, this.today).cents;
  }

  takings(from = this.today, to = from) {
    return summarizeTakings(takingsIn(this.rows, { from, to }));
  }
}
