import type { Entity, FieldOf, Row } from './entity';
import { RowSet, type Rows } from './rows';

/** `before` is missing for a new row, and `after` for a deleted one. */
export interface RowChange<R extends Row = Row> {
  entity: Entity<R>;
  id: string;
  before: R | undefined;
  after: R | undefined;
}

/** Changes laid over other rows, which stay untouched. To undo them, drop the overlay. */
export class Overlay implements Rows {
  private readonly written = new RowSet();
  private readonly touched = new Map<Entity, Set<string>>();

  constructor(private readonly base: Rows) {}

  find<R extends Row>(
    entity: Entity<R>,
    id: string | null | undefined,
  ): R | undefined {
    return (id && this.touches(entity, id) ? this.written : this.base).find(
      entity,
      id,
    );
  }

  where<R extends Row>(
    entity: Entity<R>,
    field: FieldOf<R>,
    value: string,
  ): R[] {
    return this.untouched(entity, this.base.where(entity, field, value)).concat(
      this.written.where(entity, field, value),
    );
  }

  all<R extends Row>(entity: Entity<R>): R[] {
    return this.untouched(entity, this.base.all(entity)).concat(
      this.written.all(entity),
    );
  }

  touches(entity: Entity, id: string): boolean {
    return this.touched.get(entity)?.has(id) ?? false;
  }

  touchedEntities(): Entity[] {
    return Array.from(this.touched.keys());
  }

  changes(): RowChange[] {
    const changes: RowChange[] = [];
    this.touched.forEach((ids, entity) => {
      for (const id of ids) {
        const before = this.base.find(entity, id);
        const after = this.written.find(entity, id);
        if (before || after) changes.push({ entity, id, before, after });
      }
    });
    return changes;
  }

  absorb(changes: readonly RowChange[]) {
    for (const { entity, id, after } of changes) this.write(entity, id, after);
  }

  protected write(entity: Entity, id: string, row: Row | undefined) {
    const ids = this.touched.get(entity) ?? new Set();
    this.touched.set(entity, ids.add(id));
    if (row) this.written.put(entity, row);
    else this.written.delete(entity, id);
  }

  private untouched<R extends Row>(
    entity: Entity,
    rows: readonly R[],
  ): readonly R[] {
    const ids = this.touched.get(entity);
    return ids ? rows.filter(row => !ids.has(row.id)) : rows;
  }
}

export function changesOf<R extends Row>(
  entity: Entity<R>,
  changes: readonly RowChange[],
): RowChange<R>[] {
  return changes.filter(
    (change): change is RowChange<R> => change.entity === entity,
  );
}
