import { distinct, limits } from '../../core';
import type { Address } from '../../customers';
import { parseCoordinates } from '../../route';
import { oneLine } from '../../words';
import {
  plainFigures,
  restoredDigits,
  saysNothing,
  withoutExponent,
} from '../cells';
import { addressRoles, type AddressRole } from './columns';
import type { Leftovers } from './contacts';

export type Place = Pick<Address, 'line' | 'lat' | 'lng'>;
type Parts = (role: AddressRole) => string[];

/** Each street repeats the town, so without a bound the work would grow as the square of the text. */
const longestSet = 4 * limits.lineLength;

const unitedStates = /^(u\.?s\.?a?\.?|united states( of america)?)$/i;
const startsWithHouse = /^\d+[a-z]? \S+ \S/i;
const endsWithZip = /\s\d{5}(-\d{4})?$/;

/** Puts back the zeros that a spreadsheet dropped. */
function zipCode(cell: string): string {
  const text = restoredDigits(cell) ?? withoutExponent(cell);
  const [, zip, plusFour] =
    /^(\d{3,5})$/.exec(text) ?? /^(\d{3,5})[ -]?(\d{4})$/.exec(text) ?? [];
  if (!zip) return text;
  return zip.padStart(5, '0') + (plusFour ? `-${plusFour}` : '');
}

/** Gives a line from an envelope the commas that it needs among others. */
const punctuated = (line: string) =>
  line
    .replace(/([^,]) ((?:apt|unit|suite|ste)\.? \S+)$/i, '$1, $2')
    .replace(/([^,]) ([A-Z]{2} \d{5}(?:-\d{4})?)$/, '$1, $2');

/** The addresses in some cells, where a new line may go on with one or start the next. */
function streetsIn(
  cells: string[],
  names: readonly string[],
  hasTown: boolean,
): string[] {
  const streets: string[][] = [];
  for (const cell of distinct(cells)) {
    const lines = cell
      .split(/[\n;|]/)
      .map(line => line.trim().replace(/,$/, ''));
    lines.forEach((line, index) => {
      if (!line || names.includes(line) || unitedStates.test(line)) return;
      const current = streets.at(-1);
      const isSecondLine = index === 0 && hasTown && !endsWithZip.test(line);
      const isAnother =
        !isSecondLine &&
        startsWithHouse.test(line) &&
        current?.some(
          known => startsWithHouse.test(known) || endsWithZip.test(known),
        );
      const text = lines.length > 1 ? punctuated(line) : line;
      if (current && !isAnother) current.push(text);
      else streets.push([text]);
    });
  }
  return streets.map(lines => lines.join(', '));
}

function linesOf(parts: Parts, names: readonly string[]): string[] {
  const part = (role: AddressRole) => oneLine(parts(role)[0]);
  const country = unitedStates.test(part('country')) ? '' : part('country');
  const zip = country ? part('zip') : zipCode(part('zip'));
  const hasTown = !!(part('city') || zip);
  const own = streetsIn(parts('street'), names, hasTown);
  const streets =
    own.length > 0 ? own : streetsIn(parts('wholeAddress'), names, false);
  const units = parts('unit').map(unit =>
    oneLine(unit).replace(/^(?=\d+\w?$|\w$)/, '#'),
  );
  if (streets.length === 0 && hasTown) streets.push('');

  const town = [part('city'), `${part('state')} ${zip}`.trim(), country];
  return streets.map(street => {
    const namesItsTown =
      endsWithZip.test(street) &&
      (street.includes(',') || (!!zip && street.endsWith(zip)));
    return [
      `${part('houseNumber')} ${street}`.trim(),
      ...units.filter(unit => !street.includes(unit)),
      ...(namesItsTown ? [] : town),
    ]
      .filter(Boolean)
      .join(', ');
  });
}

const degrees = (cell = '') =>
  withoutExponent(plainFigures(cell)).replace(',', '.');

function pinOf(parts: Parts, leftovers: Leftovers) {
  const pair = [...parts('latitude'), ...parts('longitude')];
  const text =
    pair.length > 0 ? pair.map(degrees).join(', ') : parts('coordinates')[0];
  if (!text) return undefined;
  const point = parseCoordinates(text);
  // Exports write 0, 0 for a place that they could not find.
  if (!('problem' in point)) return point.lat || point.lng ? point : undefined;
  leftovers.keep(
    'Map pin',
    text,
    'is not a latitude and longitude like 41.8781, -87.6298',
  );
  return undefined;
}

/** Reads one set of address columns. `names` are the customer's own, which an envelope's first line repeats. */
export function placesIn(
  cells: Parts,
  names: readonly string[],
  leftovers: Leftovers,
): Place[] {
  const whole = addressRoles.flatMap(cells).join(', ');
  if (!whole || leftovers.keepIfLonger(longestSet, 'Address', whole)) return [];

  // Google Contacts puts several addresses in one set of columns, with ::: in every cell.
  const layers: Partial<Record<AddressRole, string[]>>[] = [];
  for (const role of addressRoles) {
    for (const cell of cells(role)) {
      cell
        .split(':::')
        .map(text => text.trim())
        .forEach((text, layer) => {
          if (!saysNothing(text))
            ((layers[layer] ??= {})[role] ??= []).push(text);
        });
    }
  }
  return layers.flatMap(layer => {
    const parts: Parts = role => layer[role] ?? [];
    const pin = pinOf(parts, leftovers);
    return linesOf(parts, names)
      .filter(
        line => !leftovers.keepIfLonger(limits.lineLength, 'Address', line),
      )
      .map((line, index) => ({
        line,
        lat: null,
        lng: null,
        ...(index === 0 && pin),
      }));
  });
}
