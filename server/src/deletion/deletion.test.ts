import { randomUUID } from 'node:crypto';
import {
  addAddress,
  addAppliance,
  addDays,
  addJobNote,
  addLead,
  addPhoto,
  answerByText,
  Customer,
  deleteAddress,
  Document,
  editAddress,
  editAppliance,
  editCustomer,
  editDocument,
  editJob,
  editPerson,
  HandIn,
  invoiceIdFor,
  Lead,
  Payment,
  settleDuplicate,
  User,
} from '@pilotlight/domain';
import {
  call,
  queued,
  succeeded,
  type Account,
} from '../../../test/support/account';
import { cash, refund } from '../../../test/support/books';
import { photograph } from '../../../test/support/busyShop';
import { TestDevice } from '../../../test/support/device';
import { eventually } from '../../../test/support/eventually';
import { everyTable, rowsHolding } from '../../../test/support/everyTable';
import { fillShop } from '../../../test/support/fullShop';
import { serverForThisFile } from '../../../test/support/server';
import {
  newDocument,
  newHousehold,
  newJob,
  signUpShop,
  type TestShop,
} from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
  testCards,
} from '../../../test/support/standIns';
import { mailResetCode } from '../auth/resetMail';
import { tidyShop } from '../sync/tasks';
import { whoOptedOut } from '../texts';

const server = serverForThisFile({ BACKUP_DAYS: '9' });
const standIns = standInsForThisFile();

let subjects = 0;

/** A customer whose every detail holds a mark that is found nowhere else. */
async function markedCustomer(
  shop: TestShop,
  job: Record<string, unknown> = {},
) {
  const mark = `zq${++subjects}mark`;
  const phone = `+1513555017${subjects}`;
  const lat = 39.1234567 + subjects;
  const { id: jobId, ids } = await shop.book(
    { problem: mark, notes: mark, ...job },
    { name: `Ann ${mark}`, phone, line: `9 ${mark} Rd`, lat, lng: -83 },
  );
  return {
    mark,
    phone,
    lat,
    jobId,
    ids,
    ...ids,
    traces: [mark, phone.slice(2), `555-${phone.slice(-4)}`, String(lat)],
  };
}

const erase = async ({ owner }: TestShop, customerId: string) =>
  succeeded(await owner.post(`/customers/${customerId}/erase`));

async function handIn({ owner }: TestShop, person: Account, items: object[]) {
  await owner.patch(`/users/${person.id}`, { active: false });
  succeeded(
    await call(`${server.url}/auth/hand-in`, 'POST', {
      refreshToken: person.session.refreshToken,
      userId: person.id,
      items,
    }),
  );
  return (await owner.rows()).where(HandIn, 'userId', person.id)[0].id;
}

const queueForLater = (task: any, data: object) =>
  server.services.tasks.queue(server.services.database.pool, task, data, {
    startAfterSeconds: 3600,
  });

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

  test.each([
    ['before', -60_000],
    ['after', 60_000],
  ])(
    'is not undone by offline work dated %s it, whose money still counts',
    async (_when, offsetMs) => {
      const shop = await signUpShop(server);
      const { owner } = shop;
      const tech = await shop.hire('tech');
      const {
        mark,
        phone,
        lat,
        jobId,
        ids,
        customerId,
        addressId,
        applianceId,
        traces,
      } = await markedCustomer(shop, { techId: tech.id });
      await erase(shop, customerId);

      const late = (intents: any[]) =>
        intents.map(intent =>
          queued(intent, new Date(Date.now() + offsetMs).toISOString()),
        );
      const billAndCheck = () => {
        const { id, intents } = newDocument({ jobId, note: mark }, [
          { category: 'labor', description: mark, unitCents: 10_000 },
        ]);
        return late([
          ...intents,
          cash(id, 10_000, { method: 'check', checkNo: mark }),
        ]);
      };
      await owner.save(
        ...late([
          editCustomer.with({
            id: customerId,
            name: mark,
            phones: [phone],
            notes: mark,
          }),
          editAddress.with({ id: addressId, line: mark, lat, lng: -83 }),
          addAddress.with({ id: randomUUID(), customerId, line: mark }),
          editAppliance.with({ id: applianceId, serial: mark }),
          addAppliance.with({
            id: randomUUID(),
            customerId,
            addressId,
            type: 'Dryer',
            serial: mark,
          }),
          editJob.with({ id: jobId, problem: mark, notes: mark }),
          ...newJob({ ...ids, date: shop.today, problem: mark }).intents,
        ]),
      );
      await tech.save(...billAndCheck());
      const refused = await tech.send(
        ...late([
          addJobNote.with({ id: randomUUID(), jobId, text: mark }),
          addPhoto.with({ id: randomUUID(), jobId }),
        ]),
      );
      expect(refused.map(({ error }) => error.message)).toEqual([
        expect.stringMatching(/erased.*note/),
        expect.stringMatching(/erased.*photo/),
      ]);

      const handInId = await handIn(shop, tech, billAndCheck());
      expect(await rowsHolding(server, traces)).toEqual([]);
      succeeded(
        await owner.patch(`/hand-ins/${handInId}`, { status: 'accepted' }),
      );

      expect(await rowsHolding(server, traces)).toEqual([]);
      const rows = await owner.rows();
      expect(rows.all(Document).map(({ status }) => status)).toEqual([
        'Paid',
        'Paid',
      ]);
      expect(rows.all(Payment).map(({ amountCents }) => amountCents)).toEqual([
        10_000, 10_000,
      ]);
    },
  );

  test('refuses a lead or text that was queued for their number, but lets them come back', async () => {
    const shop = await signUpShop(server);
    const { mark, phone, customerId, traces } = await markedCustomer(shop);
    const stale = [
      addLead.with({ id: randomUUID(), fromPhone: phone, callerName: mark }),
      answerByText.with({ id: randomUUID(), to: phone, body: mark }),
    ].map(intent => queued(intent, new Date(Date.now() - 1000).toISOString()));
    await erase(shop, customerId);

    expect(
      (await shop.owner.send(...stale)).map(({ status }) => status),
    ).toEqual([409, 409]);
    expect(await rowsHolding(server, traces)).toEqual([]);
    await shop.owner.save(addLead.with({ id: randomUUID(), fromPhone: phone }));
    expect((await shop.owner.rows()).all(Lead)).toHaveLength(1);
  });

  test('takes nothing from handed-in work but their own details', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const [erased, bystander] = [
      await markedCustomer(shop, { techId: tech.id }),
      await markedCustomer(shop, { techId: tech.id }),
    ];
    // The invoice of an accepted estimate is made by no item of its own.
    const intents = [erased, bystander].flatMap(({ jobId, mark }) => {
      const estimate = newDocument({ jobId, kind: 'estimate' });
      const id = invoiceIdFor(estimate.id);
      return [
        ...estimate.intents,
        editDocument.with({ id: estimate.id, status: 'Accepted' }),
        editDocument.with({ id, note: mark }),
        cash(id, 15_400, { method: 'check', checkNo: mark }),
      ];
    });
    const handInId = await handIn(
      shop,
      tech,
      intents.map(intent => queued(intent)),
    );
    await erase(shop, erased.customerId);
    expect(await rowsHolding(server, erased.traces)).toEqual([]);

    succeeded(
      await shop.owner.patch(`/hand-ins/${handInId}`, { status: 'accepted' }),
    );
    const paid = (await shop.owner.rows()).where(Document, 'status', 'Paid');
    expect(paid.map(({ note }) => note).sort()).toEqual(['', bystander.mark]);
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

describe('deleting one’s account', () => {
  const leave = (person: Account, password = person.password) =>
    person.post('/account/delete', { password });

  test('needs the password, and leaves only a name', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const { email, password } = tech;
    await queueForLater(mailResetCode, { email });
    expect(await leave(tech, 'not the one')).toMatchObject({
      status: 400,
      body: { error: { fields: { password: expect.any(String) } } },
    });

    succeeded(await leave(tech));

    expect((await tech.get('/sync')).status).toBe(401);
    await expect(tech.refresh()).rejects.toThrow('Your account was deleted.');
    expect(
      (await call(`${server.url}/auth/login`, 'POST', { email, password }))
        .status,
    ).toBe(401);
    const revivals = [
      queued(editPerson.with({ id: tech.id, email }), '2020-01-01T00:00:00Z'),
      editPerson.with({ id: tech.id, active: true }),
    ];
    expect(
      (await shop.owner.send(...revivals)).map(({ status }) => status),
    ).toEqual([409, 409]);
    expect(await rowsHolding(server, [email])).toEqual([]);
    expect((await everyTable(server)).passwords.join()).not.toContain(tech.id);
    expect((await shop.owner.rows()).find(User, tech.id)).toMatchObject({
      name: 'Terry Vance',
      email: null,
      active: false,
    });
    expect((await shop.owner.get(`/history?recordId=${tech.id}`)).status).toBe(
      200,
    );
    succeeded(
      await shop.owner.post('/users', { name: 'Terry Vance', email, password }),
    );
  });

  test('loses no cash that another of their devices still holds', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const invoice = await shop.bill({
      jobId: (await shop.book({ techId: tech.id })).id,
    });
    const taken = queued(cash(invoice.id, 15_400));
    succeeded(await leave(tech));

    succeeded(
      await shop.owner.patch(`/hand-ins/${await handIn(shop, tech, [taken])}`, {
        status: 'accepted',
      }),
    );
    expect((await shop.owner.rows()).find(Document, invoice.id).status).toBe(
      'Paid',
    );
  });

  test('is refused to the last owner, also when two leave at once', async () => {
    const shop = await signUpShop(server);
    expect((await leave(shop.owner)).status).toBe(409);
    const replies = await Promise.all(
      [shop.owner, await shop.hire('owner')].map(owner => leave(owner)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('deleting the shop', () => {
  test('needs an owner, their password and the shop’s name', async () => {
    const shop = await signUpShop(server, { name: "Joe's Appliance" });
    const office = await shop.hire('office');
    const statusOf = async (person: Account, proof: object) =>
      (
        await person.post('/shop/delete', {
          password: person.password,
          shopName: 'joe’s appliance ',
          ...proof,
        })
      ).status;
    expect(await statusOf(office, {})).toBe(403);
    expect(await statusOf(shop.owner, { password: 'not the one' })).toBe(400);
    expect(await statusOf(shop.owner, { shopName: 'Joe' })).toBe(400);
    expect(await statusOf(shop.owner, {})).toBe(200);
  });

  test('removes every row and waiting task, signs its devices out, and touches no other shop', async () => {
    const neighbour = await signUpShop(server);
    await neighbour.bill({ jobId: (await neighbour.book()).id });
    const { shop, owner, tech } = await fillShop(server, standIns);
    for (const { id } of [shop, neighbour])
      await queueForLater(tidyShop, { shopId: id });
    await queueForLater(mailResetCode, { email: tech.email });
    const device = new TestDevice(server.url);
    const app = await device.openApp();
    await app.signIn(tech);
    await eventually(() => expect(app.state.get().status).toBe('ready'));
    const neighboursRows = await rowsHolding(server, [neighbour.id]);

    succeeded(
      await owner.post('/shop/delete', {
        password: owner.password,
        shopName: 'Northside Appliance',
      }),
    );

    expect(
      await rowsHolding(server, [shop.id, owner.email, tech.email]),
    ).toEqual([]);
    expect(await rowsHolding(server, [neighbour.id])).toEqual(neighboursRows);
    expect((await owner.get('/sync')).status).toBe(401);
    await eventually(() => {
      expect(app.state.get().status).toBe('signedOut');
      expect([...device.disk.values()].join()).not.toContain(shop.id);
    });
    // Foreign keys are checked again.
    await expect(
      server.services.database.pool.query(
        'delete from customers where shop_id = $1',
        [neighbour.id],
      ),
    ).rejects.toThrow(/foreign key/);
  });
});

test('everyone can learn how long backups keep what is deleted', async () => {
  const tech = await (await signUpShop(server)).hire('tech');
  expect((await tech.get('/deletion-terms')).body).toEqual({
    backupDays: server.services.database.kind === 'embedded' ? 9 : null,
  });
});
