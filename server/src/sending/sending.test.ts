import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  Alert,
  Customer,
  Document,
  editCustomer,
  editDocument,
  invoiceIdFor,
  TextMessage,
} from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { cash, charge, paidLongAgo } from '../../../test/support/books';
import {
  hiddenFields,
  linkOf,
  submit,
  visit,
  wordsOf,
} from '../../../test/support/customerLink';
import { downloadPages, pagesOf, pdfPagesOf } from '../../../test/support/pdf';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();

async function drafted({
  settings = {},
  name = undefined,
  values = {},
  lines = undefined,
} = {}) {
  const shop = await signUpShop(server, settings);
  const { owner } = shop;
  await connectStandIns(shop, standIns);
  const job = await shop.book({}, { name });
  const { id } = await shop.bill({ jobId: job.id, ...values }, lines);
  const send = (channel: string, body = {}) =>
    owner.post(`/documents/${id}/send`, { channel, ...body });
  return {
    shop,
    owner,
    job,
    id,
    send,
    stored: async () => (await owner.rows()).find(Document, id),
    /** Emails it, and gives all that the customer can then read. */
    async copies() {
      const { paymentLinkUrl } = succeeded(
        await send('email', { to: 'pat@example.com' }),
      );
      const mail = standIns.mail.received.at(-1);
      return {
        mail,
        page: await visit(paymentLinkUrl),
        pdf: (await pagesOf(mail.attachments[0].content)).join(' '),
      };
    },
  };
}

describe('sending', () => {
  test('opens a draft; with $50 of $154 paid, sending again asks for $104', async () => {
    const { owner, id, send, stored } = await drafted();
    const { paymentLinkUrl } = succeeded(await send('sms'));
    expect(await stored()).toMatchObject({
      status: 'Open',
      paymentLinkUrl,
      sentAt: expect.any(String),
    });

    await owner.save(cash(id, 5000));
    expect((await send('sms')).body).toEqual({ paymentLinkUrl });
    expect((await stored()).status).toBe('PartiallyPaid');
    expect(wordsOf((await visit(paymentLinkUrl)).text)).toContain(
      'Pay $104.00 by card',
    );
    await send('sms', { receipt: true });
    await owner.save(cash(id, 10_400));
    await send('sms');

    expect(standIns.texts.received.map(({ body }) => body)).toEqual(
      [
        'Invoice #0001 has $154.00 due. View and pay',
        'Invoice #0001 has $104.00 due. View and pay',
        'Thank you. We have received $50.00 so far. Invoice #0001 has $104.00 left to pay. View and pay',
        'Thank you. Invoice #0001 for $154.00 is paid in full. View your receipt',
      ].map(words => `Northside Appliance: ${words}: ${paymentLinkUrl}`),
    );
    expect(JSON.stringify((await owner.rows()).all(TextMessage))).not.toMatch(
      /\$|\/pay\//,
    );
  });

  test('a failure leaves it a draft, and the retry makes one text', async () => {
    const { send, stored } = await drafted();
    const id = randomUUID();
    standIns.texts.behave({ outcome: 'loseReply' });
    expect((await send('sms', { id })).body.error.code).toBe('send_failed');
    expect(await stored()).toMatchObject({ status: 'Draft', sentAt: null });
    standIns.texts.behave();
    expect((await send('sms', { id })).status).toBe(200);
    expect(standIns.texts.received).toHaveLength(1);
  });

  test('asks for a missing email address, and keeps the first one given', async () => {
    const { owner, job, send } = await drafted();
    expect((await send('email')).body.error.fields.to).toMatch(
      /no email address/,
    );
    expect(
      (await send('email', { to: 'a@example.com, b@example.com' })).status,
    ).toBe(400);
    for (const to of ['Pat@Example.com', 'other@example.com', undefined])
      succeeded(await send('email', { to }));
    expect(standIns.mail.received.map(({ to }) => to)).toEqual([
      'pat@example.com',
      'other@example.com',
      'pat@example.com',
    ]);
    expect((await owner.rows()).find(Customer, job.ids.customerId).email).toBe(
      'pat@example.com',
    );
  });

  test('with nothing connected it says so, and the link can be passed on by hand', async () => {
    const shop = await signUpShop(server);
    const { id } = await shop.bill({
      jobId: (await shop.book()).id,
      kind: 'estimate',
    });
    for (const channel of ['sms', 'email']) {
      expect(
        (await shop.owner.post(`/documents/${id}/send`, { channel })).body.error
          .code,
      ).toBe('not_connected');
    }
    const { paymentLinkUrl } = succeeded(
      await shop.owner.post(`/documents/${id}/link`, { sent: true }),
    );
    expect((await shop.owner.rows()).find(Document, id)).toMatchObject({
      status: 'Sent',
      paymentLinkUrl,
    });
  });

  test('with no public address no link goes out, but the PDF does and staff can open the page', async () => {
    const { owner, id, send } = await drafted();
    server.services.config.publicUrl = null;
    try {
      expect((await send('sms')).body.error.code).toBe('no_public_url');
      expect((await send('email', { to: 'pat@example.com' })).body).toEqual({
        paymentLinkUrl: null,
      });
      const [{ text, html, attachments }] = standIns.mail.received;
      expect(text + html).not.toContain('/pay/');
      expect(attachments).toMatchObject([{ filename: 'Invoice 0001.pdf' }]);
      const { staffUrl } = succeeded(await owner.post(`/documents/${id}/link`));
      expect((await visit(staffUrl)).text).toContain('$154.00');
    } finally {
      server.services.config.publicUrl = server.url;
    }
  });
});

describe('every copy', () => {
  test('taxes $8,180.00 at 9.975% as $815.96, on a page under 30 KB', async () => {
    const { copies } = await drafted({
      settings: { defaultTaxPct: 9.975 },
      lines: [{ category: 'appliance', unitCents: 818_000 }],
    });
    const { mail, page, pdf } = await copies();
    for (const copy of [
      mail.text,
      wordsOf(mail.html),
      wordsOf(page.text),
      pdf,
    ]) {
      expect(copy).toMatch(/9\.975%:? \$815\.96\sTotal:? \$8,995\.96/);
      expect(copy).not.toMatch(/draft/i);
    }
    expect(pdf).toContain('Whirlpool washer Model WTW5000DW Serial C81234567');
    expect(Buffer.byteLength(page.text)).toBeLessThan(30_000);
  });

  test.each(['=1+1', '<img src=x onerror=alert(1)>'])(
    'keeps %s as text',
    async name => {
      const { copies } = await drafted({
        settings: { name },
        name,
        values: { note: name, kind: 'estimate' },
        lines: [{ category: 'labor', description: name, unitCents: 100 }],
      });
      const { mail, page, pdf } = await copies();
      expect(mail.html + page.text).not.toContain('<img');
      for (const copy of [wordsOf(mail.html), wordsOf(page.text), pdf])
        expect(copy.split(name).length).toBeGreaterThan(4);
    },
  );

  test('of a long invoice has each line once, its accents, and a mark for what the font lacks', async () => {
    const name = 'Łukasz Nguyễn-Иванов 王';
    const lines = Array.from({ length: 90 }, (_, index) => ({
      category: 'labor',
      description: `Step ${index}. ${'Résistance '.repeat(index % 9)}`,
      unitCents: 1000,
    }));
    const { owner, id } = await drafted({
      name,
      lines,
      values: { note: `${'A line of notes\n'.repeat(70)}The end` },
    });
    const pages = await pdfPagesOf(owner, id);
    const whole = pages.join(' ');
    expect(whole.match(/Step \d+\./g)).toEqual(
      lines.map((_, index) => `Step ${index}.`),
    );
    expect(whole).toMatch(
      /Łukasz Nguyễn-Иванов \uFFFD.*The end.*Total \$900\.00.*cannot show/,
    );
    pages.forEach((page, index) => {
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(page.includes('ITEM QTY PRICE AMOUNT')).toBe(
        page.includes('Step'),
      );
    });
    expect((await visit(await linkOf(owner, id))).text).toContain(name);
  });

  test('can still be had long after the invoice left the devices', async () => {
    const shop = await signUpShop(server);
    const { id } = await paidLongAgo(shop, 'Old Friend');
    expect((await pdfPagesOf(shop.owner, id))[0]).toMatch(
      /PAID IN FULL \$154\.00.*Old Friend/,
    );
  });
});

describe('the customer’s page', () => {
  test('makes one invoice when customer and office accept at once, and then shows it', async () => {
    const { owner, id } = await drafted({
      values: { kind: 'estimate', status: 'Sent' },
    });
    const url = await linkOf(owner, id);
    const answer = {
      ...hiddenFields((await visit(url)).text),
      answer: 'accept',
      name: 'Marisol',
    };
    await Promise.all([
      submit(url, answer),
      submit(url, answer),
      owner.save(editDocument.with({ id, status: 'Accepted' })),
    ]);
    expect(wordsOf((await submit(url, { answer: 'decline' })).text)).toMatch(
      /Estimate #0001 is accepted.*Pay \$154\.00/,
    );
    expect(
      (await owner.rows())
        .all(Document)
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['Accepted', 'Open']);
  });

  test('asks again if the estimate has changed, and tells the office of each answer', async () => {
    const { owner, id, stored } = await drafted({
      values: { kind: 'estimate', status: 'Sent' },
    });
    const url = await linkOf(owner, id);
    const declined = await submit(url, { answer: 'decline' });
    expect((await stored()).status).toBe('Declined');
    const accept = (page, name = 'M. Peña') =>
      submit(url, { ...hiddenFields(page.text), answer: 'accept', name });
    expect((await accept(declined, ' ')).text).toContain('Enter your name');

    await owner.save(charge(id, { category: 'trip', unitCents: 2500 }));
    const askedAgain = await accept(declined);
    expect(wordsOf(askedAgain.text)).toMatch(/has changed.*\$179\.00/);
    expect((await stored()).status).toBe('Declined');
    await accept(askedAgain);
    expect(await stored()).toMatchObject({
      status: 'Accepted',
      acceptedBy: 'M. Peña',
    });
    expect(
      (await owner.rows())
        .all(Alert)
        .map(({ title }) => title)
        .sort(),
    ).toEqual([
      'Marisol Peña accepted estimate #0001',
      'Marisol Peña declined estimate #0001',
    ]);
  });

  test('says that an invoice is void, and nothing for a wrong link', async () => {
    const { owner, id, send } = await drafted({ values: { status: 'Open' } });
    const url = await linkOf(owner, id);
    await owner.save(
      editDocument.with({ id, status: 'Void', voidReason: 'Rude customer' }),
    );
    const words = wordsOf((await visit(`${url}/card`)).text);
    expect(words).toContain('This invoice is void');
    expect(words).not.toMatch(/by card|Rude/);
    expect((await send('sms')).status).toBe(409);
    for (const token of [id, '0'.repeat(32), '%00'])
      expect((await visit(`${server.url}/pay/${token}`)).status).toBe(404);
  });
});

describe('a technician', () => {
  test('sends to whoever pays, and every copy has the amount paid but no payment', async () => {
    const { shop, owner } = await drafted();
    const tech = await shop.hire('tech');
    const billToId = randomUUID();
    await owner.save(
      addCustomer.with({
        id: billToId,
        name: 'Alder Rentals',
        email: 'rent@example.com',
      }),
    );
    const job = await shop.book({ techId: tech.id, billToId });
    const { id } = await shop.bill({ jobId: job.id });
    await owner.save(
      editCustomer.with({
        id: job.ids.customerId,
        email: 'tenant@example.com',
      }),
      cash(id, 3000, { method: 'check', checkNo: '7741' }),
      cash(id, 2000),
    );
    const { paymentLinkUrl } = succeeded(
      await tech.post(`/documents/${id}/send`, { channel: 'email' }),
    );
    const [mail] = standIns.mail.received;
    expect(mail.to).toBe('rent@example.com');
    for (const copy of [
      wordsOf(mail.html),
      wordsOf((await visit(paymentLinkUrl)).text),
      ...(await pagesOf(mail.attachments[0].content)),
      ...(await downloadPages(`${paymentLinkUrl}/pdf`)),
      ...(await pdfPagesOf(tech, id)),
    ]) {
      expect(copy).toMatch(/Alder Rentals.*Paid -\$50\.00 Balance \$104\.00/);
      expect(copy).not.toMatch(/7741|\$30\.00/);
    }
    expect((await pdfPagesOf(owner, id))[0]).toContain('Check 7741');
  });

  test('gets no PDF, link or sending without the right, and nor does another shop', async () => {
    const { shop } = await drafted();
    const unpriced = await shop.hire('tech', { permissions: [] });
    const { id } = await shop.bill({
      jobId: (await shop.book({ techId: unpriced.id })).id,
    });
    for (const person of [
      unpriced,
      await shop.hire('tech'),
      (await signUpShop(server)).owner,
    ]) {
      const replies = [
        await person.get(`/documents/${id}/pdf`),
        await person.post(`/documents/${id}/link`),
        await person.post(`/documents/${id}/send`, { channel: 'sms' }),
      ];
      expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
    }
    expect((await visit(`${server.url}/documents/${id}/pdf`)).status).toBe(401);
    expect(standIns.texts.received).toEqual([]);
  });
});

it('lets the office stop a link that a technician has copied, on an estimate and its invoice alike', async () => {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  const job = await shop.book({ techId: tech.id });
  const { id } = await shop.bill({ jobId: job.id, kind: 'estimate' });
  await tech.save(editDocument.with({ id, status: 'Accepted' }));
  const invoiceId = invoiceIdFor(id);
  const copied = [await linkOf(tech, id), await linkOf(tech, invoiceId)];

  const withdraw = account =>
    account.request('DELETE', `/documents/${invoiceId}/link`);
  expect((await withdraw(tech)).status).toBe(403);
  succeeded(await withdraw(shop.owner));
  expect(
    (await tech.rows()).all(Document).map(row => row.paymentLinkUrl),
  ).toEqual([null, null]);
  const pages = await Promise.all(
    [...copied, await linkOf(shop.owner, invoiceId)].map(visit),
  );
  expect(pages.map(page => page.status)).toEqual([404, 404, 200]);
});
