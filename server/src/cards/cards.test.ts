import { randomUUID } from 'node:crypto';
import {
  Alert,
  Document,
  editDocument,
  editJob,
  Payment,
  Review,
} from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { cash, charge } from '../../../test/support/books';
import {
  cardCharge,
  hiddenFields,
  linkOf,
  submit,
  visit,
  wordsOf,
} from '../../../test/support/customerLink';
import { eventually } from '../../../test/support/eventually';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
  testCards,
} from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();

async function openInvoice() {
  const shop = await signUpShop(server);
  const { owner } = shop;
  await connectStandIns(shop, standIns, ['cardProcessor']);
  const job = await shop.book();
  const { id, lineIds } = await shop.bill({ jobId: job.id, status: 'Open' });
  const attempt = (cents = 15_400, card?: string) =>
    cardCharge(id, cents, standIns.cards.tokenFor(card));
  return {
    shop,
    owner,
    job,
    id,
    lineIds,
    attempt,
    pay: (body = attempt()) => owner.post('/payments/card', body),
    invoice: async () => (await owner.rows()).find(Document, id),
    /** Opens the link's card page, and gives its Pay button. */
    async openCardPage(card?: string) {
      const url = `${await linkOf(owner, id)}/card`;
      const fields = {
        ...hiddenFields((await visit(url)).text),
        token: standIns.cards.tokenFor(card),
      };
      return (altered = {}) => submit(url, { ...fields, ...altered });
    },
  };
}

const moneyMoved = () =>
  standIns.cards.received.map(({ amountCents }) => amountCents);
const untilMoved = (...cents: number[]) =>
  eventually(() => expect(moneyMoved()).toEqual(cents));

describe('from the app', () => {
  test('a declined card leaves the invoice Open, and another card pays it', async () => {
    const { pay, attempt, invoice } = await openInvoice();
    const declined = attempt(15_400, testCards.declined);
    const failure = { status: 'failed', reason: 'The card was declined.' };
    expect((await pay(declined)).body).toEqual(failure);
    expect((await pay({ ...attempt(), id: declined.id })).body).toEqual(
      failure,
    );
    expect(await invoice()).toMatchObject({ status: 'Open', paidCents: 0 });

    expect((await pay()).body).toEqual({ status: 'succeeded' });
    expect(await invoice()).toMatchObject({
      status: 'Paid',
      paidCents: 15_400,
    });
    expect((await pay()).status).toBe(409);
    expect(moneyMoved()).toEqual([15_400]);
  });

  test('a reply that takes 16 s and a second tap make one charge', async () => {
    const { pay, attempt, invoice } = await openInvoice();
    const tap = attempt();
    standIns.cards.behave({ delayMs: 16_000 });
    const first = pay(tap);
    await untilMoved(15_400);
    standIns.cards.behave();

    expect((await pay(tap)).body).toEqual({ status: 'pending' });
    expect((await first).body).toEqual({ status: 'pending' });
    await eventually(async () => expect((await invoice()).status).toBe('Paid'));
    expect((await pay(tap)).body).toEqual({ status: 'succeeded' });
    expect((await invoice()).paidCents).toBe(15_400);
    expect(moneyMoved()).toEqual([15_400]);
  });

  test('a lost reply holds the amount, and is settled in the background', async () => {
    const { pay, invoice } = await openInvoice();
    standIns.cards.behave({ outcome: 'loseReply' });
    expect((await pay()).body).toEqual({ status: 'pending' });
    expect((await pay()).body.error.code).toBe('payment_in_progress');
    expect((await invoice()).status).toBe('Open');
    standIns.cards.behave();
    await eventually(async () => expect((await invoice()).status).toBe('Paid'));
    expect(moneyMoved()).toEqual([15_400]);
  });

  test.each([
    [
      'PUT',
      () => ({ ...standIns.cards.settings, url: `${standIns.url}/other` }),
    ],
    ['DELETE', () => undefined],
  ])(
    'the office hears of a charge in doubt when its processor is left (%s)',
    async (method, settings) => {
      const { owner, pay } = await openInvoice();
      standIns.cards.behave({ outcome: 'loseReply' });
      await pay();
      succeeded(
        await owner.request(method, '/connections/cardProcessor', settings()),
      );
      expect((await owner.rows()).all(Alert)).toMatchObject([
        { title: 'The card processor has not confirmed $154.00', readBy: [] },
      ]);
    },
  );

  test('a request that arrives after the device has asked about it never charges', async () => {
    const { owner, pay, attempt } = await openInvoice();
    const late = attempt();
    expect((await owner.post('/payments/card/check', late)).body.status).toBe(
      'failed',
    );
    expect((await pay(late)).body.status).toBe('failed');
    expect(moneyMoved()).toEqual([]);
  });

  test('refuses a used id with another amount or invoice, too much, and an estimate', async () => {
    const { shop, owner, id, pay, attempt } = await openInvoice();
    const first = attempt(5000);
    const inCash = cash(id, 5000);
    await pay(first);
    await owner.save(inCash);
    const others = [
      { amountCents: 5001 },
      { documentId: (await shop.bill()).id },
      { id: inCash.payload.id },
      attempt(5401),
      { ...attempt(), documentId: (await shop.bill({ kind: 'estimate' })).id },
    ];
    const replies = await Promise.all(
      others.map(values => pay({ ...first, ...values } as any)),
    );
    expect(replies.map(({ status }) => status)).toEqual([
      409, 409, 409, 400, 400,
    ]);
    expect(moneyMoved()).toEqual([5000]);
  });

  test('a technician charges only for their own job, and gets no payment row', async () => {
    const { shop, owner, job, id, attempt } = await openInvoice();
    const tech = await shop.hire('tech');
    for (const path of ['/payments/card', '/payments/card/check'])
      expect((await tech.post(path, attempt())).status).toBe(403);

    await owner.save(editJob.with({ id: job.id, techId: tech.id }));
    expect((await tech.post('/payments/card', attempt())).body).toEqual({
      status: 'succeeded',
    });
    const rows = await tech.rows();
    expect(rows.find(Document, id).status).toBe('Paid');
    expect(rows.all(Payment)).toEqual([]);
  });

  test('with no processor it says so, and stores nothing', async () => {
    const shop = await signUpShop(server);
    const { body } = await shop.owner.post(
      '/payments/card',
      cardCharge((await shop.bill()).id, 100, 'tok'),
    );
    expect(body.error.code).toBe('not_connected');
    expect((await shop.owner.rows()).all(Payment)).toEqual([]);
  });
});

describe('from the link', () => {
  test('of several payers of one deposit at once, one is charged and the office is told', async () => {
    const { owner, id, pay, attempt, invoice, openCardPage } =
      await openInvoice();
    await owner.save(editDocument.with({ id, depositCents: 7700 }));
    const [tenant, landlord] = [await openCardPage(), await openCardPage()];
    const release = standIns.cards.hold();
    const both = [tenant(), landlord()];
    expect(wordsOf((await Promise.race(both)).text)).toContain(
      'This card was not charged',
    );
    expect((await pay(attempt(7700))).status).toBe(409);
    release();
    const statuses = (await Promise.all(both)).map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 409]);

    // The rest is also $77.00, and neither a second tap nor a stale page pays it.
    expect([(await tenant()).status, (await landlord()).status]).toEqual(
      statuses,
    );
    expect(moneyMoved()).toEqual([7700]);
    expect(await invoice()).toMatchObject({
      status: 'PartiallyPaid',
      balanceCents: 7700,
    });
    expect((await owner.rows()).all(Alert)).toMatchObject([
      { title: 'Marisol Peña paid $77.00 by card', recordId: id },
    ]);
  });

  test('charges only what the page showed', async () => {
    const { owner, id, openCardPage } = await openInvoice();
    const press = await openCardPage();
    expect((await press({ amountCents: '1' })).status).toBe(400);
    await owner.save(charge(id, { category: 'trip', unitCents: 2500 }));
    expect(wordsOf((await press()).text)).toMatch(
      /has changed.*Pay \$179\.00 by card/,
    );
    expect(moneyMoved()).toEqual([]);
  });

  test('does not tell a customer what is wrong with the shop’s connection', async () => {
    const { owner, openCardPage } = await openInvoice();
    const press = await openCardPage();
    const { settings } = standIns.cards;
    const connectWith = async (secret: string) =>
      succeeded(
        await owner.put('/connections/cardProcessor', { ...settings, secret }),
      );
    await connectWith(randomUUID());
    await press();
    await connectWith(settings.secret);
    const words = wordsOf((await press()).text);
    expect(words).toContain('You were not charged');
    expect(words).not.toContain('secret');
  });

  test('stops someone who tries card after card', async () => {
    const { openCardPage } = await openInvoice();
    const press = await openCardPage();
    const tryCard = (card: string) =>
      press({ attempt: randomUUID(), token: standIns.cards.tokenFor(card) });
    for (let tries = 0; tries < 10; tries++)
      expect((await tryCard(testCards.declined)).text).toContain(
        'The card was declined.',
      );
    expect((await tryCard(testCards.approved)).status).toBe(429);
    expect(moneyMoved()).toEqual([]);
  });

  test('cash taken offline meanwhile is kept too, as a credit to review', async () => {
    const { owner, id, invoice, openCardPage } = await openInvoice();
    expect(wordsOf((await (await openCardPage())()).text)).toMatch(
      /went through.*Paid in full \$154\.00/,
    );
    await owner.save(cash(id, 15_400, { recordedOffline: true }));
    expect((await invoice()).balanceCents).toBe(-15_400);
    expect((await owner.rows()).all(Review)).toMatchObject([
      { reason: 'overpaid' },
    ]);
  });
});

describe('a refund', () => {
  async function paidInvoice() {
    const opened = await openInvoice();
    const paid = opened.attempt();
    await opened.pay(paid);
    const request = {
      id: randomUUID(),
      paymentId: paid.id,
      returned: [{ lineId: opened.lineIds[1] }],
    };
    return {
      ...opened,
      request,
      refund: (values = {}) =>
        opened.owner.post('/refunds/card', { ...request, ...values }),
    };
  }

  test('goes back once, through a double tap and a lost reply', async () => {
    const { refund, request, invoice } = await paidInvoice();
    standIns.cards.behave({ outcome: 'loseReply' });
    const replies = await Promise.all([refund(), refund()]);
    expect(replies.map(({ body }) => body.status)).toEqual([
      'pending',
      'pending',
    ]);
    expect(
      (await refund({ id: randomUUID(), returned: [], amountCents: 15_400 }))
        .status,
    ).toBe(400);
    standIns.cards.behave();

    await eventually(async () =>
      expect(await invoice()).toMatchObject({
        totalCents: 10_000,
        balanceCents: 0,
      }),
    );
    expect((await refund()).body).toEqual({ status: 'succeeded' });
    expect((await refund({ amountCents: 100 })).status).toBe(409);
    expect((await refund({ id: request.paymentId, returned: [] })).status).toBe(
      409,
    );
    expect(moneyMoved()).toEqual([15_400, 5400]);
  });

  test('needs the permission, and leaves the bill as it was when declined', async () => {
    const { shop, refund, request, invoice } = await paidInvoice();
    expect(
      (await (await shop.hire('office')).post('/refunds/card', request)).status,
    ).toBe(403);
    standIns.cards.behave({ outcome: 'decline' });
    expect((await refund()).body.status).toBe('failed');
    expect(await invoice()).toMatchObject({
      status: 'Paid',
      totalCents: 15_400,
      paidCents: 15_400,
    });
  });
});
