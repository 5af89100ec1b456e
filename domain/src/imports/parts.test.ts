import { read } from '../../../test/support/importing';
import { partImporter } from '.';

describe('a part’s row', () => {
  const part = (...cells: string[]) =>
    read(partImporter, [['Part #', 'Price', 'Qty'], cells]);

  it.each([
    ['$1,249.00', 124_900],
    ['54.5 ea', 5450],
    ['5.45E+01', 5450],
    ['28.1050', 2811],
    ['', null],
  ])('reads the price %s', (price, priceCents) => {
    expect(part('="0012"', price, '1,200').drafts).toMatchObject([
      { sku: '0012', priceCents, onHand: 1200 },
    ]);
  });

  it('comes in without its price, and says so', () => {
    expect(part('W1', '#N/A', '1')).toMatchObject({
      created: 1,
      problems: [{ outcome: 'partly' }],
    });
  });

  it.each([
    ['W1', '12,50', '1', 'Did you mean 12.50?'],
    ['W1', '1.234', '1', 'unclear'],
    ['W1', '-5', '1', 'negative'],
    ['W1', '5', '1.000', 'whole number'],
    ['5.30451E+09', '5', '1', 'format Text'],
    ['', '5', '1', 'no part number'],
  ])('is left out with %s, %s and %s', (sku, price, count, reason) => {
    expect(part(sku, price, count)).toMatchObject({
      created: 0,
      skipped: 1,
      problems: [{ row: 2, reason: expect.stringContaining(reason) }],
    });
  });
});
