import { randomUUID } from 'node:crypto';
import {
  addDays,
  Customer,
  Document,
  editCustomer,
  editJob,
  Job,
  LineItem,
  receivablesOf,
} from '@pilotlight/domain';
import {
  StillOnDisk,
  withRowsLoaded,
} from '../../app/src/services/sync/onDisk';
import { cash } from '../support/books';
import { syncFully, TestDevice } from '../support/device';
import { serverForThisFile } from '../support/server';
import { newDocument, newJob, signUpShop } from '../support/shop';

const server = serverForThisFile();
const jobCount = 140;
let shop, jobs, invoices, storedShop;

beforeAll(async () => {
  shop = await signUpShop(server);
  jobs = Array.from({ length: jobCount }, () =>
    newJob({ date: addDays(shop.today, -9), techId: shop.owner.id }),
  );
  invoices = jobs.map(job => newDocument({ jobId: job.id, status: 'Open' }));
  await shop.owner.save(
    ...[...jobs, ...invoices].flatMap(({ intents }) => intents),
  );
  await shop.owner.save(
    ...jobs.slice(1).map(({ id }) => editJob.with({ id, status: 'Completed' })),
  );
  const device = new TestDevice(server.url);
  await syncFully(await device.openByHand(shop.owner));
  storedShop = device.disk;
});

function deviceWithShop() {
  const device = new TestDevice(server.url);
  storedShop.forEach((text, key) => device.disk.set(key, text));
  return device;
}

it('opens with the current work, and gives no total until it has every row of it', async () => {
  const { rows } = (await deviceWithShop().openByHand(shop.owner)).store.view;
  expect(rows.all(Job)).toHaveLength(jobCount);
  expect(rows.find(Customer, jobs[0].ids.customerId)).toBeDefined();

  const owed = () => receivablesOf(rows, shop.today).cents;
  const earlierCustomer = () => rows.find(Customer, jobs[1].ids.customerId);
  const lines = () => rows.where(LineItem, 'documentId', invoices[0].id);
  for (const read of [owed, earlierCustomer, lines])
    expect(read).toThrow(StillOnDisk);
  expect(await withRowsLoaded(owed)).toBe(jobCount * 15_400);
  expect(await withRowsLoaded(earlierCustomer)).toBeDefined();
  expect(await withRowsLoaded(lines)).toHaveLength(2);
  expect(
    await withRowsLoaded(() => rows.find(Customer, randomUUID())),
  ).toBeUndefined();
});

it('runs rules on rows that were still on disk, and shows their result on reopening', async () => {
  const device = deviceWithShop();
  const returnVisit = newJob({ ...jobs[2].ids, date: shop.today });
  await (
    await device.openByHand(shop.owner)
  ).store.save([cash(invoices[1].id, 15_400), ...returnVisit.intents]);
  device.kill();

  const { rows } = (await device.openByHand(shop.owner)).store.view;
  expect(rows.find(Document, invoices[1].id).status).toBe('Paid');
  expect(rows.where(Job, 'date', shop.today)).toMatchObject([
    { id: returnVisit.id },
  ]);
});

it('loses neither a pulled change nor a stored row when the pull comes first', async () => {
  const device = deviceWithShop();
  const { customerId } = jobs[3].ids;
  await shop.owner.save(
    editCustomer.with({ id: customerId, name: 'Ada Newly' }),
  );
  await syncFully(await device.openByHand(shop.owner));
  device.kill();

  const { store } = await device.openByHand(shop.owner);
  await store.loadRest();
  expect(store.view.rows.all(Customer)).toHaveLength(jobCount);
  expect(store.view.rows.find(Customer, customerId).name).toBe('Ada Newly');
});

it('reports a disk that cannot be read, and recovers when it can', async () => {
  const device = deviceWithShop();
  const { store } = await device.openByHand(shop.owner);
  const customers = () => withRowsLoaded(() => store.view.rows.all(Customer));
  device.disk.get = () => {
    throw new Error('The disk is busy');
  };
  await expect(customers()).rejects.toThrow('The disk is busy');

  delete device.disk.get;
  await store.loadRest();
  expect(await customers()).toHaveLength(jobCount);
});
