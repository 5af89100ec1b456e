import {
  Overlay,
  RowSet,
  type Entity,
  type RowChange,
  type Rows,
  type RowsByEntity,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal/es6';
import { Observable } from './observable';
import { eachEntity } from './rowCache';

/** What the screens show: confirmed rows, then older ones on loan, then unsent work on top. */
export class View {
  rows = new Overlay(new RowSet());
  readonly changes = new Observable({ count: 0 });
  private readonly changedAt = new Map<Entity, number>();
  private readonly loans = new Set<{ rows: RowChange[] }>();

  /** Starts again from the confirmed rows. `replay` lays the unsent work over them. */
  rebuild(
    confirmed: Rows,
    changed: readonly Entity[],
    replay: (rows: Overlay) => void,
  ) {
    const withLoans = new Overlay(confirmed);
    for (const loan of this.loans) {
      // Once sync has had a row, it stays in charge of it, even if it deletes it later.
      loan.rows = loan.rows.filter(
        ({ entity, id }) => !confirmed.find(entity, id),
      );
      withLoans.absorb(loan.rows);
    }
    const [previous, next] = [this.rows, new Overlay(withLoans)];
    replay(next);
    this.rows = next;

    const count = this.changes.get().count + 1;
    for (const entity of [
      ...changed,
      ...previous.touchedEntities(),
      ...this.rows.touchedEntities(),
    ])
      this.changedAt.set(entity, count);
    this.changes.set({ count });
  }

  /** Adds rows from the next rebuild on, until the returned function is called. */
  lend(records: RowsByEntity): () => void {
    const loan = { rows: [] as RowChange[] };
    eachEntity(records, (entity, rows) => {
      for (const row of rows)
        loan.rows.push({ entity, id: row.id, before: undefined, after: row });
    });
    this.loans.add(loan);
    return () => this.loans.delete(loan);
  }

  recall(removed: Record<string, string[]>) {
    for (const loan of this.loans)
      loan.rows = loan.rows.filter(
        ({ entity, id }) => !removed[entity.name]?.includes(id),
      );
  }

  /**
   * Makes a reader that runs `select` again only after a change to an entity that it read.
   * While the answers are equal it gives the same one, so that nothing is drawn again for it.
   */
  watch<T>(select: (rows: Rows) => T): () => T {
    let latest: { value: T; at: number; read: Entity[] } | undefined;
    return () => {
      const known = latest;
      if (
        known?.read.every(
          entity => (this.changedAt.get(entity) ?? 0) <= known.at,
        )
      )
        return known.value;
      const read = new Set<Entity>();
      const noting = <E extends Entity>(entity: E) => {
        read.add(entity);
        return entity;
      };
      const fresh = select({
        find: (entity, id) => this.rows.find(noting(entity), id),
        where: (entity, field, wanted) =>
          this.rows.where(noting(entity), field, wanted),
        all: entity => this.rows.all(noting(entity)),
      });
      const value = known && isEqual(known.value, fresh) ? known.value : fresh;
      latest = { value, at: this.changes.get().count, read: Array.from(read) };
      return value;
    };
  }
}
