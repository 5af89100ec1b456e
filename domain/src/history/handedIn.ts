import isEqual from 'fast-deep-equal';
import type { Person } from '../access';
import {
  inputFor,
  Overlay,
  Refusal,
  valueOf,
  type Action,
  type Rows,
} from '../core';
import { recordPayment } from '../payments';
import { rulebook } from '../rulebook';
import type { OutboxItem } from '../sync';
import type { HandedInItem } from './entry';
import { recordName } from './narrators';
import { differences, facts } from './particulars';

function inPlainWords(action: Action, rows: Rows) {
  const { rule } = action;
  const row = rows.find(rule.entity, action.input.id);
  const input = inputFor(action, row);
  const summary = rulebook.describe({ rule, input }, rows);
  const news = Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => !row || !isEqual(value, valueOf(row, name)),
    ),
  );
  return {
    summary:
      row && !rule.describe
        ? `${summary}: ${recordName(rule.entity, row, rows)}`
        : summary,
    particulars: row
      ? differences(rule.entity, { ...row }, news, rows)
      : facts(rule.entity, news, rows),
    takenCents:
      rule === recordPayment ? Number(valueOf(input, 'amountCents')) : 0,
  };
}

/**
 * Says what each queued item would do, from its payload and never from the device's own words.
 * The items are tried out on an overlay, so that later ones can name what earlier ones make.
 */
export function previewQueue(
  items: readonly OutboxItem[],
  actor: Person,
  rows: Rows,
): HandedInItem[] {
  const trial = new Overlay(rows);
  return items.map(item => {
    const { id, updatedAt: at } = item;
    const line: HandedInItem = {
      id,
      at,
      summary: `A change to ${rulebook.entityNamed(item.entity)?.noun ?? 'unknown'} records`,
      particulars: [],
      takenCents: 0,
      problem: null,
    };
    try {
      const action = rulebook.check(item, actor);
      Object.assign(line, inPlainWords(action, trial));
      trial.absorb(
        rulebook.judge(action, trial, { id, actor, at, onServer: true })
          .changes,
      );
    } catch (error) {
      line.problem =
        error instanceof Refusal
          ? error.message
          : 'This change cannot be applied.';
    }
    return line;
  });
}
