import type { Entity, FieldOf, Row } from './entity';
import { isPresent } from './lists';
import type { Rows } from './rows';
import { Table } from './table';

/** `before` is missing for a new row, and `after` for a deleted one. */
export interface RowChange<R extends Row = Row> {
  entity: Entity<R>;
  id: string;
  before: R | undefined;
  after: R | undefined;
}

/** Changes laid over other rows, which stay untouched. To undo them, drop the overlay. */
export class Overlay implements Rows {
  private readonly written = new Map<Entity, Table>();

  constructor(private readonly base: Rows) {}

  find<R extends Row>(
    entity: Entity<R>,
    id: string | null | undefined,
  ): R | undefined {
    const own = this.written.get(entity)?.byId;
    return id && own?.has(id)
      ? (own.get(id) as R | undefined)
      : this.base.find(entity, id);
  }

  where<R extends Row>(
    entity: Entity<R>,
    field: FieldOf<R>,
    value: string,
  ): R[] {
    const below = this.base.where(entity, field, value);
    const own = this.written.get(entity);
    return own ? merged(below, own, own.where(field, value)) : below.slice();
  }

  all<R extends Row>(entity: Entity<R>): R[] {
    const below = this.base.all(entity);
    const own = this.written.get(entity);
    return own
      ? merged(below, own, Array.from(own.byId.values()).filter(isPresent))
      : below.slice();
  }

  touches(entity: Entity, id: string): boolean {
    return this.written.get(entity)?.byId.has(id) ?? false;
  }

  touchedEntities(): Entity[] {
    return Array.from(this.written.keys());
  }

  changes(): RowChange[] {
    const changes: RowChange[] = [];
    this.written.forEach(({ byId }, entity) =>
      byId.forEach((after, id) => {
        const before = this.base.find(entity, id);
        if (before || after) changes.push({ entity, id, before, after });
      }),
    );
    return changes;
  }

  absorb(changes: readonly RowChange[]) {
    for (const { entity, id, after } of changes) this.write(entity, id, after);
  }

  protected write(entity: Entity, id: string, row: Row | undefined) {
    let own = this.written.get(entity);
    if (!own) this.written.set(entity, (own = new Table()));
    own.set(id, row);
  }
}

const merged = <R extends Row>(
  below: readonly R[],
  own: Table,
  added: readonly Row[],
) => below.filter(row => !own.byId.has(row.id)).concat(added as R[]);

export function changesOf<R extends Row>(
  entity: Entity<R>,
  changes: readonly RowChange[],
): RowChange<R>[] {
  return changes.filter(
    (change): change is RowChange<R> => change.entity === entity,
  );
}
