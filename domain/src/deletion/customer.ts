import { removeAlerts } from '../alerts';
import { survivingCustomerId } from '../booking';
import {
  conflict,
  demand,
  distinct,
  perform,
  type Change,
  type Entity,
  type Model,
  type Row,
} from '../core';
import { addCustomer, Customer } from '../customers';
import { Conversation } from '../texts';
import { blanksFor, erasedName, erasedWhole, namesOwner } from './details';
import { noteErasedNumber } from './erasedNumber';

function recordsOf(change: Change, model: Model, customer: Customer) {
  const records = new Map<Row, Entity>([[customer, Customer]]);
  for (const [{ id }, entity] of records) {
    for (const [field, source] of model.linksTo(entity)) {
      if (!namesOwner(source, field)) continue;
      for (const row of change.where(source, field, id))
        records.set(row, source);
    }
  }
  return records;
}

/**
 * Takes a customer's details out of all their records, and leaves the amounts. It needs
 * the server's rows. It gives the ids of those records, and of whatever went with them.
 */
export function eraseCustomer(
  change: Change,
  model: Model,
  customerId: string,
): string[] {
  demand(change.actor, 'manageShop');
  const customer = change.get(Customer, customerId);
  const records = recordsOf(change, model, customer);
  const phones = distinct([
    ...customer.phones,
    ...change
      .where(Conversation, 'customerId', customerId)
      .map(({ phone }) => phone),
  ]);
  for (const phone of phones) noteErasedNumber(change, phone);

  // Leads and texts leave by the numbers that the customer has, so first those include the former ones.
  change.patch(Customer, customerId, { phones });
  change.patch(Customer, customerId, {
    ...blanksFor(Customer, customer),
    erased: true,
    archived: true,
  });

  for (const [row, entity] of records) {
    removeAlerts(change, 'recordId', row.id);
    if (!change.find(entity, row.id)) continue;
    if (erasedWhole.includes(entity)) change.remove(entity, row.id);
    else change.patch(entity, row.id, blanksFor(entity, row));
  }

  const removed = change.changes().filter(({ after }) => !after);
  return distinct([...records.keys(), ...removed].map(({ id }) => id));
}

/**
 * A deleted customer is left only in the history. This gives them a blank record, which can then
 * be erased like any other, and gives its id.
 */
export function reviveForErasure(change: Change, customerId: string): string {
  const id = survivingCustomerId(change, customerId);
  const living = change.find(Customer, id);
  if (!living)
    perform(change, addCustomer, { id, name: erasedName, archived: true });
  else if (id !== customerId)
    throw conflict(
      `They were merged into ${living.name}. Open that customer to erase their details.`,
    );
  return id;
}
