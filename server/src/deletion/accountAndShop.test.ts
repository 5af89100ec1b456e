import { Document, editPerson, User } from '@pilotlight/domain';
import {
  call,
  queued,
  succeeded,
  type Account,
} from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { TestDevice } from '../../../test/support/device';
import { handIn } from '../../../test/support/erasing';
import { eventually } from '../../../test/support/eventually';
import { everyTable, rowsHolding } from '../../../test/support/everyTable';
import { fillShop } from '../../../test/support/fullShop';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { standInsForThisFile } from '../../../test/support/standIns';
import { mailResetCode } from '../auth/resetMail';
import { tidyShop } from '../sync/tasks';

const server = serverForThisFile({ BACKUP_DAYS: '9' });
const standIns = standInsForThisFile();

const queueForLater = (task: any, data: object) =>
  server.services.tasks.queue(server.services.database.pool, task, data, {
    startAfterSeconds: 3600,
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
