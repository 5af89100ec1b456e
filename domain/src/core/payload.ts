import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { valueOf, type Row } from './entity';
import { checked } from './refusal';
import type { Action, Rule } from './rule';

// The app sends only what a rule takes. Other programs send rows as they hold them, blanks and all.

const only = (
  payload: object,
  isKept: (name: string, value: unknown) => boolean,
) =>
  Object.fromEntries(Object.entries(payload).filter(entry => isKept(...entry)));

/** Never a number, a switch or a choice: JSON writes a failed sum as null, and a default would hide it. */
function isBlank(issue: z.core.$ZodIssue, value: unknown): boolean {
  if (issue.code === 'invalid_type') {
    return (
      value === null &&
      (issue.expected === 'string' || issue.expected === 'array')
    );
  }
  return value === '' && issue.code !== 'invalid_value';
}

/** On create, a blank that a field cannot hold counts as left out. */
export function inputOf({ input, op }: Rule, payload: unknown): Row {
  const { data, error } = input.safeParse(payload);
  if (data) return data;
  if (op !== 'create' || !payload || typeof payload !== 'object')
    return checked(input, payload);
  const filled = only(
    payload,
    (name, value) =>
      !error.issues.some(
        issue => issue.path[0] === name && isBlank(issue, value),
      ),
  );
  return input.safeParse(filled).data ?? checked(input, payload);
}

/** These come with any update, so they say nothing of its kind. */
const bookkeeping = ['id', 'updatedAt', 'deviceSeq'];

const takes = ({ input }: Rule, name: string) =>
  input instanceof z.ZodObject && name in input.shape;

/** An update that mixes fields which can be set with ones which cannot is the whole row, sent back. */
export function isWholeRow(rule: Rule, payload: unknown): payload is object {
  if (rule.op !== 'update' || !payload || typeof payload !== 'object')
    return false;
  const sent = rule.entity.fields.filter(
    name => !bookkeeping.includes(name) && name in payload,
  );
  return (
    sent.some(name => takes(rule, name)) &&
    sent.some(name => !takes(rule, name))
  );
}

/** What an action asks of the row as it is stored. */
export const inputFor = (
  { rule, input, wholeRow }: Action,
  stored: Row | undefined,
): Row =>
  wholeRow && stored
    ? checked(
        rule.input,
        only(
          wholeRow,
          (name, value) =>
            name === 'id' || !isEqual(value, valueOf(stored, name)),
        ),
      )
    : input;
