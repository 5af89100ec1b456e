import {
  changedDocumentIds,
  Document,
  invoiceEntry,
  isInTheBooks,
  takingSources,
  type Row,
  type Rows,
} from '@pilotlight/domain';
import { asShop, valuesOf } from '../db/transaction';
import type { Written } from '../feature';
import {
  defineDelivery,
  queueIfConnected,
  type AccountingGateway,
  type BookKind,
} from '../gateways';
import type { Services } from '../services';
import { Loader } from '../store';

/** Sends a record as it stands now, so that late and repeated deliveries do no harm. */
async function post(
  accounting: AccountingGateway,
  { database }: Services,
  shopId: string,
  kind: BookKind,
  recordIn: (rows: Rows) => Row | null | undefined,
) {
  const { version, record } = await asShop(database, shopId, async sql => {
    // Read first: a write that lands in between then sends the record again, under a higher version.
    const [head = 0] = await valuesOf<number>(sql, [
      'select seq from commits order by seq desc limit 1',
    ]);
    return { version: head, record: await new Loader(sql).settle(recordIn) };
  });
  if (record) await accounting.post(kind, record, version);
}

const postInvoice = defineDelivery({
  name: 'post-invoice',
  through: 'accounting',
  ids: ['id'],
  summary: 'An invoice for accounting',
  deliver: (accounting, { shopId, id }, services) =>
    post(accounting, services, shopId, 'invoice', rows => {
      const invoice = rows.find(Document, id);
      return invoice && isInTheBooks(invoice)
        ? invoiceEntry(rows, invoice)
        : null;
    }),
});

const postTaking = defineDelivery({
  name: 'post-taking',
  through: 'accounting',
  ids: ['id'],
  summary: 'A payment for accounting',
  deliver: (accounting, { shopId, id }, services) =>
    post(accounting, services, shopId, 'payment', rows =>
      takingSources
        .map(source => {
          const row = rows.find(source.entity, id);
          return row && source.takingOf(row, rows);
        })
        .find(Boolean),
    ),
});

export const accountingDeliveries = [postInvoice, postTaking];

export async function queueAccountingFeed(written: Written) {
  const { changes } = written;
  await queueIfConnected(written, 'accounting', [
    ...changedDocumentIds(changes).map(id => ({ delivery: postInvoice, id })),
    ...changes
      .filter(({ entity }) =>
        takingSources.some(source => source.entity === entity),
      )
      .map(({ id }) => ({ delivery: postTaking, id })),
  ]);
}
