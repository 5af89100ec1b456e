import { ShopInMemory } from '../../../test/support/shopInMemory';
import {
  ana,
  at,
  ben,
  book,
  changeShop,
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
import { editJob, isWindowOpen, shopOf, suggestSlots, usualHours } from '..';

beforeEach(openShop);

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
    const { rows, now } = new ShopInMemory();
    expect(suggestSlots(rows, { now, point: null })).toEqual([]);
  });
});
