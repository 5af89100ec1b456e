import * as z from 'zod';
import { formatMoney } from '../amounts';
import { field, isPresent, type Entity, type Rows } from '../core';
import { formatDate, formatTimeOf, localDay } from '../dates';
import { formatPhone } from '../phones';
import { shopOf } from '../shop';
import { capitalized } from '../words';

export const nothing = 'None';

/** `serviceCall` and `ServiceCall` both read "Service call". */
function inWords(name: string): string {
  return capitalized(name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase());
}

export const labelFor = (name: string) =>
  inWords(name.replace(/(Cents|Pct|Json|Id)$/, '').replace(/Ids$/, 's'));

function coreOf(schema: unknown): unknown {
  if (schema instanceof z.ZodPipe && schema.out instanceof z.ZodArray) {
    return coreOf(schema.out);
  }
  const isWrapper =
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodArray;
  return isWrapper ? coreOf(schema.unwrap()) : schema;
}

/** A value in words, going by its field's name and type. Undefined if it has no readable form. */
export function spellValue(
  entity: Entity,
  name: string,
  value: unknown,
  rows: Rows,
  nameBehind: (id: string) => string | undefined,
): string | undefined {
  if (value === null || value === '') return nothing;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) {
    const each = value.map(one =>
      spellValue(entity, name, one, rows, nameBehind),
    );
    return each.every(isPresent) ? each.join(', ') || nothing : undefined;
  }
  if (typeof value === 'number') {
    if (/cents$/i.test(name)) return formatMoney(value);
    return /pct$/i.test(name) ? `${value}%` : String(value);
  }
  if (typeof value !== 'string' || name.endsWith('Json')) return undefined;
  if (field.id.safeParse(value).success) return nameBehind(value);

  const schema = coreOf(entity.schema.shape[name]);
  if (schema instanceof z.ZodEnum)
    return /[a-z]/.test(value) ? inWords(value) : value;
  if (schema === field.day) return formatDate(value);
  if (schema === field.instant) {
    const { timezone } = shopOf(rows);
    return `${formatDate(localDay(value, timezone))}, ${formatTimeOf(value, timezone)}`;
  }
  return /phones?$/i.test(name)
    ? formatPhone(value)
    : field.clipped(value, 300);
}
