import { randomUUID } from 'node:crypto';
import {
  addJobNote,
  can,
  Document,
  editJob,
  rulebook,
  type Actor,
} from '@pilotlight/domain';
import { routes } from '../../../server/src/server';
import type { Account } from '../../support/account';
import { TestDevice } from '../../support/device';
import { eventually } from '../../support/eventually';
import { distinctiveCents, fullShopForThisFile } from '../../support/fullShop';
import { downloadPages } from '../../support/pdf';
import { signUpShop } from '../../support/shop';
import { nameOf, requestsTo, writesTo } from './attempts';
import {
  asHired,
  become,
  expectNone,
  withEverything,
  withNothing,
  without,
} from './personas';

const full = fullShopForThisFile();

const readers = routes.filter(
  route => route.method === 'get' && route.access !== 'public',
);

/** An answer as text, a PDF's too. */
async function read(account: Account, path: string) {
  const reply = await account.get(path);
  const isPdf = reply.headers.get('content-type') === 'application/pdf';
  const pages = isPdf
    ? await downloadPages(account.serverUrl + path, account)
    : [];
  return {
    status: reply.status,
    text: [...reply.headers, reply.text, ...pages].join(' '),
  };
}

/** Asks every route for every record, and gives each planted value that came back against the rights. */
async function pry(account: Account, rights?: Actor) {
  const stored = await full.stored();
  // Sync has the same policies, so a few searches of each entity are enough. Old invoices come only this way.
  const few = Object.fromEntries(
    Object.entries(stored).map(([name, rows]) => [
      name,
      ['document', 'payment'].includes(name) ? rows : rows.slice(0, 1),
    ]),
  );
  const found: string[] = [];
  for (const route of readers) {
    const isOpen =
      route.access === 'signedIn' || can(account.user, route.access as any);
    for (const { path } of requestsTo(
      route,
      route.path === '/records/:entity' ? few : stored,
    ).slice(0, isOpen ? undefined : 1)) {
      const { status, text } = await read(account, path);
      expect([path, status === 401 || status >= 500]).toEqual([path, false]);
      for (const what of full.plants.foundIn(text, rights))
        found.push(`${nameOf(route)} sent ${what}`);
    }
  }
  return found;
}

it('has a unique value planted in every amount that a technician may not see', async () => {
  const stored = await full.stored();
  expectNone(
    rulebook.entities
      .filter(entity => entity.reach(withEverything('tech')) === 'none')
      .flatMap(({ name, fields }) =>
        fields
          .filter(
            field =>
              field.endsWith('Cents') &&
              !stored[name].some(
                row =>
                  row[field] >= distinctiveCents &&
                  full.plants.foundIn(`${row[field]}`).length > 0,
              ),
          )
          .map(field => `${name}.${field}`),
      ),
    'Fill these with plants.cents(), or pass them to plants.note(), in test/support/fullShop:',
  );
});

it('can make a request that each route answers, or the searches below would prove nothing', async () => {
  const stored = await full.stored();
  async function isAnswered(route) {
    for (const { path } of requestsTo(route, stored))
      if ((await full.owner.get(path)).status === 200) return true;
  }
  const unanswered = [];
  for (const route of readers)
    if (!(await isAnswered(route))) unanswered.push(nameOf(route));
  expectNone(
    unanswered,
    'Add what these need to test/support/fullShop or test/system/access/attempts.ts:',
  );

  expect(full.plants.foundIn((await full.owner.get('/sync')).text)).toEqual(
    expect.arrayContaining([
      'a salary',
      'a price of another’s job',
      'a check for another’s job',
    ]),
  );
  expect(
    full.plants.foundIn((await full.owner.get('/history')).text),
  ).toContain('a salary');
});

it.each([
  withEverything('tech'),
  asHired('tech'),
  withNothing('tech'),
  asHired('office'),
  without('office', 'manageParts'),
  without('office', 'runPayroll'),
])('sends no planted value to $title', async persona => {
  await become(full.tech, persona, full.owner);
  expectNone(await pry(full.tech, persona), 'These leak:');
});

it('shows no payment or claim behind the payment links that a technician holds', async () => {
  const { tech, owner, plants } = full;
  await become(tech, asHired('tech'), owner);
  let shown = '';
  for (const { id } of (await tech.rows()).all(Document)) {
    const { pathname } = new URL(
      (await tech.post(`/documents/${id}/link`)).body.staffUrl,
    );
    for (const page of ['', '/card', '/pdf'])
      shown += (await read(tech, pathname + page)).text;
  }
  expect(plants.foundIn(shown)).toEqual(['a note on their own invoice']);
});

it('sends nothing of this shop to another’s owner', async () => {
  expectNone(await pry((await signUpShop(full.server)).owner), 'These leak:');
});

it('takes each figure off a running device as its right goes, and keeps unsent work', async () => {
  const { server, owner, tech, ownJob, plants } = full;
  await become(tech, withEverything('office'), owner);
  const device = new TestDevice(server.url);
  const app = await device.openApp();
  await app.signIn(tech);
  const held = () => {
    const { rows } = app.workspace.store.view;
    return [
      ...device.disk.values(),
      JSON.stringify(rulebook.entities.map(entity => rows.all(entity))),
    ].join('\n');
  };

  try {
    await eventually(() =>
      expect(plants.foundIn([...device.disk.values()].join('\n'))).toContain(
        'a salary',
      ),
    );
    device.disk.set(
      'drafts/pay',
      `${plants.cents('a half-typed wage', 'runPayroll')}`,
    );
    device.network = (request, send) =>
      request.url === '/outbox'
        ? Promise.reject(new Error('Weak signal'))
        : send(request);
    await app.workspace.store.save([
      addJobNote.with({
        id: randomUUID(),
        jobId: ownJob.id,
        text: 'Still unsent',
      }),
    ]);

    for (const persona of [
      asHired('office'),
      withEverything('tech'),
      asHired('tech'),
      withNothing('tech'),
    ]) {
      expect(plants.foundIn(held(), persona)).not.toEqual([]);
      await become(tech, persona, owner);
      await eventually(
        () =>
          expectNone(
            plants.foundIn(held(), persona),
            `Left on the device of ${persona.title}:`,
          ),
        30_000,
      );
      expect(app.state.get().person.permissions).toEqual(persona.permissions);
    }
    expect([...device.disk.values()].join()).toContain('Still unsent');
  } finally {
    await app.signOut();
  }
});

// Last, because a technician with every switch on is allowed some of these writes.
it('gives nothing away in a refusal, nor after any write that a technician can make', async () => {
  const { tech, owner, plants, ownJob } = full;
  const persona = withEverything('tech');
  await become(tech, persona, owner);
  const stored = await full.stored();
  const intents = [
    ...stored.document.map(({ id }) => ({
      entity: 'document',
      op: 'create' as const,
      payload: { id: randomUUID(), jobId: ownJob.id, copyOfId: id },
    })),
    // What they are given to write must not itself hold what is searched for.
    ...writesTo(stored).filter(
      intent => plants.foundIn(JSON.stringify(intent), persona).length === 0,
    ),
    ...stored.job.map(({ id }) => editJob.with({ id, techId: tech.id })),
  ];
  const results = [];
  while (intents.length > 0)
    results.push(...(await tech.send(...intents.splice(0, 1000))));

  expectNone(
    plants.foundIn(JSON.stringify(results), persona),
    'A refusal gave these away:',
  );
  expectNone(await pry(tech, persona), 'These leak:');
});
