import { valueOf, type Entity, type FieldOf, type Row } from './entity';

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

type Index = Map<unknown, Row[]>;

function addTo(index: Index, key: unknown, row: Row) {
  const rows = index.get(key);
  if (rows) rows.push(row);
  else index.set(key, [row]);
}

class Table {
  readonly byId = new Map<string, Row>();
  private readonly indexes = new Map<string, Index>();

  where(field: string, value: string): readonly Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const row of this.byId.values())
        addTo(index, valueOf(row, field), row);
      this.indexes.set(field, index);
    }
    return index.get(value) ?? [];
  }

  put(row: Row) {
    if (this.indexes.size > 0) {
      this.unindex(row.id);
      this.indexes.forEach((index, field) =>
        addTo(index, valueOf(row, field), row),
      );
    }
    this.byId.set(row.id, row);
  }

  delete(id: string) {
    this.unindex(id);
    this.byId.delete(id);
  }

  private unindex(id: string) {
    const row = this.byId.get(id);
    if (!row) return;
    this.indexes.forEach((index, field) => {
      const rows = index.get(valueOf(row, field));
      rows?.splice(rows.indexOf(row), 1);
    });
  }
}

/** Rows in memory. A field is indexed the first time that it is searched. */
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
    table.put(row);
  }

  delete(entity: Entity, id: string) {
    this.tables.get(entity)?.delete(id);
  }
}
