import {
  invalid,
  likeliestHeadings,
  sortedBy,
  type Vocabulary,
} from '@pilotlight/domain';
import { readCsv } from './csv';
import { Sheet } from './sheet';
import { isWorkbook, readWorkbook } from './workbook';

/** Gives the sheet that was asked for, or else the one whose headings fit best. */
export async function readFile(
  bytes: Buffer,
  vocabulary: Vocabulary,
  wanted?: string,
) {
  if (!isWorkbook(bytes))
    return { sheet: await readCsv(bytes, vocabulary), names: [] };
  const sheets = await readWorkbook(bytes);
  const scored = sheets
    .filter(({ name }) => !wanted || name === wanted)
    .map(sheet => ({ sheet, ...likeliestHeadings(vocabulary, sheet.rows) }));
  const [best] = sortedBy(scored, ({ score }) => -score);
  if (wanted && !best)
    throw invalid('The workbook has no sheet of that name.', 'sheet');
  return {
    sheet: best?.sheet ?? new Sheet(),
    names: sheets.map(({ name }) => name),
  };
}
