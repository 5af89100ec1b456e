import { randomUUID } from 'node:crypto';
import { call } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { snapshotShop } from '../../../test/system/simulation/snapshot';

const server = serverForThisFile({ TRUST_PROXY: 'loopback' });

const post = (path, body, headers?) =>
  call(`${server.url}/auth/${path}`, 'POST', body, headers);
const refresh = refreshToken => post('refresh', { refreshToken });

it('signs in however the email is typed, and stores neither password nor token', async () => {
  const { owner } = await signUpShop(server);
  const { status, body } = await post('login', {
    email: ` ${owner.email.toUpperCase()} `,
    password: owner.password,
  });
  expect(status).toBe(200);
  expect(body.user).toEqual(owner.user);

  const { rows } = await server.services.database.pool.query(
    'select p::text || s::text as text from passwords p join sessions s using (user_id)',
  );
  expect(rows[0].text).toContain('$argon2id$');
  for (const secret of [owner.password, body.refreshToken.split('.')[0]])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

it('names each bad field of a sign-up, and an email that is taken', async () => {
  const { owner } = await signUpShop(server);
  const bad = await post('signup', {
    name: ' ',
    email: 'nope',
    password: 'short',
    shop: { name: 'A', timezone: 'Mars/Olympus' },
  });
  expect(Object.keys(bad.body.error.fields)).toEqual([
    'name',
    'email',
    'password',
    'shop.timezone',
  ]);
  const taken = await post('signup', {
    name: 'A',
    email: owner.email,
    password: randomUUID(),
    shop: { name: 'A', timezone: 'UTC' },
  });
  expect([taken.status, taken.body.error.fields]).toEqual([
    409,
    { email: 'That email is already in use.' },
  ]);
});

it('rotates refresh tokens, forgives a lost reply, and retires a token once its successor is used', async () => {
  const first = (await signUpShop(server)).owner.session.refreshToken;
  const second = (await refresh(first)).body.refreshToken;
  expect(second).not.toBe(first);
  expect((await refresh(first)).body.refreshToken).toBe(second);
  expect((await refresh(second)).status).toBe(200);
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(first.replace('.0.', '.9.'))).status).toBe(401);
});

it('refreshes a browser by a cookie that scripts and other sites cannot use', async () => {
  const { email, password } = (await signUpShop(server)).owner;
  const cookie = (await post('login', { email, password })).headers.get(
    'set-cookie',
  );
  expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
  expect(
    (await post('refresh', undefined, { cookie: cookie.split(';')[0] })).status,
  ).toBe(200);
  expect((await post('refresh', undefined)).status).toBe(401);
});

it('ends both tokens at sign-out', async () => {
  const { owner } = await signUpShop(server);
  await post('logout', { refreshToken: owner.session.refreshToken });
  expect((await owner.get('/sync')).status).toBe(401);
  expect((await refresh(owner.session.refreshToken)).status).toBe(401);
});

it('throttles a guesser without locking the owner out or telling which emails exist', async () => {
  const { email, password } = (await signUpShop(server)).owner;
  const guess = (login: object) =>
    post(
      'login',
      { email, password: 'not the password', ...login },
      { 'x-forwarded-for': '203.0.113.9' },
    );
  expect((await guess({ email: 'nobody@example.com' })).text).toBe(
    (await guess({})).text,
  );
  for (let tries = 1; tries < 10; tries++)
    expect((await guess({})).status).toBe(401);

  const throttled = await guess({ password });
  expect(throttled.status).toBe(429);
  expect(Number(throttled.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await post('login', { email, password })).status).toBe(200);
});

it('refuses a token from the time that a restore lost, even when its version comes round again', async () => {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  const restore = await snapshotShop(server.services.database, shop.id);
  await shop.owner.patch(`/users/${tech.id}`, { role: 'office' });
  await tech.refresh();
  await restore();
  await shop.owner.patch(`/users/${tech.id}`, { permissions: [] });
  expect((await tech.get('/payments')).status).toBe(401);
});
