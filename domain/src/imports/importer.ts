import type { Actor } from '../access';
import type { Change } from '../core';
import type { ImportSample } from './terms';

export interface RoleTerms {
  label: string;
  /** The headings that mean it, best first, as `headingCode` spells them. */
  headings: readonly RegExp[];
  /** Any number of columns can hold it. */
  many?: true;
}

/** The things that a column can hold, and the headings by which they are known. */
export interface Vocabulary<Role extends string = string> {
  roles: Record<Role, RoleTerms>;
  /** A list needs one of these. */
  needs: readonly Role[];
  /** What is said when it has none of them. */
  lack: string;
  /** Has the last word on a heading whose sense depends on the others. */
  reconsider(
    code: string,
    role: Role | null,
    all: readonly (Role | null)[],
  ): Role | null;
}

export interface Column<Role extends string = string> {
  index: number;
  heading: string;
  role: Role | null;
}

export type Reading<Draft> =
  { draft: Draft; remarks: string[] } | { problem: string };

/** Finds the record, of those that it was given, that another one stands for too. */
export interface Register<Identity, Entry extends Identity> {
  /** `knownAs` is a further row for the entry, whose details then lead to it too. */
  add(entry: Entry, knownAs?: Identity): void;
  find(identity: Identity): Entry | undefined;
}

/** All that differs between importing one kind of list and another. */
export interface Importer<
  Role extends string,
  Identity,
  Draft extends Identity,
> {
  vocabulary: Vocabulary<Role>;
  readerFor(
    columns: readonly Column<Role>[],
    actor: Actor,
  ): (cells: readonly string[]) => Reading<Draft>;
  newRegister<Entry extends Identity>(): Register<Identity, Entry>;
  /** Adds a later row for the same record to the first, or says why it cannot. */
  combine(first: Draft, later: Draft): { problem: string } | undefined;
  /** The same for the same row of any file. The record's id is made from it. */
  keyOf(draft: Draft): string;
  alreadyThere(draft: Draft): string;
  describe(draft: Draft): Omit<ImportSample, 'row'>;
  /** Gives false if someone else has added it in the meantime. */
  add(change: Change, id: string, draft: Draft): boolean;
}
