import { rulebook, valueOf, type Intent, type Rows } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { useRecordOpener } from '../../../shared/navigation';

/** The item's own row, then those that it belongs to, as far as the device has them. */
function affectedBy(item: Intent, rows: Rows) {
  const own = rulebook.ruleFor(item)?.entity;
  if (!own) return [];
  const row = { ...rows.find(own, item.payload.id), ...item.payload };
  return [['id', own] as const, ...own.links]
    .map(([field, entity]) => ({ entity, id: String(valueOf(row, field)) }))
    .filter(({ entity, id }) => rows.find(entity, id));
}

/** The action that opens the screen on which an item can be put right, if any. */
export function useOpenAffected(item: Intent) {
  const openerOf = useRecordOpener();
  return useRows(rows => affectedBy(item, rows), [item])
    .map(({ entity, id }) => openerOf(entity, id))
    .find(Boolean);
}
