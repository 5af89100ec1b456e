import type { Actor } from '../access';
import { field, sortedBy } from '../core';
import { oneLine } from '../words';
import { cleanCell } from './cells';
import type { Importer, Reading, Register } from './importer';
import type { Layout } from './layout';
import type { ImportProblem, ImportReport, SheetRow } from './terms';

const mostSamples = 5;

/** One customer or part, and the rows that gave it. */
export interface Candidate<Draft> {
  draft: Draft;
  rows: [number, ...number[]];
  remarks: ImportProblem[];
}

/** Gathers a sheet's records a row at a time, so that the caller can pause, and accounts for every row. */
export class Intake<Role extends string, Identity, Draft extends Identity> {
  private readonly found = new Map<Draft, Candidate<Draft>>();
  private readonly leftOut: ImportProblem[] = [];
  private readonly passedOver: number[] = [];
  private readonly examples: string[] = [];
  private readonly register: Register<Identity, Draft>;
  private readonly readCells: (cells: readonly string[]) => Reading<Draft>;

  constructor(
    private readonly importer: Importer<Role, Identity, Draft>,
    private readonly layout: Layout<Role>,
    actor: Actor,
  ) {
    this.register = importer.newRegister();
    this.readCells = importer.readerFor(
      layout.columns.filter(column => column.role),
      actor,
    );
  }

  take(row: SheetRow) {
    const { layout } = this;
    if (!layout.holdsRecord(row)) {
      if (row.number !== layout.firstRow) this.passedOver.push(row.number);
      return;
    }
    row.cells.forEach(
      (cell, index) => (this.examples[index] ||= cleanCell(cell)),
    );
    if (layout.obstacle) return;
    const reading = this.read(row);
    const refusal =
      'problem' in reading
        ? reading
        : this.keep(row.number, reading.draft, reading.remarks);
    if (refusal)
      this.leftOut.push({
        row: row.number,
        reason: refusal.problem,
        outcome: 'leftOut',
      });
  }

  candidates(): Candidate<Draft>[] {
    return Array.from(this.found.values());
  }

  /** Any candidate that is not among the new ones is one that the shop already had. */
  report(
    created: readonly Candidate<Draft>[],
  ): Omit<ImportReport, 'sheet' | 'sheets'> {
    const { importer, layout } = this;
    const isNew = new Set(created.map(({ draft }) => draft));
    const problems = this.candidates()
      .flatMap(({ draft, rows, remarks }) =>
        isNew.has(draft)
          ? remarks
          : rows.map((row): ImportProblem => ({
              row,
              reason: importer.alreadyThere(draft),
              outcome: 'alreadyThere',
            })),
      )
      .concat(this.leftOut);
    if (layout.obstacle)
      problems.push({
        row: layout.firstRow,
        reason: layout.obstacle,
        outcome: 'leftOut',
      });
    return {
      created: created.length,
      skipped: this.found.size - created.length + this.leftOut.length,
      problems: sortedBy(problems, problem => problem.row),
      headings: layout.headings,
      columns: layout.columns.map(({ heading, role, index }) => ({
        heading,
        role,
        example: field.clipped(oneLine(this.examples[index]), 60),
      })),
      obstacle: layout.obstacle,
      passedOver: this.passedOver,
      samples: created.slice(0, mostSamples).map(({ draft, rows }) => ({
        row: rows[0],
        ...importer.describe(draft),
      })),
    };
  }

  private read({ cells }: SheetRow): Reading<Draft> {
    return cells.slice(this.layout.columns.length).some(cell => cell.trim())
      ? {
          problem:
            'It has more cells than there are columns. Put quotation marks around text that has a comma in it.',
        }
      : this.readCells(cells);
  }

  private keep(row: number, draft: Draft, reasons: string[]) {
    const remarks = reasons.map((reason): ImportProblem => ({
      row,
      reason,
      outcome: 'partly',
    }));
    const twin = this.register.find(draft);
    const earlier = twin && this.found.get(twin);
    if (!earlier) {
      this.found.set(draft, { draft, rows: [row], remarks });
      this.register.add(draft);
      return undefined;
    }
    const refusal = this.importer.combine(earlier.draft, draft);
    if (refusal) return refusal;
    earlier.rows.push(row);
    earlier.remarks.push(...remarks);
    this.register.add(earlier.draft, draft);
    return undefined;
  }
}
