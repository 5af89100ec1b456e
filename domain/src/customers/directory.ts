/* eslint-disable no-bitwise */
import type { Entity, Row, Rows } from '../core';
import { plainCode, plainWords } from '../words';
import { Address, Appliance, Customer } from './entities';
import { addressSpellings, nationalDigits } from './spelling';

interface Entry {
  customer: Customer;
  /** In plain words, each after a space. */
  name: string;
  initials: number;
  /** All by which the customer can be found, each word between spaces. It is made when first needed. */
  text: string | undefined;
}

const spaced = (words: readonly string[]) => ['', ...words].join(' ');

/** A bit for each letter that starts a word, and one for digits. It rules most names out without reading them. */
const initialsOf = (words: readonly string[]) =>
  words.reduce(
    (bits, word) => bits | (1 << (word < 'a' ? 0 : word.charCodeAt(0) % 32)),
    0,
  );

function byName(one: Entry, other: Entry): number {
  if (one.name !== other.name) return one.name < other.name ? -1 : 1;
  return one.customer.id < other.customer.id ? -1 : 1;
}

function hasAll(text: string, parts: readonly string[]): boolean {
  for (const part of parts) if (!text.includes(part)) return false;
  return true;
}

/** Digits alone are one number, however they were grouped. */
export function searchTerms(query: string): string[] {
  const words = plainWords(query);
  return /^\d+$/.test(words.join(''))
    ? [nationalDigits(words.join(''))]
    : words;
}

/** A shop's customers in order of name, ready to be searched at every keystroke. */
export class CustomerDirectory {
  /** Rises whenever a search could give another answer. */
  edition = 0;
  private inOrder: Entry[] = [];
  /** Customers who have come, gone or changed since they were last put in order. */
  private unfiled: Customer[] = [];
  private readonly byId = new Map<string, Entry>();
  private readonly seen = new Map<Entity, readonly Row[]>();
  private rows: Rows | undefined;
  private lastSearch: { terms: string[]; found: Entry[] } | undefined;

  /** Catches up with the rows, and reworks only the customers whose own have changed. */
  follow(rows: Rows): this {
    const isFirstTime = !this.seen.has(Appliance);
    this.followNames(rows);
    const belongings = [
      this.changedRows(rows, Address),
      this.changedRows(rows, Appliance),
    ];
    for (const { customerId } of isFirstTime ? [] : belongings.flat()) {
      const entry = this.byId.get(customerId);
      if (entry) entry.text = undefined;
    }
    return this;
  }

  /** Reads no address or appliance, which is enough to list everyone but not to search. */
  followNames(rows: Rows): this {
    this.rows = rows;
    this.unfiled = this.unfiled.concat(this.changedRows(rows, Customer));
    return this;
  }

  /** Readies some more customers for searching, and tells whether that was the last of them. */
  prepare(count: number): boolean {
    this.file(count);
    if (this.unfiled.length > 0) return false;
    let left = count;
    for (const entry of this.inOrder) {
      if (entry.text !== undefined) continue;
      if (left-- === 0) return false;
      this.textOf(entry);
    }
    return true;
  }

  /** Those who have every word of the query: first in their name, then at the start of any word, then anywhere. */
  search(query: string, most = Infinity): Customer[] {
    this.file();
    const found = query.trim()
      ? this.ranked(searchTerms(query), most)
      : this.inOrder;
    return found.slice(0, most).map(entry => entry.customer);
  }

  /** Those who have each of these plain words, whole. */
  withWords(words: readonly string[]): Customer[] {
    this.file();
    const whole = words.map(word => ` ${word} `);
    return this.inOrder
      .filter(entry => hasAll(this.textOf(entry), whole))
      .map(entry => entry.customer);
  }

  private file(count = Infinity) {
    const stale = new Set<Entry>();
    const added: Entry[] = [];
    for (const { id } of this.unfiled.splice(0, count)) {
      const [entry, customer] = [
        this.byId.get(id),
        this.rows?.find(Customer, id),
      ];
      if (entry?.customer === customer) continue;
      if (entry) stale.add(entry);
      this.byId.delete(id);
      if (!customer || customer.erased) continue;
      const words = plainWords(customer.name);
      const fresh = {
        customer,
        name: spaced(words),
        initials: initialsOf(words),
        text: undefined,
      };
      this.byId.set(id, fresh);
      added.push(fresh);
    }
    if (stale.size > 0)
      this.inOrder = this.inOrder.filter(entry => !stale.has(entry));
    if (added.length > 0)
      this.inOrder = merged(this.inOrder, added.sort(byName));
  }

  private ranked(terms: string[], most: number): Entry[] {
    terms.sort((one, other) => other.length - one.length);
    const starts = terms.map(term => ` ${term}`);
    const initials = initialsOf(terms);
    const isNamed = (entry: Entry) =>
      (entry.initials & initials) === initials && hasAll(entry.name, starts);
    // Another keystroke can only narrow a search, so it looks through the last one's findings alone.
    const last = this.lastSearch;
    const among =
      last && hasAll(terms.join(' '), last.terms) ? last.found : this.inOrder;

    const found: Entry[] = [];
    const named: Entry[] = [];
    const close: Entry[] = [];
    const loose: Entry[] = [];
    for (const entry of among) {
      if (named.length >= most) break;
      if (close.length >= most && !isNamed(entry)) continue;
      const text = this.textOf(entry);
      if (!hasAll(text, terms)) continue;
      found.push(entry);
      if (!hasAll(text, starts)) loose.push(entry);
      else (isNamed(entry) ? named : close).push(entry);
    }
    const isWhole = Math.max(named.length, close.length) < most;
    if (isWhole) this.lastSearch = { terms, found };
    return named.concat(close, loose);
  }

  private textOf(entry: Entry): string {
    if (entry.text !== undefined) return entry.text;
    const { id, phones } = entry.customer;
    const words = [
      entry.name,
      ...phones.map(phone => phone.replace(/\D/g, '')),
    ];
    for (const { line } of this.rows?.where(Address, 'customerId', id) ?? [])
      words.push(...addressSpellings(line));
    for (const { serial } of this.rows?.where(Appliance, 'customerId', id) ??
      [])
      words.push(plainCode(serial));
    return (entry.text = [...words, ''].join(' '));
  }

  /** The rows that have come and gone since last time. A row is never edited in place, so an edit is one of each. */
  private changedRows<R extends Row>(
    rows: Rows,
    entity: Entity<R>,
  ): readonly R[] {
    const before = (this.seen.get(entity) ?? []) as readonly R[];
    const now = rows.all(entity);
    this.seen.set(entity, now);
    let same = 0;
    while (same < before.length && before[same] === now[same]) same++;
    if (same < Math.max(before.length, now.length)) {
      this.edition++;
      this.lastSearch = undefined;
    }
    if (same === before.length) return now.slice(same);
    const gone = new Set(before.slice(same));
    const come = now.slice(same).filter(row => !gone.delete(row));
    return come.concat(Array.from(gone));
  }
}

/** Joins two lists that are each in order. */
function merged(entries: readonly Entry[], added: readonly Entry[]): Entry[] {
  const all: Entry[] = [];
  let taken = 0;
  for (const entry of entries) {
    for (
      let next = added[taken];
      next && byName(next, entry) < 0;
      next = added[++taken]
    )
      all.push(next);
    all.push(entry);
  }
  return all.concat(added.slice(taken));
}
