import isEqual from 'fast-deep-equal';
import type { Actor } from '../access';
import {
  valueOf,
  type Entity,
  type FieldOf,
  type Link,
  type Row,
} from './entity';
import { derivedId } from './ids';
import { creationStamps, restamped } from './merge';
import { Overlay, type RowChange } from './overlay';
import { conflict, notFound } from './refusal';
import type { Rows } from './rows';

/** Who did something, and when. It is all that a rule knows of the world beyond rows. */
export interface Occasion {
  id: string;
  actor: Actor;
  at: string;
  /** When a queued item reached the server. Unlike `at`, no device can choose it. */
  arrivedAt?: string;
  /** True on the server, which alone has every row, gives numbers and knows costs. */
  onServer: boolean;
}

/** Lets a feature follow, or refuse, a change to the rows of a feature that it builds on. */
export interface Reaction<R extends Row = Row> {
  entity: Entity<R>;
  react(change: Change, before: R | undefined, after: R | undefined): void;
}

export function whenChanged<R extends Row>(
  entity: Entity<R>,
  react: Reaction<R>['react'],
): Reaction<R> {
  return { entity, react };
}

/** Sees each row before it is stored, and gives the values to store in place of its own. It may refuse. */
export type Censor = (
  change: Change,
  entity: Entity,
  before: Row | undefined,
  after: Row,
) => Record<string, unknown> | undefined;

export interface Model {
  censor: Censor;
  entities: readonly Entity[];
  linksTo(entity: Entity): readonly Link[];
  reactionsTo(entity: Entity): readonly Reaction[];
}

/** What a rule reads and writes through. If the rule refuses, none of it happens. */
export class Change extends Overlay {
  readonly actor: Actor;
  readonly at: string;
  readonly arrivedAt: string;
  readonly onServer: boolean;

  constructor(
    private readonly model: Model,
    rows: Rows,
    private readonly occasion: Occasion,
  ) {
    super(rows);
    this.actor = occasion.actor;
    this.at = occasion.at;
    this.arrivedAt = occasion.arrivedAt ?? occasion.at;
    this.onServer = occasion.onServer;
  }

  /** An id for a row that this change makes as a consequence. */
  idFor(purpose: string): string {
    return derivedId(this.occasion.id, purpose);
  }

  get<R extends Row>(entity: Entity<R>, id: string): R {
    const row = this.find(entity, id);
    if (!row) throw notFound(entity.noun);
    return row;
  }

  insert<R extends Row>(entity: Entity<R>, values: NoInfer<R>): R {
    if (this.find(entity, values.id))
      throw conflict(`That ${entity.noun} already exists.`);
    this.checkLinks(entity, values);
    // What the server makes by itself, such as a new shop's tax rates, gives way to an edit from any clock.
    const row = this.occasion.arrivedAt
      ? { ...values, stamps: creationStamps(this.at) }
      : values;
    return this.store(entity, undefined, row);
  }

  /**
   * Sets the fields that are given and differ, and moves `updatedAt` if the row has one.
   * An `implied` field is nobody's word, so an earlier edit of it that arrives later still wins.
   */
  patch<R extends Row>(
    entity: Entity<R>,
    id: string,
    values: NoInfer<Partial<R>>,
    { implied }: { implied?: FieldOf<R> } = {},
  ): R {
    const before = this.get(entity, id);
    const differences: Record<string, unknown> = {};
    for (const field of Object.keys(values)) {
      const value = valueOf(values, field);
      if (
        value !== undefined &&
        field in before &&
        !isEqual(value, valueOf(before, field))
      )
        differences[field] = value;
    }
    const fields = Object.keys(differences);
    if (fields.length === 0) return before;

    this.checkLinks(entity, differences);
    if ('updatedAt' in before && this.at > String(before.updatedAt))
      differences.updatedAt = this.at;
    if (this.onServer)
      differences.stamps = restamped(
        entity,
        before,
        fields.filter(name => name !== implied),
        this.at,
      );
    return this.store(entity, before, { ...before, ...differences });
  }

  upsert<R extends Row>(entity: Entity<R>, values: NoInfer<R>): R {
    return this.find(entity, values.id)
      ? this.patch(entity, values.id, values)
      : this.insert(entity, values);
  }

  /** Deletes a row, with the rows that travel with it. */
  remove(entity: Entity, id: string) {
    this.commit(entity, id, this.get(entity, id), undefined);
    for (const [field, source] of this.model.linksTo(entity)) {
      if (source.travelsWith !== field) continue;
      for (const row of this.where(source, field, id))
        this.remove(source, row.id);
    }
  }

  /** Makes all that names one row name another: every link, and any plain field such as an alert's `customerId`. */
  relink(entity: Entity, fromId: string, toId: string) {
    const plain = `${entity.name}Id`;
    const mentions = this.model.entities
      .filter(source => source.fields.includes(plain))
      .map((source): Link => [plain, source]);
    for (const [field, source] of [
      ...this.model.linksTo(entity),
      ...mentions,
    ]) {
      for (const { id } of this.where(source, field, fromId))
        this.patch(source, id, { [field]: toId });
    }
  }

  /** The finished change. It is refused here if it would leave a link to a deleted row. */
  override changes(): RowChange[] {
    const changes = super.changes();
    for (const { entity, id, after } of changes) {
      if (after) continue;
      const [blocker] = this.model
        .linksTo(entity)
        .filter(([field, source]) => this.where(source, field, id).length > 0);
      if (blocker) {
        throw conflict(
          `That ${entity.noun} cannot be deleted while it has ${blocker[1].noun} records.`,
        );
      }
    }
    return changes;
  }

  /** Records that fields were set now, even if to the values that they already had. */
  stamp(entity: Entity, id: string, fields: readonly string[]) {
    const row = this.find(entity, id);
    if (!row || !this.onServer || fields.length === 0) return;
    const stamped = { ...row, stamps: restamped(entity, row, fields, this.at) };
    this.write(entity, id, stamped);
  }

  private store<R extends Row>(
    entity: Entity<R>,
    before: R | undefined,
    wanted: R,
  ): R {
    const blanks = this.model.censor(this, entity, before, wanted);
    const after = blanks ? { ...wanted, ...blanks } : wanted;
    this.commit(entity, after.id, before, after);
    return after;
  }

  private commit(
    entity: Entity,
    id: string,
    before: Row | undefined,
    after: Row | undefined,
  ) {
    this.write(entity, id, after);
    for (const reaction of this.model.reactionsTo(entity))
      reaction.react(this, before, after);
  }

  private checkLinks(entity: Entity, values: object) {
    // A device holds only part of the shop, so there a missing row proves nothing.
    if (!this.onServer) return;
    const broken = entity.links.filter(([field, target]) => {
      const id = valueOf(values, field);
      return typeof id === 'string' && !this.find(target, id);
    });
    if (broken[0]) throw notFound(broken[0][1].noun);
  }
}
