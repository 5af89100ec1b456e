import type * as z from 'zod';
import {
  distinct,
  memoized,
  valueOf,
  type Entity,
  type FieldOf,
  type Link,
  type Row,
  type Rows,
} from '../core';
import { Address, Appliance, Customer } from '../customers';
import { Document } from '../invoices';
import { Job, JobNote } from '../jobs';
import { Lead } from '../leads';
import { Payment } from '../payments';
import { Photo } from '../photos';
import { Conversation, TextMessage } from '../texts';
import { WarrantyClaim } from '../warranty';

// Anything that people can type may name a customer. So on a customer's records every
// free-text field counts as a detail, that of a new entity too, unless it is kept here.

export const erasedText = 'Erased';
export const erasedName = 'Erased customer';

interface Exception<R extends Row = Row> {
  kept?: readonly FieldOf<R>[];
  /** Details that are not plain text, or that need a blank of their own. */
  blanks?(row: R): Partial<R>;
}

const exception = <R extends Row>(
  entity: Entity<R>,
  terms: NoInfer<Exception<R>>,
): [Entity, Exception] => [entity, terms];

const exceptions = new Map([
  exception(Customer, {
    blanks: () => ({ name: erasedName, phones: [], email: null }),
  }),
  exception(Address, { blanks: () => ({ lat: null, lng: null }) }),
  exception(Appliance, { kept: ['type', 'brand', 'model'] }),
  exception(Job, { kept: ['jobType'] }),
  exception(Document, {
    blanks: ({ discount }) => ({
      discount: discount && { ...discount, reason: '' },
    }),
  }),
  // Without these, a card could not be refunded, nor a claim collected.
  exception(Payment, { kept: ['processorRef'] }),
  exception(WarrantyClaim, { kept: ['provider', 'claimNo'] }),
]);

/** These are nothing but details, so their rows go whole. */
export const erasedWhole: readonly Entity[] = [
  JobNote,
  Photo,
  Lead,
  Conversation,
  TextMessage,
];

const textBlanksOf = memoized((entity: Entity) => {
  const blanks: Record<string, unknown> = {};
  for (const name of entity.fields) {
    const takes = (value: unknown) =>
      (entity.schema.shape[name] as z.ZodType).safeParse(value).success;
    if (takes(erasedText) && !exceptions.get(entity)?.kept?.includes(name)) {
      blanks[name] = [null, '', erasedText].find(takes);
    }
  }
  return blanks;
});

/** What takes the place of each detail in one of a customer's records. */
export function blanksFor(entity: Entity, row: Row): Record<string, unknown> {
  const own = exceptions.get(entity)?.blanks?.(row);
  return own ? { ...textBlanksOf(entity), ...own } : textBlanksOf(entity);
}

export const detailFieldsOf = memoized((entity: Entity) =>
  Object.keys(blanksFor(entity, { id: '' })),
);

const owningFields = ['customerId', 'jobId', 'documentId'];

/** Whether a link says whose record this is. A landlord who only pays for a job does not own it. */
export const namesOwner = (entity: Entity, field: string) =>
  owningFields.includes(field) || field === entity.travelsWith;

export const ownerLinks = memoized((entity: Entity): Link[] =>
  entity.links.filter(([field]) => namesOwner(entity, field)),
);

export const isCustomersRecord: (entity: Entity) => boolean = memoized(
  entity =>
    entity === Customer ||
    ownerLinks(entity).some(([, owner]) => isCustomersRecord(owner)),
);

export function belongsToErased(
  rows: Rows,
  entity: Entity,
  row: object,
): boolean {
  if (entity === Customer) return valueOf(row, 'erased') === true;
  return ownerLinks(entity).some(([field, target]) => {
    const id = valueOf(row, field);
    const owner = typeof id === 'string' && rows.find(target, id);
    return !!owner && belongsToErased(rows, target, owner);
  });
}

/** The names of fields that never hold a detail, such as `status` and `method`. */
export function harmlessFields(entities: readonly Entity[]): string[] {
  const records = entities.filter(isCustomersRecord);
  const details = records.flatMap(detailFieldsOf);
  return distinct(records.flatMap(entity => entity.fields)).filter(
    name => !details.includes(name),
  );
}
