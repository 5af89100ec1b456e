import { parseAmount, type ParsedAmount } from '../../amounts';
import type { Part } from '../../catalog';
import { field, limits } from '../../core';
import { oneLine } from '../../words';
import {
  cellsIn,
  plainFigures,
  quoted,
  saysNothing,
  withoutExponent,
} from '../cells';
import type { Column, Reading } from '../importer';
import { partVocabulary, type PartRole } from './columns';

export interface PartDraft extends Pick<
  Part,
  'sku' | 'name' | 'category' | 'onHand' | 'reorderAt'
> {
  priceCents: number | null;
  lastCostCents: number | null;
}

const unitWords = / ?\/?(each|ea|pcs?|pieces?|units?)\.?$/i;
const bareNumber = (cell: string) =>
  withoutExponent(plainFigures(cell).replace(unitWords, ''));

function amountIn(cell: string): ParsedAmount {
  const text = bareNumber(cell);
  // A computed price has a tail of decimals. With just three, the point could mark thousands.
  const [, toTheCent, next = ''] = /^([^-]*\.\d\d)(\d)\d+$/.exec(text) ?? [];
  const amount = parseAmount(toTheCent ?? text);
  return 'cents' in amount && next >= '5'
    ? { cents: amount.cents + 1 }
    : amount;
}

function countIn(cell: string): number {
  const whole = /^(-?\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/.exec(
    bareNumber(cell),
  )?.[1];
  return Number(whole?.replace(/,/g, ''));
}

/** A row with a doubtful figure is left out whole, so that it can be put right and imported again. */
export const partReader =
  (columns: readonly Column<PartRole>[]) =>
  (row: readonly string[]): Reading<PartDraft> => {
    const cells = cellsIn(columns, row);
    const cell = (role: PartRole) =>
      oneLine(cells(role).find(text => !saysNothing(text)));
    const faults: string[] = [];
    const refuse = (role: PartRole, why?: string) => {
      if (why)
        faults.push(
          `${partVocabulary.roles[role].label} ${quoted(cell(role))}: ${why}`,
        );
    };

    function cents(role: PartRole) {
      if (!cell(role)) return null;
      const amount = amountIn(cell(role));
      refuse(
        role,
        'problem' in amount
          ? amount.problem
          : field.cents.safeParse(amount.cents).error?.issues[0]?.message,
      );
      return 'cents' in amount ? amount.cents : null;
    }

    function count(role: PartRole) {
      const value = countIn(cell(role) || '0');
      refuse(
        role,
        Number.isNaN(value)
          ? 'Write a whole number, like 4 or 1200.'
          : field.count.safeParse(value).error?.issues[0]?.message,
      );
      return value;
    }

    const sku = cell('sku').replace(/^(\d+)\.0$/, '$1');
    if (!sku) return { problem: 'It has no part number.' };
    refuse('sku', field.name.safeParse(sku).error?.issues[0]?.message);
    if (/^\d([.,]\d+)?e\+\d+$/i.test(sku))
      refuse(
        'sku',
        'A spreadsheet took it for a number. Give that column the format Text.',
      );

    const name = cell('name') || sku;
    const draft: PartDraft = {
      sku,
      name: field.clipped(name, limits.nameLength),
      category: /^appliances?$/i.test(cell('category')) ? 'appliance' : 'part',
      priceCents: cents('price'),
      lastCostCents: cents('cost'),
      onHand: count('onHand'),
      reorderAt: count('reorderAt'),
    };
    if (faults.length > 0) return { problem: faults.join(' ') };
    const remarks = [];
    if (name !== draft.name)
      remarks.push('The name is too long, so its end is cut off.');
    // A workbook's failed formula arrives as an empty cell too.
    if (!cell('price') && columns.some(({ role }) => role === 'price'))
      remarks.push(`${sku} has no selling price.`);
    return { draft, remarks };
  };
