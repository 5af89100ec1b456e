import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import {
  addAddress,
  addCustomer,
  answerByText,
  editCustomer,
  editJob,
  editShop,
  formatCount,
  formatMoney,
  importLimits,
  limits,
  longestShiftDays,
  longestText,
  mostItemsHandedIn,
  mostLines,
  mostProblemLength,
  photoLimits,
} from '@pilotlight/domain';
import { requestsByDevice } from '../../server/src/auth/accessTokens';
import { call, succeeded } from '../support/account';
import { cash, charge } from '../support/books';
import { serverForThisFile } from '../support/server';
import { signUpShop, type TestShop } from '../support/shop';
import { connectStandIns, standInsForThisFile } from '../support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();
let shop: TestShop;
let job: any;
let invoiceId: string;
let link: string;

beforeAll(async () => {
  shop = await signUpShop(server);
  await connectStandIns(shop, standIns);
  job = await shop.book();
  invoiceId = (await shop.bill({ jobId: job.id })).id;
  link = succeeded(await send()).paymentLinkUrl;
});

const send = () =>
  shop.owner.post(`/documents/${invoiceId}/send`, { channel: 'sms' });
const post = (path: string, body: object) =>
  call(server.url + path, 'POST', body);
const megabytes = (bytes: number) => `${bytes / 2 ** 20} MB`;

const stated = Object.fromEntries(
  readFileSync('docs/limits.md', 'utf8')
    .split('\n')
    .map(row =>
      row
        .split('|')
        .slice(2, 4)
        .map(cell => cell.trim()),
    ),
);

test('the manual states the sizes that the code has', () => {
  expect(stated).toMatchObject({
    'JSON body, signed in': megabytes(limits.bodyBytes),
    'Items in one `POST /outbox`': formatCount(limits.batchItems),
    'Rows that one request changes; later items get 429': formatCount(
      limits.batchRows,
    ),
    "Items that a deactivated person's device hands in":
      formatCount(mostItemsHandedIn),
    'Name or label': `${formatCount(limits.nameLength)} characters`,
    'Address, line description or reason': `${formatCount(limits.lineLength)} characters`,
    'Notes or problem': `${formatCount(limits.textLength)} characters`,
    'Problem on the booking page': `${formatCount(mostProblemLength)} characters`,
    'Text message': `${formatCount(longestText)} characters`,
    'Amount, line or total': formatMoney(limits.cents),
    Quantity: formatCount(limits.quantity),
    'Lines on an estimate or invoice': formatCount(mostLines),
    'Days in a shift': formatCount(longestShiftDays),
    'One photo': `${megabytes(photoLimits.bytes)} and ${photoLimits.megapixels} megapixels`,
    'Photos on a job': formatCount(photoLimits.perJob),
    File: megabytes(importLimits.fileBytes),
    'Workbook, unpacked': expect.stringContaining(
      megabytes(importLimits.unpackedBytes),
    ),
    'Filled rows': formatCount(importLimits.rows),
    Columns: formatCount(importLimits.columns),
    'Characters in a row': formatCount(importLimits.rowLength),
    'Addresses of one customer': formatCount(importLimits.addressesEach),
  });
});

const over = (length: number) => 'x'.repeat(length + 1);
const several = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));
const customer = (values: object) =>
  editCustomer.with({ id: job.ids.customerId, ...values });

test.each<[string, () => any, RegExp]>([
  [
    'a name',
    () => addCustomer.with({ id: randomUUID(), name: over(limits.nameLength) }),
    /at most 200 characters/,
  ],
  [
    'an address',
    () =>
      addAddress.with({
        id: randomUUID(),
        customerId: job.ids.customerId,
        line: over(limits.lineLength),
      }),
    /at most 500 characters/,
  ],
  [
    'an email address',
    () => customer({ email: `${over(254)}@example.com` }),
    /at most 254 characters/,
  ],
  [
    'a text',
    () =>
      answerByText.with({
        id: randomUUID(),
        to: '+16145550142',
        body: over(longestText),
      }),
    /at most 1600 characters/,
  ],
  ['an amount', () => cash(invoiceId, limits.cents + 1), /too large/],
  [
    'a quantity',
    () =>
      charge(invoiceId, {
        category: 'part',
        unitCents: 1,
        qty: limits.quantity + 1,
      }),
    /too many/,
  ],
  [
    'a line',
    () =>
      charge(invoiceId, { category: 'labor', unitCents: limits.cents, qty: 2 }),
    /line cannot be over/,
  ],
  [
    'a total',
    () => charge(invoiceId, { category: 'labor', unitCents: limits.cents }),
    /total cannot be over/,
  ],
  [
    'a list of phones',
    () => customer({ phones: several(21, index => `+161455501${10 + index}`) }),
    /at most 20 numbers/,
  ],
  [
    'a crew',
    () =>
      editJob.with({ id: job.id, helperIds: several(11, () => randomUUID()) }),
    /at most 10 helpers/,
  ],
  [
    'a list of job types',
    () => editShop.with({ id: shop.id, jobTypes: several(51, String) }),
    /at most 50 job types/,
  ],
])('%s past its limit is refused', async (_what, intent, cause) => {
  expect(await shop.owner.send(intent())).toMatchObject([
    { status: 400, error: { message: expect.stringMatching(cause) } },
  ]);
});

test('a document takes only so many lines', async () => {
  const line = { category: 'labor', unitCents: 100 } as const;
  const { id } = await shop.bill(
    { jobId: job.id },
    Array(mostLines).fill(line),
  );
  const [{ error }] = await shop.owner.send(charge(id, line));
  expect(error.message).toMatch(/at most 500 lines/);
});

test('a request for or with too many rows is refused', async () => {
  const replies = [
    await shop.owner.get('/sync?limit=5001'),
    await shop.owner.get(`/records/job?value=${job.id}&limit=2001`),
    await post('/auth/hand-in', {
      userId: shop.owner.id,
      items: Array(mostItemsHandedIn + 1).fill(0),
    }),
  ];
  expect(replies.map(({ body }) => Object.keys(body.error.fields))).toEqual([
    ['limit'],
    ['limit'],
    ['items'],
  ]);
  expect((await post('/auth/login', { email: over(64 * 1024) })).status).toBe(
    413,
  );
});

test('an import brings only so many addresses of one customer', async () => {
  const rows = several(
    importLimits.addressesEach + 1,
    index => `Elm Rentals,614-555-0199,${index + 1} Elm St`,
  );
  const { text } = await shop.owner.post(
    '/imports/customers?dryRun',
    ['Name,Phone,Address', ...rows].join('\n'),
  );
  expect(text).toContain('at most 1000 addresses');
});

test('one device’s requests are refused past the stated rate', async () => {
  const tech = await shop.hire('tech');
  const [device] = succeeded(
    await tech.get(`/users/${tech.id}/devices`),
  ).devices;
  expect(stated['Requests from one device, to each server process']).toBe(
    `${formatCount(requestsByDevice.points)} a minute`,
  );
  await requestsByDevice.set(device.id, requestsByDevice.points, 600);
  expect((await tech.get('/sync')).status).toBe(429);
  expect((await shop.owner.get('/sync')).status).toBe(200);
});

const stranger = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});
const tryCard = () =>
  call(
    `${link}/card`,
    'POST',
    String(
      new URLSearchParams({
        attempt: randomUUID(),
        edition: 'stale',
        amountCents: '1',
        token: 'none',
      }),
    ),
    {
      'content-type': 'application/x-www-form-urlencoded',
    },
  );

test.each([
  [
    'Wrong passwords or codes for one account, from one network',
    'guess-one',
    () => post('/auth/login', { ...stranger(), email: shop.owner.email }),
  ],
  [
    'Wrong passwords or codes from one network',
    'guess-any',
    () => post('/auth/login', stranger()),
  ],
  [
    'Reset emails for one account, from one network',
    'reset-one',
    () => post('/auth/forgot', { email: 'pat@example.com' }),
  ],
  [
    'Reset emails from one network',
    'reset-any',
    () => post('/auth/forgot', stranger()),
  ],
  [
    'New shops from one network',
    'sign-up',
    () =>
      post('/auth/signup', {
        name: 'Al',
        ...stranger(),
        shop: { name: 'Al’s', timezone: 'UTC', defaultTaxPct: 0 },
      }),
  ],
  ['Documents sent by one person', 'send-document', send],
  [
    'PDF downloads from one payment link',
    'link-pdf',
    () => call(`${link}/pdf`, 'GET'),
  ],
  [
    "Card forms opened from an invoice's link",
    'link-card-form',
    () => call(`${link}/card`, 'GET'),
  ],
  ["Cards tried on an invoice's link", 'link-card', tryCard],
  ['Cards declined on links, from one network', 'link-declines', tryCard],
  [
    'Add-on tests in a shop',
    'connection-tests',
    () => shop.owner.post('/connections/cardProcessor/test'),
  ],
  [
    'Import previews and imports in a shop',
    'imports',
    () => shop.owner.post('/imports/customers?dryRun', 'Name\nAl'),
  ],
  ['Exports by one person', 'export', () => shop.owner.get('/export')],
])('%s are refused past the stated rate', async (what, name, request) => {
  const { rateLimits, database } = server.services;
  const counters = [
    jest.spyOn(rateLimits, 'spend'),
    jest.spyOn(rateLimits, 'check'),
  ];
  await database.pool.query('delete from rate_limits');
  expect((await request()).status).not.toBe(429);

  const [limit, key] = counters
    .flatMap(({ mock }) => mock.calls)
    .findLast(([each]) => each.name === name);
  expect(stated[what]).toBe(
    `${formatCount(limit.most)} ${limit.perSeconds === 3600 ? 'an hour' : `in ${limit.perSeconds / 60} minutes`}`,
  );

  // In place of hundreds of requests.
  await rateLimits.spend(limit, key);
  await database.pool.query(
    'update rate_limits set points = $1 where starts_with(key, $2)',
    [limit.most, `${name}:`],
  );
  expect(await request()).toMatchObject({
    status: 429,
    text: expect.stringContaining('Try again in'),
  });
});
