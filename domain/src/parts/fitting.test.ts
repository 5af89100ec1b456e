import { randomUUID } from 'node:crypto';
import {
  addDays,
  billingAsSeen,
  deleteCustomer,
  editLine,
  editPart,
  jobsReadyToBook,
  moveStock,
  Visit,
} from '@pilotlight/domain';
import { cash, charge } from '../../../test/support/books';
import { Shelf } from '../../../test/support/shelf';
import { moved, partLine } from '../../../test/support/stock';

describe('using a part', () => {
  it('lowers stock and bills it, on a draft that the next use joins', () => {
    const shop = new Shelf(3);
    shop.use(1, shop.job.id, shop.tech);
    shop.use(1, shop.job.id, shop.tech);
    expect(shop.counts).toEqual([1, 0]);
    expect(shop.invoices).toMatchObject([
      { status: 'Draft', totalCents: 10_800 },
    ]);
    expect(shop.status).toBe('Scheduled');
  });

  it('backorders only the shortfall', () => {
    const shop = new Shelf(1);
    shop.use(3);
    expect(shop.counts).toEqual([0, 2]);
    expect(shop.status).toBe('NeedsParts');
  });

  it('records no trip for a part ordered ahead of the day', () => {
    const shop = new Shelf(0);
    shop.use(
      1,
      shop.book({ techId: shop.tech.id, date: addDays(shop.today, 2) }).id,
    );
    expect(shop.rows.all(Visit)).toEqual([]);
  });

  it.each(['before', 'after'])(
    'asks for a recount when the job is finished %s a short use arrives',
    order => {
      const shop = new Shelf(0);
      if (order === 'before') shop.mark('Completed');
      shop.use(1);
      if (order === 'after') shop.mark('Completed');
      expect([shop.status, shop.counts, shop.part.needsRecount]).toEqual([
        'Completed',
        [0, 0],
        true,
      ]);
      shop.move('recount', 4);
      expect(shop.part).toMatchObject({ onHand: 4, needsRecount: false });
    },
  );

  it('keeps the invoice and the price that an offline device saw', () => {
    const shop = new Shelf(1);
    const use = {
      id: randomUUID(),
      partId: shop.partId,
      jobId: shop.job.id,
      qty: 1,
    };
    const seen = billingAsSeen(shop.rows, use);
    shop.invoice();
    shop.add(editPart.with({ id: shop.partId, priceCents: 6000 }));
    shop.save(
      shop.tech,
      moveStock.with({ ...use, ...seen, kind: 'use' }),
      cash(seen.documentId, 5400),
    );
    expect(shop.document(seen.documentId).status).toBe('Paid');
  });

  it('is refused to a technician who sees no prices', () => {
    const shop = new Shelf(1);
    const actor = shop.hire('tech', { permissions: [] });
    const { id } = shop.book({ techId: actor.id });
    expect(() => shop.use(1, id, actor)).toThrow('needs the permission');
  });

  it('keeps a technician to their own jobs, the listed price and uses', () => {
    const shop = new Shelf(5);
    const { tech, partId, job } = shop;
    const id = shop.use(1);
    expect(() => shop.use(1, shop.book().id, tech)).toThrow(
      'not assigned to you',
    );
    for (const cheaper of [
      editLine.with({ id, unitCents: 1 }),
      charge(shop.invoices[0].id, { ...partLine(partId), unitCents: 1 }),
      moved('use', partId, 1, { jobId: job.id, unitCents: 1 }),
    ]) {
      expect(() => shop.save(tech, cheaper)).toThrow('change a listed price');
    }
    for (const kind of ['receive', 'return', 'recount', 'sell']) {
      expect(() =>
        shop.save(tech, moved(kind, partId, 1, { jobId: job.id })),
      ).toThrow('Manage parts');
    }
  });
});

describe('a part that is ordered for a job', () => {
  function ordered(qty: number) {
    const shop = new Shelf(0);
    shop.add(
      moved('backorder', shop.partId, qty, { jobId: shop.job.id }),
      shop.tech,
    );
    return shop;
  }

  it('is held for it once all is in, and is taken and billed once', () => {
    const shop = ordered(2);
    expect([shop.status, shop.counts, shop.invoices]).toEqual([
      'NeedsParts',
      [0, 2],
      [],
    ]);
    expect(() => shop.move('backorder', 2, { jobId: shop.job.id })).toThrow(
      'already on backorder',
    );
    shop.move('receive', 1);
    expect(jobsReadyToBook(shop.rows)).toEqual([]);
    shop.move('receive', 2);
    expect(jobsReadyToBook(shop.rows)).toHaveLength(1);
    shop.mark('InProgress');
    expect(shop.counts).toEqual([1, 0]);
    shop.use(1);
    shop.use(1);
    expect([shop.status, shop.counts]).toEqual(['InProgress', [1, 0]]);
  });

  it('is not ordered twice when it is used before it comes', () => {
    const shop = ordered(1);
    shop.use(1);
    expect(shop.counts).toEqual([0, 1]);
  });

  it.each(['Completed', 'Canceled', 'deleted'])(
    'goes on the shelf when the job is %s',
    ending => {
      const shop = ordered(1);
      shop.move('receive', 1);
      if (ending === 'deleted') {
        shop.add(deleteCustomer.with({ id: shop.job.ids.customerId }));
      } else {
        shop.mark(ending);
      }
      expect([shop.counts, shop.part.needsRecount]).toEqual([[1, 0], false]);
    },
  );
});
