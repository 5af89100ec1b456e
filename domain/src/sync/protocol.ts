import * as z from 'zod';
import {
  field,
  limits,
  operations,
  type Intent,
  type Problem,
  type Row,
} from '../core';

export interface OutboxItem extends Intent {
  id: string;
  updatedAt: string;
}

export const outboxItemInput = z.object({
  id: field.id,
  entity: field.label,
  op: z.enum(operations),
  payload: z.unknown(),
  updatedAt: field.instant,
});

/** Items are checked one by one, so that a bad one cannot hold up the others. */
export const outboxInput = z.object({
  items: z
    .array(z.unknown())
    .max(
      limits.batchItems,
      `Send at most ${limits.batchItems} items at a time.`,
    ),
});

export interface ItemResult {
  id: string | null;
  status: number;
  error?: Problem;
}

export const longestWaitSeconds = 10;

export type RowsByEntity = Record<string, Row[]>;

export interface SyncPage {
  changes: RowsByEntity;
  removed: Record<string, string[]>;
  receipts: { id: string; status: number }[];
  cursor: string;
  /** Until this is false, the pages so far are not a consistent whole. */
  more: boolean;
  /** This page starts everything afresh. */
  reset: boolean;
  serverTime: string;
}

/** Whole groups from beyond the working set, newest first. */
export interface OlderRecords {
  records: RowsByEntity;
  more: boolean;
}
