import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  Customer,
  Document,
  editCustomer,
  editDocument,
  invoiceIdFor,
  TextMessage,
} from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { linkOf, visit, wordsOf } from '../../../test/support/customerLink';
import { draftsOn } from '../../../test/support/drafts';
import { downloadPages, pagesOf, pdfPagesOf } from '../../../test/support/pdf';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { standInsForThisFile } from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();
const drafted = draftsOn(server, standIns);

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
