import {
  conflict,
  demand,
  distinct,
  isPresent,
  perform,
  sortedBy,
  type Change,
  type Entity,
} from '../core';
import {
  Address,
  Appliance,
  Customer,
  editCustomer,
  isSameAddress,
  isSameName,
} from '../customers';
import { Document } from '../invoices';
import { Job } from '../jobs';
import { plainCode } from '../words';

// Addresses and appliances are copied and deleted, never given another customer:
// that is what makes them leave the phone of a technician who may no longer see them.

/** In one order on every device and the server, so that all of them choose the same twins. */
const ownedBy = <R extends { id: string; customerId: string }>(
  change: Change,
  entity: Entity<R>,
  customerId: string,
) =>
  sortedBy(
    change.where<{ id: string; customerId: string }>(
      entity,
      'customerId',
      customerId,
    ) as R[],
    row => row.id,
  );

function copyAddress(
  change: Change,
  { id, line, lat, lng }: Address,
  customerId: string,
): string {
  const twin = ownedBy(change, Address, customerId).find(other =>
    isSameAddress(line, other.line),
  );
  if (!twin)
    return change.insert(Address, {
      id: change.idFor(id),
      customerId,
      line,
      lat,
      lng,
    }).id;
  if (twin.lat === null) change.patch(Address, twin.id, { lat, lng });
  return twin.id;
}

/** The same serial, or else the only appliance of that type and place of which nothing known differs. */
function twinAmong(
  known: readonly Appliance[],
  appliance: Appliance,
): Appliance | undefined {
  const serial = plainCode(appliance.serial);
  const bySerial = known.find(
    other => serial && plainCode(other.serial) === serial,
  );
  const alike = known.filter(
    other =>
      other.addressId === appliance.addressId &&
      (['type', 'brand', 'model', 'serial'] as const).every(
        fact =>
          !other[fact] ||
          !appliance[fact] ||
          plainCode(other[fact]) === plainCode(appliance[fact]),
      ),
  );
  return bySerial ?? (alike.length === 1 ? alike[0] : undefined);
}

/** Gives, for each of the duplicate's addresses and appliances, the id of the one that takes its place. */
function copyHousehold(
  change: Change,
  duplicateId: string,
  customerId: string,
): Map<string, string> {
  const successors = new Map<string, string>();
  for (const address of ownedBy(change, Address, duplicateId))
    successors.set(address.id, copyAddress(change, address, customerId));

  let unclaimed = ownedBy(change, Appliance, customerId);
  for (const { id, addressId, type, brand, model, serial } of ownedBy(
    change,
    Appliance,
    duplicateId,
  )) {
    const copy = {
      id: change.idFor(id),
      customerId,
      addressId: successors.get(addressId) ?? addressId,
      type,
      brand,
      model,
      serial,
    };
    const twin = twinAmong(unclaimed, copy);
    unclaimed = unclaimed.filter(other => other !== twin);
    const successor = twin
      ? change.patch(Appliance, twin.id, {
          brand: twin.brand || brand,
          model: twin.model || model,
          serial: twin.serial ?? serial,
        })
      : change.insert(Appliance, copy);
    successors.set(id, successor.id);
  }
  return successors;
}

/** The kept customer's name and email stand. Any others go into the notes, so that nothing is lost. */
function combineDetails(change: Change, duplicate: Customer, kept: Customer) {
  const email = kept.email ?? duplicate.email;
  const aliases = [
    isSameName(duplicate.name, kept.name) ? null : duplicate.name,
    duplicate.email === email ? null : duplicate.email,
  ].filter(isPresent);
  const notes = [
    kept.notes,
    duplicate.notes,
    aliases.length > 0 ? `Also booked as ${aliases.join(', ')}` : '',
  ];
  perform(change, editCustomer, {
    id: kept.id,
    email,
    phones: distinct([...kept.phones, ...duplicate.phones]),
    notes: distinct(notes.filter(Boolean)).join('\n'),
    archived: kept.archived && duplicate.archived,
  });
}

/** Moves all that belongs to a duplicate over to the customer who is kept, and deletes the duplicate. */
export function mergeCustomer(
  change: Change,
  duplicate: Customer,
  kept: Customer,
) {
  if (duplicate.erased || kept.erased)
    throw conflict('A customer who was erased cannot be merged.');
  const jobs = change.where(Job, 'customerId', duplicate.id);
  const documents = change.where(Document, 'customerId', duplicate.id);
  if (documents.length > 0 || jobs.some(job => job.billing !== 'none'))
    demand(change.actor, 'seeAllInvoices');

  combineDetails(change, duplicate, kept);
  const successors = copyHousehold(change, duplicate.id, kept.id);
  for (const { id, addressId, applianceId } of jobs) {
    // In one step, so that nothing that follows jobs sees one at another customer's address.
    change.patch(Job, id, {
      customerId: kept.id,
      addressId: successors.get(addressId),
      applianceId: applianceId && successors.get(applianceId),
    });
  }
  for (const entity of [Appliance, Address] as Entity[]) {
    for (const { id } of change.where(entity, 'customerId', duplicate.id)) {
      change.remove(entity, id);
      change.relink(entity, id, successors.get(id) ?? id);
    }
  }
  change.relink(Customer, duplicate.id, kept.id);
  for (const job of change.where(Job, 'billToId', kept.id))
    if (job.customerId === kept.id)
      change.patch(Job, job.id, { billToId: null });
  change.remove(Customer, duplicate.id);
}
