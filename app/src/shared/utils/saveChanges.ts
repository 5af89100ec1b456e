import { valueOf, type Row, type Rule } from '@pilotlight/domain';
import { save } from '../../services/sync';

/** Saves the fields that differ from the row as the form opened it, so that a colleague's other edits stand. */
export async function saveChanges<Input extends Row, Payload extends Row>(
  rule: Rule<Input, Payload>,
  opened: Row,
  values: NoInfer<Omit<Payload, 'id'>>,
) {
  const changed = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(valueOf(opened, name)),
  );
  if (changed.length > 0) {
    await save(
      rule.with({ ...Object.fromEntries(changed), id: opened.id } as Payload),
    );
  }
}
