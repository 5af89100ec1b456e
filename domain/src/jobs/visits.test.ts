import { randomUUID } from 'node:crypto';
import { editJob, Job, reportNobodyHome, sortedBy, Visit } from '..';
import { ShopInMemory } from '../../../test/support/shopInMemory';

const [monday, thursday] = ['2027-01-11', '2027-01-14'];

function aJob() {
  const shop = new ShopInMemory();
  const tech = shop.hire('tech');
  const { id } = shop.book({ techId: tech.id });
  return {
    shop,
    tech,
    id,
    mark: (...statuses) =>
      shop.save(tech, ...statuses.map(status => editJob.with({ id, status }))),
    status: () => shop.rows.find(Job, id).status,
    trips: () =>
      sortedBy(shop.rows.all(Visit), visit => visit.at).map(visit => [
        visit.date,
        visit.outcome,
      ]),
  };
}

test('booking the return visit erases nothing', () => {
  const { shop, id, mark, status, trips } = aJob();
  mark('InProgress', 'NeedsParts');
  shop.save(shop.owner, editJob.with({ id, date: thursday }));
  expect(status()).toBe('Scheduled');
  mark('Completed');

  expect(trips()).toEqual([
    [monday, 'needsParts'],
    [thursday, 'completed'],
  ]);
});

test('a return that nobody booked is a trip of its own', () => {
  const { shop, mark, trips } = aJob();
  mark('NeedsParts');
  shop.now = `${thursday}T16:00:00.000Z`;
  mark('InProgress', 'Completed');

  expect(trips()).toEqual([
    [monday, 'needsParts'],
    [thursday, 'completed'],
  ]);
});

test('correcting a status invents no trip', () => {
  const { mark, trips } = aJob();
  mark('Completed', 'InProgress');
  expect(trips()).toEqual([]);
  mark('NeedsParts', 'InProgress', 'Completed');
  expect(trips()).toEqual([[monday, 'completed']]);
});

test('reopening a job days later keeps its trip', () => {
  const { shop, mark, trips } = aJob();
  mark('Completed');
  shop.now = `${thursday}T16:00:00.000Z`;
  mark('InProgress');

  expect(trips()).toEqual([[monday, 'completed']]);
});

test('nobody home keeps the trip, and the job waits for a new time', () => {
  const { shop, tech, id, status, trips } = aJob();
  shop.save(tech, reportNobodyHome.with({ id: randomUUID(), jobId: id }));

  expect(status()).toBe('Requested');
  expect(trips()).toEqual([[monday, 'nobodyHome']]);
});

test('a late report of nobody home leaves a newer appointment alone', () => {
  const { shop, tech, id, status } = aJob();
  shop.now = `${monday}T18:00:00.000Z`;
  shop.save(
    shop.owner,
    editJob.with({ id, date: thursday, techId: shop.owner.id }),
  );
  shop.now = `${monday}T17:00:00.000Z`;
  shop.save(
    tech,
    reportNobodyHome.with({
      id: randomUUID(),
      jobId: id,
      date: monday,
      window: 'AM',
    }),
  );

  expect(status()).toBe('Scheduled');
  expect(shop.rows.all(Visit)).toMatchObject([
    { date: monday, techId: tech.id },
  ]);
});
