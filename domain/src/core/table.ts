import { valueOf, type Row } from './entity';

type Index = Map<unknown, Row[]>;

/** A rule's own few writes are sooner looked through than indexed. */
const fewRows = 8;

function addTo(index: Index, field: string, row: Row | undefined) {
  if (!row) return;
  const key = valueOf(row, field);
  const rows = index.get(key);
  if (rows) rows.push(row);
  else index.set(key, [row]);
}

/** The rows of one entity. A field is indexed the first time that it is searched. */
export class Table {
  /** An id with no row stands for a deletion. */
  readonly byId = new Map<string, Row | undefined>();
  private indexes: Map<string, Index> | undefined;

  where(field: string, value: string): readonly Row[] {
    if (this.byId.size > fewRows) return this.indexOn(field).get(value) ?? [];
    const found: Row[] = [];
    this.byId.forEach(row => {
      if (row && valueOf(row, field) === value) found.push(row);
    });
    return found;
  }

  set(id: string, row: Row | undefined) {
    this.indexes?.forEach((index, field) => {
      const old = this.byId.get(id);
      const rows = old && index.get(valueOf(old, field));
      if (old && rows) rows.splice(rows.indexOf(old), 1);
      addTo(index, field, row);
    });
    this.byId.set(id, row);
  }

  delete(id: string) {
    this.set(id, undefined);
    this.byId.delete(id);
  }

  private indexOn(field: string): Index {
    const known = this.indexes?.get(field);
    if (known) return known;
    const index: Index = new Map();
    this.byId.forEach(row => addTo(index, field, row));
    (this.indexes ??= new Map()).set(field, index);
    return index;
  }
}
