import { setImmediate as breathe } from 'node:timers/promises';
import {
  headingDepth,
  importLimits,
  likeliestHeadings,
  sortedBy,
  type Vocabulary,
} from '@pilotlight/domain';
import Papa from 'papaparse';
import { rowTooLong, Sheet, unreadable } from './sheet';

const separators = [',', ';', '\t', '|'];
/** How many characters are parsed before other requests get a turn. */
const usualPiece = 10_000;
const separatorLine = /^"?sep=(.)"?[,;\t]*\n/i;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(
      'This file is neither UTF-8 text nor an .xlsx workbook. Open it in your spreadsheet, and save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”, with no password.',
    );
  }
}

/** The one that brings out the most headings. Counting cells is misled by titles, and by commas in addresses. */
function separatorOf(text: string, vocabulary: Vocabulary): string {
  const top = (delimiter?: string) =>
    Papa.parse<string[]>(text.slice(0, importLimits.rowLength), {
      delimiter,
      preview: 2 * headingDepth,
      skipEmptyLines: 'greedy',
    });
  const tries = [top().meta.delimiter, ...separators].map(separator => {
    const rows = top(separator).data.map((cells, number) => ({
      number,
      cells,
    }));
    return { separator, score: likeliestHeadings(vocabulary, rows).score };
  });
  return sortedBy(tries, ({ score }) => -score)[0]?.separator ?? ',';
}

/** People type `a, "b, c"`, but a quotation mark counts only at the very start of a cell. */
function withQuotesFirst(text: string, separator: string): string {
  if (!separators.includes(separator) || !text.includes(`${separator} "`))
    return text;
  const quotedCell = new RegExp(
    `(^|[${separator}]) *("[^"]*(?:""[^"]*){0,1000}")(?= *(?:[${separator}]|$))`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

/** The whole rows in a piece of the text, each with the place where the next begins. */
function linesIn(
  text: string,
  start: number,
  length: number,
  delimiter: string,
) {
  const lines: { cells: string[]; next: number; isBroken: boolean }[] = [];
  Papa.parse<string[]>(text.slice(start, start + length), {
    delimiter,
    newline: '\n',
    step: ({ data, meta, errors }) =>
      lines.push({
        cells: data,
        next: start + meta.cursor,
        isBroken: errors.length > 0,
      }),
  });
  // The last may be cut short, unless the text ends with it.
  const last = lines.pop();
  if (last && start + length >= text.length)
    lines.push({ ...last, next: text.length });
  return lines;
}

export async function readCsv(
  bytes: Uint8Array,
  vocabulary: Vocabulary,
): Promise<Sheet> {
  const whole = textOf(bytes).replace(/\r\n?/g, '\n');
  const separator =
    separatorLine.exec(whole)?.[1] ?? separatorOf(whole, vocabulary);
  const text = withQuotesFirst(whole.replace(separatorLine, ''), separator);

  const sheet = new Sheet();
  let number = 0;
  for (let start = 0; start < text.length; await breathe()) {
    let lines = linesIn(text, start, usualPiece, separator);
    if (lines.length === 0)
      lines = linesIn(text, start, importLimits.rowLength, separator);
    if (lines.length === 0) throw rowTooLong(number + 1);
    for (const { cells, next, isBroken } of lines) {
      start = next;
      number += 1;
      // It has swallowed the rows after it, so carrying on would lose them unseen.
      if (isBroken)
        throw unreadable(
          `Row ${number} has a stray quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
        );
      sheet.add(number, cells);
    }
  }
  return sheet;
}
