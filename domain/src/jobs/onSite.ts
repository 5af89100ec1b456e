import * as z from 'zod';
import { can } from '../access';
import { defineRule, demand, field, invalid, type Change } from '../core';
import {
  Address,
  addressFields,
  Appliance,
  applianceFields,
  applianceName,
} from '../customers';
import { isOnCrew, leftCrewLately, notYourJob } from './crew';
import { Job } from './job';

// What a technician learns on site: where the house is, and what the rating plate says.

function demandWorkFor(change: Change, customerId: string) {
  if (can(change.actor, 'dispatch')) return;
  const jobs = change.where(Job, 'customerId', customerId);
  if (
    !jobs.some(
      job => isOnCrew(job, change.actor.id) || leftCrewLately(change, job),
    )
  ) {
    throw notYourJob();
  }
}

function checkAddress(change: Change, { customerId, addressId }: Appliance) {
  if (change.get(Address, addressId).customerId !== customerId) {
    throw invalid('That is not an address of this customer.', 'addressId');
  }
}

export const editAddress = defineRule({
  entity: Address,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo(addressFields),
  apply(change, { id, ...values }) {
    demandWorkFor(change, change.get(Address, id).customerId);
    if (values.line !== undefined) demand(change.actor, 'dispatch');
    change.patch(Address, id, values);
  },
});

export const addAppliance = defineRule({
  entity: Appliance,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    customerId: field.id,
    addressId: field.id,
    type: applianceFields.type,
    brand: applianceFields.brand.default(''),
    model: applianceFields.model.default(''),
    serial: applianceFields.serial.default(null),
  }),
  describe: appliance => `New appliance: ${applianceName(appliance)}`,
  apply(change, input) {
    demandWorkFor(change, input.customerId);
    checkAddress(change, change.insert(Appliance, input));
  },
});

export const editAppliance = defineRule({
  entity: Appliance,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo(applianceFields),
  apply(change, { id, ...values }) {
    demandWorkFor(change, change.get(Appliance, id).customerId);
    const appliance = change.patch(Appliance, id, values);
    if (values.addressId) checkAddress(change, appliance);
  },
});
