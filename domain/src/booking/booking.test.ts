import { randomUUID } from 'node:crypto';
import {
  addDayOff,
  addDays,
  Alert,
  Appliance,
  bookingInput,
  bookingIntents,
  Customer,
  editCustomer,
  editJob,
  editShop,
  guaranteeOn,
  Job,
  proposedAppointment,
  requestableWindows,
  requestVisit,
  shopOf,
  theShop,
  usualHours,
  visitRequest,
  windowValue,
} from '@pilotlight/domain';
import { ShopInMemory } from '../../../test/support/shopInMemory';

// The shop's clock starts on Monday, 11 January 2027, at 10:00.

describe('booking by staff', () => {
  const details = {
    problem: 'No heat',
    jobType: 'Repair',
    notes: '',
    billToId: null,
    recallOfJobId: null,
    appointment: { techId: null, date: '2027-01-12', window: 'AM' },
  };

  function book(shop: ShopInMemory, answers: object) {
    const { jobId, intents } = bookingIntents(
      bookingInput.parse({ ...details, ...answers }) as any,
      randomUUID,
    );
    shop.save(shop.owner, ...intents);
    return shop.rows.find(Job, jobId);
  }

  test('makes the customer, address and appliance with the job', () => {
    const shop = new ShopInMemory();
    const job = book(shop, {
      customer: {
        kind: 'new',
        name: 'Pat Lee',
        phone: '614 555 0100',
        email: '',
      },
      address: { kind: 'new', line: '5 Elm St', lat: 40, lng: -83 },
      appliance: {
        kind: 'new',
        type: 'Dryer',
        brand: 'LG',
        model: '',
        serial: '',
      },
    });
    expect(job).toMatchObject({
      status: 'Requested',
      source: 'office',
      date: '2027-01-12',
      problem: 'No heat',
    });
    expect(shop.rows.find(Customer, job.customerId).phones).toEqual([
      '+16145550100',
    ]);
    expect(shop.rows.find(Appliance, job.applianceId)).toMatchObject({
      type: 'Dryer',
      serial: null,
      addressId: job.addressId,
    });
  });

  test('brings an archived customer back, and adds nothing that is known', () => {
    const shop = new ShopInMemory();
    const { customerId, addressId } = shop.book().ids;
    shop.save(
      shop.owner,
      editCustomer.with({ id: customerId, archived: true }),
    );
    const job = book(shop, {
      customer: { kind: 'known', id: customerId },
      address: { kind: 'known', id: addressId },
      appliance: { kind: 'none' },
    });
    expect(job).toMatchObject({ customerId, addressId, applianceId: null });
    expect(shop.rows.all(Customer)).toMatchObject([{ archived: false }]);
  });

  test('proposes the tray until someone has capacity', () => {
    const shop = new ShopInMemory();
    const search = { now: '2027-01-16T16:00:00.000Z', point: null };
    expect(proposedAppointment(shop.rows, search)).toEqual({
      techId: null,
      date: '2027-01-18',
      window: 'AM',
    });
    const tech = shop.hire('tech');
    expect(proposedAppointment(shop.rows, search)).toEqual({
      techId: tech.id,
      date: '2027-01-18',
      window: 'AM',
    });
  });
});

describe('a recall', () => {
  test('is suggested through the last day of the guarantee on the latest finished work', () => {
    const shop = new ShopInMemory();
    const { ids } = shop.book({ date: '2026-11-02', status: 'Completed' });
    const latest = shop.book({
      ...ids,
      date: '2026-12-01',
      status: 'Completed',
    });
    shop.book({ ...ids, date: '2027-01-04', status: 'Canceled' });
    const lastDay = addDays('2026-12-01', 90);

    expect(guaranteeOn(shop.rows, ids.applianceId, lastDay)).toMatchObject({
      job: { id: latest.id },
      lastDay,
    });
    expect(
      guaranteeOn(shop.rows, ids.applianceId, addDays(lastDay, 1)),
    ).toBeUndefined();
    expect(
      guaranteeOn(shop.rows, shop.book().ids.applianceId, shop.today),
    ).toBeUndefined();
    shop.save(
      shop.owner,
      editShop.with({ id: shopOf(shop.rows).id, guaranteeDays: 0 }),
    );
    expect(
      guaranteeOn(shop.rows, ids.applianceId, '2026-12-01'),
    ).toBeUndefined();
  });

  test('counts from the day of the work when that was ahead of the appointment', () => {
    const shop = new ShopInMemory();
    const { id, ids } = shop.book({ date: '2027-01-15' });
    shop.save(shop.owner, editJob.with({ id, status: 'Completed' }));
    expect(guaranteeOn(shop.rows, ids.applianceId, shop.today).doneOn).toBe(
      '2027-01-11',
    );
  });
});

describe('requests from the booking page', () => {
  const offered = (shop: ShopInMemory) =>
    requestableWindows(shop.rows, shop.now).map(windowValue);

  function request(shop: ShopInMemory, when: string, jobId = randomUUID()) {
    const typed = {
      name: 'Pat Lee',
      phone: '6145550142',
      email: '',
      address: '5 Elm St',
      lat: null,
      lng: null,
      type: 'Dryer',
      brand: '',
      problem: 'No heat',
      when,
    };
    return shop.change(theShop, change =>
      requestVisit(change, jobId, visitRequest.parse(typed)),
    );
  }

  test('a shop with no capacity yet offers its open windows that are not about to end', () => {
    const shop = new ShopInMemory({
      hours: [...usualHours.slice(0, 6), { from: '08:00', to: '12:00' }],
    });
    const windows = offered(shop);
    expect(windows[0]).toBe('2027-01-11/PM');
    expect(windows.filter(value => /01-1[67]/.test(value))).toEqual([
      '2027-01-16/AM',
    ]);
    expect(windows.at(-1)).toBe('2027-01-30/AM');
  });

  test('requests use up room, days off have none, and a cancellation frees it', () => {
    const shop = new ShopInMemory();
    const tech = shop.hire('tech', { capacityAM: 1 });
    shop.save(
      shop.owner,
      addDayOff.with({ id: randomUUID(), userId: tech.id, date: '2027-01-13' }),
    );
    const job = request(shop, '2027-01-12/AM');
    expect(offered(shop).slice(0, 3)).toEqual([
      '2027-01-11/PM',
      '2027-01-12/PM',
      '2027-01-14/AM',
    ]);
    expect(() => request(shop, '2027-01-12/AM')).toThrow('no longer free');
    expect(request(shop, '2027-01-12/AM', job.id as any)).toEqual(job);

    shop.save(
      shop.owner,
      editJob.with({
        id: job.id,
        status: 'Canceled',
        cancelReason: 'Fixed itself',
      }),
    );
    expect(offered(shop)).toContain('2027-01-12/AM');
  });

  test.each([
    '2027-01-08/AM',
    '2027-01-11/AM',
    '2027-01-17/AM',
    '2027-03-01/AM',
    '2027-02-31/PM',
  ])('%s cannot be requested', when => {
    expect(() => request(new ShopInMemory(), when)).toThrow('no longer free');
  });

  test('the office is alerted, urgently for today', () => {
    const shop = new ShopInMemory();
    const [today, tomorrow] = [
      request(shop, '2027-01-11/PM'),
      request(shop, '2027-01-12/PM'),
    ];
    expect(shop.rows.all(Alert)).toMatchObject([
      {
        permission: 'dispatch',
        recordId: today.id,
        urgent: true,
        title: 'Online booking from Pat Lee',
      },
      { recordId: tomorrow.id, urgent: false },
    ]);
  });
});
