import { startPostgres } from '../../scripts/lib/postgres.mjs';
import { defineTask, startTasks } from '../../server/src/db/tasks';
import { call, type Account } from '../support/account';
import { commandLine, movedTo, worked } from '../support/command';
import { connectTo, silentLog } from '../support/database';
import { eventually } from '../support/eventually';
import { download, photograph } from '../support/busyShop';
import { queuedCash, ledgerOf, shopWithInvoice } from '../support/ledger';
import { picture } from '../support/pictures';

const pilotlight = commandLine();

/** A pull that is never woken ends empty, so this passes only if the news crosses over. */
async function expectLiveUpdate(
  writer: Account,
  watcher: Account,
  invoiceId: string,
) {
  const held = watcher.pull((await watcher.pull()).cursor, '&wait=10');
  await watcher.pull();
  const item = queuedCash(invoiceId, 100);
  await writer.save(item);
  expect((await held).changes.payment).toMatchObject([{ id: item.payload.id }]);
}

test('servers started together on an empty database share sign-ins, live updates, photos and rate limits', async () => {
  const env = await pilotlight.database({ migrated: false });
  const servers = await Promise.all([1, 2, 3].map(() => pilotlight.serve(env)));
  const { owner, job, invoiceId } = await shopWithInvoice(servers[0]);
  const owners = servers.map(server => movedTo(server, owner));

  await expectLiveUpdate(owners[0], owners[1], invoiceId);
  const photo = await photograph(owners[0], job.id);
  expect(await download(owners[1], photo)).toEqual(picture());

  const items = Array.from({ length: 20 }, () => queuedCash(invoiceId, 1));
  await Promise.all(owners.map(each => each.save(...items)));
  expect(await ledgerOf(owners[2], invoiceId)).toMatchObject({
    paidCents: 120,
  });

  await owners[1].refresh();
  await owners[2].post('/auth/logout', {
    refreshToken: owners[1].session.refreshToken,
  });
  expect((await owners[0].get('/sync')).status).toBe(401);

  const guess = ({ url }) =>
    call(`${url}/auth/login`, 'POST', {
      email: owner.email,
      password: 'not the password',
    });
  await eventually(async () =>
    expect((await guess(servers[0])).status).toBe(429),
  );
  expect((await guess(servers[1])).status).toBe(429);
});

test('each task runs once, in whichever process is free', async () => {
  const env = await pilotlight.database();
  const ran: { n: number; by: string }[] = [];
  const count = defineTask<{ n: number }, string>({
    name: 'count',
    async run({ n }, by) {
      ran.push({ n, by });
      await eventually(() =>
        expect(new Set(ran.map(each => each.by)).size).toBe(2),
      );
    },
  });
  const workers = await Promise.all(
    ['first', 'second'].map(async name => {
      const database = await connectTo(env);
      const tasks = await startTasks(database, silentLog);
      await tasks.work([count], name);
      return { database, tasks };
    }),
  );

  const numbers = Array.from({ length: 30 }, (_, n) => n);
  try {
    for (const n of numbers)
      await workers[0].tasks.queue(workers[0].database.pool, count, { n });
    await eventually(() =>
      expect(ran.length).toBeGreaterThanOrEqual(numbers.length),
    );
  } finally {
    for (const { database, tasks } of workers)
      await tasks.stop().then(database.close);
  }
  expect(ran.map(each => each.n).sort((a, b) => a - b)).toEqual(numbers);
});

test('servers outlive a crash of the database, and take up live updates again', async () => {
  const postgres = await startPostgres();
  try {
    const env = {
      ...(await pilotlight.database({ embedded: true, migrated: false })),
      DATABASE_URL: postgres.url,
    };
    const servers = await Promise.all([
      pilotlight.serve(env),
      pilotlight.serve(env),
    ]);
    const { owner, invoiceId } = await shopWithInvoice(servers[0]);
    const health = () =>
      Promise.all(
        servers.map(
          async ({ url }) => (await call(`${url}/health`, 'GET')).status,
        ),
      );

    const items = Array.from({ length: 40 }, () => queuedCash(invoiceId, 1));
    await Promise.all([
      postgres.stop(),
      ...items.map(item => owner.post('/outbox', { items: [item] })),
    ]);
    expect(await health()).toEqual([503, 503]);
    expect(
      (await owner.post('/outbox', { items })).status,
    ).toBeGreaterThanOrEqual(500);

    await postgres.start();
    await eventually(async () => expect(await health()).toEqual([200, 200]));
    await owner.save(...items);
    await expectLiveUpdate(owner, movedTo(servers[1], owner), invoiceId);
    expect(await ledgerOf(owner, invoiceId)).toMatchObject({ paidCents: 140 });
    for (const server of servers)
      expect(await server.stop()).toMatchObject(worked);
  } finally {
    await postgres.dispose();
  }
});
