import fc from 'fast-check';
import { read } from '../../../test/support/importing';
import { theShop } from '../access';
import { addAddress, addCustomer } from '../customers';
import { customerImporter } from '.';

const customers = (...lines: string[]) =>
  read(
    customerImporter,
    lines.map(line => line.split('|')),
  );

function customerWith(cells: Record<string, string>) {
  const {
    drafts: [draft],
    problems,
  } = read(customerImporter, [
    ['Name', ...Object.keys(cells)],
    ['Pat Lee', ...Object.values(cells)],
  ]);
  return {
    ...draft,
    problems,
    lines: draft.places.all.map(({ line }) => line),
  };
}

describe('columns', () => {
  it.each([
    [' CUSTOMER_NAME ', 'name'],
    ['firstName', 'firstName'],
    ['Cell #', 'phone'],
    ['Phone (home)', 'phone'],
    ['Business Phone 2', 'phone'],
    ['E-mail Address', 'email'],
    ['Zip/Postal code', 'zip'],
    ['Apt/Suite', 'unit'],
    ['Home Street', 'street'],
    ['Lng', 'longitude'],
    ['Fax Phone #s', null],
    ['Phone 1 - Label', null],
    ['Is Company?', null],
    ['Address_1 Billing?', null],
  ])('takes “%s” for %s', (heading, role) => {
    expect(customers(heading).columns[0].role).toBe(role);
  });

  it('passes over titles, repeated headings and totals, but not a customer called Total', () => {
    const { drafts, passedOver, problems } = customers(
      'Customers|',
      'Name|Phone',
      'Total Comfort|6145550142',
      'Name|Phone',
      '王伟|',
      'Total|2',
      'Page 1 of 1|',
    );
    expect(drafts.map(({ name }) => name)).toEqual(['Total Comfort', '王伟']);
    expect([passedOver, problems]).toEqual([[1, 4, 6, 7], []]);
  });

  it('does not take a first customer for the headings', () => {
    expect(customers('Pat Lee|Mobile|6145550142')).toMatchObject({
      headings: false,
      obstacle: expect.stringContaining('names'),
    });
  });
});

describe('a customer’s row', () => {
  const [first, second] = ['+16145550142', '+16145550177'];

  it.each([
    ['6145550142.0', [first]],
    ['6.145550142E+09', [first]],
    ['6,145,550,142', [first]],
    ["'+16145550142", [first]],
    ['1 (614) 555–0142', [first]],
    ['614/555-0142 / 614 555 0177', [first, second]],
    ['6145550142 6145550177', [first, second]],
    ['H: 614-555-0142 Fax: 614-555-0100 Mobile: 614-555-0177', [first, second]],
    ['Fax 614-555-0100 / cell 614-555-0142', [first]],
    ['614-555-0100 (fax) 614-555-0142', [first]],
    ['614-555-0142 fax 614-555-0100', [first]],
    ['614-555-0142 x12', ['614-555-0142 x12']],
    ['555-0142', ['555-0142']],
    ['+44 20 7946 0958', ['+442079460958']],
    ['n/a', []],
    ['000-000-0000', []],
  ])('reads the phone cell %s', (Phone, phones) => {
    expect(customerWith({ Phone })).toMatchObject({
      phones,
      notes: '',
      problems: [],
    });
  });

  it.each([
    ['Phone/Fax 614-555-0142', 'Phone/Fax 614-555-0142'],
    ['614-555-0142, after 5', 'after 5'],
  ])('keeps both the number and the words of %s', (Phone, words) => {
    expect(customerWith({ Phone })).toMatchObject({
      phones: [first],
      notes: `Phone: ${words}`,
    });
  });

  it.each([
    ['Phone', '6.14556E+09'],
    ['Phone', '64-555-0142'],
    ['Phone', '61455501423'],
    ['Phone', 'ask his son'],
    ['Email', 'pat@example'],
    ['Email', 'pat lee@example.com'],
  ])('keeps the customer, and notes the bad %s %s', (heading, cell) => {
    expect(customerWith({ [heading]: cell })).toMatchObject({
      phones: [],
      email: null,
      notes: `${heading}: ${cell}`,
      problems: [{ row: 2, outcome: 'partly' }],
    });
  });

  it.each(['Phone', 'Email', 'Address'])(
    'does not pick through a page of text under %s',
    heading => {
      expect(
        customerWith({ [heading]: '5 Elm St;'.repeat(500) }),
      ).toMatchObject({
        lines: [],
        problems: [{ reason: expect.stringContaining('too long') }],
      });
    },
  );

  it('keeps in the notes what has no field', () => {
    expect(
      customerWith({
        Company: 'Lee Rentals',
        Phone: '614-555-0142 (wife)',
        Email: 'Pat <Pat@example.com>; office@example.com',
      }),
    ).toMatchObject({
      phones: [first],
      email: 'pat@example.com',
      notes:
        'Company: Lee Rentals\nPhone: 614-555-0142 (wife)\nEmail: office@example.com',
    });
  });

  it.each([
    ['7601', '07601'],
    ['7601.0', '07601'],
    ['="07601"', '07601'],
    ['76011234', '07601-1234'],
    ['501', '00501'],
    ['K1A 0B1', 'K1A 0B1'],
  ])('reads the ZIP %s', (ZIP, zip) => {
    expect(customerWith({ Address: '9 Canal Pl', ZIP }).lines).toEqual([
      `9 Canal Pl, ${zip}`,
    ]);
  });

  it.each([
    [
      { 'Address 2': 'Apt 4', 'Address 1': '5 Elm St', City: 'Dublin' },
      ['5 Elm St, Apt 4, Dublin'],
    ],
    [
      { 'Address 1': '5 Elm St, Dublin', 'Address 2': '9 Oak Rd, Troy' },
      ['5 Elm St, Dublin', '9 Oak Rd, Troy'],
    ],
    [
      {
        Address: '5 Elm St',
        City: 'Dublin',
        'Address 2': '9 Oak Rd',
        'City 2': 'Troy',
      },
      ['5 Elm St, Dublin', '9 Oak Rd, Troy'],
    ],
    [
      { Addresses: '5 Elm St, Dublin; 9 Oak Rd, Troy' },
      ['5 Elm St, Dublin', '9 Oak Rd, Troy'],
    ],
    [
      { 'Service address': '5 Elm St', Apt: '4', City: 'Dublin' },
      ['5 Elm St, #4, Dublin'],
    ],
    [
      {
        'Bill to': 'Pat Lee\n5 Elm Street',
        'Ship to': '5 Elm St\nDublin OH 43017',
      },
      ['5 Elm St, Dublin, OH 43017'],
    ],
    [{ Address: '', State: 'OH', Country: 'USA' }, []],
  ])('reads the addresses in %j', (cells, lines) => {
    expect(customerWith(cells).lines).toEqual(lines);
  });

  it('takes coordinates, and keeps an address whose coordinates are wrong', () => {
    const at = (Latitude, Longitude) =>
      customerWith({ Address: '5 Elm St', Latitude, Longitude });
    expect(at('39,9612', "'-82.9988").places.all).toMatchObject([
      { lat: 39.9612, lng: -82.9988 },
    ]);
    expect(at('-122.4', '37.7')).toMatchObject({
      places: { all: [{ lat: null }] },
      problems: [{ outcome: 'partly' }],
    });
  });

  it('makes nobody tax exempt for someone who may not change prices', () => {
    const { drafts, problems } = read(
      customerImporter,
      [
        ['Name', 'Tax exempt'],
        ['St. Anne', 'Yes'],
      ],
      { ...theShop, role: 'office', permissions: ['dispatch'] },
    );
    expect([drafts, problems]).toMatchObject([
      [{ taxExempt: false }],
      [{ outcome: 'partly' }],
    ]);
  });

  it('never gives the rules what they would refuse, since that would stop the whole import', () => {
    const id = '6f1f6a52-3c0e-4b6b-9d0a-7c1b5e2d8a44';
    const scrap = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        '614',
        '555-0142',
        '+44',
        ' ext. 1',
        '\0',
        '\ud800',
        '\n',
        ':::',
        ';',
        'a@b.co',
        '5 Elm St',
        'x'.repeat(300),
      ),
    );
    const cell = fc
      .array(scrap, { maxLength: 5 })
      .map(scraps => scraps.join(''));
    const headings = [
      'Name',
      'Phone',
      'Email',
      'Address',
      'ZIP',
      'GPS',
      'Notes',
    ];
    fc.assert(
      fc.property(fc.tuple(...headings.map(() => cell)), cells => {
        for (const draft of read(customerImporter, [headings, cells]).drafts) {
          expect(
            addCustomer.input.safeParse({ ...draft, id }).error,
          ).toBeUndefined();
          for (const place of draft.places.all)
            expect(
              addAddress.input.safeParse({ ...place, id, customerId: id })
                .error,
            ).toBeUndefined();
        }
      }),
      { seed: 7, numRuns: 400 },
    );
  });
});

describe('rows that share a name', () => {
  it('are one customer when they share a phone, an email, a door or a number', () => {
    const { drafts } = customers(
      'Name|Phone|Email|Address|Account #',
      'Pat Lee|6145550142||5 Elm St|7',
      'PAT LEE|(614) 555-0142|pat@example.com||',
      'Lee, Pat||pat@example.com|9 Oak Rd|',
      'Pat Lee|6145550177||9 Oak Road|',
      'Pat Lee|||1 Ash Ct|7',
    );
    expect(drafts).toMatchObject([
      {
        name: 'Pat Lee',
        phones: { length: 2 },
        email: 'pat@example.com',
        places: { all: { length: 3 } },
      },
    ]);
  });

  it('stay apart otherwise, as do two names at one phone', () => {
    const { created } = customers(
      'Name|Phone|Address|City',
      'Pat Lee|6145550142||Dublin',
      'Pat Lee|6145550177||Dublin',
      'Pat Lee||5 Elm St Apt 1|Dublin',
      'Pat Lee||5 Elm St Apt 2|Dublin',
      'Pat Lee|||',
      'Sam Lee|6145550142||Dublin',
    );
    expect(created).toBe(6);
  });
});
