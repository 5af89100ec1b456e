import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  addJobNote,
  Customer,
  deleteCustomer,
  Document,
  editJob,
  Job,
  Payment,
  recordPayment,
  TaxRate,
} from '@pilotlight/domain';
import { syncFully, TestDevice } from '../support/device';
import { eventually } from '../support/eventually';
import { serverForThisFile } from '../support/server';
import { signUpShop } from '../support/shop';

const server = serverForThisFile();
const apps = [];

afterEach(() => apps.splice(0).forEach(app => app.workspace?.loop.stop()));

async function openApp(device, account?) {
  const app = await device.openApp();
  apps.push(app);
  if (account) await signIn(app, account);
  return app;
}

async function signIn(app, { email, password }) {
  await app.signIn({ email, password });
  await eventually(() => expect(app.state.get().status).toBe('ready'));
  await app.workspace.store.saved();
}

async function technicianWithInvoice() {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  const job = await shop.book({ techId: tech.id });
  const invoice = await shop.bill({ jobId: job.id });
  const pay = (amountCents = 15_400) =>
    recordPayment.with({
      id: randomUUID(),
      documentId: invoice.id,
      method: 'cash',
      amountCents,
    });
  return { shop, tech, job, invoice, pay, device: new TestDevice(server.url) };
}

const customerNamed = name => addCustomer.with({ id: randomUUID(), name });
const queueOf = ({ store }) => store.state.get().entries;
const loseReplies = async (request, send) => {
  await send(request);
  throw new Error('The reply was lost');
};

it('syncs a payment once when the app is killed just after it shows Paid', async () => {
  const { shop, tech, invoice, pay, device } = await technicianWithInvoice();
  const { store } = (await openApp(device, tech)).workspace;
  device.isOffline = true;
  await store.save([pay()]);
  device.kill();

  const { workspace } = await openApp(device);
  expect(workspace.store.view.rows.find(Document, invoice.id).status).toBe(
    'Paid',
  );
  device.isOffline = false;
  await eventually(() =>
    expect(
      [...device.disk.keys()].filter(key => key.startsWith('outbox/')),
    ).toEqual([]),
  );
  expect((await shop.owner.rows()).all(Payment)).toMatchObject([
    { amountCents: 15_400, takenById: tech.id },
  ]);
  expect(workspace.store.view.rows.all(Payment)).toEqual([]);
});

it.each([
  ['a pull', () => {}],
  [
    'a reset',
    ({ shop, tech }) =>
      shop.owner.patch(`/users/${tech.id}`, { permissions: ['takePayments'] }),
  ],
])(
  'never shows cash twice, or not at all, when the reply is lost and %s comes first',
  async (_, meanwhile) => {
    const setting = await technicianWithInvoice();
    const { tech, invoice, pay, device } = setting;
    const workspace = await device.openByHand(tech);
    const { store, exchange } = workspace;
    await syncFully(workspace);
    await store.save([pay(5000)]);
    const shown = new Set();
    store.view.changes.subscribe(() =>
      shown.add(store.view.rows.find(Document, invoice.id).paidCents),
    );

    const { network } = device;
    device.network = loseReplies;
    await expect(exchange.push()).rejects.toThrow('cannot be reached');
    device.network = network;
    await meanwhile(setting);
    await exchange.pullPage();
    expect(queueOf(workspace)).toEqual([]);
    expect([...shown]).toEqual([5000]);
  },
);

it('shows why the first of three items was refused, and delivers the other two', async () => {
  const shop = await signUpShop(server);
  const job = await shop.book();
  const workspace = await new TestDevice(server.url).openByHand(shop.owner);
  await syncFully(workspace);
  await workspace.store.save([
    addJobNote.with({ id: randomUUID(), jobId: job.id, text: 'Gate code 12' }),
    customerNamed('Ada'),
    customerNamed('Bo'),
  ]);
  await shop.owner.save(deleteCustomer.with({ id: job.ids.customerId }));
  await syncFully(workspace);

  expect(queueOf(workspace)).toMatchObject([
    {
      summary: 'Note on Marisol Peña’s job',
      refusal: { message: 'That job was not found.' },
    },
  ]);
  expect((await shop.owner.rows()).all(Customer)).toHaveLength(2);
  await workspace.store.discard(queueOf(workspace)[0].item.id);
  expect(queueOf(workspace)).toEqual([]);
});

it('keeps a refused payment until a retry succeeds', async () => {
  const { shop, tech, pay, device } = await technicianWithInvoice();
  const workspace = await device.openByHand(tech);
  await syncFully(workspace);
  await shop.owner.patch(`/users/${tech.id}`, { permissions: [] });
  device.clockErrorMs = 60_000;
  await workspace.store.save([pay()]);
  await syncFully(workspace);
  const [{ item }] = queueOf(workspace);
  await expect(workspace.store.discard(item.id)).rejects.toThrow(
    'never a payment',
  );

  await shop.owner.patch(`/users/${tech.id}`, {
    permissions: ['takePayments'],
  });
  await workspace.store.retry([item.id]);
  await syncFully(workspace);
  expect((await shop.owner.rows()).all(Payment)).toHaveLength(1);
});

it('keeps a queue for its owner when the refresh token dies and someone else signs in', async () => {
  const { shop, tech, pay, device } = await technicianWithInvoice();
  const app = await openApp(device, tech);
  device.isOffline = true;
  await app.workspace.store.save([pay()]);
  await server.services.database.pool.query(
    'delete from sessions where user_id = $1',
    [tech.id],
  );
  device.isOffline = false;
  await eventually(() =>
    expect(app.state.get()).toMatchObject({
      status: 'signedOut',
      signedOutBecause: { code: 'signed_out' },
    }),
  );

  await signIn(app, shop.owner);
  expect(queueOf(app.workspace)).toEqual([]);
  await app.signOut();
  expect(
    [...device.disk.keys()].filter(key => key.startsWith('cache/')),
  ).toEqual([]);
  expect((await shop.owner.rows()).all(Payment)).toEqual([]);

  await signIn(app, tech);
  await eventually(async () =>
    expect((await shop.owner.rows()).all(Payment)).toMatchObject([
      { takenById: tech.id },
    ]),
  );
});

it('delivers once what two tabs queue offline', async () => {
  const { shop, tech, invoice, pay, device } = await technicianWithInvoice();
  const tabs = [await openApp(device, tech), await openApp(device)].map(
    app => app.workspace,
  );
  device.isOffline = true;
  await Promise.all([
    tabs[0].store.save([pay(100)]),
    tabs[1].store.save([pay(200)]),
    tabs[0].store.save([pay(400)]),
  ]);
  const paidInEach = () =>
    tabs.map(
      ({ store }) => store.view.rows.find(Document, invoice.id).paidCents,
    );
  await eventually(() => expect(paidInEach()).toEqual([700, 700]));

  device.isOffline = false;
  await eventually(() => expect(tabs.flatMap(queueOf)).toEqual([]));
  expect(paidInEach()).toEqual([700, 700]);
  expect((await shop.owner.rows()).all(Payment)).toHaveLength(3);
});

it('says so when the device is full, and shows nothing that it could not store', async () => {
  const { shop, tech, job, invoice, pay, device } =
    await technicianWithInvoice();
  const workspace = await device.openByHand(tech);
  await syncFully(workspace);
  device.isFull = true;
  await expect(workspace.store.save([pay()])).rejects.toThrow('was not saved');
  expect(workspace.store.view.rows.find(Document, invoice.id).paidCents).toBe(
    0,
  );
  await shop.owner.save(editJob.with({ id: job.id, notes: 'While full' }));
  await syncFully(workspace);
  expect(workspace.store.state.get().cannotStore).toBe(true);

  device.isFull = false;
  await syncFully(workspace);
  expect(workspace.store.state.get().cannotStore).toBe(false);
  device.kill();
  expect(
    (await device.openByHand(tech)).store.view.rows.find(Job, job.id).notes,
  ).toBe('While full');
});

it('stamps work by the server’s clock when its own is a day out', async () => {
  const { shop, tech, pay, device } = await technicianWithInvoice();
  device.clockErrorMs = -86_400_000;
  const started = new Date().toISOString();
  const workspace = await device.openByHand(tech);
  await syncFully(workspace);
  await workspace.store.save([pay()]);
  await syncFully(workspace);
  expect((await shop.owner.rows()).all(Payment)[0].at >= started).toBe(true);
});

it('takes prices off a running device, and its disk, when the permissions go', async () => {
  const { shop, tech, device } = await technicianWithInvoice();
  const app = await openApp(device, tech);
  expect([...device.disk.values()].join()).toContain('"totalCents":15400');
  await shop.owner.patch(`/users/${tech.id}`, { permissions: [] });
  await eventually(() =>
    expect([...device.disk.values()].join()).not.toContain('Cents'),
  );
  expect(app.state.get().person.permissions).toEqual([]);
  expect(app.workspace.store.view.rows.all(TaxRate)).toEqual([]);
});

it.each([
  ['missing', undefined],
  ['cut short', '{"version":'],
])(
  'fetches everything afresh when part of its cache is %s',
  async (_, text) => {
    const { tech, job, device } = await technicianWithInvoice();
    await syncFully(await device.openByHand(tech));
    device.kill();
    device.disk.set(
      [...device.disk.keys()].find(key => key.includes('/job/')),
      text,
    );
    const workspace = await device.openByHand(tech);
    await syncFully(workspace);
    expect(workspace.store.view.rows.find(Job, job.id)).toBeDefined();
  },
);
