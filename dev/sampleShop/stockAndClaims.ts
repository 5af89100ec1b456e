import {
  addDays,
  addLine,
  addPart,
  Address,
  Appliance,
  applianceName,
  deleteLine,
  Document,
  editDocument,
  editJob,
  editLine,
  instantAt,
  Job,
  linesOf,
  percentOf,
  type Intent,
} from '@pilotlight/domain';
import { cash } from '../../test/support/books';
import { newDocument, newJob } from '../../test/support/shop';
import { claimed, decided, moved, sold } from '../../test/support/stock';
import type { SampleShop } from '.';
import { Ledger } from './ledger';
import { timezone } from './setUp';
import { repairs, serviceCall } from './trade';

// prettier-ignore
const counterGoods = [
  { sku: 'FLT-2200', name: 'Refrigerator water filter', category: 'part', priceCents: 4999, onHand: 24, reorderAt: 8 },
  { sku: 'HS-6SS', name: 'Steel washer hoses, pair', category: 'part', priceCents: 2795, onHand: 3, reorderAt: 4 },
  { sku: 'CRD-30A4', name: 'Dryer cord, 4-prong', category: 'part', priceCents: 2450, onHand: 9, reorderAt: 3 },
  { sku: 'RW-4200', name: 'Reconditioned top-load washer', category: 'appliance', priceCents: 34_900, onHand: 3 },
  { sku: 'RD-7000', name: 'Reconditioned electric dryer', category: 'appliance', priceCents: 28_900, onHand: 2 },
] as const;

const [home, maker] = ['Hearthguard Home Warranty', 'Lakeside Service Plans'];

// prettier-ignore
const claimStories = [
  { daysAgo: 27, provider: home, result: ['Paid', {}] },
  { daysAgo: 22, provider: maker, result: ['Paid', { paidCents: 20_000, denialAction: 'writeOff', denialReason: 'Over the plan’s labor rate' }] },
  { daysAgo: 20, provider: home, result: ['Denied', { denialAction: 'billCustomer', denialReason: 'The plan had lapsed' }] },
  { daysAgo: 14, provider: maker, result: ['Approved', {}] },
  { daysAgo: 7, provider: home },
  { daysAgo: 1 },
];

/** Stocks the shelves, and adds backorders, counter sales and a warranty claim in each status. */
export async function addStockAndClaims({
  owner,
  office,
  today,
  chance,
}: SampleShop) {
  const rows = await owner.rows();
  const ledger = new Ledger();
  const record = (daysAgo: number, ...intents: Intent[]) =>
    ledger.record(
      office,
      daysAgo > 0
        ? instantAt(addDays(today, -daysAgo), '14:20', timezone)
        : new Date().toISOString(),
      intents,
    );

  const spares = repairs.map(({ part, partCents }, index) => ({
    sku: `W${chance.integer({ min: 10_100_000, max: 11_900_000 })}`,
    name: part,
    priceCents: partCents,
    onHand: index % 4,
    reorderAt: 2,
  }));
  const parts = [...counterGoods, ...spares].map(part => ({
    ...part,
    id: chance.guid(),
    lastCostCents: percentOf(part.priceCents, 52),
  }));
  await record(34, ...parts.map(addPart.with));
  await record(
    9,
    ...parts.slice(counterGoods.length).map(part =>
      moved('receive', part.id, 2, {
        costCents: percentOf(part.priceCents, 57),
      }),
    ),
  );

  const waiting = rows.where(Job, 'status', 'NeedsParts').slice(0, 3);
  for (const [index, job] of waiting.entries()) {
    const { part, partCents } = repairs.find(
      ({ problem }) => problem === job.problem,
    );
    const id = chance.guid();
    const name = `${part} for ${applianceName(rows.find(Appliance, job.applianceId))}`;
    const [{ id: documentId }] = rows.where(Document, 'jobId', job.id);
    const quoted = linesOf(rows, documentId).find(
      line => line.category === 'part',
    );
    await record(
      0,
      addPart.with({
        id,
        sku: `DC${97 - index}-${16_782 + index * 311}A`,
        name,
        priceCents: partCents,
      }),
      deleteLine.with({ id: quoted.id }),
      addLine.with({
        ...quoted,
        id: chance.guid(),
        partId: id,
        description: name,
      }),
      editDocument.with({ id: documentId, status: 'Accepted' }),
      ...(index === 1
        ? [moved('receive', id, 1, { costCents: percentOf(partCents, 60) })]
        : []),
    );
  }

  const [{ id: addressId, customerId }] = rows.all(Address);
  for (const [part, terms] of [
    [parts[0], {}],
    [parts[3], { customerId, addressId, fulfillment: 'delivery' }],
  ] as any) {
    const { id: partId, name, sku, category, priceCents } = part;
    const invoice = newDocument({}, [
      {
        partId,
        category,
        description: `${name} (${sku})`,
        unitCents: priceCents,
      },
    ]);
    await record(
      0,
      ...invoice.intents,
      sold(invoice.id, terms),
      cash(invoice.id, priceCents + percentOf(priceCents, 8), {
        method: 'card',
      }),
    );
  }

  const finished = chance.pickset(
    [...rows.where(Job, 'status', 'Completed')],
    claimStories.length,
  );
  for (const [index, { daysAgo, provider, result }] of claimStories.entries()) {
    const like = finished[index];
    const repair = repairs.find(({ problem }) => problem === like.problem);
    const job = newJob({
      ...like,
      id: chance.guid(),
      date: addDays(today, -daysAgo),
      status: 'Scheduled',
      routeOrder: null,
    });
    const invoice = newDocument({ jobId: job.id, status: 'Open' }, [
      {
        category: 'serviceCall',
        description: serviceCall.name,
        unitCents: serviceCall.priceCents,
      },
      {
        category: 'labor',
        description: repair.labor,
        unitCents: repair.laborCents,
      },
      {
        category: 'part',
        description: repair.part,
        unitCents: repair.partCents,
      },
    ]);
    const claim = claimed(invoice, {
      provider,
      claimNo: `CL-${chance.integer({ min: 200_000, max: 299_999 })}`,
      status: 'Submitted',
    });
    const covering = provider
      ? [claim]
      : invoice.lineIds.map(id => editLine.with({ id, covered: true }));
    await record(
      daysAgo,
      ...job.intents,
      ...invoice.intents,
      ...covering,
      editJob.with({ id: job.id, status: 'Completed' }),
    );
    if (result)
      await record(
        daysAgo - 12,
        decided(claim.payload.id, result[0], result[1] as object),
      );
  }
  await ledger.flush();
}
