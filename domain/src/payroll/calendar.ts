import { sortedBy, type Rows } from '../core';
import { addDays, periodsOverlap, type Period } from '../dates';
import type { Wage } from '../people';
import { PayrollRun, presentTerms, type PayTerms } from './run';

/** Days that are paid together: by a final run, or with no `runId`, by the one being worked out. */
export interface Stretch extends Period {
  runId?: string;
}

/** All that a run needs to know of those before it, however many there are. */
export interface PayrollPast {
  runs: Required<Stretch>[];
  /** Days whose shifts, and jobs whose money or crew, have changed since they were paid for. */
  lateDays: string[];
  lateJobIds: string[];
}

/** Says which run pays for each day, and on what terms. */
export class PayCalendar {
  readonly terms: PayTerms;
  /** The final runs that share a day with the period. */
  readonly overlapped: Stretch[];
  /** The period, less those runs. */
  readonly unpaid: Stretch[];
  private readonly latestFirst: Stretch[];

  constructor(
    readonly rows: Rows,
    period: Period,
    readonly past: PayrollPast,
  ) {
    this.terms = presentTerms(rows);
    this.overlapped = sortedBy(
      past.runs.filter(run => periodsOverlap(run, period)),
      run => run.from,
    );
    this.unpaid = [
      period.from,
      ...this.overlapped.map(run => addDays(run.to, 1)),
    ]
      .map((from, index) => {
        const next = this.overlapped[index];
        return { from, to: next ? addDays(next.from, -1) : period.to };
      })
      .filter(({ from, to }) => from <= to);
    this.latestFirst = sortedBy<Stretch>(
      [...past.runs, ...this.unpaid],
      stretch => stretch.from,
    ).reverse();
  }

  stretchOn(day: string): Stretch | undefined {
    const stretch = this.firstEndingFrom(day);
    return stretch && stretch.from <= day ? stretch : undefined;
  }

  /** A day that no run pays for takes the terms of the next run after it. */
  termsOn(day: string): PayTerms {
    return (
      this.rows.find(PayrollRun, this.firstEndingFrom(day)?.runId)?.terms ??
      this.terms
    );
  }

  /** Someone who was added after a run has only today's wage. */
  wageOn(day: string, userId: string): Wage | undefined {
    return [...this.termsOn(day).wages, ...this.terms.wages].find(
      wage => wage.id === userId,
    );
  }

  private firstEndingFrom(day: string) {
    const over = this.latestFirst.findIndex(stretch => stretch.to < day);
    return this.latestFirst[(over < 0 ? this.latestFirst.length : over) - 1];
  }
}
