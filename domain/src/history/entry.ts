import * as z from 'zod';
import { field } from '../core';

export const historyKinds = [
  'jobs',
  'prices',
  'payments',
  'customers',
  'parts',
  'people',
  'pay',
  'settings',
  'other',
] as const;
export type HistoryKind = (typeof historyKinds)[number];

export const historyKindLabels: Record<HistoryKind, string> = {
  jobs: 'Jobs',
  prices: 'Prices and invoices',
  payments: 'Payments',
  customers: 'Customers',
  parts: 'Parts',
  people: 'People',
  pay: 'Time and pay',
  settings: 'Settings',
  other: 'Other',
};

export const historyFilter = z.object({
  userId: field.id.optional().describe('Only what this person did.'),
  recordId: field.id
    .optional()
    .describe('Only this record, and all that belongs to it.'),
  kind: z.enum(historyKinds).optional(),
});
export type HistoryFilter = z.infer<typeof historyFilter>;

export type FieldValues = Record<string, unknown>;

/** A change to one row, as the server stores it. */
export interface LoggedChange {
  id: string;
  entity: string;
  rowId: string;
  userId: string | null;
  at: string;
  arrivedAt: string | null;
  before: FieldValues | null;
  after: FieldValues | null;
  overruled: FieldValues | null;
}

/** One field, in words. With no `from` it is a plain fact rather than a change. */
export interface Particular {
  label: string;
  from?: string;
  to: string;
}

export type HistoryAction = 'added' | 'changed' | 'removed' | 'overruled';

export interface HistoryEntry {
  id: string;
  at: string;
  /** When it reached the server, if that was noticeably later. */
  syncedAt: string | null;
  kind: HistoryKind;
  action: HistoryAction;
  who: string;
  /** Completes the sentence: "moved Marisol Peña’s job". */
  what: string;
  particulars: Particular[];
  /** The record and those that it belongs to, nearest first, as far as they still exist. */
  records: { entity: string; id: string }[];
  /** The customer whom this entry deleted, and whose details the history still holds. */
  deletedCustomer?: { id: string; name: string };
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** The name of the record that was asked for. */
  about: string | null;
  /** Pass it as `before` to get older entries. */
  next: string | null;
}

/** One item of a deactivated person's queue, as an owner sees it. */
export interface HandedInItem {
  id: string;
  at: string;
  summary: string;
  particulars: Particular[];
  /** The money that it says was taken from a customer. */
  takenCents: number;
  /** Why it cannot be applied, or was not. */
  problem: string | null;
}
