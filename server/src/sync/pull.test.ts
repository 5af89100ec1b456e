import { randomUUID } from 'node:crypto';
import { addCustomer, deleteCustomer } from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();

const idsIn = (rows = []) => rows.map(row => row.id).sort();
const customerNamed = name => addCustomer.with({ id: randomUUID(), name });

describe('pulling', () => {
  it('starts with a reset, and then sends only what changed, with its receipt', async () => {
    const { owner } = await signUpShop(server);
    const first = await owner.pull();
    expect(first).toMatchObject({
      reset: true,
      more: false,
      changes: { shop: [{ name: 'Northside Appliance' }] },
    });

    const item = queued(customerNamed('Ada'));
    await owner.save(item);
    const next = await owner.pull(first.cursor);
    expect(next).toMatchObject({
      reset: false,
      receipts: [{ id: item.id, status: 200 }],
    });
    expect(Object.keys(next.changes)).toEqual(['customer']);
    expect((await owner.pull(next.cursor)).changes).toEqual({});
  });

  it('misses nothing that changes between pages', async () => {
    const { owner } = await signUpShop(server);
    const intents = Array.from({ length: 12 }, (_, index) =>
      customerNamed(`Before ${index}`),
    );
    await owner.save(...intents);
    const seen = new Set();
    for (let page = { cursor: '', more: true }; page.more;) {
      if (intents.length < 17) {
        intents.push(customerNamed('During'));
        await owner.save(intents.at(-1));
      }
      page = await owner.pull(page.cursor, '&limit=4');
      page.changes.customer?.forEach(row => seen.add(row.id));
    }
    expect([...seen].sort()).toEqual(
      idsIn(intents.map(intent => intent.payload)),
    );
  });

  it('misses nothing with many writers at once', async () => {
    const { owner } = await signUpShop(server);
    let page = await owner.pull();
    const writes = Promise.all(
      Array.from({ length: 40 }, () => owner.save(customerNamed('Racer'))),
    );
    const seen = new Set();
    while (seen.size < 40) {
      page = await owner.pull(page.cursor, '&wait=10');
      expect(page.changes.customer.length).toBeGreaterThan(0);
      page.changes.customer.forEach(row => seen.add(row.id));
    }
    await writes;
  });

  it.each(['nonsense', '999999.aaaaaaaa.bbbbbbbb'])(
    'answers the unknown cursor %s with a reset',
    async cursor => {
      const { owner } = await signUpShop(server);
      expect((await owner.pull(cursor)).reset).toBe(true);
    },
  );

  it('resets when permissions change, and fails a held pull at once', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const { cursor } = await tech.pull();
    const held = tech.get(`/sync?since=${cursor}&wait=10`);
    await shop.owner.patch(`/users/${tech.id}`, { permissions: [] });
    expect((await held).status).toBe(401);

    await tech.refresh();
    const page = await tech.pull(cursor);
    expect(page.reset).toBe(true);
    expect(page.changes.taxRate).toBeUndefined();
  });

  it.each([2, 5, 9])(
    'ends with a write made between two pages of %i rows',
    async limit => {
      const { owner } = await signUpShop(server);
      await owner.save(
        ...Array.from({ length: 10 }, () => customerNamed('Early')),
      );
      const [written, received] = [[], []];
      let page = (await owner.get(`/sync?limit=${limit}`)).body;
      while (page.more) {
        if (written.length < 3) {
          const late = customerNamed('Late');
          await owner.save(late);
          written.push(late.payload.id);
        }
        page = (await owner.get(`/sync?limit=${limit}&since=${page.cursor}`))
          .body;
        received.push(...idsIn(page.changes.customer));
      }
      expect(written).not.toEqual([]);
      expect(received).toEqual(expect.arrayContaining(written));
    },
  );

  it('tells of a deleted customer and all that went with them', async () => {
    const shop = await signUpShop(server);
    const { id, ids } = await shop.book();
    const { cursor } = await shop.owner.pull();
    await shop.owner.save(deleteCustomer.with({ id: ids.customerId }));
    expect((await shop.owner.pull(cursor)).removed).toEqual({
      customer: [ids.customerId],
      address: [ids.addressId],
      appliance: [ids.applianceId],
      job: [id],
    });
  });
});
