import { field } from '../core';
import { oneLine } from '../words';
import type { Column } from './importer';

const unprintable = /[^\P{Cc}\n]|[\p{Cs}\u200b\u202a-\u202e\ufeff]/gu;
const oddSpaces = /[^\S\n]{2,}|[^\S \n]/g;
/** `="07601"`, with which exports keep a spreadsheet from dropping the zero. */
const textFormula = /^="([^"]*)"$/;
/** The apostrophe with which exports, ours too, keep a spreadsheet from running a cell. */
const formulaGuard = /^'(?=\s*[=+\-@＝＋－＠]|\d+$)/;

const mayNeedCleaning = /^[ =']|[^ -~]| {2}| $/;

/** A cell's text as its author saw it. */
export function cleanCell(cell = ''): string {
  if (!mayNeedCleaning.test(cell)) return cell;
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(oddSpaces, ' ')
    .replace(unprintable, '')
    .normalize()
    .trim()
    .replace(textFormula, '$1')
    .replace(formulaGuard, '')
    .trim();
}

export const saysNothing = (text: string) =>
  /^(#?n\/?a|none|null|unknown|[-–—?.]*)$/i.test(text);

/** Gives, for a row, the filled cells of the columns that hold one thing. */
export function cellsIn<Role extends string>(
  columns: readonly Column<Role>[],
  cells: readonly string[],
) {
  const byRole = new Map<Role | null, string[]>();
  for (const { role, index } of columns) {
    const text = cleanCell(cells[index]);
    if (text) byRole.set(role, [...(byRole.get(role) ?? []), text]);
  }
  return (role: Role): string[] => byRole.get(role) ?? [];
}

export const quoted = (text: string) => `“${field.clipped(oneLine(text), 60)}”`;

/** With the ordinary digits and hyphen for their wide and typographic forms. */
export const plainFigures = (text: string) =>
  text.normalize('NFKC').replace(/[‐-―−]/g, '-');

const scientific = /^-?(\d(?:[.,]\d+)?)e[-+]?\d{1,2}$/i;

/** Writes `5.45E+01` as `54.5`, and leaves any other text. */
export const withoutExponent = (text: string) =>
  scientific.test(text) ? String(Number(text.replace(',', '.'))) : text;

/**
 * A phone or ZIP that a spreadsheet took for a number, as it was before: `7601.0`, `43,215` or
 * `6.145550142E+09`. Gives null for `6.14555E+09`, whose last digits are gone.
 */
export function restoredDigits(cell: string): string | null {
  const text = plainFigures(cell);
  const kept = scientific.exec(text)?.[1]?.replace(/\D/, '');
  if (kept) return withoutExponent(text) === kept ? kept : null;
  const whole = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/.exec(text)?.[1];
  return whole?.replace(/,/g, '') ?? text;
}
