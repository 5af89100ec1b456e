import { randomUUID } from 'node:crypto';
import {
  addDays,
  can,
  Document,
  editJob,
  editPerson,
  editShift,
  editWage,
  grantOf,
  permissions,
  rulebook,
  withSwitch,
} from '@pilotlight/domain';
import { routes } from '../../../server/src/server';
import { call, type Account } from '../../support/account';
import { fullShopForThisFile } from '../../support/fullShop';
import { shift } from '../../support/shifts';
import { signUpShop } from '../../support/shop';
import { nameOf, namesARecord, requestsTo, writesTo } from './attempts';
import { publicRoutes, signedInRoutes } from './openings';
import {
  become,
  expectNone,
  personas,
  withEverything,
  without,
} from './personas';

const full = fullShopForThisFile();

const guarded = routes.filter(route => route.access !== 'public');

/** Gets as far as the permission check and no further: its ids name nothing, and its body is not JSON. */
const knock = ({ method, path }): [string, string, string?] => [
  method.toUpperCase(),
  path.replace(/:\w+/g, () => randomUUID()),
  method === 'get' ? undefined : '{',
];

it('gives every route a permission, or a listed reason for having none', () => {
  const listed = { public: publicRoutes, signedIn: signedInRoutes };
  expectNone(
    routes
      .filter(
        route =>
          !permissions.includes(route.access as any) &&
          !listed[route.access]?.[nameOf(route)],
      )
      .map(route => `${nameOf(route)} is ${route.access}`),
    'Give these a permission, or say what guards them in test/system/access/openings.ts:',
  );
  expectNone(
    Object.entries(listed).flatMap(([access, names]) =>
      Object.keys(names).filter(
        name =>
          !routes.some(
            route => nameOf(route) === name && route.access === access,
          ),
      ),
    ),
    'These are no longer open. Take them out of test/system/access/openings.ts:',
  );
});

it('refuses every other route with no token, an altered one, or one from before a change', async () => {
  const { server, shop, owner } = full;
  const [demoted, deactivated] = [
    await shop.hire('owner'),
    await shop.hire('owner'),
  ];
  await owner.patch(`/users/${demoted.id}`, { role: 'tech' });
  await owner.patch(`/users/${deactivated.id}`, { active: false });
  const [header, , signature] = full.tech.session.accessToken.split('.');
  const tokens = {
    no: undefined,
    'an altered': [
      header,
      owner.session.accessToken.split('.')[1],
      signature,
    ].join('.'),
    'a demoted person’s': demoted.session.accessToken,
    'a deactivated person’s': deactivated.session.accessToken,
  };

  const faults = [];
  for (const route of guarded) {
    const [method, path, body] = knock(route);
    for (const [whose, token] of Object.entries(tokens)) {
      const { status } = await call(
        server.url + path,
        method,
        body,
        token && { authorization: `Bearer ${token}` },
      );
      if (status !== 401)
        faults.push(`${nameOf(route)} gave ${status} with ${whose} token`);
    }
  }
  expectNone(faults, 'These must answer 401:');
});

describe('each route and rule opens to exactly those with its permission', () => {
  let person: Account;
  beforeAll(async () => {
    person = await full.shop.hire('tech');
  });

  it.each(personas)('$title', async persona => {
    const faults = [];
    await become(person, persona, full.owner);
    const judge = (name: string, needs, status: number) => {
      const isRight =
        status < 500 &&
        status !== 401 &&
        (needs === 'signedIn' || (status === 403) !== can(persona, needs));
      if (!isRight)
        faults.push(
          `${name} needs ${needs}, and gave ${status} to ${persona.title}`,
        );
    };

    await Promise.all(
      guarded.map(async route =>
        judge(
          nameOf(route),
          route.access,
          (await person.request(...knock(route))).status,
        ),
      ),
    );
    const results = await person.send(
      ...rulebook.rules.map(rule => rule.with({ id: 'nothing' })),
    );
    rulebook.rules.forEach((rule, index) =>
      judge(
        `${rule.entity.name}/${rule.op}`,
        rule.needs,
        results[index].status,
      ),
    );
    expectNone(faults, 'These do not follow their declared permission:');
  });
});

/** Tries every write on every row, and gives what it changed in the shop that is not the person's own. */
async function trespass(person: Account) {
  const before = await full.stored();
  const replies = [];
  for (const intents = writesTo(before); intents.length > 0;)
    replies.push(JSON.stringify(await person.send(...intents.splice(0, 1000))));
  const mayCall = route =>
    route.access === 'signedIn' || can(person.user, route.access);
  for (const route of guarded.filter(
    one => one.method !== 'get' && namesARecord(one) && mayCall(one),
  )) {
    for (const { method, path, body } of requestsTo(route, before))
      replies.push((await person.request(method, path, body)).text);
  }
  expectNone(
    full.plants.foundIn(replies.join('\n'), person.user),
    'A refusal gave these away:',
  );

  const untouched = new Set(
    Object.values(before)
      .flat()
      .map(row => JSON.stringify(row)),
  );
  return Object.entries(await full.stored()).flatMap(([name, rows]) => [
    ...rows
      .filter(
        row => !untouched.has(JSON.stringify(row)) && row.userId !== person.id,
      )
      .map(row => `wrote ${name} ${JSON.stringify(row)}`),
    ...before[name]
      .filter(({ id }) => !rows.some(row => row.id === id))
      .map(() => `deleted a ${name}`),
  ]);
}

it('lets a technician who sees every job change nothing that is not theirs', async () => {
  const held = withSwitch(
    without('tech', 'dispatch').permissions,
    'answerLeads',
    false,
  );
  expectNone(
    await trespass(await full.shop.hire('tech', { permissions: held })),
    'A `signedIn` rule or route must itself check whose record it is. A technician with no jobs:',
  );
});

it('lets another shop’s owner change nothing', async () => {
  expectNone(
    await trespass((await signUpShop(full.server)).owner),
    'Another shop’s owner:',
  );
});

it('grants a “never” by no route', async () => {
  const { shop, owner } = full;
  for (const role of ['tech', 'office'] as const) {
    const { id } = await shop.hire(role);
    for (const barred of permissions.filter(
      one => grantOf(role, one) === 'never',
    )) {
      const wanted = {
        permissions: withSwitch(withEverything(role).permissions, barred, true),
      };
      const newcomer = {
        name: 'Nico Ames',
        email: `${randomUUID()}@example.com`,
        role,
        ...wanted,
      };
      expect([
        (await owner.post('/users', newcomer)).status,
        (await owner.patch(`/users/${id}`, wanted)).status,
        (await owner.send(editPerson.with({ id, ...wanted })))[0].status,
      ]).toEqual([400, 400, 400]);
    }
  }
});

it('lets nobody raise their own rights or pay, and never leaves a shop without an owner', async () => {
  const shop = await signUpShop(full.server);
  const office = await shop.hire('office', {
    permissions: withEverything('office').permissions,
  });
  const { id } = office;
  expect(
    await office.send(
      editPerson.with({ id, role: 'owner' }),
      editWage.with({ id, hourlyRateCents: 9900 }),
    ),
  ).toMatchObject([{ status: 403 }, { status: 403 }]);
  for (const values of [{ role: 'office' }, { active: false }])
    expect(
      (await shop.owner.patch(`/users/${shop.owner.id}`, values)).status,
    ).toBe(409);
});

it('lets a technician neither set a total or Paid, nor take over a billed job', async () => {
  const { owner, tech, ownInvoice, othersJob } = full;
  await become(tech, withEverything('tech'), owner);
  const before = (await tech.rows()).all(Document);
  const edits = [
    { status: 'Paid' },
    { totalCents: 1 },
    { paidCents: 15_400 },
    { balanceCents: 0 },
    { jobId: othersJob.id },
  ];
  const takeOvers = [
    { techId: tech.id },
    { helperIds: [tech.id] },
    { techId: tech.id, status: 'Scheduled' as const },
  ];
  const results = await tech.send(
    ...edits.map(values => ({
      entity: 'document',
      op: 'update' as const,
      payload: { id: ownInvoice.id, ...values },
    })),
    ...takeOvers.map(values => editJob.with({ id: othersJob.id, ...values })),
  );
  expect(results.map(({ status }) => status)).toEqual([
    ...edits.map(() => 400),
    ...takeOvers.map(() => 403),
  ]);
  expect((await tech.rows()).all(Document)).toEqual(before);
});

it('lets nobody but an owner approve time, their own included', async () => {
  for (const role of ['tech', 'office'] as const) {
    const person = await full.shop.hire(role, {
      permissions: withEverything(role).permissions,
    });
    const day = addDays(full.shop.today, -2);
    const own = shift(day, 8);
    expect(
      await person.send(
        own,
        editShift.with({ id: own.payload.id, approved: true }),
        shift(day, 1, { approved: true }),
      ),
    ).toMatchObject([{ status: 200 }, { status: 403 }, { status: 403 }]);
  }
});

it('sends a strict content policy with every answer, and lets none be cached', async () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    const { headers } = await full.owner.request(...knock(route));
    expect(headers.get('content-security-policy')).toMatch(
      /script-src 'self'(;|$)/,
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    if (route.access !== 'public')
      expect(headers.get('cache-control')).toBe('no-store');
  }
});
