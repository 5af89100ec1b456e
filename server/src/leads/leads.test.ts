import { randomUUID } from 'node:crypto';
import {
  Alert,
  answerByText,
  Conversation,
  Customer,
  Job,
  Lead,
  raiseAlert,
  readAlert,
  resendText,
  TextMessage,
} from '@pilotlight/domain';
import { sign } from '../../../dev/standIns/signedService';
import { call, succeeded } from '../../../test/support/account';
import { eventually } from '../../../test/support/eventually';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';
import { onBehalfOf } from '../store';
import { sendText } from '../texts';

const server = serverForThisFile();
const standIns = standInsForThisFile();
const from = '+16145550177';
const inHours = { at: '2026-01-12T10:00:00-06:00' };
const afterHours = { at: '2026-01-12T21:00:00-06:00' };

async function shopWithLine() {
  const shop = await signUpShop(server);
  return {
    shop,
    owner: shop.owner,
    line: await connectStandIns(shop, standIns, ['mail', 'phoneLine', 'push']),
  };
}

test('a webhook needs a fresh signature over its very body', async () => {
  const { owner, line } = await shopWithLine();
  const { secret } = standIns.texts;
  const body = JSON.stringify({ type: 'call.missed', id: 'a', from });
  const statusOf = async (headers, sent = body, url = line.webhookUrl) =>
    (await call(url, 'POST', sent, headers)).status;

  expect(await statusOf({})).toBe(401);
  expect(await statusOf(sign('another secret', body))).toBe(401);
  expect(await statusOf(sign(secret, `${body} `))).toBe(401);
  expect(
    await statusOf(
      sign(secret, body, String(Math.floor(Date.now() / 1000) - 400)),
    ),
  ).toBe(401);
  expect(
    await statusOf(
      sign(secret, body),
      body,
      `${server.url}/hooks/phone/${randomUUID()}`,
    ),
  ).toBe(401);
  expect(await statusOf(sign(secret, '{'), '{')).toBe(400);
  await line.missCall('anonymous');
  expect((await owner.rows()).all(Lead)).toEqual([]);
  expect(await statusOf(sign(secret, body))).toBe(200);
});

test('events that arrive three times at once count once, for the customer with that number', async () => {
  const { shop, owner, line } = await shopWithLine();
  const { ids } = await shop.book({}, { phone: from });
  const thrice = report => Promise.all([report(), report(), report()]);
  await thrice(() =>
    line.missCall('(614) 555-0177', { id: 'call', ...inHours }),
  );
  await thrice(() => line.text(from, 'No heat\0, 12 Oak St', { id: 'text' }));

  await eventually(async () => {
    const rows = await owner.rows();
    expect(
      rows
        .all(TextMessage)
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['missedCall', 'received', 'sent', 'sent']);
    expect(rows.where(Job, 'source', 'missedCall')).toMatchObject([
      { customerId: ids.customerId, problem: 'No heat' },
    ]);
  });
  expect(standIns.texts.sentTo(from, shop.id)).toHaveLength(2);
});

test('an after-hours alert goes by push, mail and text, and only to those who answer leads', async () => {
  const { shop, owner, line } = await shopWithLine();
  const [office, tech] = [await shop.hire('office'), await shop.hire('tech')];
  succeeded(
    await owner.put('/connections/phoneLine', {
      ...standIns.texts.settings,
      alertPhone: '6145550101',
    }),
  );
  await line.missCall(from, afterHours);

  const tokens = await Promise.all(
    [owner, office].map(
      async who => (await who.get('/alerts/push-token')).body.token,
    ),
  );
  await eventually(() => {
    expect(standIns.mail.received.map(({ to }) => to).sort()).toEqual(
      [owner.email, office.email].sort(),
    );
    expect(standIns.texts.sentTo('+16145550101')).toEqual([
      expect.stringContaining('(614) 555-0177'),
    ]);
    expect(standIns.push.received.flatMap(push => push.tokens).sort()).toEqual(
      tokens.sort(),
    );
  });

  const onTechsPhone = await tech.rows();
  expect(
    [Alert, Lead, Conversation, TextMessage].flatMap(entity =>
      onTechsPhone.all(entity),
    ),
  ).toEqual([]);
  const [{ id }] = (await owner.rows()).all(Alert);
  expect(await tech.send(readAlert.with({ id, read: true }))).toMatchObject([
    { status: 404 },
  ]);
  await owner.save(readAlert.with({ id, read: true }));
  expect((await office.rows()).find(Alert, id).readBy).toEqual([owner.id]);
});

test('an alert for one person reaches nobody else', async () => {
  const { shop, owner } = await shopWithLine();
  const tech = await shop.hire('tech');
  await server.services.writer.change(onBehalfOf(shop.id), change =>
    raiseAlert(change, {
      to: { userId: tech.id },
      title: 'Moved',
      topic: 'job',
    }),
  );
  expect([
    (await tech.rows()).count(Alert),
    (await owner.rows()).count(Alert),
  ]).toEqual([1, 0]);
});

test('a reply that fails says why and can be sent again, and a lost answer sends no second text', async () => {
  const { shop, owner } = await shopWithLine();
  const id = randomUUID();
  const reply = async () => (await owner.rows()).find(TextMessage, id);
  standIns.texts.behave({ outcome: 'decline' });
  await owner.save(answerByText.with({ id, to: from, body: 'Tuesday works' }));
  await eventually(async () =>
    expect(await reply()).toMatchObject({
      status: 'failed',
      problem: expect.stringContaining('refused'),
    }),
  );

  standIns.texts.behave({ outcome: 'loseReply' });
  await owner.save(resendText.with({ id, status: 'queued' }));
  await eventually(() =>
    expect(standIns.texts.sentTo(from, shop.id)).toHaveLength(1),
  );
  standIns.texts.behave();
  await eventually(async () =>
    expect(await reply()).toMatchObject({ status: 'sent', problem: null }),
  );
  expect(standIns.texts.sentTo(from, shop.id)).toEqual(['Tuesday works']);
});

test('a reaction that quotes a payment link is stored without it', async () => {
  const { owner, line } = await shopWithLine();
  await line.text(from, `Liked “You owe $154.00: ${server.url}/pay/s3cr3t”`);
  await line.text(from, '👍 to "You owe $154.00: htt…"');
  expect(JSON.stringify(await owner.pull())).not.toMatch(/s3cr3t|\$154/);
});

test('an opt-out outlives the erasure of its customer, until they text START', async () => {
  const { shop, owner, line } = await shopWithLine();
  const { ids } = await shop.book({}, { phone: from });
  await line.missCall(from, afterHours);
  await line.text(from, ' Stop. ');
  await server.services.writer.change(onBehalfOf(shop.id), change =>
    change.patch(Customer, ids.customerId, { erased: true, phones: [] }),
  );

  const { rows } = await server.services.database.pool.query(
    'select * from opt_outs where shop_id = $1',
    [shop.id],
  );
  expect(JSON.stringify([rows, await owner.pull()])).not.toMatch(/555-?0177/);
  const send = () =>
    sendText(server.services, shop.id, { to: from, body: 'Hello' });
  await expect(send()).rejects.toMatchObject({ code: 'opted_out' });
  await line.text(from, 'START');
  await send();
  expect(standIns.texts.sentTo(from, shop.id)).toContain('Hello');
});
