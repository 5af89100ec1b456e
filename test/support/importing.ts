import { Intake, layoutOf, theShop } from '@pilotlight/domain';

/** What an importer makes of a table: its drafts, and its report. */
export function read(importer, table: string[][], actor = theShop) {
  const rows = table.map((cells, index) => ({ number: index + 1, cells }));
  const intake = new Intake(
    importer,
    layoutOf(importer.vocabulary, rows),
    actor,
  );
  rows.forEach(row => intake.take(row));
  const drafts: any[] = intake.candidates().map(({ draft }) => draft);
  return { drafts, ...intake.report(intake.candidates()) };
}
