import type { Actor } from '../access';
import {
  Change,
  type Censor,
  type Model,
  type Occasion,
  type Reaction,
} from './change';
import type { Entity, Link, Row } from './entity';
import { onlyId } from './field';
import { mergeByField } from './merge';
import type { RowChange } from './overlay';
import { inputFor, inputOf, isWholeRow } from './payload';
import { checked, demand, forbidden, invalid } from './refusal';
import type { Rows } from './rows';
import type { Action, Intent, Operation, Rule } from './rule';

export interface Feature {
  entities?: readonly Entity[];
  rules?: readonly Rule[];
  reactions?: readonly Reaction[];
  /** At most one feature has one. */
  censor?: Censor;
}

export interface Outcome {
  changes: RowChange[];
  /** Values that were not applied, because someone had set those fields more recently. */
  overruled?: {
    entity: Entity;
    id: string;
    row: Row | undefined;
    values: Record<string, unknown>;
  };
}

const verbs: Record<Operation, string> = {
  create: 'New',
  update: 'Changed',
  delete: 'Deleted',
};

/** Every entity and rule, and the one way to run them, on a device and on the server. */
export class Rulebook implements Model {
  readonly entities: readonly Entity[];
  readonly rules: readonly Rule[];
  readonly censor: Censor;
  private readonly entitiesByName: Map<string, Entity>;
  private readonly rulesByName: Map<string, Rule>;
  private readonly reactions: Map<Entity, Reaction[]>;

  constructor(features: readonly Feature[]) {
    // Later features react first, so that they can refuse before earlier ones clear things away.
    const reactions = features
      .flatMap(feature => feature.reactions ?? [])
      .reverse();
    this.entities = features.flatMap(feature => feature.entities ?? []);
    this.rules = features.flatMap(feature => feature.rules ?? []);
    this.censor =
      features.find(({ censor }) => censor)?.censor ?? (() => undefined);
    this.entitiesByName = new Map(
      this.entities.map(entity => [entity.name, entity]),
    );
    this.rulesByName = new Map(
      this.rules.map(rule => [`${rule.entity.name}/${rule.op}`, rule]),
    );
    this.reactions = new Map(
      this.entities.map(entity => [
        entity,
        reactions.filter(reaction => reaction.entity === entity),
      ]),
    );
  }

  entityNamed(name: string): Entity | undefined {
    return this.entitiesByName.get(name);
  }

  ruleFor({ entity, op }: Pick<Intent, 'entity' | 'op'>): Rule | undefined {
    return this.rulesByName.get(`${entity}/${op}`);
  }

  linksTo(entity: Entity): Link[] {
    return this.entities.flatMap(source =>
      source.links
        .filter(([, target]) => target === entity)
        .map(([field]): Link => [field, source]),
    );
  }

  reactionsTo(entity: Entity): readonly Reaction[] {
    return this.reactions.get(entity) ?? [];
  }

  check(
    intent: Omit<Intent, 'payload'> & { payload: unknown },
    actor: Actor,
  ): Action {
    const rule = this.ruleFor(intent);
    if (!rule) {
      const entity = this.entityNamed(intent.entity);
      throw entity
        ? forbidden(`Nobody can ${intent.op} ${entity.noun} records directly.`)
        : invalid(`There is no entity named “${intent.entity}”.`, 'entity');
    }
    if (rule.needs !== 'signedIn') demand(actor, rule.needs);
    const { payload } = intent;
    return isWholeRow(rule, payload)
      ? { rule, input: checked(onlyId, payload), wholeRow: payload }
      : { rule, input: inputOf(rule, payload) };
  }

  describe({ rule, input }: Action, rows: Rows): string {
    return (
      rule.describe?.(input, rows) ?? `${verbs[rule.op]} ${rule.entity.noun}`
    );
  }

  /** Works out what an action changes, and leaves `rows` as they are. */
  judge(action: Action, rows: Rows, occasion: Occasion): Outcome {
    const { rule, input, wholeRow } = action;
    const change = new Change(this, rows, occasion);
    if (rule.op !== 'update') {
      rule.apply(change, input);
      return { changes: change.changes() };
    }

    const { entity, neverMerged = [] } = rule;
    const { id } = input;
    const stored = change.get(entity, id);
    // An empty update first, or the choice of refusal would tell a stranger what the row holds.
    if (wholeRow && rule.input.safeParse(input).success) {
      rule.apply(new Change(this, rows, occasion), input);
    }
    const update = inputFor(action, stored);
    const { won, lost } = mergeByField(entity, stored, update, occasion.at);
    for (const field of neverMerged.filter(name => name in lost)) {
      won[field] = lost[field];
      delete lost[field];
    }
    rule.apply(change, { ...won, id });
    const isOverruled = Object.keys(lost).length > 0;
    if (!wholeRow && !isOverruled && Object.keys(won).length === 0) {
      throw invalid(`The update has no ${entity.noun} field that can be set.`);
    }
    change.stamp(entity, id, Object.keys(won));
    // The history keeps what was overruled, so that passes the censor too.
    const row = change.find(entity, id);
    const isOnRecord =
      isOverruled &&
      !(row && this.censor(change, entity, row, { ...row, ...lost }));
    return {
      changes: change.changes(),
      overruled: isOnRecord ? { entity, id, row, values: lost } : undefined,
    };
  }
}

/** Runs one rule as a step of a larger change, with its own checks. */
export function perform<Input extends Row, Payload extends Row>(
  change: Change,
  rule: Rule<Input, Payload>,
  payload: NoInfer<Payload>,
) {
  if (rule.needs !== 'signedIn') demand(change.actor, rule.needs);
  performAsPermitted(change, rule, payload);
}

/** For a step that the larger change's own permission covers. Its input is still checked. */
export function performAsPermitted<Input extends Row, Payload extends Row>(
  change: Change,
  rule: Rule<Input, Payload>,
  payload: NoInfer<Payload>,
) {
  rule.apply(change, checked(rule.input, payload));
}
