import {
  distinct,
  isPresent,
  rulebook,
  valueOf,
  type Entity,
  type Row,
  type Rows,
} from '@pilotlight/domain';
import { columnOf, tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';

// A group is a root row, such as a job, with everything that travels with it.

export interface Selection {
  entity: Entity;
  ids: string[];
}

interface Member {
  id: string;
  rootId: string;
  settledAt: Date | null;
}

export interface Members {
  entity: Entity;
  members: Member[];
}

export const parentOf = (entity: Entity) =>
  entity.links.find(([field]) => field === entity.travelsWith);

export function parentRowOf(rows: Rows, entity: Entity, row: Row) {
  const [field, parent] = parentOf(entity) ?? [];
  const id = field && valueOf(row, field);
  return parent && typeof id === 'string'
    ? ([parent, rows.find(parent, id)] as const)
    : undefined;
}

export async function rootsOf(
  sql: Sql,
  { entity, ids }: Selection,
): Promise<Selection[]> {
  if (ids.length === 0) return [];
  const [field, parent] = parentOf(entity) ?? [];
  if (!field || !parent) return [{ entity, ids }];
  const { rows } = await sql.query<{ id: string; parentId: string | null }>(
    `select id, ${columnOf(field)} as "parentId" from ${tableOf(entity)} where id = any ($1)`,
    [ids],
  );
  const roots = await rootsOf(sql, {
    entity: parent,
    ids: distinct(rows.map(row => row.parentId).filter(isPresent)),
  });
  const orphans = rows.filter(row => !row.parentId).map(row => row.id);
  return orphans.length > 0 ? [...roots, { entity, ids: orphans }] : roots;
}

/** The roots themselves and all that travels with them, entity by entity. */
export function membersOf(
  sql: Sql,
  { entity, ids }: Selection,
): Promise<Members[]> {
  return descend(sql, entity, 'id', new Map(ids.map(id => [id, id])));
}

async function descend(
  sql: Sql,
  entity: Entity,
  field: string,
  rootIds: Map<string, string>,
): Promise<Members[]> {
  const { rows } = await sql.query<{
    id: string;
    via: string;
    settledAt: Date | null;
  }>(
    `select id, ${columnOf(field)} as via, settled_at as "settledAt"
     from ${tableOf(entity)} where ${columnOf(field)} = any ($1)`,
    [[...rootIds.keys()]],
  );
  if (rows.length === 0) return [];
  const members = rows.map(({ id, via, settledAt }) => ({
    id,
    settledAt,
    rootId: rootIds.get(via) ?? via,
  }));
  const found = [{ entity, members }];
  const memberRoots = new Map(
    members.map(member => [member.id, member.rootId]),
  );
  for (const [link, child] of rulebook.linksTo(entity)) {
    if (child.travelsWith === link)
      found.push(...(await descend(sql, child, link, memberRoots)));
  }
  return found;
}

export const idsOf = ({ entity, members }: Members): Selection => ({
  entity,
  ids: members.map(member => member.id),
});
