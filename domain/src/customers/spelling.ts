import { isPresent } from '../core';
import { plainWords } from '../words';

/** The digits by which a number is known, without the country or trunk code before them. */
export const nationalDigits = (phone: string) =>
  phone.replace(/\D/g, '').slice(-10);

const abbreviations = new Map(
  Object.entries({
    street: 'st',
    avenue: 'ave',
    road: 'rd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    boulevard: 'blvd',
    place: 'pl',
    circle: 'cir',
    terrace: 'ter',
    trail: 'trl',
    parkway: 'pkwy',
    highway: 'hwy',
    apartment: 'apt',
    suite: 'ste',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);
const inFull = new Map(
  Array.from(abbreviations, ([word, short]) => [short, word]),
);

/** The words of an address, followed by their other spellings: `st` for `street`, and the reverse. */
export function addressSpellings(line: string): string[] {
  const words = plainWords(line);
  return words.concat(
    words
      .map(word => abbreviations.get(word) ?? inFull.get(word))
      .filter(isPresent),
  );
}

const unitMarks = new Set(['apt', 'ste', 'unit']);

const addressWords = (line: string) =>
  plainWords(line.replace(/(\d{5})-\d{4}\b/, '$1'))
    .map(word => abbreviations.get(word) ?? word)
    .filter(word => !unitMarks.has(word));

const isZip = (word: string) => /^\d{5}$/.test(word);
const couldNameDoor = (word: string) =>
  word.length === 1 || (/\d/.test(word) && !isZip(word));

/** Whether two lines name one door. One may leave out the town, but not an apartment. */
export function isSameAddress(one: string, other: string): boolean {
  const [first, second] = [addressWords(one), addressWords(other)];
  const [short, long] =
    first.length <= second.length ? [first, second] : [second, first];
  if (short.length === 0 || short.some((word, at) => word !== long[at]))
    return false;
  const rest = long.slice(short.length);
  return rest.length === 0 || (short.length >= 3 && !rest.some(couldNameDoor));
}

/** Equal for any two lines that name one door, and for few others. */
export const doorKey = (line: string) =>
  addressWords(line)
    .filter((word, at) => at < 3 || couldNameDoor(word))
    .join(' ');

export const nameKey = (name: string) => plainWords(name).sort().join(' ');

/** `Peña, Marisol` is `marisol pena`. */
export const isSameName = (one: string, other: string) =>
  nameKey(one) === nameKey(other);
