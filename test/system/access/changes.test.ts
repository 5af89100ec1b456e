import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import {
  addJobNote,
  Alert,
  Document,
  editDocument,
  editJob,
  editPerson,
  HandIn,
  Payment,
  User,
} from '@pilotlight/domain';
import { call, queued } from '../../support/account';
import { cash, charge } from '../../support/books';
import { TestDevice } from '../../support/device';
import { eventually } from '../../support/eventually';
import { serverForThisFile } from '../../support/server';
import { newDocument, signUpShop } from '../../support/shop';

const server = serverForThisFile();

async function techOnAJob(values = {}) {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech', values);
  const { owner } = shop;
  const handIn = (items, userId = tech.id) =>
    call(`${server.url}/auth/hand-in`, 'POST', {
      refreshToken: tech.session.refreshToken,
      userId,
      items,
    });
  return {
    shop,
    owner,
    tech,
    job: await shop.book({ techId: tech.id }),
    handIn,
    handIns: async () => (await owner.rows()).all(HandIn),
    setActive: (active: boolean) =>
      owner.patch(`/users/${tech.id}`, { active }),
  };
}

/** The technician writes an invoice and takes $154.00 with no signal, and is deactivated meanwhile. */
async function deactivatedWithCash() {
  const scene = await techOnAJob();
  const device = new TestDevice(server.url);
  const app = await device.openApp();
  await app.signIn(scene.tech);
  await eventually(() => expect(app.state.get().status).toBe('ready'));

  device.isOffline = true;
  const invoice = newDocument({ jobId: scene.job.id });
  await app.workspace.store.save([
    ...invoice.intents,
    cash(invoice.id, 15_400),
  ]);
  await scene.setActive(false);
  const stored = (prefix: string) =>
    [...device.disk.keys()].filter(key => key.startsWith(prefix));
  return { ...scene, device, app, invoice, stored };
}

it.each([{ role: 'office' }, { permissions: [] }, { active: false }])(
  'fails the old token after %j, also in a pull that is being held open',
  async values => {
    const { owner, tech } = await techOnAJob();
    const { cursor } = await tech.pull();
    const subscribe = jest.spyOn(server.services.wakeups, 'subscribe');
    const held = tech.get(`/sync?since=${cursor}&wait=10`);
    await eventually(() =>
      expect(subscribe).toHaveBeenCalledWith(
        tech.user.shopId,
        expect.anything(),
      ),
    );
    subscribe.mockRestore();

    await owner.patch(`/users/${tech.id}`, values);
    expect([
      (await held).status,
      (await tech.post('/outbox', { items: [] })).status,
    ]).toEqual([401, 401]);
  },
);

it('keeps work dated before a permission was taken away, and tells the owner', async () => {
  const { shop, owner, tech, job } = await techOnAJob({
    permissions: ['writeInvoices', 'changePrices'],
  });
  const { id } = await shop.bill({ jobId: job.id });
  const discount = pct => editDocument.with({ id, discount: { pct } });
  const inTime = queued(discount(10));
  await owner.patch(`/users/${tech.id}`, { permissions: ['writeInvoices'] });
  await tech.refresh();

  expect(await tech.send(inTime, discount(50))).toMatchObject([
    { status: 200 },
    { status: 403 },
  ]);
  expect((await owner.rows()).all(Alert)).toMatchObject([
    {
      topic: 'person',
      recordId: tech.id,
      body: expect.stringContaining('Discount or change a listed price'),
    },
  ]);
});

it('refuses backdated work weeks after a permission went, but never money', async () => {
  const { shop, tech, job } = await techOnAJob({
    permissions: ['writeInvoices'],
  });
  const { id } = await shop.bill({ jobId: job.id });
  const daysAgo = (days: number) =>
    new Date(Date.now() - days * 86_400_000).toISOString();
  await server.services.database.pool.query(
    'update users set revoked_at = $2 where id = $1',
    [tech.id, { changePrices: daysAgo(15), takePayments: daysAgo(15) }],
  );
  const backdated = [
    charge(id, { category: 'labor', unitCents: -5000 }),
    cash(id, 15_400),
  ];
  expect(
    await tech.send(...backdated.map(intent => queued(intent, daysAgo(16)))),
  ).toMatchObject([{ status: 403 }, { status: 200 }]);
});

describe('a deactivated person’s device', () => {
  it('hands in its queue once, through a lost reply and a restart, and nothing applies until an owner accepts', async () => {
    const { owner, tech, device, app, invoice, stored, handIns } =
      await deactivatedWithCash();
    device.network = async (request, send) => {
      const reply = await send(request);
      if (request.url === '/auth/hand-in')
        throw new Error('The reply was lost');
      return reply;
    };
    device.isOffline = false;
    app.workspace.loop.syncNow();
    await eventually(async () => expect(await handIns()).toHaveLength(1));
    expect([stored('cache/').length, stored('outbox/').length]).toEqual([0, 4]);

    device.kill();
    device.network = (request, send) => send(request);
    const restarted = await device.openApp();
    await eventually(() => expect(stored('owedHandIn')).toEqual([]));
    expect(restarted.state.get().signedOutBecause.message).toContain(
      'handed to the shop’s owner',
    );
    expect(stored('outbox/')).toEqual([]);
    expect((await owner.get(`/users/${tech.id}/devices`)).text).not.toContain(
      'Test device',
    );

    const waiting = await owner.rows();
    const [{ id }, ...others] = waiting.all(HandIn);
    expect([others, waiting.all(Document), waiting.all(Payment)]).toEqual([
      [],
      [],
      [],
    ]);
    expect(waiting.all(Alert)).toMatchObject([
      { title: 'Terry Vance’s device handed in 4 changes', recordId: id },
    ]);
    expect((await owner.get(`/hand-ins/${id}`)).body.items).toMatchObject([
      { summary: 'New invoice' },
      {
        particulars: expect.arrayContaining([
          { label: 'Price', to: '$100.00' },
        ]),
      },
      { summary: 'Added Drain pump to Invoice #0001 for Marisol Peña' },
      {
        summary: expect.stringContaining('Cash payment of $154.00'),
        takenCents: 15_400,
        problem: null,
      },
    ]);

    await Promise.all(
      [1, 2].map(() => owner.patch(`/hand-ins/${id}`, { status: 'accepted' })),
    );
    const accepted = await owner.rows();
    expect(accepted.find(Document, invoice.id).status).toBe('Paid');
    expect(accepted.all(Payment)).toMatchObject([
      { takenById: tech.id, amountCents: 15_400 },
    ]);
    expect(
      (await owner.patch(`/hand-ins/${id}`, { status: 'rejected' })).status,
    ).toBe(409);
  });

  it('keeps its queue when it can no longer hand it in, and sends it after a reactivation', async () => {
    const { owner, tech, device, app, stored, setActive } =
      await deactivatedWithCash();
    device.network = async (request, send) => {
      if (request.url === '/auth/hand-in')
        await owner.patch(`/users/${tech.id}`, { password: tech.password });
      return send(request);
    };
    device.isOffline = false;
    app.workspace.loop.syncNow();
    await eventually(() =>
      expect([app.state.get().status, stored('owedHandIn')]).toEqual([
        'signedOut',
        [],
      ]),
    );
    expect(stored('outbox/')).toHaveLength(4);

    await setActive(true);
    await app.signIn(tech);
    await eventually(async () =>
      expect((await owner.rows()).all(Payment)).toHaveLength(1),
    );
    await app.signOut();
  });

  it('gets one hand-in, for its own person only, and learns nothing from the answer', async () => {
    const { owner, tech, job, handIn, handIns, setActive } = await techOnAJob();
    const note = (text: string) =>
      queued(addJobNote.with({ id: randomUUID(), jobId: job.id, text }));
    const [applied, unsent] = [
      note('Arrived already'),
      note('x'.repeat(100_000)),
    ];
    await tech.send(applied);
    expect((await handIn([unsent])).status).toBe(409);

    await setActive(false);
    expect((await handIn([unsent], owner.id)).status).toBe(401);
    expect((await handIn([applied, 'junk', unsent])).body).toEqual({
      receivedIds: [applied.id, unsent.id],
    });
    expect((await handIn([unsent, note('An afterthought')])).body).toEqual({
      receivedIds: [unsent.id],
    });
    expect(await handIns()).toMatchObject([{ itemCount: 1 }]);
  });

  it('has its work judged by the rights that the person had, and a rejection applies none', async () => {
    const { shop, owner, tech, job, handIn, handIns, setActive } =
      await techOnAJob();
    const [invoice, othersJob] = [
      await shop.bill({ jobId: job.id }),
      await shop.book(),
    ];
    await setActive(false);
    const intents = [
      editPerson.with({ id: tech.id, active: true, role: 'owner' }),
      editJob.with({ id: othersJob.id, status: 'Canceled' }),
      addJobNote.with({ id: randomUUID(), jobId: job.id, text: 'A NUL \0' }),
      cash(invoice.id, 15_400),
    ];
    await handIn(
      intents.map(intent => queued(intent, '2999-01-01T00:00:00.000Z')),
    );
    const [{ id, at }] = await handIns();
    await owner.patch(`/users/${tech.id}`, { role: 'office' });

    await owner.patch(`/hand-ins/${id}`, { status: 'rejected' });
    expect((await owner.rows()).all(Payment)).toEqual([]);

    const { body } = await owner.patch(`/hand-ins/${id}`, {
      status: 'accepted',
    });
    expect(body.items.map(item => !!item.problem)).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect((await owner.get(`/hand-ins/${id}`)).body).toEqual(body);
    const rows = await owner.rows();
    expect(rows.find(User, tech.id).active).toBe(false);
    expect(rows.all(Payment).map(payment => payment.at <= at)).toEqual([true]);
  });
});
