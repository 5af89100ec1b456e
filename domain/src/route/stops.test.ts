import { randomUUID } from 'node:crypto';
import {
  editJob,
  orderStops,
  reportNobodyHome,
  stopsOf,
  withStopMoved,
} from '..';
import { ShopInMemory } from '../../../test/support/shopInMemory';

function aDay() {
  const shop = new ShopInMemory();
  const tech = shop.hire('tech');
  const book = (problem: string, values = {}) =>
    shop.book({ techId: tech.id, problem, ...values });
  const stops = () => stopsOf(shop.rows, tech.id, shop.today);
  return {
    shop,
    tech,
    book,
    stops,
    order: () => stops().map(stop => stop.job.problem),
  };
}

test('a day lists own and helper jobs by window and route order, and nothing canceled', () => {
  const { shop, tech, book, order } = aDay();
  book('afternoon', { window: 'PM', routeOrder: 0 });
  book('helping', {
    techId: shop.hire('tech').id,
    helperIds: [tech.id],
    routeOrder: 0,
  });
  book('just added');
  book('second', { routeOrder: 2 });
  book('first', { routeOrder: 1 });
  book('canceled', { status: 'Canceled' });
  book('tomorrow', { date: '2027-01-12' });
  book('not mine', { techId: null });

  expect(order()).toEqual([
    'first',
    'second',
    'just added',
    'helping',
    'afternoon',
  ]);
});

test('in a day that nobody has ordered, a new job never comes before one that is begun', () => {
  const { book, order } = aDay();
  for (let count = 0; count < 8; count++) book('new');
  book('under way', { status: 'InProgress' });
  book('done', { status: 'Completed' });
  expect(order().slice(0, 2)).toEqual(['done', 'under way']);
});

test('started, finished and helper stops are not for the optimizer to move', () => {
  const { shop, tech, book, stops } = aDay();
  for (const status of [
    'Scheduled',
    'EnRoute',
    'InProgress',
    'NeedsParts',
    'Completed',
  ]) {
    book(status, { status });
  }
  book('helping', { techId: shop.owner.id, helperIds: [tech.id] });

  expect(
    stops()
      .filter(stop => stop.isMovable)
      .map(stop => stop.job.problem),
  ).toEqual(['Scheduled']);
});

test('a technician reorders by hand, within a window', () => {
  const { shop, tech, book, stops, order } = aDay();
  book('a', { routeOrder: 0 });
  book('b', { routeOrder: 1 });
  book('c', { window: 'PM' });

  shop.save(tech, ...orderStops(withStopMoved(stops(), 0, 1)));

  expect(order()).toEqual(['b', 'a', 'c']);
  expect(withStopMoved(stops(), 1, 1)).toBeNull();
  expect(withStopMoved(stops(), 0, -1)).toBeNull();
});

test('a trip stays on its day after the job is booked again', () => {
  const { shop, tech, book, stops } = aDay();
  const { id } = book('missed');
  shop.save(tech, reportNobodyHome.with({ id: randomUUID(), jobId: id }));
  expect(stops()).toMatchObject([{ outcome: 'nobodyHome', isMovable: false }]);

  shop.save(shop.owner, editJob.with({ id, date: '2027-01-13' }));

  expect(stops()).toMatchObject([{ outcome: 'nobodyHome' }]);
  expect(orderStops(stops())).toEqual([]);
});

test('booking a return visit does not renumber the day', () => {
  const { shop, tech, book, order } = aDay();
  const names = ['done', 'needed parts', 'done later', 'to do'];
  const [first, second, third] = names.map((name, routeOrder) =>
    book(name, { routeOrder }),
  );
  shop.save(
    tech,
    editJob.with({ id: first.id, status: 'Completed' }),
    editJob.with({ id: second.id, status: 'NeedsParts' }),
    editJob.with({ id: third.id, status: 'Completed' }),
  );
  shop.save(shop.owner, editJob.with({ id: second.id, date: '2027-01-13' }));
  expect(order()).toEqual(names);
});
