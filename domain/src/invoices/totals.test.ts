import fc from 'fast-check';
import { Books, charge } from '../../../test/support/books';
import {
  byCategory,
  deleteLine,
  editLine,
  lineCategories,
  lineCents,
  totalsOf,
} from '.';

test.each([
  [818_000, 9.975, 81_596],
  [3000, 7.25, 218],
  [200, 7.25, 15],
])('%d cents at %d%% is taxed %d', (unitCents, defaultTaxPct, taxCents) => {
  const books = new Books({ defaultTaxPct });
  const { id } = books.invoice([{ category: 'appliance', unitCents }]);
  expect(books.document(id)).toMatchObject({
    taxCents,
    totalCents: unitCents + taxCents,
  });
});

test('tax is rounded once per category, not once per line', () => {
  const books = new Books({ defaultTaxPct: 7.25 });
  const { id } = books.invoice(
    Array(3).fill({ category: 'part', unitCents: 200 }),
  );
  expect(books.document(id).taxCents).toBe(44);
});

/** Long multiplication on decimal digits, rounded by looking at the first one dropped. It shares nothing with the product's arithmetic. */
function onPaper(cents: number, factor: string, morePlaces = 0): number {
  const digitsOf = (text: string) =>
    [...text.replace(/\D/g, '')].map(Number).reverse();
  const product = Array(40).fill(0);
  digitsOf(String(cents)).forEach((a, i) =>
    digitsOf(factor).forEach((b, j) => (product[i + j] += a * b)),
  );
  for (let place = 0; place < 39; place++) {
    product[place + 1] += Math.floor(product[place] / 10);
    product[place] %= 10;
  }
  const places = factor.split('.')[1].length + morePlaces;
  const size =
    Number(product.slice(places).reverse().join('')) +
    (product[places - 1] >= 5 ? 1 : 0);
  return cents < 0 ? 0 - size : size;
}

const decimal = (below: number) =>
  fc
    .tuple(
      fc.nat(below - 1),
      fc.oneof(
        fc.stringMatching(/^[0-9]{1,4}$/),
        fc.constantFrom('0', '5', '25', '125', '975'),
      ),
    )
    .map(parts => parts.join('.'));

test('totals agree with the same sums done on paper', () => {
  const anyLine = fc.record({
    category: fc.constantFrom(...lineCategories),
    qty: decimal(200),
    unitCents: fc.integer({ min: -50_000, max: 5_000_000 }),
    taxable: fc.boolean(),
    covered: fc.constantFrom(false, false, false, true),
  });
  const anyRates = fc.record(byCategory(() => decimal(30)));
  fc.assert(
    fc.property(
      fc.array(anyLine, { maxLength: 25 }),
      anyRates,
      fc.constantFrom(false, false, true),
      (lines, rates, taxExempt) => {
        let subtotalCents = 0;
        const taxed = byCategory(() => 0);
        for (const line of lines.filter(({ covered }) => !covered)) {
          const cents = onPaper(line.unitCents, line.qty);
          subtotalCents += cents;
          if (line.taxable && !taxExempt) taxed[line.category] += cents;
        }
        const taxCents = lineCategories.reduce(
          (sum, category) => sum + onPaper(taxed[category], rates[category], 2),
          0,
        );

        expect(
          totalsOf(
            lines.map(line => ({ ...line, qty: Number(line.qty) })),
            {
              taxExempt,
              taxRates: byCategory(category => Number(rates[category])),
            },
          ),
        ).toMatchObject({
          subtotalCents,
          taxCents,
          totalCents: subtotalCents + taxCents,
        });
      },
    ),
    { seed: 154, numRuns: 1000 },
  );
});

describe('a discount', () => {
  const discountsOn = (books: Books, id: string) =>
    books
      .lines(id)
      .filter(line => line.kind === 'discount')
      .map(line => [line.category, line.unitCents]);

  test('of 100% on 2.25 hours at $64.22 leaves nothing to pay', () => {
    const books = new Books();
    const { id } = books.invoice([
      { category: 'labor', qty: 2.25, unitCents: 6422 },
    ]);
    books.edit(id, { discount: { pct: 100 } });
    expect(books.lines(id).map(lineCents)).toEqual([14_450, -14_450]);
    expect(books.document(id)).toMatchObject({ totalCents: 0, status: 'Paid' });
  });

  test('is a negative line in each category, so its tax comes off too', () => {
    const books = new Books();
    const { id } = books.invoice();
    books.edit(id, { discount: { pct: 10, reason: 'Senior' } });
    expect(discountsOn(books, id)).toEqual([
      ['labor', -1000],
      ['part', -500],
    ]);
    expect(books.lines(id).at(-1).description).toBe('Senior (10%)');
    expect(books.document(id)).toMatchObject({
      taxCents: 360,
      totalCents: 13_860,
    });
  });

  test('of an amount is split to the cent, or kept to one category', () => {
    const books = new Books();
    const { id } = books.invoice();
    books.edit(id, { discount: { cents: 2000 } });
    expect(discountsOn(books, id)).toEqual([
      ['labor', -1333],
      ['part', -667],
    ]);
    books.edit(id, { discount: { cents: 20_000, category: 'labor' } });
    expect(discountsOn(books, id)).toEqual([['labor', -10_000]]);
    books.edit(id, { discount: null });
    expect(books.document(id).totalCents).toBe(15_400);
  });

  test('follows the lines, whoever changes them', () => {
    const books = new Books();
    const { id, lineIds } = books.invoice();
    books.edit(id, { discount: { pct: 50 } });
    books.save(
      books.tech,
      deleteLine.with({ id: lineIds[0] }),
      editLine.with({ id: lineIds[1], qty: 2 }),
    );
    expect(discountsOn(books, id)).toEqual([['part', -5000]]);
    expect(() =>
      books.save(
        books.owner,
        deleteLine.with({ id: books.lines(id).at(-1).id }),
      ),
    ).toThrow(/Change the discount/);
  });

  test('of any sort needs the permission', () => {
    const books = new Books();
    const { id, lineIds } = books.invoice();
    const needs = /Discount or change a listed price/;
    expect(() => books.edit(id, { discount: { pct: 5 } }, books.tech)).toThrow(
      needs,
    );
    expect(() => books.edit(id, { taxExempt: true }, books.tech)).toThrow(
      needs,
    );
    expect(() =>
      books.add(charge(id, { category: 'labor', unitCents: -1 }), books.tech),
    ).toThrow(needs);
    expect(() =>
      books.add(editLine.with({ id: lineIds[1], unitCents: -1 }), books.tech),
    ).toThrow(needs);
  });

  test('never makes a total negative', () => {
    const books = new Books();
    const { id } = books.invoice();
    expect(() =>
      books.add(charge(id, { category: 'labor', unitCents: -15_401 })),
    ).toThrow(/negative/);
    expect(() => books.edit(id, { discount: { pct: 101 } })).toThrow(/100/);
  });
});
