import { can, type Actor } from '../../access';
import { distinct, field, limits, sortedBy } from '../../core';
import { isSameName, mostPhones } from '../../customers';
import { oneLine } from '../../words';
import { cellsIn, saysNothing } from '../cells';
import type { Column, Reading } from '../importer';
import { addressColumnsOf } from './addressColumns';
import { placesIn } from './addresses';
import type { CustomerRole } from './columns';
import { emailsIn, Leftovers, phonesIn } from './contacts';
import { Places, type CustomerIdentity } from './identity';

export interface CustomerDraft extends CustomerIdentity {
  places: Places;
  taxExempt: boolean;
  archived: boolean;
}

type Cells = (role: CustomerRole) => string[];

const mostRemarks = 5;

function personIn(cells: Cells): string {
  const [first = '', last = ''] = [cells('firstName')[0], cells('lastName')[0]];
  // A “Name” beside a “Last name” is sometimes the whole name.
  if (first.endsWith(` ${last}`)) return first;
  return (
    (first || last) &&
    [first, ...cells('middleName'), last, ...cells('suffix')].join(' ').trim()
  );
}

/** The name to file them under comes first. Any other goes into the notes. */
function namesIn(cells: Cells, leftovers: Leftovers): string[] {
  const names: string[] = [];
  const labelled = [
    ['Name', cells('name').join(' ')],
    ['Contact', personIn(cells)],
    ['Company', cells('company')[0]],
    ['Contact', cells('contact')[0]],
  ] as const;
  for (const [label, cell] of labelled) {
    const name = oneLine(cell);
    const isBlank =
      names.length > 0 ? saysNothing(name) : !/[\p{L}\p{N}]/u.test(name);
    if (isBlank || names.some(known => isSameName(known, name))) continue;
    if (names.length > 0) leftovers.keep(label, name);
    names.push(name);
  }
  return names;
}

function isTicked(label: string, cell = '', leftovers: Leftovers): boolean {
  if (/^(true|t|yes|y|1|x|✓|exempt|archived|inactive)\.?$/i.test(cell))
    return true;
  if (!saysNothing(cell) && !/^(false|f|no|n|0|taxable|active)\.?$/i.test(cell))
    leftovers.keep(label, cell, `is neither yes nor no for “${label}”`);
  return false;
}

export function customerReader(
  all: readonly Column<CustomerRole>[],
  actor: Actor,
) {
  const addressColumns = addressColumnsOf(all);
  // Texts go to the first number, and invoices to the first email.
  const columns = sortedBy(
    all,
    ({ heading }) => Number(!/main|primary|mobile|cell/i.test(heading)),
    ({ heading }) => Number(/additional|alt|other|second|[2-9]/i.test(heading)),
  );

  return (row: readonly string[]): Reading<CustomerDraft> => {
    const cells = cellsIn(columns, row);
    const leftovers = new Leftovers();
    const { remarks } = leftovers;
    const names = namesIn(cells, leftovers);
    const [name] = names;
    if (!name) return { problem: 'It has no name.' };
    if (name.length > limits.nameLength)
      return {
        problem: `The name is longer than ${limits.nameLength} characters.`,
      };

    const phones = distinct(
      cells('phone').flatMap(cell => phonesIn(cell, leftovers)),
    );
    for (const phone of phones.splice(mostPhones))
      leftovers.keep('Phone', phone);
    const [email = null, ...otherEmails] = distinct(
      cells('email').flatMap(cell => emailsIn(cell, leftovers)),
    );
    for (const other of otherEmails) leftovers.keep('Email', other);

    const found = addressColumns.flatMap(group =>
      placesIn(cellsIn(group, row), names, leftovers),
    );
    const places = new Places();
    const refusal = places.add(found);
    if (refusal) return refusal;

    const archived = isTicked('Archived', cells('archived')[0], leftovers);
    const isMarkedExempt = isTicked(
      'Tax exempt',
      cells('taxExempt')[0],
      leftovers,
    );
    const taxExempt = isMarkedExempt && can(actor, 'changePrices');
    if (taxExempt !== isMarkedExempt)
      remarks.push(
        'They are not made tax exempt, which takes someone who may change prices.',
      );

    const notes = distinct([...cells('notes'), ...leftovers.notes]).join('\n');
    if (notes.length > limits.textLength)
      remarks.unshift('The notes are too long, so their end is cut off.');

    return {
      remarks: remarks.slice(0, mostRemarks),
      draft: {
        name,
        phones,
        email,
        places,
        taxExempt,
        archived,
        lines: found.map(place => place.line),
        notes: field.clipped(notes, limits.textLength),
        reference: cells('reference')[0],
      },
    };
  };
}
