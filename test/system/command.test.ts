import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { Account, call } from '../support/account';
import {
  commandLine,
  movedTo,
  refusedInOneLine,
  worked,
} from '../support/command';
import { eventually } from '../support/eventually';
import { queuedCash, shopWithInvoice } from '../support/ledger';
import { signUpShop } from '../support/shop';

const pilotlight = commandLine();

test('says what it is and what it can do', async () => {
  const [version, help, typo] = await Promise.all(
    ['--version', '--help', 'bakup'].map(word => pilotlight.run({}, word)),
  );
  expect(version.stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect(help.stdout).toMatch(
    /serve.*backup.*restore.*reset-password.*DATABASE_URL/s,
  );
  expect(typo).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Did you mean backup?'),
  });
});

test('a bad setting, a taken port and a data folder in use each get one line', async () => {
  const env = await pilotlight.database({ embedded: true });
  const { port } = new URL((await pilotlight.serve(env)).url);
  const results = await Promise.all([
    pilotlight.run({ ...env, PORT: 'eighty' }),
    pilotlight.run(env),
    pilotlight.run({ DATA_DIR: join(env.DATA_DIR, 'lock') }),
    pilotlight.run({
      ...env,
      DATABASE_URL: `postgres://shop@localhost/shop?host=${env.DATA_DIR}`,
    }),
    pilotlight.run({ ...(await pilotlight.database()), PORT: port }),
    pilotlight.run({ DATA_DIR: join(env.DATA_DIR, 'typo') }, 'backup'),
  ]);
  expect(results).toMatchObject(
    [
      'PORT must be a whole number',
      'in use by another Pilotlight',
      'Cannot use the data folder',
      'Cannot use the database in DATABASE_URL',
      `Port ${port} is in use`,
      'no Pilotlight data',
    ].map(refusedInOneLine),
  );
});

test('asked to stop, it takes no new request and finishes the write it has begun', async () => {
  const server = await pilotlight.serve(await pilotlight.database());
  const { owner, invoiceId } = await shopWithInvoice(server);
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(spare, 'connect');
  const upload = request(`${server.url}/outbox`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.session.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const stopped = server.stop();
  await once(spare, 'close');
  await eventually(() =>
    expect(call(`${server.url}/health`, 'GET')).rejects.toBeDefined(),
  );
  const item = queuedCash(invoiceId, 500);
  const [response] = await once(
    upload.end(JSON.stringify({ items: [item] })),
    'response',
  );

  expect(await json(response)).toEqual({
    results: [{ id: item.id, status: 200 }],
  });
  expect(await stopped).toMatchObject(worked);
});

test('reset-password lets a person back in, and signs their devices out', async () => {
  const env = await pilotlight.database();
  const first = await pilotlight.serve(env);
  const { owner } = await signUpShop(first);
  await first.stop();

  expect(
    await pilotlight.run(env, 'reset-password', 'nobody@example.com'),
  ).toMatchObject(refusedInOneLine('No active account'));
  const { stdout } = await pilotlight.run(
    env,
    'reset-password',
    owner.email.toUpperCase(),
  );

  const server = await pilotlight.serve(env);
  expect((await movedTo(server, owner).get('/sync')).status).toBe(401);
  await expect(
    Account.signIn(server.url, owner.email, owner.password),
  ).rejects.toThrow('401');
  const again = await Account.signIn(
    server.url,
    owner.email,
    stdout.trim().split(' ').at(-1)!,
  );
  expect(again.id).toBe(owner.id);
});
