import { randomUUID } from 'node:crypto';
import { editPerson } from '@pilotlight/domain';
import { pino } from 'pino';
import { Account, call } from '../../../test/support/account';
import { eventually } from '../../../test/support/eventually';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { signUpShop, type TestShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';

const standIns = standInsForThisFile();
let server: TestServer;
let logged = '';

beforeAll(async () => {
  const log = pino({ level: 'trace' }, { write: line => (logged += line) });
  server = await startTestServer({ TRUST_PROXY: 'loopback' }, log);
});
afterAll(() => server.close());

// Each test comes from a network of its own, so that their wrong guesses do not add up.
let network = 0;
beforeEach(() => {
  network++;
});

const post = (path, body, from = `203.0.113.${network}`) =>
  call(`${server.url}/auth/${path}`, 'POST', body, { 'x-forwarded-for': from });
const stranger = '198.51.100.7';
const password = 'a new password';
const secondDevice = (account: Account) =>
  Account.signIn(server.url, account.email, account.password);
const query = (text, values?) =>
  server.services.database.pool.query(text, values);

async function invite({ owner }: TestShop) {
  const email = `${randomUUID()}@example.com`;
  const { body } = await owner.post('/users', { name: 'Nico Ames', email });
  return { email, user: body.user, ...body.invitation };
}

async function shopWithMail() {
  const shop = await signUpShop(server);
  await connectStandIns(shop, standIns, ['mail']);
  standIns.reset();
  return shop;
}

async function resetCodeOf({ email }: Account, from?: string) {
  const mails = () => standIns.mail.received.filter(mail => mail.to === email);
  const { length } = mails();
  await post('forgot', { email }, from);
  return eventually(() => /^\w{4}-\w{4}$/m.exec(mails()[length].text)[0]);
}

describe('an invitation', () => {
  it('lets one person in, once, however its code is typed', async () => {
    const shop = await signUpShop(server);
    const { email, user, code, link, isMailed } = await invite(shop);
    expect([link, isMailed]).toEqual([
      `${server.url}/app/join?code=${code}`,
      false,
    ]);
    expect((await post('login', { email, password })).status).toBe(401);
    expect((await shop.owner.get('/invitations')).body.invitations).toEqual([
      { userId: user.id, expiresAt: expect.any(String) },
    ]);
    const typed = ` ${code.toLowerCase().replaceAll('-', ' ')}`;
    expect((await post('invitation', { code: typed })).body).toEqual({
      name: 'Nico Ames',
      email,
      shopName: 'Northside Appliance',
    });
    expect(
      JSON.stringify((await query('select * from sign_in_codes')).rows),
    ).not.toContain(code.replaceAll('-', ''));

    const race = await Promise.all(
      [1, 2, 3].map(() => post('join', { code, password })),
    );
    expect(race.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
    expect((await post('login', { email, password })).body.user).toEqual(user);
    expect((await shop.owner.get('/invitations')).body.invitations).toEqual([]);
  });

  it.each<[string, (owner: Account, id: string) => Promise<unknown>]>([
    [
      'it expires',
      (_, id) =>
        query(
          'update sign_in_codes set expires_at = now() where user_id = $1',
          [id],
        ),
    ],
    ['another is made', (owner, id) => owner.post(`/users/${id}/invitation`)],
    [
      'the email is corrected',
      (owner, id) =>
        owner.save(editPerson.with({ id, email: `${id}@example.com` })),
    ],
    [
      'a password is set',
      (owner, id) => owner.patch(`/users/${id}`, { password }),
    ],
    [
      'the person is deactivated, even for a moment',
      async (owner, id) => {
        for (const active of [false, true])
          await owner.patch(`/users/${id}`, { active });
      },
    ],
  ])('stops working when %s', async (_, spoil) => {
    const shop = await signUpShop(server);
    const { user, code } = await invite(shop);
    await spoil(shop.owner, user.id);
    const { status, body } = await post('join', { code, password });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['code']]);
  });

  it('is mailed when the shop can, and still works when the mail fails', async () => {
    const shop = await shopWithMail();
    const mailed = await invite(shop);
    expect(mailed.isMailed).toBe(true);
    expect(standIns.mail.received).toMatchObject([
      { to: mailed.email, text: expect.stringContaining(mailed.link) },
    ]);

    standIns.mail.behave({ outcome: 'decline' });
    const { code, isMailed, mailProblem } = await invite(shop);
    expect([isMailed, mailProblem]).toEqual([
      false,
      'The mail server refused that email address.',
    ]);
    expect((await post('join', { code, password })).status).toBe(200);
  });
});

describe('a password reset', () => {
  it('works once, for its own email only, and signs out every other device', async () => {
    const shop = await shopWithMail();
    const tech = await shop.hire('tech');
    const held = tech.get(`/sync?since=${(await tech.pull()).cursor}&wait=10`);
    const code = await resetCodeOf(tech);

    expect(
      (await post('reset', { email: shop.owner.email, code, password })).status,
    ).toBe(400);
    expect(
      (await post('reset', { email: tech.email, code, password })).body.user.id,
    ).toBe(tech.id);
    await held;
    expect(
      (await post('reset', { email: tech.email, code, password })).status,
    ).toBe(400);
    expect((await tech.get('/sync')).status).toBe(401);
    await expect(tech.refresh()).rejects.toThrow('401');
    await expect(secondDevice(tech)).rejects.toThrow('401');

    for (const secret of [
      code,
      password,
      tech.email,
      tech.password,
      tech.session.accessToken,
      'Terry',
    ])
      expect(logged).not.toContain(secret);
    expect(logged).toContain('/auth/reset');
  });

  it('answers alike for any email, without waiting for the mail server', async () => {
    const { owner } = await shopWithMail();
    const release = standIns.mail.hold();
    const answers = async email => [
      (await post('forgot', { email })).text,
      (await post('reset', { email, code: 'AAAA-AAAA', password })).text,
    ];
    expect(await answers(owner.email)).toEqual(
      await answers('nobody@example.com'),
    );
    release();
  });

  it('throttles a guesser, who can neither cancel the code nor lock its owner out', async () => {
    const { owner } = await shopWithMail();
    const { email } = owner;
    const code = await resetCodeOf(owner);
    await resetCodeOf(owner, stranger);
    for (let tries = 0; tries < 10; tries++)
      expect(
        (await post('reset', { email, code: 'AAAA-AAAA', password }, stranger))
          .status,
      ).toBe(400);
    expect(
      (await post('reset', { email, code, password }, stranger)).status,
    ).toBe(429);
    expect((await post('reset', { email, code, password })).status).toBe(200);
  });
});

describe('a password change', () => {
  it('needs the current one, and keeps only this device signed in', async () => {
    const { owner } = await signUpShop(server);
    const other = await secondDevice(owner);
    const wrong = await owner.post('/auth/password', {
      currentPassword: 'a guess',
      password,
    });
    expect([wrong.status, Object.keys(wrong.body.error.fields)]).toEqual([
      400,
      ['currentPassword'],
    ]);

    await owner.post('/auth/password', {
      currentPassword: owner.password,
      password,
    });
    expect([
      (await owner.get('/sync')).status,
      (await other.get('/sync')).status,
    ]).toEqual([200, 401]);
    expect((await post('login', { email: owner.email, password })).status).toBe(
      200,
    );
  });

  it('by an owner signs that person out, and nobody else', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    await shop.owner.patch(`/users/${tech.id}`, { password });
    expect([
      (await shop.owner.get('/sync')).status,
      (await tech.get('/sync')).status,
    ]).toEqual([200, 401]);
    expect((await post('login', { email: tech.email, password })).status).toBe(
      200,
    );
  });
});

it('lists devices to their person and to owners, who alone can sign one out', async () => {
  const shop = await signUpShop(server);
  const [tech, office] = [await shop.hire('tech'), await shop.hire('office')];
  const { body: lost } = await post('login', {
    email: tech.email,
    password: tech.password,
    deviceName: 'iPhone',
  });
  const path = `/users/${tech.id}/devices`;
  const { devices } = (await tech.get(path)).body;
  expect(devices).toMatchObject([
    { isCurrent: true },
    { name: 'iPhone', isCurrent: false },
  ]);
  expect((await shop.owner.get(path)).body.devices).toHaveLength(2);
  expect((await office.get(path)).status).toBe(403);

  const phone = new Account(server.url, tech.email, tech.password, lost);
  const held = phone.get(`/sync?since=${(await phone.pull()).cursor}&wait=10`);
  const signOut = async (by: Account) =>
    (await by.request('DELETE', `/devices/${devices[1].id}`)).status;
  expect([
    await signOut(office),
    await signOut((await signUpShop(server)).owner),
  ]).toEqual([404, 404]);
  expect(await signOut(shop.owner)).toBe(200);
  expect([(await held).status, (await tech.get('/sync')).status]).toEqual([
    401, 200,
  ]);
});

it('says when sign-up is closed, and still lets an invited person in', async () => {
  const { code } = await invite(await signUpShop(server));
  server.services.config.signupOpen = false;
  expect((await call(`${server.url}/auth/options`, 'GET')).body).toEqual({
    signupOpen: false,
  });
  await expect(signUpShop(server)).rejects.toThrow('403');
  expect((await post('join', { code, password })).status).toBe(200);
  server.services.config.signupOpen = true;
});
