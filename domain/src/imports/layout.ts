import { distinct, invalid, isPresent, sortedBy } from '../core';
import { oneLine, plainCode } from '../words';
import { cleanCell } from './cells';
import type { Column, Vocabulary } from './importer';
import { importLimits, type ImportChoices, type SheetRow } from './terms';

/** Headings are looked for this far down. */
export const headingDepth = 30;
const longestHeading = 80;

/** `Phone #2` and `phone_no` are both `phoneno`. */
const headingCode = (heading: string) =>
  plainCode(
    heading
      .slice(0, longestHeading)
      .replace(/\([^)]*\)|\[[^\]]*\]/g, '')
      .replace(/#/g, 'no'),
  ).replace(/\d/g, '');

/** Patterns that must each match the whole of a heading. */
export const anyOf = (...patterns: string[]) =>
  patterns.map(pattern => new RegExp(`^(?:${pattern})$`));

const rolesOf = <Role extends string>({ roles }: Vocabulary<Role>) =>
  Object.keys(roles) as Role[];

function recogniseColumns<Role extends string>(
  vocabulary: Vocabulary<Role>,
  headings: readonly string[],
): (Role | null)[] {
  const codes = headings.slice(0, importLimits.columns).map(headingCode);
  const found: (Role | null)[] = codes.map(() => null);
  for (const role of rolesOf(vocabulary)) {
    const terms = vocabulary.roles[role];
    const places = terms.headings.flatMap(pattern =>
      codes.flatMap((code, index) =>
        code && !found[index] && pattern.test(code) ? index : [],
      ),
    );
    for (const index of terms.many ? places : places.slice(0, 1))
      found[index] = role;
  }
  return codes.map((code, index) =>
    vocabulary.reconsider(code, found[index] ?? null, found),
  );
}

const filled = ({ cells }: SheetRow) => cells.filter(cell => cell.trim());
const holdsData = ({ cells }: SheetRow) =>
  cells.some(cell => /@|\d{3}|\d\.\d/.test(cell));

/** The row that is most like headings, and how many things it names. */
export function likeliestHeadings(
  vocabulary: Vocabulary,
  rows: readonly SheetRow[],
) {
  let best: { row?: SheetRow; score: number } = { score: 0 };
  for (const row of rows.slice(0, headingDepth)) {
    const score = distinct(
      recogniseColumns(vocabulary, row.cells).filter(isPresent),
    ).length;
    // A row of data can have a word such as Mobile or Business in it.
    if (score > best.score && (score > 2 || !holdsData(row)))
      best = { row, score };
  }
  return best;
}

const closingWords =
  /^(\W*|page \d+.*|\d+ (rows?|records?|items?|parts|customers|clients|contacts)|total (\w+ ?)?:? ?[\d,]+|(generated|printed|exported|created) (on|by|at|from)\b.*|(\w+ basis )?(mon|tues|wednes|thurs|fri|satur|sun)day,.*\d{4}.*|\d+[-/]\d+[-/]\d+ \d+:.*|end of \w+)$/i;

/** A total, page number or date of printing, as reports end with. */
function isClosing(row: SheetRow): boolean {
  const [first = '', ...rest] = filled(row).map(cell => cell.trim());
  if (/^(grand |sub-?)?totals?:?$/i.test(first))
    return rest.every(cell => !/\p{L}/u.test(cell));
  return (
    rest.length === 0 &&
    /^[ -~]{1,200}$/.test(first) &&
    closingWords.test(first)
  );
}

export interface Layout<Role extends string> {
  columns: Column<Role>[];
  headings: boolean;
  /** The headings, or else the first row of data. */
  firstRow: number;
  obstacle: string | null;
  holdsRecord(row: SheetRow): boolean;
}

function chosenRoles<Role extends string>(
  vocabulary: Vocabulary<Role>,
  choice: string,
) {
  const known = rolesOf(vocabulary);
  return choice.split(',').map(name => {
    const role = known.find(one => one === name);
    if (name && !role)
      throw invalid(`A column can hold: ${known.join(', ')}.`, 'columns');
    return role ?? null;
  });
}

/** Finds the table among a sheet's filled rows, and what its columns hold. */
export function layoutOf<Role extends string>(
  vocabulary: Vocabulary<Role>,
  rows: readonly SheetRow[],
  choices: ImportChoices = {},
): Layout<Role> {
  const top = rows.slice(0, headingDepth);
  const recognised = likeliestHeadings(vocabulary, rows).row;
  const first = recognised ?? top.find(row => filled(row).length > 1) ?? top[0];
  if (!first)
    throw invalid('This file is empty. Save or export the list again.');

  const headings = choices.headings ?? (!!recognised || !holdsData(first));
  const titles = headings ? first.cells : [];
  const roles =
    choices.columns === undefined
      ? recogniseColumns(vocabulary, titles)
      : chosenRoles(vocabulary, choices.columns);
  const [widest = first] = headings
    ? []
    : sortedBy(top, row => -row.cells.length);
  const columns = widest.cells.map((_, index) => ({
    index,
    heading: oneLine(cleanCell(titles[index]?.slice(0, longestHeading))),
    role: roles[index] ?? null,
  }));
  const isComplete = columns.some(
    ({ role }) => role && vocabulary.needs.includes(role),
  );
  const repeatsHeadings = ({ cells }: SheetRow) =>
    headings && titles.every((title, index) => title === cells[index]);

  return {
    columns,
    headings,
    firstRow: first.number,
    obstacle: isComplete ? null : vocabulary.lack,
    holdsRecord: row =>
      row.number >= first.number && !repeatsHeadings(row) && !isClosing(row),
  };
}
