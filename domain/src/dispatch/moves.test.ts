import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  ana,
  at,
  ben,
  book,
  dayOf,
  friday,
  monday,
  off,
  openShop,
  row,
  save,
  shop,
  tuesday,
  wednesday,
} from '../../../test/support/twoTechnicians';
import {
  changesAnything,
  concernOf,
  editJob,
  editPerson,
  handOver,
  isFinished,
  Job,
  jobStatuses,
  laneAt,
  moveIntent,
  overbookings,
  reportNobodyHome,
  shareOut,
  trayOf,
  undoIntent,
  Visit,
} from '..';

beforeEach(openShop);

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
