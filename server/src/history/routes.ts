import {
  historyFilter,
  isPresent,
  nameOfRecord,
  Overlay,
  tellChange,
  type HistoryEntry,
  type HistoryFilter,
  type HistoryPage,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asPerson, type Sql } from '../db/transaction';
import { route } from '../http/route';
import { Loader } from '../store';
import { deletedAmong, familyOf, readLog } from './log';

const pageEntries = 50;
const changesPerRead = 120;
/** Bounds a request's work where nearly every change is noise. Its page is then just short. */
const mostReads = 10;

async function readPage(
  sql: Sql,
  { recordId, before, ...filter }: HistoryFilter & { before?: string },
): Promise<HistoryPage> {
  const loader = new Loader(sql);
  const about = recordId
    ? await loader.settle(rows => nameOfRecord(rows, recordId))
    : null;
  const rowIds = recordId ? await familyOf(sql, recordId) : undefined;
  const entries: HistoryEntry[] = [];
  let next = before;

  for (
    let reads = 0;
    reads < mostReads && entries.length < pageEntries;
    reads++
  ) {
    const log = await readLog(sql, {
      ...filter,
      rowIds,
      before: next,
      limit: changesPerRead,
    });
    const deleted = await deletedAmong(sql, log);
    const told = await loader.settle(rows => {
      const withDeleted = new Overlay(rows);
      withDeleted.absorb(deleted);
      return log.map(change => tellChange(change, { rows, withDeleted }));
    });
    entries.push(...told.filter(isPresent));
    next = log[changesPerRead - 1]?.id;
    if (!next) break;
  }
  return { entries, about, next: next ?? null };
}

export const readHistory = route({
  method: 'get',
  path: '/history',
  summary: 'Tell who changed what, newest first',
  access: 'manageShop',
  query: historyFilter.extend({
    before: z
      .string()
      .regex(/^\d{1,15}\.\d{1,9}$/, 'Pass the last page’s `next`.')
      .optional()
      .describe('The last page’s `next`.'),
  }),
  handle: ({ caller, query, services }) =>
    asPerson(services.database, caller, sql => readPage(sql, query)),
});
