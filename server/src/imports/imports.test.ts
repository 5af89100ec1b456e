import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  Address,
  Customer,
  editCustomer,
  importLimits,
  Part,
  PartCost,
  settleDuplicate,
} from '@pilotlight/domain';
import { succeeded } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { newHousehold, signUpShop } from '../../../test/support/shop';
import { workbook } from '../../../test/support/workbook';
import { csvLines, csvStart } from '../http/csv';

const server = serverForThisFile();

const sample = (name: string) =>
  readFileSync(`test/fixtures/imports/${name}.csv`, 'utf8');

async function openShop() {
  const { owner } = await signUpShop(server);
  const send = (file, query = '', kind = 'customers') =>
    owner.post(`/imports/${kind}?${query}`, file);
  return {
    owner,
    send,
    take: async (...request: Parameters<typeof send>) =>
      succeeded(await send(...request)),
    /** Each customer as one line. */
    async directory() {
      const rows = await owner.rows();
      return rows
        .all(Customer)
        .map(({ id, name, phones, email }) =>
          [
            name,
            ...phones,
            email,
            ...rows
              .where(Address, 'customerId', id)
              .map(({ line }) => line)
              .sort(),
          ]
            .filter(Boolean)
            .join(' | '),
        )
        .sort();
    },
  };
}

const crowd = (count: number) =>
  `Name,Phone,Address,Notes\n${Array.from({ length: count }, (_, n) => `Zoë ${n},${6142000000 + n},"${n + 1} Elm St\nDublin OH 43017",${'x'.repeat(200)}`).join('\n')}`;

it.each([
  ['google-contacts', 'OH', 'NJ'],
  ['housecall-pro', 'OH', 'NJ'],
  ['jobber', 'Ohio', 'New Jersey'],
  ['quickbooks-online', 'OH', 'NJ'],
])(
  'previews and imports the %s layout, and only once',
  async (name, oh, nj) => {
    const { take, directory } = await openShop();
    const clean = { created: 4, skipped: 0, problems: [] };
    expect(await take(sample(name), 'dryRun=true')).toMatchObject(clean);
    expect(await directory()).toEqual([]);
    expect(await take(sample(name))).toMatchObject(clean);
    for (const again of [name, 'jobber'])
      expect(await take(sample(again))).toMatchObject({
        created: 0,
        skipped: 4,
      });
    expect(await directory()).toEqual([
      `Dennis O'Rourke | +16145550177 | +16145550178 | 77 Quarry Rd, Apt 4B, Dublin, ${oh} 43017`,
      `Harbor Rentals, LLC | +12015550119 | office@example.org | 11 Canal Pl, Unit 2, Hackensack, ${nj} 07601 | 9 Canal Pl, Hackensack, ${nj} 07601`,
      `Marisol Peña | +16145550142 | marisol@example.com | 418 Alder St, Columbus, ${oh} 43215`,
      'Thảo Nguyễn | +16145550163 | thao@example.net',
    ]);
  },
);

it('reads a file the same however it was saved or typed', async () => {
  const { take } = await openShop();
  for (const file of [
    '\ufeffname,address\r\nZoë,"5 Elm St, Dublin, OH"\n',
    'Customers, all, by name\n\nNAME;ADDRESS\nZoë;5 Elm St, Dublin, OH\n;\n',
    'sep=|\rName|Address\r\rZoe\u0308|5 Elm St, Dublin, OH',
    'Address\tName\t\n5 Elm St, Dublin, OH\tZoë\t\n',
    'Name, Address\nZoë, "5 Elm St, Dublin, OH"\n',
  ]) {
    expect(await take(file, 'dryRun=1')).toMatchObject({
      problems: [],
      samples: [{ title: 'Zoë', details: ['5 Elm St, Dublin, OH'] }],
    });
  }
});

it('takes back what our own CSV writer guards from spreadsheets', async () => {
  const { take, directory } = await openShop();
  await take(
    csvStart +
      csvLines([
        ['Name', 'Phones'],
        ['=1+1', '+16145550142; +16145550177'],
      ]),
  );
  expect(await directory()).toEqual(['=1+1 | +16145550142 | +16145550177']);
});

it('finds the list in a workbook, with its numbers as they were meant', async () => {
  const { owner, take, directory } = await openShop();
  const file = workbook({
    Stock: [
      ['SKU', 'Description', 'Price', 'Cost', 'On hand'],
      [5304506469, 'Drain pump', 19.990000000000002, 7.125, 4],
      ['5304-506469', 'Again', 1, 1, 1],
    ],
    People: [
      [],
      ['Name', 'Phone', 'Street', 'ZIP'],
      ['Zoë', 2015550119, '9 Canal Pl', 7601],
      [null, 6145550142],
    ],
  });
  expect(await take(file)).toMatchObject({
    sheet: 'People',
    created: 1,
    skipped: 1,
    problems: [{ row: 4, reason: 'It has no name.' }],
  });
  expect(await directory()).toEqual(['Zoë | +12015550119 | 9 Canal Pl, 07601']);

  expect(await take(file, '', 'parts')).toMatchObject({
    created: 1,
    skipped: 1,
  });
  expect(await take(file, '', 'parts')).toMatchObject({
    created: 0,
    skipped: 2,
  });
  const rows = await owner.rows();
  expect([rows.all(Part), rows.all(PartCost)]).toMatchObject([
    [{ sku: '5304506469', name: 'Drain pump', onHand: 4, priceCents: 1999 }],
    [{ costCents: 713 }],
  ]);
});

it('asks which column has the names, and follows the answer', async () => {
  const { send, take, directory } = await openShop();
  const file = '6145550142,Zoë,Dryer\n';
  expect(await send(file)).toMatchObject({
    status: 400,
    text: expect.stringContaining('column of names'),
  });
  await take(file, 'columns=phone,name,');
  expect(await directory()).toEqual(['Zoë | +16145550142']);
});

it('adds each customer once, after an import that got part of the way and with two at once', async () => {
  const { take, directory } = await openShop();
  await take(crowd(250));
  const [one, other] = await Promise.all([take(crowd(900)), take(crowd(900))]);
  expect([one.created + other.created, one.created + one.skipped]).toEqual([
    650, 900,
  ]);
  const all = await directory();
  expect(all).toHaveLength(900);
  expect(
    all.filter(
      line =>
        !/^Zoë \d+ \| \+1\d{10} \| \d+ Elm St, Dublin, OH 43017$/.test(line),
    ),
  ).toEqual([]);
});

it('knows a customer who was typed in, renamed or merged, and adds their namesake', async () => {
  const { owner, take } = await openShop();
  const marisol = newHousehold();
  await owner.save(...marisol.intents);
  const file =
    'Name,Phone\nmarisol pena,614-555-0142\nMarisol Peña,614-555-0199\nAl,614-555-0101\nBo,614-555-0102';
  expect(await take(file)).toMatchObject({
    created: 3,
    problems: [{ row: 2, outcome: 'alreadyThere' }],
  });

  const rows = await owner.rows();
  const [al, bo] = ['Al', 'Bo'].map(
    name => rows.where(Customer, 'name', name)[0].id,
  );
  await owner.save(
    editCustomer.with({ id: al, name: 'Albert Finch', phones: [] }),
    settleDuplicate.with({
      id: randomUUID(),
      duplicateId: bo,
      existingId: marisol.ids.customerId,
      same: true,
    }),
  );
  expect(await take(file)).toMatchObject({ created: 0, skipped: 4 });
});

const withStrayCell = (column: string, row: number, content = '<v>1</v>') =>
  workbook({
    List: `<row r="1"><c r="A1" t="str"><v>Name</v></c></row><row r="2"><c r="A2" t="str"><v>Al</v></c></row>
      <row r="${row}"><c r="${column}${row}" t="n">${content}</c></row>`,
  });

it('reads a workbook whose distant cell is empty', async () => {
  const { take } = await openShop();
  expect(await take(withStrayCell('XFD', 900_000, ''))).toMatchObject({
    created: 1,
  });
});

it('takes a pasted line separator in a workbook for a new line', async () => {
  const { take } = await openShop();
  const file = workbook({
    List: [
      ['Name', 'Notes'],
      ['Al', 'Dog\u2028Gate 4'],
    ],
  });
  expect((await take(file)).samples[0].details).toEqual(['Dog\nGate 4']);
});

it('refuses what it cannot read or is past a limit, says what to do, and adds nothing', async () => {
  const { send, directory } = await openShop();
  const swollen = Buffer.from(workbook({ List: [['Name']] }));
  swollen.writeUInt32LE(
    importLimits.unpackedBytes + 1,
    swollen.lastIndexOf('PK\x01\x02') + 24,
  );
  swollen.writeUInt16LE(0, swollen.lastIndexOf('PK\x01\x02') + 10);
  const cases: [string | Uint8Array, number, string][] = [
    ['', 400, 'empty'],
    [Buffer.from('Name\nPeña', 'latin1'), 400, 'CSV UTF-8'],
    [Buffer.from('\ufeffName\nPeña', 'utf16le'), 400, 'CSV UTF-8'],
    ['Name,Phone\nAl,\n"Bo,\nCy,', 400, 'Row 3 has a stray quotation mark'],
    [workbook({ List: [['Name']] }).slice(0, 100), 400, 'damaged'],
    [`Name\n${'Al\n'.repeat(importLimits.rows + 1)}`, 413, '100,000 rows'],
    [`Name${',x'.repeat(importLimits.columns)}`, 413, '250 columns'],
    [`Name\n${'x'.repeat(importLimits.rowLength + 1)}`, 413, 'Row 2 is longer'],
    [new Uint8Array(importLimits.fileBytes + 1), 413, 'too large'],
    [withStrayCell('XFD', 900_000), 413, 'counting up to XFD900000'],
    [withStrayCell('CV', 1_048_576), 413, 'counting up to CV1048576'],
    [swollen, 413, 'unpacks to more than 100 MB'],
  ];
  for (const [file, status, words] of cases) {
    expect(await send(file)).toMatchObject({
      status,
      text: expect.stringContaining(words),
    });
  }
  expect(await directory()).toEqual([]);
});
