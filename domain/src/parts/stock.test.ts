import { randomUUID } from 'node:crypto';
import {
  Alert,
  averageCostCents,
  correctPartCost,
  deleteLine,
  Document,
  editLine,
  importPart,
  Job,
  jobsReadyToBook,
  LineItem,
  Part,
  PartCostTotal,
  PartMovement,
  partsMatching,
  Refusal,
  stockEffect,
  sumOf,
  trayOf,
} from '@pilotlight/domain';
import fc from 'fast-check';
import { Books, cash, refund } from '../../../test/support/books';
import { Shelf } from '../../../test/support/shelf';
import { partLine } from '../../../test/support/stock';

describe('stock comes back', () => {
  it('when a line is lowered or removed, backorder first', () => {
    const shop = new Shelf(2);
    const id = shop.use(4);
    for (const [qty, counts] of [
      [3, [0, 1]],
      [1, [1, 0]],
      [5, [0, 3]],
    ] as const) {
      shop.add(editLine.with({ id, qty }));
      expect(shop.counts).toEqual(counts);
    }
    expect(() => shop.add(editLine.with({ id, qty: 1.5 }))).toThrow(
      'whole number',
    );
    shop.add(deleteLine.with({ id }));
    expect(shop.counts).toEqual([2, 0]);
  });

  it('when the invoice is voided, and goes to whoever waits', () => {
    const shop = new Shelf(2);
    const other = shop.book();
    shop.use(2);
    const [{ id }] = shop.invoices;
    shop.use(1, other.id);
    shop.edit(id, { status: 'Void', voidReason: 'Wrong job' });
    expect(shop.counts).toEqual([1, 0]);
    expect(jobsReadyToBook(shop.rows)).toMatchObject([{ id: other.id }]);
  });

  it('when the job is canceled, until it is restored', () => {
    const shop = new Shelf(1);
    shop.use(2);
    shop.mark('Canceled');
    expect(shop.counts).toEqual([1, 0]);
    shop.mark('Scheduled');
    expect([shop.counts, shop.status]).toEqual([[0, 1], 'NeedsParts']);
  });

  it('from a paid invoice only as a refunded return', () => {
    const shop = new Shelf(2);
    const lineId = shop.use(2);
    const paymentId = shop.add(cash(shop.invoices[0].id, 10_800));
    shop.mark('Canceled');
    expect(shop.counts).toEqual([0, 0]);
    shop.add(refund(paymentId, { returned: [{ lineId, qty: 1 }] }));
    expect(shop.counts).toEqual([1, 0]);
  });
});

it('moves an estimate’s parts when it is accepted, and only once', () => {
  const shop = new Shelf(5);
  const { id } = shop.bill({ jobId: shop.job.id, kind: 'estimate' }, [
    { ...partLine(shop.partId, 2), unitCents: 4000 },
  ]);
  expect(shop.counts).toEqual([5, 0]);
  shop.edit(id, { status: 'Accepted' }, shop.tech);
  shop.edit(id, { status: 'Accepted' });
  expect(shop.counts).toEqual([3, 0]);
});

it('bills and orders once a part that was both used and quoted', () => {
  const shop = new Shelf(1);
  shop.use(2);
  const [draft] = shop.invoices;
  shop.use(1, shop.book().id);
  const { id } = shop.bill({ jobId: shop.job.id, kind: 'estimate' }, [
    partLine(shop.partId, 2),
  ]);
  shop.edit(id, { status: 'Accepted' });
  expect([shop.counts, shop.document(draft.id).totalCents]).toEqual([
    [0, 2],
    0,
  ]);
  shop.move('receive', 1);
  expect(jobsReadyToBook(shop.rows)).toMatchObject([{ id: shop.job.id }]);
});

it('fills backorders oldest first, and lists a job as ready until it is booked', () => {
  const shop = new Shelf(0);
  shop.use(2);
  shop.use(2, shop.book().id);
  shop.move('receive', 3);
  expect(shop.counts).toEqual([0, 1]);
  expect(jobsReadyToBook(shop.rows)).toMatchObject([{ id: shop.job.id }]);
  expect(shop.rows.all(Alert)).toMatchObject([
    { title: 'Drain pump is in', recordId: shop.job.id },
  ]);
  expect(trayOf(shop.rows, shop.today).map(group => group.concern)).toContain(
    'partsIn',
  );
  shop.mark('Scheduled');
  shop.mark('NeedsParts');
  expect(jobsReadyToBook(shop.rows)).toEqual([]);
});

it('returns to the supplier no more than there is', () => {
  const shop = new Shelf(2);
  expect(() => shop.move('return', 3)).toThrow('the 2 in stock');
  shop.move('return', 2);
  expect(shop.counts).toEqual([0, 0]);
});

it('weighs the average cost by quantity, and follows a correction', () => {
  const shop = new Shelf(1, { lastCostCents: 1000 });
  const total = () => shop.rows.find(PartCostTotal, shop.partId);
  const id = shop.move('receive', 3, { costCents: 20_000 });
  shop.add(correctPartCost.with({ id, costCents: 2000 }));
  expect([averageCostCents(total()), total().lastCostCents]).toEqual([
    1750, 2000,
  ]);
});

it('knows a part number however it is spelled, in an import and a search', () => {
  const shop = new Books();
  const bring = (sku: string) =>
    shop.change(shop.owner, change =>
      importPart(change, { id: randomUUID(), sku, name: 'Roller', onHand: 4 }),
    );
  expect([bring('DC97-16782A'), bring('dc97 16782a')]).toEqual([
    'created',
    'skipped',
  ]);
  expect(partsMatching(shop.rows.all(Part), 'roll dc9716')).toMatchObject([
    { onHand: 4 },
  ]);
});

it('always holds what its movements add up to, and what was bought less what is billed', () => {
  const step = fc.tuple(
    fc.constantFrom(
      'use',
      'use',
      'sell',
      'receive',
      'return',
      'recount',
      'resize',
      'remove',
      'void',
      'Canceled',
      'Scheduled',
      'Completed',
    ),
    fc.integer({ min: 1, max: 4 }),
    fc.nat(),
  );
  const property = fc.property(
    fc.nat(3),
    fc.array(step, { maxLength: 25, size: 'max' }),
    (opening, steps) => {
      const shop = new Shelf(opening);
      const { rows } = shop;
      shop.book();
      for (const [deed, qty, pick] of steps) {
        const any = entity =>
          rows.all(entity)[pick % rows.all(entity).length]?.id ?? randomUUID();
        const deeds = {
          use: () => shop.use(qty, any(Job)),
          sell: () => shop.bill({}, [partLine(shop.partId, qty)]),
          receive: () => shop.move(deed, qty),
          return: () => shop.move(deed, qty),
          recount: () => shop.move(deed, qty - 1),
          resize: () => shop.add(editLine.with({ id: any(LineItem), qty })),
          remove: () => shop.add(deleteLine.with({ id: any(LineItem) })),
          void: () =>
            shop.edit(any(Document), { status: 'Void', voidReason: 'Mistake' }),
        };
        try {
          (deeds[deed] ?? (() => shop.mark(deed, any(Job))))();
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        expect(shop.part.onHand).toBe(
          sumOf(rows.all(PartMovement), stockEffect),
        );
        // Never below zero, and nobody waits for what is on the shelf.
        expect(Math.min(...shop.counts)).toBe(0);
      }

      for (const { id } of rows.all(Job)) shop.mark('InProgress', id);
      const [onHand, awaited] = shop.counts;
      const bought = rows
        .all(PartMovement)
        .filter(({ documentId }) => !documentId);
      const billed = rows
        .all(LineItem)
        .filter(line => shop.document(line.documentId).status !== 'Void');
      expect(onHand - awaited).toBe(
        sumOf(bought, stockEffect) - sumOf(billed, line => line.qty),
      );
    },
  );
  fc.assert(property, { seed: 11, numRuns: 80 });
});
