import { randomUUID } from 'node:crypto';
import {
  addAddress,
  addDays,
  addJobNote,
  Customer,
  deleteAddress,
  deleteCustomer,
  Document,
  editAddress,
  editAppliance,
  editCustomer,
  editDocument,
  editJob,
  settleDuplicate,
} from '@pilotlight/domain';
import { call, queued, succeeded } from '../../../test/support/account';
import { cash, refund } from '../../../test/support/books';
import { photograph } from '../../../test/support/busyShop';
import { TestDevice } from '../../../test/support/device';
import { erase, handIn, markedCustomer } from '../../../test/support/erasing';
import { eventually } from '../../../test/support/eventually';
import { everyTable, rowsHolding } from '../../../test/support/everyTable';
import { fillShop } from '../../../test/support/fullShop';
import { serverForThisFile } from '../../../test/support/server';
import {
  newDocument,
  newHousehold,
  newJob,
  signUpShop,
} from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
  testCards,
} from '../../../test/support/standIns';
import { whoOptedOut } from '../texts';

const server = serverForThisFile();
const standIns = standInsForThisFile();

const amountsIn = (stored: Record<string, any[]>) =>
  Object.values(stored)
    .flat()
    .flatMap(row =>
      Object.keys(row)
        .filter(name => name.endsWith('Cents'))
        .map(name => [row.id, name, row[name], row.status]),
    );

describe('erasing a customer', () => {
  test('leaves nothing of them in any table, or on a device', async () => {
    const shop = await signUpShop(server);
    const { owner } = shop;
    const line = await connectStandIns(shop, standIns);
    const [tech, helper] = [await shop.hire('tech'), await shop.hire('tech')];
    const { mark, phone, jobId, ids, customerId, applianceId, traces } =
      await markedCustomer(shop, { techId: tech.id, helperIds: [helper.id] });
    const bystander = await markedCustomer(shop);
    const lines = [{ category: 'labor', description: mark, unitCents: 10_000 }];

    const formerAddress = randomUUID();
    const duplicate = newHousehold({
      name: `A. ${mark}`,
      phone,
      line: `2 ${mark} Ct`,
    });
    const longAgo = `${addDays(shop.today, -200)}T15:00:00.000Z`;
    await owner.save(
      editCustomer.with({
        id: customerId,
        email: `${mark}@example.com`,
        notes: mark,
      }),
      editAppliance.with({ id: applianceId, serial: mark }),
      addJobNote.with({ id: randomUUID(), jobId, text: mark }),
      addAddress.with({ id: formerAddress, customerId, line: `1 ${mark}` }),
      queued(
        editAddress.with({ id: formerAddress, line: `11 ${mark}` }),
        longAgo,
      ),
      deleteAddress.with({ id: formerAddress }),
      ...duplicate.intents,
      editCustomer.with({
        id: duplicate.ids.customerId,
        notes: `Gate ${mark}`,
      }),
      editAddress.with({ id: duplicate.ids.addressId, line: `22 ${mark} Ct` }),
      settleDuplicate.with({
        id: randomUUID(),
        duplicateId: duplicate.ids.customerId,
        existingId: customerId,
        same: true,
      }),
    );

    const [invoice, estimate] = [
      await shop.bill({ jobId, note: mark }, lines),
      await shop.bill({ jobId, kind: 'estimate' }, lines),
    ];
    const check = cash(invoice.id, 5000, { method: 'check', checkNo: mark });
    await owner.save(
      editDocument.with({
        id: invoice.id,
        discount: { pct: 10, reason: mark },
      }),
      editDocument.with({
        id: estimate.id,
        status: 'Accepted',
        acceptedBy: mark,
      }),
      check,
      refund(check.payload.id, { amountCents: 1000, reason: mark }),
    );

    const oldJob = newJob({
      ...ids,
      applianceId: null,
      date: longAgo.slice(0, 10),
      status: 'Completed',
      problem: mark,
    });
    const oldInvoice = newDocument({ jobId: oldJob.id, note: mark }, lines);
    await owner.save(
      ...[
        ...oldJob.intents,
        ...oldInvoice.intents,
        cash(oldInvoice.id, 10_000),
      ].map(intent => queued(intent, longAgo)),
    );
    expect((await owner.rows()).find(Document, oldInvoice.id)).toBeUndefined();

    const photo = await photograph(owner, jobId);
    const { paymentLinkUrl } = succeeded(
      await owner.post(`/documents/${invoice.id}/send`, { channel: 'sms' }),
    );
    traces.push(paymentLinkUrl.split('/').at(-1));
    const card = {
      id: randomUUID(),
      documentId: invoice.id,
      amountCents: 100,
      token: standIns.cards.tokenFor(testCards.declined),
    };
    traces.push(succeeded(await owner.post('/payments/card', card)).reason);
    await line.missCall(phone);
    await line.text(phone, `The ${mark} leaks`);
    await line.text(phone, 'STOP');
    await handIn(shop, tech, [
      queued(addJobNote.with({ id: randomUUID(), jobId, text: mark })),
    ]);
    const accepted = await handIn(shop, helper, [
      queued(cash(invoice.id, 100, { method: 'check', checkNo: mark })),
    ]);
    succeeded(
      await owner.patch(`/hand-ins/${accepted}`, { status: 'accepted' }),
    );

    const device = new TestDevice(server.url);
    const app = await device.openApp();
    const isOnDevice = () =>
      [...device.disk.values()].some(text => text.includes(mark));
    await app.signIn(owner);
    await eventually(() => expect(isOnDevice()).toBe(true));
    const bystanderRows = await rowsHolding(server, bystander.traces);
    expect(
      (await rowsHolding(server, traces)).map(({ table }) => table),
    ).toEqual(
      expect.arrayContaining([
        'leads',
        'text_messages',
        'history',
        'hand_in_items',
        'refunds',
        'card_declines',
        'payment_links',
      ]),
    );

    await erase(shop, customerId);

    expect(await rowsHolding(server, traces)).toEqual([]);
    expect((await owner.get(photo)).status).toBe(404);
    expect((await call(paymentLinkUrl, 'GET')).status).toBe(404);
    expect(
      (await everyTable(server)).photo_files.filter(row =>
        row.includes(shop.id),
      ),
    ).toEqual([]);
    expect(await rowsHolding(server, bystander.traces)).toEqual(bystanderRows);
    expect(await whoOptedOut(server.services, shop.id, phone)).toBe('customer');
    expect((await owner.rows()).find(Document, invoice.id)).toMatchObject({
      totalCents: 9000,
      paidCents: 4100,
    });
    expect((await owner.get(`/history?recordId=${customerId}`)).text).toContain(
      'erased a customer’s details',
    );
    await eventually(() => expect(isOnDevice()).toBe(false));
    await app.signOut();
  });

  test('clears every kind of record that a customer can have, and changes no amount', async () => {
    const { shop, plants, stored } = await fillShop(server, standIns);
    const before = await stored();
    // Whatever names one of their records is theirs too. This knows nothing of how erasure finds them.
    const theirs = new Set<string>(before.customer.map(({ id }) => id));
    const rows = Object.values(before).flat();
    for (const id of theirs) {
      for (const row of rows)
        if (Object.values(row).includes(id)) theirs.add(row.id);
    }
    const texts = rows
      .filter(({ id }) => theirs.has(id))
      .flatMap(row =>
        Object.values({
          ...row,
          provider: null,
          claimNo: null,
          processorRef: null,
        }),
      )
      .filter(value => typeof value === 'string');
    const traces = [
      ...texts
        .filter(text => plants.foundIn(text).length > 0)
        .map(text => text.split('/').at(-1)),
      'Marisol',
      'Solberg',
      '6145550142',
      '6145550177',
      'Alder St',
      'C81234567',
      'Will not drain',
    ];
    expect(traces.length).toBeGreaterThan(20);

    for (const { id } of before.customer) await erase(shop, id);

    expect(
      (await rowsHolding(server, traces)).filter(({ row }) =>
        row.includes(shop.id),
      ),
    ).toEqual([]);
    expect(amountsIn(await stored())).toEqual(amountsIn(before));
  });

  test('reaches one who was deleted, and whom only the history remembers', async () => {
    const [shop, other] = [await signUpShop(server), await signUpShop(server)];
    const { owner } = shop;
    const line = await connectStandIns(shop, standIns);
    const { mark, phone, jobId, customerId, addressId, traces } =
      await markedCustomer(shop);
    const bystander = await markedCustomer(shop);
    await line.missCall(phone);
    await line.text(phone, `The ${mark} leaks`);
    await owner.save(
      editCustomer.with({ id: customerId, notes: mark }),
      editAddress.with({ id: addressId, line: `11 ${mark}` }),
      editJob.with({ id: jobId, problem: `Still ${mark}` }),
      addJobNote.with({ id: randomUUID(), jobId, text: mark }),
    );
    await owner.save(
      deleteCustomer.with({ id: customerId }),
      deleteCustomer.with({ id: bystander.customerId }),
    );
    const erasable = async () =>
      (await owner.get('/history')).body.entries.flatMap(
        entry => entry.deletedCustomer?.id ?? [],
      );
    expect(await erasable()).toEqual([bystander.customerId, customerId]);
    const bystanderRows = await rowsHolding(server, bystander.traces);
    await expect(erase(other, customerId)).rejects.toThrow('404');

    await erase(shop, customerId);

    expect(await rowsHolding(server, traces)).toEqual([]);
    expect(await rowsHolding(server, bystander.traces)).toEqual(bystanderRows);
    expect(await erasable()).toEqual([bystander.customerId]);
    expect((await owner.get('/history')).text).toContain(
      'erased a customer’s details',
    );
  });

  test('points from a merged customer to the one that lives on', async () => {
    const shop = await signUpShop(server);
    const duplicateId = (await shop.book()).ids.customerId;
    const existingId = (await shop.book()).ids.customerId;
    await shop.owner.save(
      settleDuplicate.with({
        id: randomUUID(),
        duplicateId,
        existingId,
        same: true,
      }),
    );
    await expect(erase(shop, duplicateId)).rejects.toThrow(
      'merged into Marisol Peña',
    );
  });

  test('is for that shop’s owners only', async () => {
    const [shop, other] = [await signUpShop(server), await signUpShop(server)];
    const { customerId } = (await shop.book()).ids;
    const path = `/customers/${customerId}/erase`;
    expect((await (await shop.hire('office')).post(path)).status).toBe(403);
    expect((await other.owner.post(path)).status).toBe(404);
    expect((await shop.owner.rows()).find(Customer, customerId).name).toBe(
      'Marisol Peña',
    );
  });
});
