import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  Alert,
  editDocument,
  Failure,
  recordPayment,
  retryFailure,
} from '@pilotlight/domain';
import Papa from 'papaparse';
import { PNG } from 'pngjs';
import { succeeded } from '../../../test/support/account';
import { eventually } from '../../../test/support/eventually';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();

async function paidInvoice(shop, name = 'Marisol Peña') {
  const job = await shop.book({}, { name });
  const invoice = await shop.bill({ jobId: job.id });
  const paymentId = randomUUID();
  await shop.owner.save(
    recordPayment.with({
      id: paymentId,
      documentId: invoice.id,
      method: 'cash',
      amountCents: 15_400,
    }),
  );
  return { invoiceId: invoice.id, paymentId };
}

describe('accounting files', () => {
  test('hold issued invoices and real money, and a name stays text', async () => {
    const shop = await signUpShop(server);
    const { paymentId } = await paidInvoice(shop, '=1+1');
    await shop.owner.save({
      entity: 'refund',
      op: 'create',
      payload: { id: randomUUID(), paymentId, amountCents: 5400 },
    } as any);
    const jobId = (await shop.book()).id;
    await shop.bill({ jobId });
    const [estimate, mistake] = [
      await shop.bill({ jobId, kind: 'estimate' }),
      await shop.bill({ jobId }),
    ];
    await shop.owner.save(
      editDocument.with({ id: estimate.id, status: 'Sent' }),
      editDocument.with({ id: mistake.id, status: 'Open' }),
      editDocument.with({
        id: mistake.id,
        status: 'Void',
        voidReason: 'Twice',
      }),
    );
    const read = async report =>
      Papa.parse(
        (
          await shop.owner.get(
            `/accounting/${report}?from=${shop.today}&to=${shop.today}`,
          )
        ).text,
        { header: true, skipEmptyLines: true },
      ).data;

    expect(await read('invoices')).toMatchObject([
      {
        Customer: "'=1+1",
        Labor: '100.00',
        Parts: '50.00',
        Tax: '4.00',
        Total: '154.00',
        Balance: '54.00',
      },
      {
        Customer: 'Marisol Peña',
        Status: 'Void',
        Labor: '0.00',
        Total: '0.00',
      },
    ]);
    expect(await read('payments')).toMatchObject([
      { Type: 'Payment', Amount: '154.00' },
      { Type: 'Refund', Amount: '-54.00' },
    ]);
    expect(await read('daily-totals')).toMatchObject([
      {
        Date: shop.today,
        Tax: '4.00',
        Total: '154.00',
        Cash: '100.00',
        Takings: '100.00',
      },
    ]);
  });

  test('need the right to see money, and a period of at most a year', async () => {
    const shop = await signUpShop(server);
    const statusFor = async (who, to) =>
      (await who.get(`/accounting/payments?from=2026-01-01&to=${to}`)).status;
    expect(await statusFor(await shop.hire('tech'), '2026-01-31')).toBe(403);
    expect(await statusFor(await shop.hire('office'), '2026-01-31')).toBe(403);
    expect(await statusFor(shop.owner, '2030-01-01')).toBe(400);
  });
});

test('the accounting feed shows what failed, with one alert, and delivers it on Retry', async () => {
  const shop = await signUpShop(server);
  await connectStandIns(shop, standIns, ['accounting']);
  standIns.accounting.behave({ outcome: 'decline' });
  const { invoiceId, paymentId } = await paidInvoice(shop);
  const failures = async () => (await shop.owner.rows()).all(Failure);
  const retry = async () =>
    shop.owner.save(
      ...(await failures()).map(({ id }) =>
        retryFailure.with({ id, retrying: true }),
      ),
    );
  await eventually(async () => expect(await failures()).toHaveLength(2));

  standIns.accounting.behave({ outcome: 'fail' });
  await retry();
  await eventually(async () =>
    expect(await failures()).toMatchObject(
      Array(2).fill({
        retrying: false,
        problem: expect.stringContaining('503'),
      }),
    ),
  );
  expect((await shop.owner.rows()).all(Alert)).toMatchObject([
    { topic: 'addOns' },
  ]);
  expect((await (await shop.hire('office')).rows()).all(Failure)).toEqual([]);

  standIns.accounting.behave();
  await retry();
  await eventually(async () => expect(await failures()).toEqual([]));
  expect(
    Object.fromEntries(
      standIns.accounting.received.map(({ type, record }) => [type, record]),
    ),
  ).toMatchObject({
    'accounting.invoice': {
      id: invoiceId,
      status: 'Paid',
      totalCents: 15_400,
      salesCents: { labor: 10_000, part: 5000 },
    },
    'accounting.payment': {
      id: paymentId,
      documentId: invoiceId,
      cents: 15_400,
      method: 'cash',
    },
  });
});

describe('the file store', () => {
  test('gets a photo byte for byte once an outage is over, whatever the customer is called', async () => {
    const shop = await signUpShop(server);
    await connectStandIns(shop, standIns, ['fileStore']);
    const job = await shop.book({}, { name: '../Peña #1?' });
    const [id, bytes] = [
      randomUUID(),
      PNG.sync.write(new PNG({ width: 4, height: 4 })),
    ];
    standIns.files.behave({ outcome: 'fail' });
    await shop.owner.save(addPhoto.with({ id, jobId: job.id }));
    succeeded(
      await shop.owner.request('PUT', `/photos/${id}`, bytes, {
        'content-type': 'image/png',
      }),
    );
    await eventually(async () =>
      expect(JSON.stringify(await shop.owner.pull())).toContain('failing'),
    );
    standIns.files.behave();

    await eventually(() => expect(standIns.files.received).toHaveLength(1));
    const [{ path }] = standIns.files.received;
    expect(path).toMatch(/^\/Photos\/\d{4}\/Peña 1 \w{8}\/[\w -]+\.png$/);
    expect((await standIns.files.read(path)).equals(bytes)).toBe(true);
  });

  test('gets the PDF of an issued invoice, and none of a draft', async () => {
    const shop = await signUpShop(server);
    await connectStandIns(shop, standIns, ['fileStore']);
    await shop.bill({ jobId: (await shop.book()).id });
    await paidInvoice(shop);

    await eventually(() =>
      expect(standIns.files.received).toMatchObject([
        { path: expect.stringMatching(/0002\.pdf$/) },
      ]),
    );
    expect(
      String(await standIns.files.read(standIns.files.received[0].path)),
    ).toMatch(/^%PDF/);
  });

  test('its test writes a file, and names a wrong password or folder', async () => {
    const { owner } = await signUpShop(server);
    async function problemWith(settings) {
      succeeded(
        await owner.put('/connections/fileStore', {
          ...standIns.files.settings,
          ...settings,
        }),
      );
      return (await owner.post('/connections/fileStore/test')).body.error
        ?.message;
    }
    expect(await problemWith({})).toBeUndefined();
    expect(standIns.files.received).toEqual([{ path: '/Pilotlight test.txt' }]);
    expect(await problemWith({ secret: 'wrong' })).toMatch(
      /user name and password/,
    );
    expect(await problemWith({ url: `${standIns.files.url}/missing` })).toMatch(
      /no folder/,
    );
  });
});
