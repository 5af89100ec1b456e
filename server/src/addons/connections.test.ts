import { randomUUID } from 'node:crypto';
import { connectionTo, editShop, isConnected } from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';
import { gatewaysOf } from '../gateways';

const server = serverForThisFile();
const standIns = standInsForThisFile();
const phone = '+16145550142';

async function connectedShop() {
  const shop = await signUpShop(server);
  await connectStandIns(shop, standIns);
  return { shop, owner: shop.owner };
}

describe('connection settings', () => {
  test('only an owner reaches them, and everyone learns what is connected', async () => {
    const { shop } = await connectedShop();
    const office = await shop.hire('office');
    const replies = [
      await office.get('/connections'),
      await office.put('/connections/mail', standIns.mail.settings),
      await office.post('/connections/mail/test'),
      await office.request('DELETE', '/connections/mail'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403]);

    const tech = await shop.hire('tech');
    expect(isConnected(await tech.rows(), 'cardProcessor')).toBe(true);
    expect(isConnected(await tech.rows(), 'accounting')).toBe(false);
    expect(JSON.stringify(await tech.pull())).not.toContain('127.0.0.1');
  });

  test('a secret is never sent back, nor stored in the clear', async () => {
    const { owner } = await connectedShop();
    const { rows } = await server.services.database.pool.query(
      'select * from connection_settings',
    );
    const everything = JSON.stringify([
      rows,
      succeeded(await owner.get('/connections')),
      await owner.pull(),
    ]);
    expect(everything).toContain(standIns.texts.url);
    expect(everything).not.toContain(standIns.texts.secret);
    expect(everything).not.toContain(standIns.mail.settings.secret);
  });

  test('a blank secret keeps the stored one, but not for a new address', async () => {
    const { owner } = await connectedShop();
    succeeded(
      await owner.put('/connections/phoneLine', {
        url: standIns.texts.url,
        alertPhone: phone,
      }),
    );
    succeeded(await owner.post('/connections/phoneLine/test'));

    const moved = await owner.put('/connections/phoneLine', {
      url: standIns.cards.url,
    });
    expect(moved.body.error.fields).toEqual({
      secret: 'Enter the secret again for the new address.',
    });
    const movedMail = await owner.put('/connections/mail', {
      ...standIns.mail.settings,
      host: 'localhost',
      secret: '',
    });
    expect(movedMail.status).toBe(400);
  });

  test('a service that is switched off or disconnected is not there', async () => {
    const { shop, owner } = await connectedShop();
    await owner.save(editShop.with({ id: shop.id, addOns: ['phoneLine'] }));
    succeeded(await owner.request('DELETE', '/connections/phoneLine'));
    expect(await gatewaysOf(server.services, shop.id)).toMatchObject({
      cards: null,
      texts: null,
    });
    expect(
      await gatewaysOf(server.services, shop.id, { evenIfOff: true }),
    ).toMatchObject({ cards: expect.anything(), texts: null });
  });

  test('the status follows what the service really answers', async () => {
    const { owner } = await connectedShop();
    const status = async () => connectionTo(await owner.rows(), 'phoneLine');
    expect(await status()).toMatchObject({ status: 'untested' });
    await owner.post('/connections/phoneLine/test');
    expect(await status()).toMatchObject({ status: 'working' });
    await owner.put('/connections/phoneLine', {
      url: standIns.texts.url,
      secret: randomUUID(),
    });
    expect((await owner.post('/connections/phoneLine/test')).status).toBe(502);
    expect(await status()).toMatchObject({
      status: 'failing',
      problem: 'The phone line did not accept the shop’s secret.',
    });
  });
});
