import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Outbox } from '../../app/src/services/sync/outbox';
import { packagePath } from '../../server/src/paths';
import { storageOver } from '../fixtures/storage';
import { Account } from '../support/account';
import { commandLine, worked } from '../support/command';
import { contentsOf } from '../support/contents';

const releases = packagePath('test/fixtures/releases');
const pilotlight = commandLine();

test.each(readdirSync(releases))(
  "release %s's backup restores, and its phone's outbox is accepted",
  async release => {
    const env = await pilotlight.database({ migrated: false });
    const rowsOf = async (table: string) =>
      (await contentsOf(env))[table].map(row => JSON.parse(row));
    const stored = readFileSync(join(releases, release, 'outbox.json'), 'utf8');

    expect(
      await pilotlight.run(
        env,
        'restore',
        join(releases, release, 'backup.jsonl.gz'),
      ),
    ).toMatchObject({
      ...worked,
      stdout: expect.stringMatching(/^Restored .*\n$/),
    });

    const { email } = (await rowsOf('users')).find(user =>
      stored.includes(user.id),
    );
    const { stdout } = await pilotlight.run(env, 'reset-password', email);
    const server = await pilotlight.serve(env);
    const tech = await Account.signIn(
      server.url,
      email,
      stdout.trim().split(' ').at(-1)!,
    );

    const outbox = new Outbox(storageOver(JSON.parse(stored)), tech.id);
    await outbox.load();
    await tech.save(...outbox.entries.map(entry => entry.item));
    await server.stop();

    const documents = (await rowsOf('documents')).filter(
      row => row.shop_id === tech.user.shopId,
    );
    expect(
      documents.sort((a, b) => a.kind.localeCompare(b.kind)),
    ).toMatchObject([
      { kind: 'estimate', total_cents: 15_400 },
      { kind: 'invoice', status: 'Paid', paid_cents: 15_400 },
    ]);
  },
);
