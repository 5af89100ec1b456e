import { randomUUID } from 'node:crypto';
import {
  addAddress,
  Address,
  Appliance,
  Customer,
  CustomerDirectory,
  deleteCustomer,
  detailsInSearch,
  editAddress,
  editAppliance,
  editCustomer,
  findLookalikes,
  isSameAddress,
  searchHits,
} from '@pilotlight/domain';
import fc from 'fast-check';
import { newHousehold } from '../../../test/support/shop';
import { ShopInMemory } from '../../../test/support/shopInMemory';

const people = [
  {
    name: 'Marisol Peña',
    phone: '(614) 555-0142',
    line: '418 Alder St, Columbus, OH 43215',
  },
  {
    name: 'Łukasz O’Brien-Nguyễn',
    phone: '+44 20 7946 0958',
    line: '9 North Pena Road',
  },
  { name: 'Ann Lee', phone: '555-0177', line: '77 Oak Ave Apt 2' },
  { name: 'Joanna Abbot', phone: '216 555 0111', line: '5 Ann Arbor Ct' },
  { name: '王小明', phone: '216 555 0122', line: '77 Oak Ave Apt 3' },
];

function shopWithPeople() {
  const shop = new ShopInMemory();
  const households = people.map(person => newHousehold(person));
  households.forEach(({ intents, ids }, index) =>
    shop.save(
      shop.owner,
      ...intents,
      editAppliance.with({ id: ids.applianceId, serial: `ZX-${index}98 76` }),
    ),
  );
  return {
    shop,
    ids: households.map(household => household.ids),
    directory: new CustomerDirectory().follow(shop.rows),
  };
}

const names = customers => customers.map(customer => customer.name);

describe('searching', () => {
  const { shop, directory, ids } = shopWithPeople();

  test.each([
    ['PENA mari', 0],
    ['peña, marisol', 0],
    ['lukasz nguyen', 1],
    ["o'brien", 1],
    ['obrien', 1],
    ['小明', 4],
    ['0142', 0],
    ['(614) 555-01', 0],
    ['+1 614.555.0142', 0],
    ['45550', 0],
    ['020 7946 0958', 1],
    ['5550177', 2],
    ['418 alder street', 0],
    ['n pena rd', 1],
    ['lee oak', 2],
    ['marisol 0142', 0],
    ['zx39876', 3],
    ['ZX-398 76', 3],
  ])('“%s” finds one customer', (query, index) => {
    expect(names(directory.search(query))).toEqual([people[index].name]);
  });

  test('a name outranks a street, and no query lists everyone by name', () => {
    expect(names(directory.search('pena'))).toEqual([
      people[0].name,
      people[1].name,
    ]);
    expect(names(directory.search(' '))).toEqual(
      [2, 3, 1, 0, 4].map(index => people[index].name),
    );
    expect(directory.search('marisol oak')).toEqual([]);
  });

  test('tells which appliance or address was meant', () => {
    const marisol = shop.rows.find(Customer, ids[0].customerId);
    expect(searchHits(shop.rows, marisol, 'zx-098')).toMatchObject({
      appliance: { id: ids[0].applianceId },
      address: { id: ids[0].addressId },
    });
    expect(searchHits(shop.rows, marisol, 'pena alder')).toEqual({
      address: shop.rows.find(Address, ids[0].addressId),
    });
    expect(searchHits(shop.rows, marisol, 'marisol')).toEqual({});
  });

  test.each([
    ['mary-jo smith', { name: 'Mary-Jo Smith' }],
    ['Ronald McDonald', { name: 'Ronald McDonald' }],
    ['614 555 0100', { phone: '614 555 0100' }],
    ['12 Elm St', { line: '12 Elm St' }],
    ['C8123', {}],
  ])('“%s” starts a new customer', (query, details) => {
    expect(detailsInSearch(query)).toEqual({
      name: '',
      phone: '',
      line: '',
      ...details,
    });
  });
});

test('a search that stops early gives the start of the whole one, and misleads no later one', () => {
  const { directory } = shopWithPeople();
  for (const most of [1, 2, 3]) {
    for (const query of ['', 'a', 'an', 'm', 's', 'st', '1', '16', 'o']) {
      const whole = names(shopWithPeople().directory.search(query));
      expect(names(directory.search(query, most))).toEqual(
        whole.slice(0, most),
      );
      expect(names(directory.search(query))).toEqual(whole);
    }
  }
});

describe('following changes', () => {
  test('gives what a new directory would, after any edits', () => {
    const words = fc.constantFrom('Abe', 'Zoe', 'Oak', 'Peña');
    const edits = fc.array(
      fc.tuple(fc.nat(4), fc.nat(people.length - 1), words, fc.boolean()),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(edits, steps => {
        const { shop, ids, directory } = shopWithPeople();
        for (const [kind, who, word, looks] of steps) {
          const { customerId, addressId, applianceId } = ids[who];
          if (looks) directory.follow(shop.rows).search('a');
          if (!shop.rows.find(Customer, customerId)) continue;
          const intents = [
            editCustomer.with({ id: customerId, name: word }),
            editAddress.with({ id: addressId, line: word }),
            addAddress.with({ id: randomUUID(), customerId, line: word }),
            editAppliance.with({ id: applianceId, serial: word }),
            deleteCustomer.with({ id: customerId }),
          ];
          shop.save(shop.owner, intents[kind]);
        }
        const fresh = () => new CustomerDirectory().follow(shop.rows);
        directory.follow(shop.rows);
        for (const query of [
          '',
          'ab',
          'abe',
          'o',
          'o z',
          'zoe',
          'oak',
          'pena',
          'zx',
        ])
          expect(directory.search(query)).toEqual(fresh().search(query));
      }),
      { seed: 4, numRuns: 60 },
    );
  });

  test('reads again only the household that changed', () => {
    const { shop, ids, directory } = shopWithPeople();
    expect([directory.prepare(3), directory.prepare(9)]).toEqual([false, true]);
    shop.save(
      shop.owner,
      editAppliance.with({ id: ids[2].applianceId, serial: 'NEW123' }),
    );

    const read = new Set();
    const rows = Object.create(shop.rows);
    rows.where = (entity, field, id) =>
      read.add(id) && shop.rows.where(entity, field, id);
    expect(names(directory.follow(rows).search('new123'))).toEqual(['Ann Lee']);
    expect([...read]).toEqual([
      shop.rows.find(Appliance, ids[2].applianceId).customerId,
    ]);
  });

  test('lists everyone from their names alone, and searches once it has the rest', () => {
    const { shop } = shopWithPeople();
    const read = new Set();
    const rows = Object.create(shop.rows);
    rows.all = entity => read.add(entity) && shop.rows.all(entity);
    const directory = new CustomerDirectory().followNames(rows);
    expect(directory.search('')).toHaveLength(people.length);
    expect([...read]).toEqual([Customer]);
    expect(names(directory.follow(rows).search('alder'))).toEqual([
      'Marisol Peña',
    ]);
  });

  test.each(['a', 'ann', 'pena m', '5', '77 o', '王', 'l o'])(
    'a search for “%s” that stops early has the best matches',
    query => {
      const { directory } = shopWithPeople();
      const best = directory.search(query, 1);
      expect(best).toEqual([directory.search(query)[0]]);
    },
  );

  test('has a new edition only after a change', () => {
    const { shop, ids, directory } = shopWithPeople();
    const { edition } = directory;
    expect(directory.follow(shop.rows).edition).toBe(edition);
    shop.save(shop.owner, deleteCustomer.with({ id: ids[4].customerId }));
    expect(directory.follow(shop.rows).edition).toBeGreaterThan(edition);
  });

  test('leaves out the erased', () => {
    const { shop, ids, directory } = shopWithPeople();
    shop.change(shop.owner, change =>
      change.patch(Customer, ids[0].customerId, { erased: true }),
    );
    expect(directory.follow(shop.rows).search('')).toHaveLength(
      people.length - 1,
    );
  });
});

describe('likely duplicates', () => {
  const { shop, directory } = shopWithPeople();
  const lookalikes = details =>
    findLookalikes(shop.rows, directory, {
      name: '',
      phones: [],
      lines: [],
      ...details,
    }).map(({ customer, shares }) => [customer.name, ...shares]);

  test('share a number, a door or a whole name, and a number counts most', () => {
    expect(
      lookalikes({
        name: 'lee, ann',
        phones: ['614-555-0142'],
        lines: ['77 Oak Avenue #2'],
      }),
    ).toEqual([
      ['Marisol Peña', 'phone number'],
      ['Ann Lee', 'address', 'name'],
    ]);
    expect(
      lookalikes({ name: 'Ann', phones: ['614555'], lines: ['77 Oak Ave'] }),
    ).toEqual([]);
  });

  test.each([
    ['418 Alder St, Columbus, OH 43215', '418 alder street', true],
    ['418 Alder St, Columbus, OH 43215-1234', '418 Alder St.', true],
    ['77 Oak Ave Apt 2', '77 Oak Avenue, Unit 2, Dayton', true],
    ['77 Oak Ave', '77 Oak Ave Apt 2', false],
    ['77 Oak Ave', '77 Oak Ave, B', false],
    ['418 Alder St', '4180 Alder St', false],
    ['418 Alder St, Columbus', '418 Alder St, Dayton', false],
    ['?', '!', false],
  ])('“%s” and “%s” are one door: %s', (one, other, same) => {
    expect([isSameAddress(one, other), isSameAddress(other, one)]).toEqual([
      same,
      same,
    ]);
  });
});
