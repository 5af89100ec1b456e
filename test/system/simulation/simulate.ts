import { PartMovement, recordPayment } from '@pilotlight/domain';
import Chance from 'chance';
import { selectRows } from '../../../server/src/db/tables';
import { asShop } from '../../../server/src/db/transaction';
import { onBehalfOf, shelveSettled } from '../../../server/src/store';
import { Account } from '../../support/account';
import { syncFully } from '../../support/device';
import type { FullShop } from '../../support/fullShop';
import type { TestServer } from '../../support/server';
import { signUpShop } from '../../support/shop';
import {
  contentsOf,
  expectOnlyWhatTheyMaySee,
  expectSoundInvoices,
  expectSoundStock,
} from './checks';
import { Phone } from './phone';
import { snapshotShop } from './snapshot';

const steps = 140;
const dayMs = 86_400_000;

const techPermissions = [
  ['writeInvoices', 'takePayments'],
  ['takePayments'],
  ['writeInvoices', 'takePayments', 'seeAllJobs', 'dispatch', 'answerLeads'],
];

const isPayment = ({ entity, op }) =>
  entity === recordPayment.entity.name && op === recordPayment.op;

/** One shop's very bad day, decided by the seed. */
export async function simulate(
  seed: number,
  server: TestServer,
  serverUrls: string[],
  start?: FullShop,
) {
  const chance = new Chance(seed);
  const { database, writer } = server.services;
  const shop = start?.shop ?? (await signUpShop(server));
  const techs = start
    ? [start.tech, start.colleague]
    : [await shop.hire('tech'), await shop.hire('tech')];
  const again = ({ email, password }) =>
    Account.signIn(server.url, email, password);
  const accounts = [
    await again(shop.owner),
    await shop.hire('office'),
    ...techs,
    await again(techs[0]),
  ];
  const phones = accounts.map(
    account => new Phone(account, chance, serverUrls),
  );
  for (const tech of techs)
    await shop.book({ id: chance.guid(), techId: tech.id });
  for (const phone of phones) {
    await phone.restart();
    await syncFully(phone.workspace);
    phone.isNetworkFaulty = true;
  }

  const paymentsOnServer = async () =>
    (
      await database.pool.query(
        'select id, amount_cents from payments where shop_id = $1',
        [shop.id],
      )
    ).rows.map(row => [row.id, row.amount_cents] as const);
  const moneyTaken = new Map<string, number>(await paymentsOnServer());
  const mayBeLost = new Set<string>();
  let restore = await snapshotShop(database, shop.id);

  const events: [number, (phone: Phone) => unknown][] = [
    [
      36,
      async phone => {
        for (const { payload } of (await phone.act(shop.today)).filter(
          isPayment,
        ))
          moneyTaken.set(payload.id, payload.amountCents);
      },
    ],
    [24, phone => phone.push()],
    [34, phone => phone.pullPage()],
    [
      4,
      phone =>
        Promise.all([
          phone.push(),
          phone.pullPage(),
          chance.pickone(phones).push(),
        ]),
    ],
    [4, phone => phone.restart()],
    [3, phone => phone.pullPage().then(() => phone.restart())],
    [
      2,
      phone =>
        (phone.device.clockErrorMs = chance.pickone([
          0,
          5000,
          -3_600_000,
          3 * dayMs,
          -400 * dayMs,
        ])),
    ],
    [3, phone => (phone.device.isFull = chance.bool({ likelihood: 30 }))],
    [
      1,
      () =>
        shop.owner.patch(`/users/${chance.pickone(techs).id}`, {
          permissions: chance.pickone(techPermissions),
        }),
    ],
    [
      2,
      () =>
        writer.locked(onBehalfOf(shop.id), ({ commit }) =>
          shelveSettled(commit, new Date(Date.now() + 9 * dayMs)),
        ),
    ],
    [1.5, async () => (restore = await snapshotShop(database, shop.id))],
    [
      0.4,
      async () => {
        await restore();
        // What was confirmed after the backup is gone with it. What is still queued must not be.
        const queued = phones
          .flatMap(({ queue }) => queue.map(entry => entry.item))
          .filter(isPayment);
        const survivors = new Set([
          ...(await paymentsOnServer()).map(([id]) => id),
          ...queued.map(item => item.payload.id),
        ]);
        for (const id of moneyTaken.keys())
          if (!survivors.has(id)) mayBeLost.add(id);
      },
    ],
  ];
  for (let step = 0; step < steps; step++) {
    await chance.weighted(
      events.map(([, happen]) => happen),
      events.map(([weight]) => weight),
    )(chance.pickone(phones));
  }

  for (const phone of phones)
    phone.isNetworkFaulty = phone.device.isFull = false;
  for (const phone of [...phones, ...phones, ...phones])
    await syncFully(phone.workspace);

  const everything = await shop.owner.rows();
  for (const phone of phones) {
    expect(phone.serverErrors).toEqual([]);
    expect(phone.queue.filter(entry => !entry.refusal)).toEqual([]);
    const fresh = await again(phone.account);
    const theirs = contentsOf(
      fresh.id === shop.owner.id ? everything : await fresh.rows(),
    );
    expect(contentsOf(phone.rows)).toEqual(theirs);
    expectOnlyWhatTheyMaySee(phone.rows, fresh.user, everything);
    await phone.restart();
    expect(contentsOf(phone.rows)).toEqual(theirs);
  }

  // A payment is refused only if a restore has erased its taker from the job, and then it stays on the device.
  const held = phones
    .flatMap(({ queue }) => queue.map(entry => entry.item))
    .filter(isPayment);
  const counted = [
    ...(await paymentsOnServer()),
    ...held.map(({ payload }) => [payload.id, payload.amountCents] as const),
  ];
  const certain = (payments: Iterable<readonly [string, number]>) =>
    [...payments].filter(([id]) => !mayBeLost.has(id)).sort();
  expect(certain(counted)).toEqual(certain(moneyTaken));
  expectSoundInvoices(everything);
  expectSoundStock(
    everything,
    await asShop(database, shop.id, sql => selectRows(sql, PartMovement)),
  );
}
