import {
  formatCount,
  importLimits,
  Refusal,
  type SheetRow,
} from '@pilotlight/domain';

export const unreadable = (message: string) =>
  new Refusal(400, 'unreadable_file', message);
export const tooLarge = (message: string) =>
  new Refusal(413, 'too_large', message);

export const rowTooLong = (number: number) =>
  tooLarge(
    `Row ${number} is longer than ${formatCount(importLimits.rowLength)} characters. Shorten it, or close its quotation mark.`,
  );

/** The filled rows of a CSV file, or of one sheet of a workbook. */
export class Sheet {
  readonly rows: SheetRow[] = [];

  constructor(readonly name = '') {}

  add(number: number, cells: string[]) {
    const width = cells.findLastIndex(cell => cell.trim()) + 1;
    if (width > importLimits.columns) {
      throw tooLarge(
        `Row ${number} has more than ${importLimits.columns} columns. Delete those that you do not need.`,
      );
    }
    if (width > 0)
      this.rows.push({ number, cells: cells.slice(0, importLimits.columns) });
    // One more, for the headings.
    if (
      this.rows.length > importLimits.rows + 1 ||
      number > importLimits.lines + 1
    ) {
      throw tooLarge(
        `This file has more than ${formatCount(importLimits.rows)} rows. Split it, and import each part.`,
      );
    }
  }
}
