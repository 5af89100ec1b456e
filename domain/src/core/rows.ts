import type { Entity, FieldOf, Row } from './entity';
import { Table } from './table';

/** Rows to read from, in no particular order. */
export interface Rows {
  find<R extends Row>(
    entity: Entity<R>,
    id: string | null | undefined,
  ): R | undefined;
  where<R extends Row>(
    entity: Entity<R>,
    field: FieldOf<R>,
    value: string,
  ): readonly R[];
  /** In a rule, only for small tables: the server loads the whole of it. */
  all<R extends Row>(entity: Entity<R>): readonly R[];
}

/** Rows in memory. */
export class RowSet implements Rows {
  private readonly tables = new Map<Entity, Table>();

  find<R extends Row>(entity: Entity<R>, id: string | null | undefined) {
    return id
      ? (this.tables.get(entity)?.byId.get(id) as R | undefined)
      : undefined;
  }

  where<R extends Row>(entity: Entity<R>, field: FieldOf<R>, value: string) {
    return (this.tables.get(entity)?.where(field, value) ?? []) as readonly R[];
  }

  all<R extends Row>(entity: Entity<R>) {
    return Array.from(this.tables.get(entity)?.byId.values() ?? []) as R[];
  }

  count(entity: Entity): number {
    return this.tables.get(entity)?.byId.size ?? 0;
  }

  put<R extends Row>(entity: Entity<R>, row: R) {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = new Table()));
    table.set(row.id, row);
  }

  delete(entity: Entity, id: string) {
    this.tables.get(entity)?.delete(id);
  }
}
