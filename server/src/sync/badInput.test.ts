import { randomUUID } from 'node:crypto';
import { addCustomer, Customer, editPerson, limits } from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();
let shop, job;

beforeAll(async () => {
  shop = await signUpShop(server);
  job = await shop.book();
});

const item = (entity, op, payload) =>
  queued({ entity, op, payload: { id: randomUUID(), ...payload } });

it.each([
  ['malformed JSON', '{"items": [', 400, /not valid JSON/],
  ['no list of items', '{"items": 7}', 400, /items/],
  [
    'deep nesting',
    `{"items":${'{"a":'.repeat(50_000)}1${'}'.repeat(50_001)}`,
    400,
    /items/,
  ],
  [
    'too many items',
    JSON.stringify({ items: Array(1001).fill(0) }),
    400,
    /at most 1000/,
  ],
  [
    'an oversized body',
    JSON.stringify({ items: ['x'.repeat(limits.bodyBytes)] }),
    413,
    /too large/,
  ],
])('refuses a request with %s', async (_, body, status, cause) => {
  const reply = await shop.owner.post('/outbox', body);
  expect(reply.status).toBe(status);
  expect(reply.body.error.message).toMatch(cause);
});

it.each([
  ['that is not an object', () => null, /object/],
  [
    'with no id',
    () => ({ ...item('customer', 'create', { name: 'A' }), id: 'one' }),
    /id: Expected a UUID/,
  ],
  [
    'with an impossible stamp',
    () => ({
      ...item('customer', 'create', { name: 'A' }),
      updatedAt: '2027-02-30T00:00:00Z',
    }),
    /updatedAt/,
  ],
  [
    'for an unknown entity',
    () => item('constructor', 'create', {}),
    /no entity named/,
  ],
  [
    'with no payload',
    () => ({ ...item('customer', 'create', {}), payload: null }),
    /object/,
  ],
  [
    'with a wrong type',
    () => item('customer', 'create', { name: 7 }),
    /name: .*string/,
  ],
  [
    'with a NUL',
    () => item('customer', 'create', { name: 'A\0B' }),
    /name: .*NUL/,
  ],
  [
    'with half an emoji',
    () => item('customer', 'create', { name: 'A\ud83d' }),
    /name: .*broken/,
  ],
  [
    'with endless text',
    () => item('job', 'update', { id: job.id, notes: 'x'.repeat(10_001) }),
    /notes: Use at most/,
  ],
  [
    'with an impossible date',
    () => item('job', 'update', { id: job.id, date: '2027-02-30' }),
    /date: Enter a real date/,
  ],
  [
    'with the year 0',
    () => item('job', 'update', { id: job.id, date: '0000-01-01' }),
    /date: Check the year/,
  ],
  [
    'with a missing parent',
    () =>
      item('address', 'create', {
        customerId: randomUUID(),
        line: '1 Main St',
      }),
    /customer was not found/,
  ],
  [
    'with a missing helper',
    () => item('job', 'update', { id: job.id, helperIds: [randomUUID()] }),
    /person was not found/,
  ],
  [
    'with a fraction of a cent',
    () =>
      item('payment', 'create', {
        documentId: randomUUID(),
        method: 'cash',
        amountCents: 1.5,
      }),
    /whole number of cents/,
  ],
  [
    'that sets only derived values',
    () => item('job', 'update', { id: job.id, billing: 'invoiced' }),
    /no job field that can be set/,
  ],
  [
    'that deletes a row in use',
    () => item('address', 'delete', { id: job.ids.addressId }),
    /cannot be deleted/,
  ],
])('refuses an item %s, and takes the next', async (_, makeItem, cause) => {
  const { body } = await shop.owner.post('/outbox', {
    items: [makeItem(), item('customer', 'create', { name: 'Next 😀' })],
  });
  expect(Math.floor(body.results[0].status / 100)).toBe(4);
  expect(body.results[0].error.message).toMatch(cause);
  expect(body.results[1].status).toBe(200);
});

it('singles out an item that only the database objects to', async () => {
  const tech = await shop.hire('tech');
  const others = Array.from({ length: 6 }, () =>
    addCustomer.with({ id: randomUUID(), name: 'Bystander' }),
  );
  const results = await shop.owner.send(
    ...others.slice(0, 3),
    editPerson.with({ id: tech.id, email: shop.owner.email }),
    ...others.slice(3),
  );
  expect(results.map(result => result.status)).toEqual([
    200, 200, 200, 409, 200, 200, 200,
  ]);
  expect(results[3].error.fields).toEqual({
    email: 'That email is already in use.',
  });
  expect(
    (await shop.owner.rows()).where(Customer, 'name', 'Bystander'),
  ).toHaveLength(6);
});
