import { randomUUID } from 'node:crypto';
import {
  addJobNote,
  Address,
  Appliance,
  editAddress,
  editAppliance,
  editJob,
  Job,
  JobNote,
  jobsBefore,
  jobsMatching,
  jobStepsFor,
} from '..';
import { ShopInMemory } from '../../../test/support/shopInMemory';

function aJob(values = {}) {
  const shop = new ShopInMemory();
  const [tech, other] = [shop.hire('tech'), shop.hire('tech')];
  const { id, ids } = shop.book({ techId: tech.id, ...values });
  const edit = (actor, changes) =>
    shop.save(actor, editJob.with({ id, ...changes }));
  return {
    shop,
    tech,
    other,
    id,
    ids,
    edit,
    job: () => shop.rows.find(Job, id),
  };
}

test('assigning a requested job schedules it, and unassigning puts it back', () => {
  const { shop, tech, edit, job } = aJob({ techId: null, routeOrder: 3 });
  expect(job().status).toBe('Requested');
  edit(shop.owner, { techId: tech.id, helperIds: [tech.id] });
  expect(job()).toMatchObject({
    status: 'Scheduled',
    routeOrder: null,
    helperIds: [],
  });
  edit(shop.owner, { techId: null });
  expect(job().status).toBe('Requested');
});

test.each([
  { date: '2027-01-12' },
  { techId: null },
  { status: 'Canceled' },
  { jobType: 'Delivery' },
  { isRecall: true },
  { noCharge: true },
  { billToId: null },
])('a technician cannot set %j', changes => {
  const { tech, edit } = aJob();
  expect(() => edit(tech, changes)).toThrow(/needs the permission/);
});

test('a technician may finish a recall at no charge', () => {
  const { tech, edit, job } = aJob({ isRecall: true });
  edit(tech, { status: 'Completed', noCharge: true });
  expect(job()).toMatchObject({ status: 'Completed', noCharge: true });
});

test('only the crew works on a job, its address and its appliance', () => {
  const { shop, tech, other, id, ids } = aJob();
  const intents = [
    editJob.with({ id, status: 'InProgress' }),
    addJobNote.with({ id: randomUUID(), jobId: id, text: 'Pump is seized' }),
    editAddress.with({ id: ids.addressId, lat: 40, lng: -83 }),
    editAppliance.with({ id: ids.applianceId, serial: 'X1' }),
  ];
  for (const intent of intents) {
    expect(() => shop.save(other, intent)).toThrow(/not assigned to you/);
  }

  shop.save(tech, ...intents);

  expect(shop.rows.all(JobNote)).toMatchObject([{ authorId: tech.id }]);
  expect(shop.rows.find(Address, ids.addressId).lat).toBe(40);
  expect(shop.rows.find(Appliance, ids.applianceId).serial).toBe('X1');
  expect(() =>
    shop.save(tech, editAddress.with({ id: ids.addressId, line: 'Elsewhere' })),
  ).toThrow(/permission/);
});

test('work from before a reassignment still counts, and afterwards only notes do', () => {
  const { shop, tech, other, id, edit, job } = aJob();
  shop.now = '2027-01-11T18:00:00.000Z';
  edit(shop.owner, { techId: other.id });

  expect(() => edit(tech, { status: 'InProgress' })).toThrow(
    /not assigned to you/,
  );
  shop.save(
    tech,
    addJobNote.with({
      id: randomUUID(),
      jobId: id,
      text: 'Left the panel off',
    }),
  );
  shop.now = '2027-01-11T17:00:00.000Z';
  edit(tech, { status: 'Completed' });

  expect(job()).toMatchObject({ status: 'Completed', techId: other.id });
});

test('a job cannot take another customer’s address, appliance or earlier job', () => {
  const { shop, edit } = aJob();
  const {
    id: recallOfJobId,
    ids: { addressId, applianceId },
  } = shop.book();
  for (const changes of [{ addressId }, { applianceId }, { recallOfJobId }]) {
    expect(() => edit(shop.owner, changes)).toThrow(/of this customer/);
  }
});

test('the reason for canceling lasts only while the job is canceled', () => {
  const { shop, edit, job } = aJob();
  edit(shop.owner, { status: 'Canceled', cancelReason: 'Working again' });
  edit(shop.owner, { notes: 'Call in spring' });
  expect(job().cancelReason).toBe('Working again');
  edit(shop.owner, { status: 'Scheduled' });
  expect(job().cancelReason).toBe('');
});

test('naming the earlier job makes a recall, and ending the recall forgets it', () => {
  const { shop, ids, edit, job } = aJob();
  edit(shop.owner, {
    recallOfJobId: shop.book({ ...ids, date: '2026-12-01' }).id,
  });
  expect(job().isRecall).toBe(true);
  edit(shop.owner, { isRecall: false });
  expect(job()).toMatchObject({ isRecall: false, recallOfJobId: null });
});

test('an appliance’s past is its earlier jobs, the latest first', () => {
  const { shop, ids, job } = aJob();
  for (const date of ['2026-03-01', '2026-11-01']) {
    shop.book({ ...ids, date, status: 'Completed' });
  }
  shop.book({ ...ids, date: '2027-02-01' });
  shop.book({ ...ids, applianceId: null, date: '2026-05-01' });

  expect(jobsBefore(shop.rows, job()).map(past => past.date)).toEqual([
    '2026-11-01',
    '2026-03-01',
  ]);
});

test('the next step depends on the status and on who looks', () => {
  const { shop, tech, other, job } = aJob();
  const next = (actor, values) =>
    jobStepsFor(actor, { ...job(), ...values })[0];

  expect(next(tech, {})).toBe('onMyWay');
  expect(next(other, {})).toBeUndefined();
  expect(next(shop.owner, {})).toBe('move');
  const recall = { status: 'InProgress', isRecall: true };
  expect(next(tech, recall)).toBe('finishAtNoCharge');
  expect(next(tech, { ...recall, billing: 'drafted' })).toBe(
    'finishAndInvoice',
  );
  const unbilled = { ...job(), status: 'Completed' as const };
  expect(jobStepsFor(shop.owner, unbilled)).toContain('noCharge');
  expect(jobStepsFor(tech, unbilled)).not.toContain('noCharge');
  expect(next(tech, { status: 'InProgress' })).toBe('finishAndInvoice');
  expect(next(tech, { status: 'InProgress', noCharge: true })).toBe('finish');
  expect(next({ ...tech, permissions: [] }, { status: 'InProgress' })).toBe(
    'finish',
  );
  expect(next(tech, { status: 'NeedsParts' })).toBe('resume');
  expect(next(shop.owner, { status: 'NeedsParts' })).toBe('bookReturn');
  expect(next(tech, { status: 'Canceled' })).toBeUndefined();
});

test.each(['pena', '(614) 555-0142', 'alder st', 'WHIRLPOOL drain', 'c8123'])(
  'a search for %j finds the job',
  query => {
    const { shop, job } = aJob();
    expect(jobsMatching(shop.rows, [job()], query)).toHaveLength(1);
    expect(jobsMatching(shop.rows, [job()], `${query} dryer`)).toEqual([]);
  },
);

test('work finished offline stays finished, though the office has since put the job in the tray', () => {
  const { shop, tech, edit, job } = aJob();
  shop.now = '2027-01-11T19:00:00.000Z';
  edit(shop.owner, { techId: null });
  shop.now = '2027-01-11T18:00:00.000Z';
  edit(tech, { status: 'Completed' });
  expect(job()).toMatchObject({ techId: null, status: 'Completed' });
});
