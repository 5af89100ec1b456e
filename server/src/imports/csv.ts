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

function linesIn(text: string, delimiter: string) {
  const lines: { cells: string[]; end: number; isBroken: boolean }[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, meta, errors }) =>
      lines.push({
        cells: data,
        end: meta.cursor,
        isBroken: errors.length > 0,
      }),
  });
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
    const end = start + importLimits.rowLength;
    const lines = linesIn(text.slice(start, end), separator);
    // The last may be cut short, so the next piece begins with it.
    if (end < text.length) lines.pop();
    const last = lines.at(-1);
    if (!last) throw rowTooLong(number + 1);
    for (const { cells, isBroken } of lines) {
      number += 1;
      // It has swallowed the rows after it, so carrying on would lose them unseen.
      if (isBroken)
        throw unreadable(
          `Row ${number} has a stray quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
        );
      sheet.add(number, cells);
    }
    start = end < text.length ? start + last.end : end;
  }
  return sheet;
}
