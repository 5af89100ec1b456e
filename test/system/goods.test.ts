import { randomUUID } from 'node:crypto';
import {
  addDays,
  Document,
  Job,
  openBackorders,
  Part,
  PartCostTotal,
  WarrantyClaim,
} from '@pilotlight/domain';
import { queued } from '../support/account';
import { serverForThisFile } from '../support/server';
import { newDocument, signUpShop } from '../support/shop';
import { claimed, decided, moved, sold, stocked } from '../support/stock';

const server = serverForThisFile();

it('bills a part for a technician who is sent its price but not its cost', async () => {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  const { id: jobId } = await shop.book({ techId: tech.id });
  const pump = stocked(1, { lastCostCents: 2150 });
  const partId = pump.payload.id;
  await shop.owner.save(pump);
  const use = queued(moved('use', partId, 2, { jobId }));
  await tech.save(use, use);

  expect((await tech.rows()).find(Job, jobId).status).toBe('NeedsParts');
  expect(openBackorders(await tech.rows())).toMatchObject([{ qty: 1 }]);
  await shop.owner.save(moved('receive', partId, 3, { costCents: 2350 }));
  const { changes } = await tech.pull();
  expect(changes.part).toMatchObject([{ priceCents: 5000 }]);
  expect(JSON.stringify(changes)).not.toMatch(/cost/i);
  const rows = await shop.owner.rows();
  expect(rows.all(Document)).toMatchObject([{ jobId, totalCents: 10_800 }]);
  expect([rows.find(Part, partId).onHand, openBackorders(rows)]).toEqual([
    2,
    [],
  ]);
});

it('starts the invoice and books the delivery of a bare sale', async () => {
  const shop = await signUpShop(server);
  const { customerId } = (await shop.book()).ids;
  const documentId = randomUUID();
  await shop.owner.save(
    sold(documentId, { customerId, fulfillment: 'delivery' }),
  );
  const rows = await shop.owner.rows();
  expect(rows.find(Document, documentId)).toMatchObject({
    customerId,
    status: 'Open',
  });
  expect(rows.where(Job, 'jobType', 'Delivery')).toHaveLength(1);
});

it('keeps stock, cost totals and open claims on devices when their history has aged out', async () => {
  const { owner, today } = await signUpShop(server);
  const invoices = [newDocument(), newDocument()];
  const [paid, owed] = invoices.map(invoice =>
    claimed(invoice, { status: 'Submitted' }),
  );
  const past = [
    stocked(4, { lastCostCents: 2150 }),
    ...invoices.flatMap(({ intents }) => intents),
    paid,
    owed,
    decided(paid.payload.id, 'Paid'),
  ];
  await owner.save(
    ...past.map(intent =>
      queued(intent, `${addDays(today, -200)}T18:00:00.000Z`),
    ),
  );

  const { changes } = await owner.pull();
  expect([changes.partMovement ?? [], changes.partCost ?? []]).toEqual([
    [],
    [],
  ]);
  const rows = await owner.rows();
  expect([...rows.all(Part), ...rows.all(PartCostTotal)]).toMatchObject([
    { onHand: 4 },
    { spentCents: 8600 },
  ]);
  expect(rows.all(WarrantyClaim)).toMatchObject([{ id: owed.payload.id }]);
  const { body } = await owner.get('/warranty-claims/older?status=Paid');
  expect(body.records.warrantyClaim).toMatchObject([
    { id: paid.payload.id, paidCents: 15_400 },
  ]);
});
