import { randomUUID } from 'node:crypto';
import {
  Address,
  Alert,
  answerByText,
  conversationWith,
  Customer,
  deleteCustomer,
  editConversation,
  editLead,
  editShop,
  isLeadOverdue,
  Job,
  Lead,
  noteConnected,
  settleDuplicate,
  shopOf,
  takePhoneEvent,
  TextMessage,
  unreadIn,
} from '..';
import { theShop } from '../access';
import { ShopInMemory } from '../../../test/support/shopInMemory';

const from = '+16145550177';
const mondayMorning = '2027-01-11T16:00:00.000Z';
const mondayAt21 = '2027-01-12T03:00:00.000Z';

function shopWithLine(now = mondayMorning) {
  const shop = new ShopInMemory();
  shop.now = now;
  shop.change(theShop, change => noteConnected(change, 'phoneLine'));
  const report = event =>
    shop.change(theShop, change => {
      const customerIds = change
        .all(Customer)
        .flatMap(({ id, phones }) => (phones.includes(from) ? id : []));
      takePhoneEvent(
        change,
        { id: randomUUID(), from, ...event },
        { customerIds, optedOutBy: null },
      );
    });
  return Object.assign(shop, {
    missCall: (details = {}) => report({ type: 'call.missed', ...details }),
    text: (body, details = {}) =>
      report({ type: 'text.received', body, ...details }),
    sent: () =>
      shop.rows
        .all(TextMessage)
        .flatMap(({ status, body }) => (status === 'queued' ? body : [])),
    lead: () => shop.rows.all(Lead)[0],
    conversation: () => conversationWith(shop.rows, from),
  });
}

test('in hours, problem and address put a Requested job in the tray', () => {
  const shop = shopWithLine();
  shop.missCall();
  shop.text("washer won't stop");
  expect(shop.rows.all(Job)).toEqual([]);
  shop.text('418 Broadway');

  expect(shop.sent()).toEqual([
    expect.stringMatching(/problem.*address/),
    expect.stringMatching(/address/),
    expect.stringMatching(/have your request/),
  ]);
  expect(shop.rows.all(Job)).toMatchObject([
    {
      id: shop.lead().jobId,
      status: 'Requested',
      techId: null,
      source: 'missedCall',
      problem: "washer won't stop",
      date: '2027-01-11',
      window: 'AM',
    },
  ]);
  expect(shop.lead().messages.map(message => message.from)).toEqual([
    'shop',
    'caller',
    'shop',
    'caller',
    'shop',
  ]);
  expect(shop.rows.all(Alert)).toMatchObject([{ topic: 'job', urgent: false }]);
});

test('after hours the lead stays open, and is overdue a day later', () => {
  const shop = shopWithLine(mondayAt21);
  shop.save(
    shop.owner,
    editShop.with({
      id: shopOf(shop.rows).id,
      afterHoursMessage: 'Closed until 8.',
    }),
  );
  shop.missCall();
  shop.text('No heat, 12 Oak St');

  expect(shop.sent()[0]).toContain('Closed until 8.');
  expect(shop.lead()).toMatchObject({
    status: 'Open',
    afterHours: true,
    problem: 'No heat',
    address: '12 Oak St',
  });
  expect(shop.rows.all(Alert)).toMatchObject([
    { urgent: true, body: expect.stringContaining('9:00 PM') },
  ]);
  expect(isLeadOverdue(shop.lead(), '2027-01-13T02:59:00.000Z')).toBe(false);
  expect(isLeadOverdue(shop.lead(), '2027-01-13T03:01:00.000Z')).toBe(true);
});

test.each([
  ['07:59 in Chicago', '2027-01-11T13:59:00.000Z', true],
  ['16:59, late evening in UTC', '2027-01-11T22:59:00.000Z', false],
  ['17:00', '2027-01-11T23:00:00.000Z', true],
  ['noon on Sunday', '2027-01-10T18:00:00.000Z', true],
  ['08:00 on the first day of summer time', '2027-03-15T13:00:00.000Z', false],
])('a call at %s goes by the shop’s clock', (_time, at, afterHours) => {
  const shop = shopWithLine();
  shop.missCall({ at });
  expect(shop.lead().afterHours).toBe(afterHours);
});

test('redials and repeated webhooks make one lead, one text and one alert', () => {
  const shop = shopWithLine(mondayAt21);
  shop.missCall({ id: 'call 1' });
  shop.missCall({ id: 'call 2' });
  shop.save(
    shop.owner,
    editLead.with({ id: shop.lead().id, status: 'Dismissed' }),
  );
  shop.missCall({ id: 'call 1' });
  expect(
    [shop.rows.all(Lead), shop.sent(), shop.rows.all(Alert)].map(
      list => list.length,
    ),
  ).toEqual([1, 1, 1]);
});

test('with the text-back off there is a lead but no text, and with the line off neither', () => {
  const shop = shopWithLine();
  const { id } = shopOf(shop.rows);
  shop.save(shop.owner, editShop.with({ id, addOns: ['missedCallTextBack'] }));
  shop.missCall();
  expect(shop.lead()).toBeUndefined();
  shop.save(shop.owner, editShop.with({ id, addOns: ['phoneLine'] }));
  shop.missCall();
  expect([shop.lead().status, shop.sent()]).toEqual(['Open', []]);
});

test('a machine that answers every text is not answered for ever', () => {
  const shop = shopWithLine();
  shop.missCall();
  for (let round = 0; round < 50; round++)
    shop.text('I am driving and will see this later');
  expect(shop.sent()).toHaveLength(2);
});

test('once a person answers, the questions stop and replies count as unread', () => {
  const shop = shopWithLine();
  shop.missCall();
  shop.save(
    shop.owner,
    answerByText.with({ id: randomUUID(), to: from, body: 'Dana here' }),
  );
  shop.text('No heat, 12 Oak St');
  shop.text('Are you there?');
  expect(shop.sent()).toHaveLength(2);

  shop.save(
    shop.owner,
    editConversation.with({ id: shop.conversation().id, repliesRead: 1 }),
  );
  expect(unreadIn(shop.conversation())).toBe(1);
});

test('a known caller’s job goes to their own record and address', () => {
  const shop = shopWithLine();
  const { ids } = shop.book({}, { phone: from });
  shop.missCall();
  shop.text('Dryer is squealing, 418 Alder Street');
  expect(shop.rows.find(Job, shop.lead().jobId)).toMatchObject({
    customerId: ids.customerId,
    addressId: ids.addressId,
  });
  expect(shop.sent().join()).not.toMatch(/Marisol|Alder/);
});

describe('accepting', () => {
  test('needs no answers, and makes one job however many people do it', () => {
    const shop = shopWithLine(mondayAt21);
    const tech = shop.hire('tech');
    shop.missCall();
    const accept = (values = {}) =>
      shop.save(
        shop.owner,
        editLead.with({ id: shop.lead().id, status: 'Converted', ...values }),
      );
    accept();
    accept();
    expect(shop.rows.all(Job)).toMatchObject([
      { date: '2027-01-12', window: 'AM' },
    ]);
    expect(shop.rows.all(Address)).toMatchObject([
      { line: 'Address to be confirmed' },
    ]);

    accept({ techId: tech.id, date: '2027-01-13', window: 'PM' });
    expect(() =>
      accept({ techId: tech.id, date: '2027-01-14', window: 'PM' }),
    ).toThrow('already booked');
    shop.save(
      shop.owner,
      editLead.with({ id: shop.lead().id, status: 'Dismissed' }),
    );
    expect(shop.rows.all(Job)).toMatchObject([
      { date: '2027-01-13', status: 'Scheduled' },
    ]);
    expect(shop.lead().status).toBe('Converted');
  });

  test('a technician who answers leads can fill the tray, but cannot take the job', () => {
    const shop = shopWithLine();
    const tech = shop.hire('tech', { permissions: ['answerLeads'] });
    shop.missCall();
    const accept = (who, values = {}) =>
      shop.save(
        who,
        editLead.with({ id: shop.lead().id, status: 'Converted', ...values }),
      );
    expect(() => accept(shop.hire('tech'))).toThrow('permission');
    expect(() => accept(tech, { techId: tech.id })).toThrow('permission');
    accept(tech);
    expect(shop.rows.all(Job)).toMatchObject([{ techId: null }]);
  });

  test('the lead and its texts follow a merge, and go when the customer is deleted', () => {
    const shop = shopWithLine();
    const existingId = shop.book().ids.customerId;
    shop.missCall();
    shop.text('No heat, 12 Oak St');
    shop.save(
      shop.owner,
      settleDuplicate.with({
        id: randomUUID(),
        duplicateId: shop.lead().customerId,
        existingId,
        same: true,
      }),
    );
    expect(
      [shop.lead(), shop.conversation(), ...shop.rows.all(Alert)].map(
        row => row.customerId,
      ),
    ).toEqual([existingId, existingId, existingId]);
    shop.save(shop.owner, deleteCustomer.with({ id: existingId }));
    expect(
      [Lead, TextMessage, Alert].flatMap(entity => shop.rows.all(entity)),
    ).toEqual([]);
  });
});

describe('opting out', () => {
  test('“washer won’t stop” is a problem, and “ Stop. ” an opt-out that staff cannot undo', () => {
    const shop = shopWithLine();
    shop.missCall();
    shop.text("washer won't stop");
    expect(shop.conversation().optedOutBy).toBeNull();
    shop.text(' Stop. ');
    shop.missCall({ at: mondayAt21 });

    expect(shop.lead().problem).toBe("washer won't stop");
    expect(shop.sent()).toHaveLength(2);
    expect(() =>
      shop.save(
        shop.owner,
        answerByText.with({ id: randomUUID(), to: from, body: 'Hi' }),
      ),
    ).toThrow('opted out');
    expect(() =>
      shop.save(
        shop.owner,
        editConversation.with({ id: shop.conversation().id, optedOut: false }),
      ),
    ).toThrow('START');
  });

  test('START resumes texts unless it was sent before the STOP, and HELP gives the shop’s contact', () => {
    const shop = shopWithLine();
    shop.save(
      shop.owner,
      editShop.with({ id: shopOf(shop.rows).id, phone: '6145550100' }),
    );
    shop.text('STOP');
    shop.text('START', { at: '2027-01-11T15:00:00.000Z' });
    expect(shop.conversation().optedOutBy).toBe('customer');
    shop.text('start');
    shop.text('Help');
    expect(shop.sent()).toEqual([expect.stringContaining('(614) 555-0100')]);
  });
});
