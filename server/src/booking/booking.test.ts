import { randomUUID } from 'node:crypto';
import {
  addDays,
  Address,
  Alert,
  Appliance,
  Customer,
  editJob,
  editShop,
  Job,
  settleDuplicate,
  shopOf,
} from '@pilotlight/domain';
import { jest } from '@jest/globals';
import { call } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { requestsPerNetwork, requestsPerShop } from './submission';

const server = serverForThisFile();

async function openShop() {
  const shop = await signUpShop(server, {
    hours: Array(7).fill({ from: '08:00', to: '17:00' }),
  });
  const slug = shopOf(await shop.owner.rows()).bookingSlug;
  const url = `${server.url}/book/${slug}`;
  const date = addDays(shop.today, 2);
  const view = () => call(url, 'GET');
  const newToken = async () =>
    (await view()).text.match(/name="token"\s+value="([^"]+)"/)[1];
  const answers = {
    name: 'Pat Lee',
    phone: '(614) 555-0142',
    address: '5 Elm St',
    type: 'Dryer',
    problem: 'No heat',
    when: `${date}/AM`,
  };
  const send = async (typed: Record<string, string> = {}) =>
    call(
      url,
      'POST',
      String(
        new URLSearchParams({
          ...answers,
          token: typed.token ?? (await newToken()),
          ...typed,
        }),
      ),
      { 'content-type': 'application/x-www-form-urlencoded' },
    );
  const jobs = async () =>
    (await shop.owner.rows()).where(Job, 'source', 'booking');
  return { shop, slug, url, date, view, newToken, send, jobs };
}

test('a request becomes an unassigned job, and alerts the office but no technician', async () => {
  const { shop, date, send } = await openShop();
  const [office, tech] = [await shop.hire('office'), await shop.hire('tech')];
  expect((await send({ lat: '39.96', lng: '-83' })).text).toContain(
    'We have your request',
  );

  const rows = await office.rows();
  expect(rows.all(Job)).toMatchObject([
    {
      status: 'Requested',
      source: 'booking',
      techId: null,
      date,
      window: 'AM',
      problem: 'No heat',
    },
  ]);
  expect(rows.all(Address)).toMatchObject([
    { line: '5 Elm St', lat: 39.96, lng: -83 },
  ]);
  expect(rows.all(Alert)).toMatchObject([{ recordId: rows.all(Job)[0].id }]);
  expect((await tech.rows()).all(Alert)).toEqual([]);
});

test('the fullest page and its script are under 30 KB, even uncompressed', async () => {
  const { view } = await openShop();
  const [page, script] = [
    await view(),
    await call(`${server.url}/book/location.js`, 'GET'),
  ];
  expect([page.status, script.status]).toEqual([200, 200]);
  expect(Buffer.byteLength(page.text + script.text)).toBeLessThan(30_000);
});

test('a double submit makes one job, and a second appliance on the same form another', async () => {
  const { newToken, send, jobs } = await openShop();
  const token = await newToken();
  const replies = await Promise.all([send({ token }), send({ token })]);
  expect(replies.map(reply => reply.status)).toEqual([200, 200]);
  expect(await jobs()).toHaveLength(1);
  await send({ token, type: 'Washer' });
  expect(await jobs()).toHaveLength(2);
});

test('of two visitors after the last place, one gets it and the other keeps their answers', async () => {
  const { shop, date, newToken, send, jobs } = await openShop();
  await shop.hire('tech', { capacityAM: 1 });
  const tokens = [await newToken(), await newToken()];
  const replies = await Promise.all(tokens.map(token => send({ token })));

  expect(await jobs()).toHaveLength(1);
  const { text } = replies.find(reply => reply.status === 400);
  expect(text).toContain('no longer free');
  expect(text).toContain('value="5 Elm St"');
  expect(text).not.toContain(`${date}/AM`);
  expect(text).toContain(`${date}/PM`);
});

test('a known phone number reveals and changes nothing', async () => {
  const [knows, stranger] = [await openShop(), await openShop()];
  const { customerId } = (await knows.shop.book()).ids;
  const before = (await knows.shop.owner.rows()).find(Customer, customerId);

  expect(
    (await knows.send({ email: 'pat@example.com' })).text.replace(
      knows.slug,
      '',
    ),
  ).toBe((await stranger.send()).text.replace(stranger.slug, ''));
  const rows = await knows.shop.owner.rows();
  expect(rows.find(Customer, customerId)).toEqual(before);
  expect(rows.all(Customer)).toHaveLength(2);
});

test('bad answers are named, and make nothing', async () => {
  const { url, send, jobs } = await openShop();
  for (const [typed, reason] of [
    [{ name: ' ' }, 'Enter your name.'],
    [{ name: 'a\0b' }, 'broken character'],
    [{ phone: '555-0142' }, 'area code'],
    [{ email: 'pat@' }, 'email address'],
    [{ problem: 'x'.repeat(2001) }, 'at most 2000'],
    [{ when: 'soon' }, 'Choose a day and time.'],
    [{ when: '2027-02-31/AM' }, 'no longer free'],
  ] as const) {
    expect(await send(typed)).toMatchObject({
      status: 400,
      text: expect.stringContaining(reason),
    });
  }
  expect(
    (
      await call(url, 'POST', 'name=a&name=b', {
        'content-type': 'application/x-www-form-urlencoded',
      })
    ).status,
  ).toBe(400);
  expect((await send({ problem: 'x'.repeat(70_000) })).status).toBe(413);
  expect(await jobs()).toEqual([]);
});

test('a position that makes no sense is dropped', async () => {
  const { shop, send } = await openShop();
  await send({ lat: '400', lng: 'west' });
  expect((await shop.owner.rows()).all(Address)).toMatchObject([
    { lat: null, lng: null },
  ]);
});

test('a filled honeypot, no token and another shop’s token are each asked to send again', async () => {
  const [{ send, jobs }, other] = [await openShop(), await openShop()];
  for (const typed of [
    { referral: 'buy now' },
    { token: '' },
    { token: await other.newToken() },
  ])
    expect(await send(typed)).toMatchObject({
      status: 400,
      text: expect.stringMatching(/send it again.*value="Pat Lee"/s),
    });
  expect(await jobs()).toEqual([]);
});

test('a shop takes only so many requests, whoever sends them', async () => {
  const { shop, send, jobs } = await openShop();
  for (let sent = 0; sent < requestsPerShop.most; sent++)
    await server.services.rateLimits.spend(requestsPerShop, shop.id);
  expect((await send()).status).toBe(429);
  expect(await jobs()).toEqual([]);
});

test('one network can send only so many requests', async () => {
  const { newToken, send, jobs } = await openShop();
  const token = await newToken();
  for (let sent = 0; sent < requestsPerNetwork.most; sent++)
    await send({ token, problem: `Fault ${sent}` });
  expect(await send({ token })).toMatchObject({
    status: 429,
    text: expect.stringMatching(/Try again in.*value="Pat Lee"/s),
  });
  expect(await jobs()).toHaveLength(requestsPerNetwork.most);
});

test('switched off, the page gives the phone number and takes nothing', async () => {
  const { shop, view, newToken, send, jobs } = await openShop();
  const token = await newToken();
  await shop.owner.save(
    editShop.with({ id: shop.id, bookingOpen: false, phone: '6145550100' }),
  );
  expect((await view()).text).toContain('tel:+16145550100');
  expect(await send({ token })).toMatchObject({
    status: 400,
    text: expect.stringContaining('not taking bookings'),
  });
  expect(await jobs()).toEqual([]);
});

test('an owner can change the link, but not to another shop’s', async () => {
  const [{ shop, view }, other] = [await openShop(), await openShop()];
  const bookingSlug = `fix-${randomUUID()}`;
  expect(
    await shop.owner.put('/booking-page', { bookingSlug: other.slug }),
  ).toMatchObject({
    status: 409,
    body: {
      error: {
        fields: { bookingSlug: expect.stringContaining('Another shop') },
      },
    },
  });
  expect(
    (await (await shop.hire('office')).put('/booking-page', { bookingSlug }))
      .status,
  ).toBe(403);

  await shop.owner.put('/booking-page', { bookingSlug });
  expect((await view()).status).toBe(404);
  expect(
    (await call(`${server.url}/book/${bookingSlug.toUpperCase()}`, 'GET'))
      .status,
  ).toBe(200);
  expect((await call(`${server.url}/book/%00`, 'GET')).status).toBe(404);
});

test('with no public address, staff are told so and can still reach the page', async () => {
  const { shop } = await openShop();
  const unset = jest.replaceProperty(server.services.config, 'publicUrl', null);
  const { body } = await shop.owner.get('/booking-page');
  unset.restore();
  expect(body).toEqual({ origin: server.url, isPublic: false });
});

test('after a merge, the technician’s phone swaps the duplicate for the known customer and their history', async () => {
  const { shop, send, jobs } = await openShop();
  const tech = await shop.hire('tech');
  const earlier = await shop.book({ status: 'Completed' });
  await send({ address: '418 Alder Street', type: 'Washer' });
  const [job] = await jobs();
  await shop.owner.save(editJob.with({ id: job.id, techId: tech.id }));
  const { cursor } = await tech.pull();

  await shop.owner.save(
    settleDuplicate.with({
      id: randomUUID(),
      duplicateId: job.customerId,
      existingId: earlier.ids.customerId,
      same: true,
    }),
  );
  const { changes, removed } = await tech.pull(cursor);
  for (const { name } of [Customer, Address, Appliance]) {
    expect(removed[name]).toContain(job[`${name}Id`]);
    expect(changes[name]).toContainEqual(
      expect.objectContaining({ id: earlier.ids[`${name}Id`] }),
    );
  }
  expect(changes.job.map(({ id }) => id)).toEqual(
    expect.arrayContaining([job.id, earlier.id]),
  );
});
