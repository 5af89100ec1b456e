import { randomUUID } from 'node:crypto';
import {
  ana,
  at,
  ben,
  book,
  columns,
  friday,
  monday,
  off,
  openShop,
  save,
  shop,
  tuesday,
  wednesday,
} from '../../../test/support/twoTechnicians';
import {
  addDayOff,
  bookingsOn,
  dayLoadOf,
  DayOff,
  editPerson,
  laneAt,
  overbookings,
  removeDayOff,
  spellsOff,
  timeOffInput,
  windowRoom,
} from '..';

beforeEach(openShop);

describe('capacity', () => {
  it('counts every job in the lane but canceled ones and those on which the person only helps', () => {
    for (const status of ['Scheduled', 'Completed', 'NeedsParts', 'Canceled'])
      book({ techId: ana, helperIds: [ben], status });
    expect(laneAt(shop.rows, at(ana))).toMatchObject({ capacity: 2, room: -1 });
    expect(laneAt(shop.rows, at(ben)).room).toBe(2);
    expect(dayLoadOf(shop.rows, monday).AM).toEqual({
      booked: 3,
      capacity: 4,
      unassigned: 0,
      lanesOver: 1,
    });
  });

  it('is zero on a day off, and in one window only on a half day', () => {
    off(ana);
    off(ben, monday, 'PM');
    expect(columns().map(({ AM, PM }) => [AM.capacity, PM.capacity])).toEqual([
      [0, 0],
      [2, 0],
    ]);
    expect(laneAt(shop.rows, at(ana, tuesday)).capacity).toBe(2);
  });

  it('gives a column to a working owner, and to a deactivated person only while they have jobs', () => {
    book({ techId: ben });
    save(
      editPerson.with({ id: shop.owner.id, capacityPM: 1 }),
      editPerson.with({ id: ben, active: false }),
    );
    expect(columns().map(({ user }) => user.name)).toEqual([
      'Ana',
      'Ben',
      'Dana Whitlock',
    ]);
    expect(columns(tuesday).map(({ user }) => user.name)).toEqual([
      'Ana',
      'Dana Whitlock',
    ]);
  });

  it('takes unassigned jobs, and those that need cover, out of a window’s room', () => {
    const room = () => windowRoom(bookingsOn(shop.rows, monday), at(null));
    book();
    expect(room()).toBe(3);
    book({ techId: ana });
    off(ana);
    expect(room()).toBe(0);
    book();
    expect(room()).toBe(0);
  });

  it('warns only of moves that add to a lane with no room', () => {
    const [first] = [book({ techId: ana }), book({ techId: ana })];
    const waiting = book();
    expect(
      overbookings(shop.rows, [{ job: waiting, to: at(ana) }]),
    ).toMatchObject([{ load: 3 }]);
    for (const move of [
      { job: first, to: at(ana) },
      { job: waiting, to: at(ben) },
      { job: first, to: at(null) },
    ])
      expect(overbookings(shop.rows, [move])).toEqual([]);
    expect(
      overbookings(shop.rows, Array(3).fill({ to: at(ben) })),
    ).toHaveLength(1);
  });
});

describe('days off', () => {
  it('keeps one a day, which can be removed twice', () => {
    off(ana, monday, 'AM');
    off(ana);
    const [only, ...others] = shop.rows.all(DayOff);
    expect([only.window, others]).toEqual([null, []]);
    save(removeDayOff.with(only), removeDayOff.with(only));
    expect(shop.rows.all(DayOff)).toEqual([]);
  });

  it('is not for a technician to give', () => {
    const tech = shop.hire('tech');
    expect(() =>
      shop.save(
        tech,
        addDayOff.with({ id: randomUUID(), userId: tech.id, date: monday }),
      ),
    ).toThrow('permission');
  });

  it('reads as unbroken spells', () => {
    for (const date of [tuesday, friday, monday]) off(ana, date);
    off(ana, wednesday, 'AM');
    expect(
      spellsOff(shop.rows.all(DayOff)).map(({ from, to }) => [from, to]),
    ).toEqual([
      [friday, friday],
      [monday, tuesday],
      [wednesday, wednesday],
    ]);
  });

  it.each([
    [friday, 'cannot be before'],
    ['2037-01-11', 'at most 92 days'],
  ])('cannot be planned up to %s', (to, message) => {
    expect(
      timeOffInput.safeParse({ from: monday, to, part: 'day' }).error.message,
    ).toContain(message);
  });
});
