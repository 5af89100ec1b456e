import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { optOutNumber, TextMessage } from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
  testCards,
} from '../../../test/support/standIns';
import { sendText } from '../texts';
import { isPublicAddress } from './endpoint';
import { gatewaysOf } from './gatewaysOf';

const server = serverForThisFile();
const standIns = standInsForThisFile();
const phone = '+16145550142';

async function connectedShop() {
  const shop = await signUpShop(server);
  await connectStandIns(shop, standIns);
  return {
    shop,
    owner: shop.owner,
    ...(await gatewaysOf(server.services, shop.id)),
  };
}

async function withLocalServer(handler, check: (url: string) => Promise<void>) {
  const local = createServer(handler).listen(0, '127.0.0.1');
  await once(local, 'listening');
  await check(`http://127.0.0.1:${(local.address() as any).port}`).finally(() =>
    local.close(),
  );
}

describe('addresses', () => {
  test.each([
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.16.0.9',
    '192.168.1.1',
    '100.64.0.1',
    '169.254.1.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    'fe80::1',
    'fd00::1',
    'fec0::1',
    '::ffff:10.0.0.1',
    '::7f00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ])('%s is classed as private', address =>
    expect(isPublicAddress(address)).toBe(false),
  );

  test.each(['93.184.216.34', '2606:2800:220:1::1'])(
    '%s is classed as public',
    address => expect(isPublicAddress(address)).toBe(true),
  );

  test('unless the operator allows it, loopback is refused by name and by number, and so is plain HTTP', async () => {
    const { owner } = await connectedShop();
    const { port } = new URL(standIns.url);
    const problemOf = async service =>
      (await owner.post(`/connections/${service}/test`)).body.error?.message;
    server.services.config.allowPrivateGateways = false;
    try {
      expect(await problemOf('mail')).toMatch(/private network/);
      expect(await problemOf('phoneLine')).toMatch(/https:/);
      expect(
        (await owner.put('/connections/phoneLine', standIns.texts.settings))
          .status,
      ).toBe(400);
      for (const host of ['localhost', '127.0.0.1', '2130706433']) {
        succeeded(
          await owner.put('/connections/phoneLine', {
            ...standIns.texts.settings,
            url: `https://${host}:${port}/texts`,
          }),
        );
        expect(await problemOf('phoneLine')).toMatch(/private network/);
      }
      expect(standIns.mail.received).toEqual([]);
    } finally {
      server.services.config.allowPrivateGateways = true;
    }
  });

  test.each([
    [
      'a redirect',
      response =>
        response.writeHead(307, { location: standIns.texts.url }).end(),
      /redirects/,
    ],
    [
      'a web page',
      response => response.end('<h1>Welcome</h1>'),
      /does not understand/,
    ],
    [
      'a huge reply',
      response =>
        response.end(
          JSON.stringify({ status: 'accepted', padding: 'x'.repeat(100_000) }),
        ),
      /could be read/,
    ],
  ])('%s is never taken for success', async (_kind, answer, message) => {
    const { shop, owner } = await connectedShop();
    await withLocalServer(
      (_request, response) => answer(response),
      async url => {
        await owner.put('/connections/phoneLine', {
          ...standIns.texts.settings,
          url,
        });
        await expect(
          sendText(server.services, shop.id, { to: phone, body: 'Hello' }),
        ).rejects.toThrow(message);
        expect(standIns.texts.received).toEqual([]);
      },
    );
  });
});

describe('mail', () => {
  const letter = {
    to: 'pat@example.com',
    subject: 'Invoice',
    text: 'Thank you',
  };

  test('arrives under the shop’s name, with its attachment', async () => {
    const { mail } = await connectedShop();
    const content = Buffer.from('%PDF');
    await mail.send({
      ...letter,
      subject: 'Peña\r\nBcc: x@example.com',
      attachments: [
        { filename: 'a.pdf', content, contentType: 'application/pdf' },
      ],
    });
    expect(standIns.mail.received).toMatchObject([
      {
        to: 'pat@example.com',
        from: '"Northside Appliance" <service@example.com>',
        attachments: [{ content }],
      },
    ]);
  });

  test('each failure says what is wrong', async () => {
    const { mail, owner } = await connectedShop();
    standIns.mail.behave({ outcome: 'decline' });
    await expect(mail.send(letter)).rejects.toMatchObject({
      code: 'send_failed',
      message: 'The mail server refused that email address.',
    });
    standIns.mail.behave({ outcome: 'fail' });
    await expect(mail.send(letter)).rejects.toThrow('not taking mail');
    await owner.put('/connections/mail', {
      ...standIns.mail.settings,
      secret: 'wrong',
    });
    expect((await owner.post('/connections/mail/test')).text).toMatch(
      /user name and password/,
    );
  });
});

describe('texts', () => {
  test('a technician who answers leads reads no price or payment link', async () => {
    const { shop } = await connectedShop();
    const body = `You owe $1,154.00: ${server.url}/pay/s3cr3t-t0ken`;
    await sendText(server.services, shop.id, {
      to: '(614) 555-0142',
      body,
      recordAs: 'Invoice sent',
    });
    await sendText(server.services, shop.id, { to: phone, body });
    expect(standIns.texts.sentTo(phone)).toEqual([body, body]);

    const tech = await shop.hire('tech', { permissions: ['answerLeads'] });
    const recorded = (await tech.rows())
      .all(TextMessage)
      .map(text => text.body);
    expect(recorded.sort()).toEqual([
      'Invoice sent',
      `You owe $…: ${server.url}/pay/…`,
    ]);
  });

  test('each refusal has its code', async () => {
    const send = (shop, to = phone) =>
      sendText(server.services, shop.id, { to, body: 'On my way' }).catch(
        error => error.code,
      );
    const { shop, owner } = await connectedShop();
    expect(await send(await signUpShop(server))).toBe('not_connected');
    expect(await send(shop, '555-0142')).toBe('invalid');
    standIns.texts.behave({ outcome: 'fail' });
    expect(await send(shop)).toBe('send_failed');
    await owner.save(
      optOutNumber.with({ id: randomUUID(), phone, optedOut: true }),
    );
    expect(await send(shop)).toBe('opted_out');
  });
});

describe('cards', () => {
  const newCharge = (card?: string) => ({
    id: randomUUID(),
    amountCents: 15_400,
    token: standIns.cards.tokenFor(card),
    description: 'Invoice 1',
  });

  test('charge and refund happen once for each id', async () => {
    const { cards } = await connectedShop();
    expect(await cards.formAddress({ amountCents: 100 })).toBe(
      `${standIns.cards.url}/form`,
    );
    expect(await cards.charge(newCharge(testCards.declined))).toMatchObject({
      status: 'declined',
    });
    const charge = newCharge();
    const outcome: any = await cards.charge(charge);
    expect(await cards.charge(charge)).toEqual(outcome);
    const refund = {
      id: randomUUID(),
      chargeRef: outcome.ref,
      amountCents: 15_400,
    };
    expect(await cards.refund(refund)).toEqual(await cards.refund(refund));
    expect(standIns.cards.received.map(({ type }) => type)).toEqual([
      'card.charge',
      'card.refund',
    ]);
  });

  test('a lost reply is unknown and not declined, and a look-up settles it', async () => {
    const { cards } = await connectedShop();
    const charge = newCharge();
    standIns.cards.behave({ outcome: 'loseReply' });
    expect(await cards.charge(charge)).toEqual({ status: 'unknown' });
    standIns.cards.behave();
    expect(await cards.lookUp(charge.id)).toMatchObject({
      status: 'succeeded',
    });
  });

  test('a charge that arrives after its look-up takes no money', async () => {
    const { cards } = await connectedShop();
    const charge = newCharge();
    expect(await cards.lookUp(charge.id)).toMatchObject({ status: 'declined' });
    expect(await cards.charge(charge)).toMatchObject({ status: 'declined' });
  });
});

test('services that never answer are given up on', async () => {
  const { cards, mail } = await connectedShop();
  standIns.cards.hold();
  standIns.mail.hold();
  await Promise.all([
    expect(cards.lookUp(randomUUID())).resolves.toEqual({ status: 'unknown' }),
    expect(
      mail.send({ to: 'pat@example.com', subject: 'Hello', text: 'Hello' }),
    ).rejects.toThrow('did not answer in time'),
  ]);
});
