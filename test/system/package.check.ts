// Installs from the registry and builds a clone of the last commit, so it is not part of `npm test`.
import { execFile } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { Document, Job } from '@pilotlight/domain';
import { demoLogins } from '../../dev/demoShop';
import { packagePath } from '../../server/src/paths';
import { call } from '../support/account';
import { commandLine, worked } from '../support/command';
import { queuedCash } from '../support/ledger';
import { signUpShop } from '../support/shop';

const checkout = packagePath('.');
const scratch = mkdtempSync(join(tmpdir(), 'pilotlight-package-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)(
    'npm',
    [...args, '--prefer-offline', '--no-audit', '--no-fund'],
    { cwd },
  );

const sources = {
  async tarball() {
    const { stdout } = await npm(
      checkout,
      'pack',
      '--pack-destination',
      scratch,
    );
    return join(scratch, stdout.trim().split('\n').at(-1)!);
  },
  git: async () => `git+${pathToFileURL(checkout)}`,
};

describe.each(Object.keys(sources))('installed from %s', source => {
  const folder = join(scratch, source);
  const installed = join(folder, 'lib/node_modules/pilotlight');
  const files = () =>
    readdirSync(installed, { recursive: true, encoding: 'utf8' })
      .filter(file => !file.startsWith('node_modules'))
      .sort();
  const pilotlight = commandLine([join(folder, 'bin/pilotlight')]);

  beforeAll(async () => {
    mkdirSync(folder);
    await npm(
      folder,
      'install',
      '--global',
      '--prefix',
      folder,
      await sources[source](),
    );
  }, 1_200_000);

  test('it books, invoices and is paid for a job, and keeps its data outside the package', async () => {
    const before = files();
    const HOME = join(scratch, `${source}-home`);
    const server = await pilotlight.serve({ HOME });

    const page = await call(`${server.url}/app/`, 'GET');
    const script = /src="(\/app\/[^"]+\.js)"/.exec(page.text)![1];
    expect((await call(server.url + script, 'GET')).status).toBe(200);

    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const job = await shop.book({ techId: tech.id });
    const invoice = await shop.bill({ jobId: job.id });
    await tech.save(queuedCash(invoice.id, 15_400));
    const rows = await tech.rows();
    expect(rows.find(Job, job.id)).toMatchObject({ techId: tech.id });
    expect(rows.find(Document, invoice.id)).toMatchObject({ status: 'Paid' });

    expect(await pilotlight.run({ HOME }, 'backup')).toMatchObject({
      ...worked,
      stdout: expect.stringContaining(HOME),
    });
    expect(await server.stop()).toMatchObject(worked);
    expect(files()).toEqual(before);
  });

  test('it holds no login, stand-in or test', () => {
    const shipped =
      /^(app|dist|docs|server|package\.json|[A-Z]+\.md)$|^(app\/dist|dist\/server|server\/migrations|docs\/)/;
    expect(files().filter(file => !shipped.test(file))).toEqual([]);

    const code = files()
      .filter(file => /\.(js|html|sql)$/.test(file))
      .map(file => readFileSync(join(installed, file), 'utf8'))
      .join('\n');
    expect(
      Object.values(demoLogins).filter(text => code.includes(text)),
    ).toEqual([]);
    // The bundle names each of its source files in a comment.
    expect(code.match(/^\/\/ server\/src\/cli\.ts$/m)).not.toBeNull();
    expect(code.match(/^\/\/ (dev|test|bench)\/.*/gm)).toBeNull();
  });
});
