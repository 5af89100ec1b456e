import { groupedBy, sortedBy } from '../../core';
import type { Column } from '../importer';
import { addressRoles, type AddressRole, type CustomerRole } from './columns';

type AddressColumn = Column<AddressRole>;

const isOfAddress = (column: Column<CustomerRole>): column is AddressColumn =>
  addressRoles.some(role => role === column.role);
const isStreet = ({ role }: AddressColumn) =>
  role === 'street' || role === 'wholeAddress';

const purposeOf = ({ heading }: Column) =>
  /bill|mail|ship|service|job|site|property|home|business|work|other/.exec(
    heading.toLowerCase(),
  )?.[0] ?? '';
const numbersIn = ({ heading }: Column): string[] =>
  heading.match(/\d+/g) ?? [];
const numberedPurposeOf = (column: Column) =>
  purposeOf(column) + (numbersIn(column)[0] ?? '');

/** Sorts columns into the addresses that they spell out, such as billing and service, or first and second. */
export function addressColumnsOf(
  all: readonly Column<CustomerRole>[],
): AddressColumn[][] {
  const columns = sortedBy(
    all.filter(isOfAddress),
    column => Number(/bill|mail/.test(purposeOf(column))),
    column => Number(numbersIn(column).at(-1) ?? 0),
  );
  // “Address 2” is a second line, unless there is something like a “City 2” to go with it.
  const numbered = new Set(
    columns.filter(column => !isStreet(column)).map(numberedPurposeOf),
  );
  const groups = Array.from(
    groupedBy(columns, column =>
      numbered.has(numberedPurposeOf(column))
        ? numberedPurposeOf(column)
        : purposeOf(column),
    ).values(),
  );
  // A plain “City” beside a “Service address” belongs to it.
  const strays = groups.filter(group => !group.some(isStreet)).flat();
  const [first = [], ...others] = groups.filter(group => group.some(isStreet));
  return [[...first, ...strays], ...others];
}
