import type { Response } from 'express';
import Papa from 'papaparse';

export type Cell = string | number | boolean | null | undefined;

/** What a spreadsheet would run. A plain negative number is not among it, so amounts still add up. */
const formula = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Without it, Excel takes the file for Latin-1. */
export const csvStart = Papa.BYTE_ORDER_MARK;

/** Whole lines, so that a long file can be written in pieces. */
export const csvLines = (rows: Cell[][]): string =>
  rows.length > 0
    ? `${Papa.unparse(rows, { escapeFormulae: formula })}\r\n`
    : '';

/** The first row is the heading. */
export function sendCsv(response: Response, filename: string, rows: Cell[][]) {
  response.attachment(filename).send(csvStart + csvLines(rows));
}
