import * as z from 'zod';
import {
  defineEntity,
  distinct,
  field,
  ownUnless,
  sortedBy,
  type RowOf,
  type Rows,
} from '../core';
import { phoneNumber } from '../phones';

export const mostPhones = 20;

export const customerFields = {
  name: field.name,
  phones: field
    .listUpTo(
      mostPhones,
      z.array(phoneNumber),
      `Keep at most ${mostPhones} numbers.`,
    )
    .overwrite(distinct),
  email: field.orBlank(field.email),
  notes: field.text,
  taxExempt: z.boolean(),
  archived: z.boolean(),
};

export const Customer = defineEntity({
  name: 'customer',
  noun: 'customer',
  schema: z.object({
    id: field.id,
    ...customerFields,
    erased: z.boolean(),
    createdAt: field.instant,
  }),
  reach: ownUnless('seeAllJobs'),
  directory: true,
  rememberedBy: ['name'],
});
export type Customer = RowOf<typeof Customer>;

export const customerName = (rows: Rows, id: string) =>
  rows.find(Customer, id)?.name ?? 'a customer';

export const addressFields = {
  line: field.line.min(1, 'Required.'),
  lat: field.latitude.nullable(),
  lng: field.longitude.nullable(),
};

export const Address = defineEntity({
  name: 'address',
  noun: 'address',
  schema: z.object({ id: field.id, customerId: field.id, ...addressFields }),
  links: { customerId: Customer },
  reach: ownUnless('seeAllJobs'),
  directory: true,
});
export type Address = RowOf<typeof Address>;

export const addressesOf = (rows: Rows, customerId: string) =>
  sortedBy(rows.where(Address, 'customerId', customerId), ({ line }) => line);

export const applianceFields = {
  addressId: field.id,
  type: field.name,
  brand: field.label,
  model: field.label,
  serial: field.orBlank(field.label),
};

export const Appliance = defineEntity({
  name: 'appliance',
  noun: 'appliance',
  schema: z.object({ id: field.id, customerId: field.id, ...applianceFields }),
  links: { customerId: Customer, addressId: Address },
  reach: ownUnless('seeAllJobs'),
  directory: true,
});
export type Appliance = RowOf<typeof Appliance>;

/** `Whirlpool washer` */
export function applianceName({
  brand,
  type,
}: Pick<Appliance, 'brand' | 'type'>): string {
  return brand
    ? `${brand} ${type.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase())}`
    : type;
}
