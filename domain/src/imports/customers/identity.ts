import {
  doorKey,
  isSameAddress,
  nameKey,
  nationalDigits,
  type Customer,
} from '../../customers';
import type { Register } from '../importer';
import { importLimits } from '../terms';
import type { Place } from './addresses';

export interface CustomerIdentity extends Pick<
  Customer,
  'name' | 'phones' | 'email' | 'notes'
> {
  lines: string[];
  /** Their number in the file, which ties their rows together and is not kept. */
  reference?: string;
}

/** Keeps a file of one name at one street number, in thousands of towns, from taking hours. */
const mostCompared = 20;

/** A town alone is shared by too many to say who someone is. */
const namesADoor = (line: string) =>
  /\d/.test(line.replace(/\d{5}(-\d{4})?$/, ''));

function marksOf({ phones, email, lines, notes, reference }: CustomerIdentity) {
  const marks = phones.map(nationalDigits);
  if (email) marks.push(email);
  // With nothing to go by, only a record that is alike in all that it has is the same one.
  const likeness =
    marks.length === 0 &&
    !lines.some(namesADoor) &&
    `like ${lines.map(doorKey).sort().join()} ${notes}`;
  if (reference) marks.push(`number ${reference}`);
  return { marks, likeness };
}

/** Two records are one customer if they share a name, and also a phone, an email or a door. */
export class CustomerRegister<
  Entry extends CustomerIdentity,
> implements Register<CustomerIdentity, Entry> {
  private readonly byMark = new Map<string, Entry>();
  private readonly byDoor = new Map<string, { line: string; entry: Entry }[]>();

  add(entry: Entry, knownAs: CustomerIdentity = entry) {
    const name = nameKey(knownAs.name);
    const { marks, likeness } = marksOf(knownAs);
    // A customer's number says more than likeness does.
    if (likeness && !knownAs.reference) marks.push(likeness);
    for (const mark of marks) this.byMark.set(`${name}/${mark}`, entry);
    for (const line of knownAs.lines.filter(namesADoor)) {
      const key = `${name}/${doorKey(line)}`;
      this.byDoor.set(
        key,
        [{ line, entry }, ...(this.byDoor.get(key) ?? [])].slice(
          0,
          mostCompared,
        ),
      );
    }
  }

  find(identity: CustomerIdentity): Entry | undefined {
    const name = nameKey(identity.name);
    const { marks, likeness } = marksOf(identity);
    if (likeness) marks.push(likeness);
    for (const mark of marks) {
      const entry = this.byMark.get(`${name}/${mark}`);
      if (entry) return entry;
    }
    for (const line of identity.lines) {
      const door = this.byDoor
        .get(`${name}/${doorKey(line)}`)
        ?.find(known => isSameAddress(known.line, line));
      if (door) return door.entry;
    }
    return undefined;
  }
}

/** One customer's addresses, each door once. */
export class Places {
  readonly all: (Place & { key: string })[] = [];

  add(places: readonly Place[]): { problem: string } | undefined {
    if (this.all.length + places.length > importLimits.addressesEach) {
      return {
        problem: `One customer can bring at most ${importLimits.addressesEach} addresses.`,
      };
    }
    for (const place of places) {
      const key = doorKey(place.line);
      const twin = this.all
        .filter(known => known.key === key)
        .slice(-mostCompared)
        .find(known => isSameAddress(known.line, place.line));
      if (!twin) {
        this.all.push({ ...place, key });
        continue;
      }
      if (place.line.length > twin.line.length) twin.line = place.line;
      twin.lat ??= place.lat;
      twin.lng ??= place.lng;
    }
    return undefined;
  }
}
