import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ShopInMemory } from '../../../test/support/shopInMemory';
import {
  addDayOff,
  bookingsOn,
  changesAnything,
  concernOf,
  dayLoadOf,
  DayOff,
  editJob,
  editPerson,
  editShop,
  handOver,
  isFinished,
  isWindowOpen,
  Job,
  jobStatuses,
  laneAt,
  moveIntent,
  overbookings,
  removeDayOff,
  reportNobodyHome,
  shareOut,
  shopOf,
  spellsOff,
  suggestSlots,
  techDaysOf,
  timeOffInput,
  trayOf,
  undoIntent,
  usualHours,
  Visit,
  windowRoom,
} from '..';

// The shop's clock says 10 in the morning on this Monday.
const [friday, monday, tuesday, wednesday] = [
  '2027-01-08',
  '2027-01-11',
  '2027-01-12',
  '2027-01-13',
];

let shop: ShopInMemory;
let ana: string;
let ben: string;

function openShop() {
  shop = new ShopInMemory();
  [ana, ben] = ['Ana', 'Ben'].map(
    name => shop.hire('tech', { name, capacityAM: 2, capacityPM: 2 }).id,
  );
}
beforeEach(openShop);

const save = (...intents) => shop.save(shop.owner, ...intents);
const row = ({ id }) => shop.rows.find(Job, id);
const book = (values = {}, place = {}) => row(shop.book(values, place));
const at = (techId, date = monday, window: any = 'AM') => ({
  techId,
  date,
  window,
});
const off = (userId, date = monday, window = null) =>
  save(addDayOff.with({ id: randomUUID(), userId, date, window }));
const columns = (date = monday) =>
  techDaysOf(bookingsOn(shop.rows, date), date);
const dayOf = userId => columns().find(({ user }) => user.id === userId);
const changeShop = values =>
  save(editShop.with({ id: shopOf(shop.rows).id, ...values }));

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

describe('the tray', () => {
  it('lists each waiting job once, whatever its date, and no other', () => {
    const [later, earlier] = [
      book({ date: '2027-06-01' }),
      book({ date: '2025-06-01' }),
    ];
    const uncovered = book(at(ben, tuesday));
    const missed = book({ techId: ana });
    const unfinished = book({ ...at(ana, friday), status: 'InProgress' });
    const parts = book({ ...at(ana, friday), status: 'NeedsParts' });
    const [unbilled, billed] = [1, 2].map(() =>
      book({ techId: ana, status: 'Completed' }),
    );
    book({ techId: ana, status: 'Completed', noCharge: true });
    book({ status: 'Canceled' });
    book({ techId: ana });
    off(ben, tuesday);
    save(reportNobodyHome.with({ id: randomUUID(), jobId: missed.id }));
    shop.bill({ jobId: billed.id, status: 'Open' });

    expect(
      trayOf(shop.rows, monday).map(({ concern, jobs }) => [
        concern,
        ...jobs.map(job => job.id),
      ]),
    ).toEqual([
      ['unassigned', earlier.id, later.id],
      ['uncovered', uncovered.id],
      ['nobodyHome', missed.id],
      ['unfinished', unfinished.id],
      ['needsParts', parts.id],
      ['notInvoiced', unbilled.id],
    ]);
  });

  it.each([{ active: false }, { capacityAM: 0 }])(
    'asks for cover once a person has %j',
    change => {
      const job = book(at(ana, wednesday));
      save(editPerson.with({ id: ana, ...change }));
      expect(concernOf(shop.rows, job, monday)).toBe('uncovered');
    },
  );
});

describe('moving', () => {
  it.each([
    ['Scheduled', 'ben', monday, 'AM', 'Scheduled'],
    ['Scheduled', null, monday, 'AM', 'Requested'],
    ['EnRoute', 'ben', monday, 'AM', 'Scheduled'],
    ['InProgress', 'ana', tuesday, 'AM', 'Scheduled'],
    ['InProgress', 'ana', monday, 'PM', 'InProgress'],
    ['InProgress', null, monday, 'AM', 'Requested'],
    ['NeedsParts', 'ana', monday, 'AM', 'Scheduled'],
    ['NeedsParts', 'ben', tuesday, 'AM', 'Scheduled'],
    ['NeedsParts', null, monday, 'AM', 'NeedsParts'],
    ['Canceled', 'ana', tuesday, 'AM', 'Scheduled'],
  ])(
    'Ana’s %s job to %s on %s %s makes it %s',
    (status, who, date, window, expected) => {
      const job = book({ techId: ana, status });
      const to = at({ ana, ben }[who] ?? null, date, window);
      const intent = moveIntent({ job, to });
      save(intent);
      expect(intent.payload).toMatchObject(to);
      expect(row(job)).toMatchObject({ ...to, status: expected });
    },
  );

  it('into its own lane is a change only for a job that waits for another visit', () => {
    const job = book({ techId: ana });
    expect(changesAnything({ job, to: job })).toBe(false);
    save(reportNobodyHome.with({ id: randomUUID(), jobId: job.id }));
    expect(changesAnything({ job: row(job), to: job })).toBe(true);
  });

  it('and undoing leave room for a “Completed” that was made earlier with no signal', () => {
    const job = book({ techId: ana });
    shop.now = `${monday}T18:00:00.000Z`;
    save(moveIntent({ job, to: at(ana, monday, 'PM') }));
    save(undoIntent(shop.rows, job));
    shop.now = `${monday}T17:00:00.000Z`;
    save(editJob.with({ id: job.id, status: 'Completed' }));
    expect(row(job).status).toBe('Completed');
  });

  it('is undone whole, from any status to any place', () => {
    const facts = job => {
      const { techId, date, window, status, routeOrder, helperIds } = row(job);
      return {
        techId,
        date,
        window,
        status,
        routeOrder,
        helperIds,
        visits: shop.rows.where(Visit, 'jobId', job.id).length,
      };
    };
    for (const status of jobStatuses.filter(name => name !== 'Completed')) {
      for (const techId of [ana, null]) {
        for (const to of [
          at(ana),
          at(ben),
          at(null),
          at(ana, monday, 'PM'),
          at(ben, tuesday),
          at(null, tuesday),
        ]) {
          const { id } = book({ techId, helperIds: [ben], routeOrder: 3 });
          save(editJob.with({ id, status }));
          const [job, before] = [row({ id }), facts({ id })];
          save(moveIntent({ job, to }));
          save(undoIntent(shop.rows, job));
          expect(facts(job)).toEqual(before);
        }
      }
    }
  });

  it('is undone without reopening finished work, or giving a job to a deactivated person', () => {
    const [started, orphaned] = [
      book({ techId: ben, status: 'EnRoute' }),
      book({ techId: ana }),
    ];
    save(editPerson.with({ id: ana, active: false }));
    save(
      ...[started, orphaned].map(job =>
        moveIntent({ job, to: at(ben, tuesday) }),
      ),
    );
    save(editJob.with({ id: started.id, status: 'Completed' }));
    save(...[started, orphaned].map(job => undoIntent(shop.rows, job)));
    expect(row(started).status).toBe('Completed');
    expect(row(orphaned)).toMatchObject({ ...at(null), status: 'Requested' });
  });
});

describe('moving a whole day', () => {
  it('keeps every window, overbooks nobody, and uses the tray only when all are full', () => {
    const jobs = fc.record({
      who: fc.nat(2),
      window: fc.constantFrom('AM', 'PM'),
      status: fc.constantFrom('Scheduled', 'InProgress', 'Completed'),
    });
    fc.assert(
      fc.property(fc.array(jobs, { maxLength: 16, size: 'max' }), plan => {
        openShop();
        const team = [
          ana,
          ben,
          shop.hire('tech', { capacityAM: 1, capacityPM: 0 }).id,
        ];
        for (const { who, ...values } of plan)
          book({ techId: team[who], ...values });
        const moves = shareOut(shop.rows, dayOf(ana), monday);
        expect(overbookings(shop.rows, moves)).toEqual([]);
        save(...moves.map(moveIntent));

        expect(shop.rows.where(Job, 'techId', ana).every(isFinished)).toBe(
          true,
        );
        for (const { job, to } of moves) {
          const hasRoom = team
            .slice(1)
            .some(techId => laneAt(shop.rows, { ...to, techId }).room > 0);
          expect([to.window, !to.techId && hasRoom]).toEqual([
            job.window,
            false,
          ]);
        }
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  it('gives each job to whoever passes nearest', () => {
    const cal = shop.hire('tech', { name: 'Cal' }).id;
    const [north, south] = [
      { lat: 40.3, lng: -83 },
      { lat: 39.7, lng: -83 },
    ];
    book({ techId: ben }, north);
    book({ techId: cal }, south);
    book({ techId: ana, routeOrder: 1 }, south);
    book({ techId: ana, routeOrder: 2 }, north);
    expect(
      shareOut(shop.rows, dayOf(ana), monday).map(({ to }) => to.techId),
    ).toEqual([cal, ben]);
  });

  it('keeps the driving order when one person takes it all', () => {
    const jobs = [2, 1].map(routeOrder => book({ techId: ana, routeOrder }));
    save(...handOver(shop.rows, dayOf(ana), at(ben, tuesday)).map(moveIntent));
    expect(jobs.map(row)).toMatchObject(
      [2, 1].map(routeOrder => ({ ...at(ben, tuesday), routeOrder })),
    );
  });
});

describe('suggested slots', () => {
  const suggest = (search = {}) =>
    suggestSlots(shop.rows, { now: shop.now, point: null, ...search });
  const windows = (search = {}) =>
    suggest(search).map(({ date, window }) => `${date} ${window}`);

  it('are the three soonest windows, each with the freest person, when nothing is on the map', () => {
    book({ techId: ana });
    expect(windows()).toEqual([
      `${monday} AM`,
      `${monday} PM`,
      `${tuesday} AM`,
    ]);
    expect(suggest()[0]).toMatchObject({
      techName: 'Ben',
      reason: 'Has room: 2 of 2 free',
    });
  });

  it('skip windows that are past or about to end by the shop’s clock, full lanes and days off', () => {
    off(ana, tuesday);
    book(at(ben, tuesday));
    book(at(ben, tuesday));
    expect(windows({ now: `${monday}T17:30:00.000Z` })).toEqual([
      `${monday} PM`,
      `${tuesday} PM`,
      `${wednesday} AM`,
    ]);
  });

  it('send back whoever was there before, unless that is a long wait', () => {
    const job = book({ techId: ben });
    save(editJob.with({ id: job.id, status: 'NeedsParts' }));
    const names = search => suggest(search).map(slot => slot.techName);
    expect(names({ job: row(job) })).toEqual(['Ben', 'Ben', 'Ben']);
    expect(suggest({ knownTo: ben })[0]).toMatchObject({
      techName: 'Ben',
      reason: expect.stringMatching(/^Was there before/),
    });

    for (const date of [monday, tuesday, wednesday]) {
      off(ben, date);
    }
    expect(names({ job: row(job) })[0]).toBe('Ana');
  });

  it('skip closed days, and the afternoon of a half day', () => {
    changeShop({
      hoursJson: JSON.stringify([
        ...usualHours.slice(0, 6),
        { from: '08:00', to: '12:00' },
      ]),
    });
    expect(
      isWindowOpen(shopOf(shop.rows), { date: '2027-01-09', window: 'PM' }),
    ).toBe(false);
    expect(windows({ now: `${friday}T23:30:00.000Z` })).toEqual([
      '2027-01-09 AM',
      `${monday} AM`,
      `${monday} PM`,
    ]);
  });

  it('put first a later day on which someone is already next door, and say why', () => {
    changeShop({ lat: 40, lng: -83 });
    book(at(ben, wednesday), { lat: 40.3, lng: -83 });
    const slots = suggest({ point: { lat: 40.31, lng: -83 } });
    expect(slots[0]).toMatchObject({
      techId: ben,
      date: wednesday,
      reason: expect.stringContaining('Adds 1.4 mi of driving'),
    });
    expect(slots[2]).toMatchObject({
      date: monday,
      reason: 'Adds 42.8 mi of driving · 2 of 2 free',
    });
  });

  it('keep a moved job’s window first, with someone else, and never come earlier', () => {
    const job = book(at(ana, tuesday, 'PM'));
    const slots = suggest({ job });
    expect(slots[0]).toMatchObject(at(ben, tuesday, 'PM'));
    expect(slots.filter(slot => slot.date < tuesday)).toEqual([]);
  });

  it('are none when nobody takes jobs', () => {
    shop = new ShopInMemory();
    expect(suggest()).toEqual([]);
  });
});
