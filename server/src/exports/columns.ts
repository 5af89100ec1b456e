import {
  capitalized,
  formatPhone,
  plainAmount,
  withoutLinks,
  type Entity,
} from '@pilotlight/domain';
import { columnOf, isInstant, snakeCase, tableOf } from '../db/tables';
import type { Cell } from '../http/csv';

export interface Column {
  heading: string;
  /** Selected from the table, which is named `record`. */
  sql: string;
  cell(value: unknown): Cell;
}

/** A link is a key to its invoice. The others mean nothing outside the app. */
const leftOut = [
  'paymentLinkUrl',
  'shopId',
  'accessVersion',
  'revokedAt',
  'deviceSeq',
  'formerCrew',
];

const spellings: Record<string, string> = {
  am: 'AM',
  pm: 'PM',
  id: 'ID',
  ids: 'IDs',
  sku: 'SKU',
  cents: '($)',
  pct: '(%)',
  pcts: '(%)',
  lat: 'latitude',
  lng: 'longitude',
  qty: 'quantity',
  tech: 'technician',
  json: '',
};

/** `totalCents` is `Total ($)`. */
function headingOf(name: string): string {
  const words = snakeCase(name)
    .split('_')
    .map(word => spellings[word] ?? word);
  return capitalized(words.join(' ').trim());
}

function plainCell(value: unknown): Cell {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return value;
  return withoutLinks(
    typeof value === 'string' ? value : JSON.stringify(value),
  );
}

function formatOf(
  entity: Entity,
  name: string,
  timeZone: string,
): Column['cell'] {
  if (name.endsWith('Cents')) return value => plainAmount(Number(value));
  if (/phones?$/i.test(name)) return value => formatPhone(String(value));
  if (!isInstant(entity.schema.shape[name])) return plainCell;
  // Swedish is the one format that gives `2027-01-07 13:05:00`, which every spreadsheet reads.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return value => clock.format(value as Date);
}

export function columnFor(
  entity: Entity,
  name: string,
  timeZone: string,
): Column {
  const format = formatOf(entity, name, timeZone);
  return {
    heading: headingOf(name),
    sql: `record.${columnOf(name)}`,
    cell(value) {
      if (value === null) return null;
      return Array.isArray(value)
        ? value.map(format).join('; ')
        : format(value);
    },
  };
}

/** Beside an id, what people call the record that it leads to. */
function labelsFor(entity: Entity, name: string): Column[] {
  const target = entity.links.find(([link]) => link === name)?.[1];
  const label = ['name', 'number', 'line'].find(each =>
    target?.fields.includes(each),
  );
  if (!target || !label) return [];
  return [
    {
      heading: headingOf(name.replace(/Id$/, '')),
      sql: `(select ${label} from ${tableOf(target)} where id = record.${columnOf(name)})`,
      cell: value => (value === null ? null : plainCell(value)),
    },
  ];
}

export const columnsFor = (entity: Entity, timeZone: string): Column[] =>
  entity.fields
    .filter(name => !leftOut.includes(name))
    .flatMap(name => [
      ...labelsFor(entity, name),
      columnFor(entity, name, timeZone),
    ]);
