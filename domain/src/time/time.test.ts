import { randomUUID } from 'node:crypto';
import { inChicago, shift } from '../../../test/support/shifts';
import { ShopInMemory } from '../../../test/support/shopInMemory';
import {
  addShift,
  approvalOf,
  countShifts,
  deleteShift,
  editShift,
  formatWorked,
  shiftTimes,
  TimeEntry,
  workedMs,
} from '.';

const monday = '2027-01-11';

function openShop() {
  const shop = new ShopInMemory();
  return {
    shop,
    tech: shop.hire('tech'),
    only: () => shop.rows.all(TimeEntry)[0],
  };
}

it('keeps a day of breaks, and ends the last one at clocking out', () => {
  const { shop, tech, only } = openShop();
  const id = randomUUID();
  const steps = [
    ['11:00', addShift.with({ id })],
    ['13:00', editShift.with({ id, onBreak: true })],
    ['13:10', editShift.with({ id, onBreak: true })],
    ['13:30', editShift.with({ id, onBreak: false })],
    ['13:40', editShift.with({ id, onBreak: false })],
    ['19:00', editShift.with({ id, onBreak: true })],
    ['19:15', editShift.with({ id, clockOut: inChicago(monday, '19:15') })],
  ] as const;
  for (const [time, intent] of steps) {
    shop.now = inChicago(monday, time);
    shop.save(tech, intent);
  }
  expect(only()).toMatchObject({
    userId: tech.id,
    day: monday,
    breakMinutes: 45,
    breakStartedAt: null,
    approved: false,
  });
  expect(formatWorked(workedMs(only()))).toBe('7 h 30 min');
});

it('leaves approval, approved shifts and other people’s time to an owner', () => {
  const { shop, tech, only } = openShop();
  const clerk = shop.hire('office', { permissions: ['runPayroll'] });
  expect(() => shop.save(tech, shift(monday, 8, { approved: true }))).toThrow(
    'Only an owner',
  );
  expect(() => shop.save(clerk, shift(monday, 8, { userId: tech.id }))).toThrow(
    'Only an owner',
  );

  shop.save(tech, shift(monday, 8));
  const { id } = only();
  expect(() => shop.save(tech, approvalOf(only()))).toThrow('permission');
  expect(() => shop.save(clerk, approvalOf(only()))).toThrow('Only an owner');
  shop.save(shop.owner, approvalOf(only()));
  for (const intent of [
    editShift.with({ id, breakMinutes: 5 }),
    editShift.with({ id, approved: false }),
    deleteShift.with({ id }),
  ])
    expect(() => shop.save(tech, intent)).toThrow('Only an owner');

  shop.save(
    shop.owner,
    editShift.with({ id, clockIn: inChicago('2027-01-10', '23:00') }),
  );
  expect(only()).toMatchObject({ approved: true, day: '2027-01-10' });
});

it('does not approve hours that changed after the owner saw them', () => {
  const { shop, tech, only } = openShop();
  shop.save(tech, shift(monday, 8));
  const approval = approvalOf(only());
  shop.save(
    tech,
    editShift.with({ id: only().id, clockOut: inChicago(monday, '21:00') }),
  );
  expect(() => shop.save(shop.owner, approval)).toThrow('has changed');
});

it.each([
  [shift(monday, -1), 'end after it begins'],
  [shift(monday, 169), 'over 7 days'],
  [shift(monday, 1, { breakMinutes: 61 }), 'longer than the shift'],
  [shift(monday, 1, { breakMinutes: -1 }), 'negative'],
  [shift(monday, 1, { clockOut: null, approved: true }), 'once it has ended'],
  [shift(monday, 1, { userId: randomUUID() }), 'not found'],
])('refuses a shift that cannot be (%#)', (intent, message) => {
  const { shop } = openShop();
  expect(() => shop.save(shop.owner, intent)).toThrow(message);
});

it('counts the time and the break of overlapping shifts once', () => {
  const { shop, tech } = openShop();
  shop.save(
    tech,
    shift(monday, 8, { breakMinutes: 30 }),
    shift(monday, 8, { start: '08:00', breakMinutes: 30 }),
    shift(monday, 1, { start: '09:00' }),
  );
  expect(
    countShifts(shop.rows.all(TimeEntry)).map(one => [
      formatWorked(one.countedMs),
      one.overlaps,
    ]),
  ).toEqual([
    ['7 h 30 min', false],
    ['1 h', true],
    ['0 min', true],
  ]);
});

it('reads a typed end before the start as the next day, and keeps an untouched time exact', () => {
  const typed = {
    userId: '',
    day: monday,
    start: '22:00',
    end: '06:00',
    breakMinutes: 0,
  };
  const clockIn = '2027-01-12T04:00:41.000Z';
  expect(
    shiftTimes(typed, 'America/Chicago', {
      clockIn,
      clockOut: null,
    } as TimeEntry),
  ).toEqual({
    clockIn,
    clockOut: '2027-01-12T12:00:00.000Z',
  });
});
