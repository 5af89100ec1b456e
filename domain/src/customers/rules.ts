import * as z from 'zod';
import { defineRule, demand, field } from '../core';
import {
  Address,
  addressFields,
  Appliance,
  Customer,
  customerFields,
  customerName,
} from './entities';

export const addCustomer = defineRule({
  entity: Customer,
  op: 'create',
  needs: 'dispatch',
  input: z.object({
    id: field.id,
    name: customerFields.name,
    phones: customerFields.phones.default([]),
    email: customerFields.email.default(null),
    notes: customerFields.notes.default(''),
    taxExempt: customerFields.taxExempt.default(false),
    archived: customerFields.archived.default(false),
  }),
  describe: ({ name }) => `New customer ${name}`,
  apply(change, input) {
    if (input.taxExempt) demand(change.actor, 'changePrices');
    change.insert(Customer, { ...input, erased: false, createdAt: change.at });
  },
});

export const editCustomer = defineRule({
  entity: Customer,
  op: 'update',
  needs: 'dispatch',
  input: field.changesTo(customerFields),
  describe: ({ id }, rows) => `Changed ${customerName(rows, id)}`,
  apply(change, { id, ...values }) {
    if (values.taxExempt && !change.get(Customer, id).taxExempt)
      demand(change.actor, 'changePrices');
    change.patch(Customer, id, values);
  },
});

export const deleteCustomer = defineRule({
  entity: Customer,
  op: 'delete',
  needs: 'dispatch',
  input: field.onlyId,
  describe: ({ id }, rows) => `Deleted ${customerName(rows, id)}`,
  apply(change, { id }) {
    change.remove(Customer, id);
    for (const appliance of change.where(Appliance, 'customerId', id))
      change.remove(Appliance, appliance.id);
    for (const address of change.where(Address, 'customerId', id))
      change.remove(Address, address.id);
  },
});

export const addAddress = defineRule({
  entity: Address,
  op: 'create',
  needs: 'dispatch',
  input: z.object({
    id: field.id,
    customerId: field.id,
    line: addressFields.line,
    lat: addressFields.lat.default(null),
    lng: addressFields.lng.default(null),
  }),
  describe: ({ line }) => `New address ${line}`,
  apply(change, input) {
    change.insert(Address, input);
  },
});

export const deleteAddress = defineRule({
  entity: Address,
  op: 'delete',
  needs: 'dispatch',
  input: field.onlyId,
  apply: (change, { id }) => change.remove(Address, id),
});

export const deleteAppliance = defineRule({
  entity: Appliance,
  op: 'delete',
  needs: 'dispatch',
  input: field.onlyId,
  apply: (change, { id }) => change.remove(Appliance, id),
});
