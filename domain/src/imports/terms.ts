import * as z from 'zod';
import type { Permission } from '../access';

export const importKinds = ['customers', 'parts'] as const;
export type ImportKind = (typeof importKinds)[number];

export const importPermissions: Record<ImportKind, Permission> = {
  customers: 'dispatch',
  parts: 'manageParts',
};

const megabyte = 1024 * 1024;

export const importLimits = {
  fileBytes: 25 * megabyte,
  unpackedBytes: 100 * megabyte,
  rows: 100_000,
  /** With the empty ones. No spreadsheet has more. */
  lines: 1_048_576,
  columns: 250,
  /** In a workbook, with the empty ones among them. */
  cells: 26_000_000,
  rowLength: 100_000,
  addressesEach: 1000,
} as const;

export const inMegabytes = (bytes: number) => `${bytes / megabyte} MB`;

export const importQuery = z.object({
  /** A bare `?dryRun` counts, since mistaking it the other way would import. */
  dryRun: z
    .stringbool({
      truthy: ['', '1', 'true', 'yes'],
      falsy: ['0', 'false', 'no'],
    })
    .default(false),
  /** What each column holds, in order and with commas between. An empty entry leaves its column out. */
  columns: z.string().max(5000).optional(),
  headings: z.stringbool().optional(),
  sheet: z.string().max(200).optional(),
});

/** What a person changed in the preview. The rest is recognised. */
export type ImportChoices = Omit<z.output<typeof importQuery>, 'dryRun'>;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface ImportProblem {
  row: number;
  reason: string;
  /** A `partly` row was imported, but not all of it as it was meant. */
  outcome: 'leftOut' | 'alreadyThere' | 'partly';
}

export interface ImportColumn {
  heading: string;
  role: string | null;
  example: string;
}

export interface ImportSample {
  row: number;
  title: string;
  details: string[];
}

export interface ImportReport {
  created: number;
  skipped: number;
  problems: ImportProblem[];
  /** The sheet that was read, and all that the workbook has. */
  sheet: string;
  sheets: string[];
  headings: boolean;
  columns: ImportColumn[];
  /** Why nothing can be imported with these columns. */
  obstacle: string | null;
  /** Titles, totals and repeated headings. */
  passedOver: number[];
  /** The first new records, as they will be stored. */
  samples: ImportSample[];
}
