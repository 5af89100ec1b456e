import { productName } from '../brand';
import { valueOf, type Entity, type Row, type Rows } from '../core';
import { Customer } from '../customers';
import { msPerMinute } from '../dates';
import { personName, User } from '../people';
import { rulebook } from '../rulebook';
import type {
  HistoryAction,
  HistoryEntry,
  HistoryKind,
  LoggedChange,
} from './entry';
import { anyOne, isToldInHistory, narratorOf, recordName } from './narrators';
import { differences, facts } from './particulars';

const noticeableDelayMs = 10 * msPerMinute;

export const entitiesInHistory = (kind?: HistoryKind) =>
  rulebook.entities.filter(
    entity =>
      isToldInHistory(entity) && (!kind || narratorOf(entity).kind === kind),
  );

/** What the record with this id is called, whatever kind of record it is. */
export function nameOfRecord(rows: Rows, id: string): string | null {
  const found = entitiesInHistory().map(entity => ({
    entity,
    row: rows.find(entity, id),
  }));
  const first = found.find(({ row }) => row);
  return first?.row ? recordName(first.entity, first.row, rows) : null;
}

function actionOf({ before, after, overruled }: LoggedChange): HistoryAction {
  if (overruled) return 'overruled';
  if (!after) return 'removed';
  return before ? 'changed' : 'added';
}

function lineageOf(
  entity: Entity,
  row: Row | undefined,
  rows: Rows,
): HistoryEntry['records'] {
  if (!row) return [];
  const [field, parent] =
    entity.links.find(([name]) => name === entity.travelsWith) ??
    entity.links.find(([, target]) => target === Customer || target === User) ??
    [];
  const parentId = field && valueOf(row, field);
  const above =
    parent && typeof parentId === 'string'
      ? lineageOf(parent, rows.find(parent, parentId), rows)
      : [];
  return [{ entity: entity.name, id: row.id }, ...above];
}

export interface HistorySources {
  rows: Rows;
  /** The same rows, and the deleted ones as they last stood. */
  withDeleted: Rows;
}

/** Puts a logged change into words. Undefined if it only follows from another change. */
export function tellChange(
  logged: LoggedChange,
  { rows: living, withDeleted: rows }: HistorySources,
): HistoryEntry | undefined {
  const entity = rulebook.entityNamed(logged.entity);
  if (!entity) return undefined;
  const { id, rowId, userId, at, arrivedAt } = logged;
  const narrator = narratorOf(entity);
  const action = actionOf(logged);
  const before = logged.before ?? {};
  const after = logged.after ?? logged.overruled ?? {};

  const known = rows.find(entity, rowId);
  const name = known ? recordName(entity, known, rows) : anyOne(entity);
  const happening = known && {
    action,
    userId,
    row: { ...known, ...after },
    before,
    after,
    name,
    rows,
  };
  if (happening && narrator.isDerived?.(happening)) return undefined;

  const particulars = [
    ...(action === 'added' || action === 'removed'
      ? facts(entity, { ...before, ...after }, rows)
      : differences(entity, before, after, rows)),
    ...((happening && narrator.particulars?.(happening)) ?? []),
  ];
  const deed =
    happening && action !== 'overruled' && narrator.deed?.(happening);
  const isEdit = action === 'changed' || action === 'overruled';
  if (isEdit && !deed && particulars.length === 0) return undefined;

  const isLate =
    !!arrivedAt && Date.parse(arrivedAt) - Date.parse(at) > noticeableDelayMs;
  return {
    id,
    at,
    syncedAt: isLate ? arrivedAt : null,
    kind: narrator.kind,
    action,
    who: userId ? personName(rows, userId) : productName,
    what:
      action === 'overruled'
        ? `edited ${name}, but a newer edit was kept`
        : deed || `${action} ${name}`,
    particulars,
    records: lineageOf(entity, living.find(entity, rowId), living),
    ...(entity === Customer &&
      action === 'removed' && { deletedCustomer: { id: rowId, name } }),
  };
}
