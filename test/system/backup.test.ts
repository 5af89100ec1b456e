import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import {
  commandLine,
  movedTo,
  refusedInOneLine,
  worked,
} from '../support/command';
import { contentsOf } from '../support/contents';
import { queuedCash, ledgerOf, shopWithInvoice } from '../support/ledger';

const pilotlight = commandLine();

test('a running shop is backed up, and later overwritten only when asked and only by a whole backup', async () => {
  const env = await pilotlight.database();
  const [file, broken] = ['shop.gz', 'broken.gz'].map(name =>
    join(env.DATA_DIR, name),
  );
  let server = await pilotlight.serve(env);
  const { owner, invoiceId } = await shopWithInvoice(server);
  await owner.save(queuedCash(invoiceId, 100));
  expect(await pilotlight.run(env, 'backup', file)).toMatchObject(worked);
  expect(await pilotlight.run(env, 'backup', file)).toMatchObject(
    refusedInOneLine('already exists'),
  );

  await owner.save(queuedCash(invoiceId, 20));
  const { cursor } = await owner.pull();
  expect(await pilotlight.run(env, 'restore', file, '--replace')).toMatchObject(
    refusedInOneLine('Stop'),
  );
  await server.stop();

  const latest = await contentsOf(env);
  const withoutEndMark = gunzipSync(readFileSync(file))
    .toString()
    .replace(/.*\n$/, '');
  writeFileSync(broken, gzipSync(withoutEndMark));
  expect(await pilotlight.run(env, 'restore', file)).toMatchObject(
    refusedInOneLine('--replace'),
  );
  expect(
    await pilotlight.run(env, 'restore', broken, '--replace'),
  ).toMatchObject(refusedInOneLine('damaged'));
  expect(await contentsOf(env)).toEqual(latest);

  expect(await pilotlight.run(env, 'restore', file, '--replace')).toMatchObject(
    worked,
  );
  expect(readdirSync(join(env.DATA_DIR, 'backups'))).toContainEqual(
    expect.stringContaining('before-restore'),
  );
  server = await pilotlight.serve(env);
  expect(await ledgerOf(movedTo(server, owner), invoiceId)).toMatchObject({
    paidCents: 100,
  });
  expect(await movedTo(server, owner).pull(cursor)).toMatchObject({
    reset: true,
  });
}, 300_000);
