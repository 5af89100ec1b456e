import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { ensureBuilt } from '../../scripts/lib/setup.mjs';
import { packagePath } from '../../server/src/paths';
import { Account } from './account';
import { freshDatabase, oneAtATime, type TestDatabase } from './database';
import { eventually } from './eventually';

type Env = Record<string, string>;

const built = [process.execPath, packagePath('dist/server/cli.js')];

/** The same sign-in, speaking to another server. */
export const movedTo = ({ url }: { url: string }, account: Account) =>
  new Account(url, account.email, account.password, account.session);

/** For Jest: runs `pilotlight` as real processes, and clears up after each test. */
export function commandLine([program, ...prefix] = built) {
  const children = new Map<ChildProcess, Promise<unknown>>();
  const databases: TestDatabase[] = [];

  if (program === built[0])
    beforeAll(() => oneAtATime(() => ensureBuilt(['server'])));
  afterEach(async () => {
    for (const child of children.keys()) child.kill('SIGKILL');
    await Promise.all(children.values());
    children.clear();
    await Promise.all(databases.splice(0).map(database => database.dispose()));
  });

  function launch(env: Env, args: string[]) {
    const child = spawn(program, [...prefix, ...args], {
      cwd: tmpdir(),
      env: { PATH: process.env.PATH, PORT: '0', ...env },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout
      .setEncoding('utf8')
      .on('data', text => (output.stdout += text));
    child.stderr
      .setEncoding('utf8')
      .on('data', text => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    children.set(child, ended);
    return { child, output, ended };
  }

  return {
    /** The settings for a new database. */
    async database(options?: Parameters<typeof freshDatabase>[0]) {
      const database = await freshDatabase(options);
      databases.push(database);
      return database.env;
    },

    run: (env: Env, ...args: string[]) => launch(env, args).ended,

    async serve(env: Env) {
      const { child, output, ended } = launch(env, []);
      const address = () => /running at (\S+)\n/.exec(output.stdout)?.[1];
      await eventually(() =>
        expect(address() ?? child.exitCode).not.toBeNull(),
      );
      if (!address())
        throw new Error(`The server did not start: ${(await ended).stderr}`);
      return {
        url: address()!,
        stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return ended;
        },
      };
    },
  };
}

export const worked = { code: 0, stderr: '' };

export const refusedInOneLine = (words: string) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});
