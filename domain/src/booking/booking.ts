import * as z from 'zod';
import { field, whenChanged, type Intent, type Rows } from '../core';
import {
  addAddress,
  addContact,
  addressInput,
  applianceInput,
  contactInput,
  Customer,
} from '../customers';
import { appointmentOf, suggestSlots, type SlotSearch } from '../dispatch';
import {
  addAppliance,
  bookJob,
  isFinished,
  Job,
  jobFields,
  type Appointment,
} from '../jobs';
import { shopDay } from '../shop';
import { requestableWindows } from './requests';

const known = z.object({ kind: z.literal('known'), id: field.id });
const asNew = { kind: z.literal('new') };

/** One call's worth of answers. The customer, address and appliance are each known or new. */
export const bookingInput = z.object({
  customer: z.discriminatedUnion('kind', [
    known.extend({ id: z.guid('Choose a customer, or add a new one.') }),
    contactInput.extend(asNew),
  ]),
  address: z.discriminatedUnion('kind', [
    known.extend({ id: z.guid('Choose the address.') }),
    addressInput.extend(asNew),
  ]),
  appliance: z.discriminatedUnion('kind', [
    known.extend({ id: z.guid('Choose the appliance, or “Not known yet”.') }),
    applianceInput.extend(asNew),
    z.object({ kind: z.literal('none') }),
  ]),
  problem: jobFields.problem,
  jobType: jobFields.jobType,
  notes: jobFields.notes,
  billToId: jobFields.billToId,
  recallOfJobId: jobFields.recallOfJobId,
  /** Null while the proposed one stands. */
  appointment: z
    .object({
      techId: jobFields.techId,
      date: jobFields.date,
      window: jobFields.window,
    })
    .nullable(),
});

/** All that a booking saves, in order, with the job last. */
export function bookingIntents(
  {
    customer,
    address,
    appliance,
    appointment,
    ...details
  }: z.output<typeof bookingInput> & { appointment: Appointment },
  newId: () => string,
) {
  const intents: Intent[] = [];
  function add(intentFor: (id: string) => Intent): string {
    const id = newId();
    intents.push(intentFor(id));
    return id;
  }
  const customerId =
    customer.kind === 'known'
      ? customer.id
      : add(id => addContact(id, customer));
  const addressId =
    address.kind === 'known'
      ? address.id
      : add(id => addAddress.with({ ...address, id, customerId }));
  let applianceId = appliance.kind === 'known' ? appliance.id : null;
  if (appliance.kind === 'new')
    applianceId = add(id =>
      addAppliance.with({ ...appliance, id, customerId, addressId }),
    );
  const jobId = add(id =>
    bookJob.with({
      ...details,
      ...appointment,
      id,
      customerId,
      addressId,
      applianceId,
    }),
  );
  return { jobId, intents };
}

/** The best slot, or the tray on the next open day while nobody has room. */
export function proposedAppointment(
  rows: Rows,
  search: SlotSearch,
): Appointment {
  const [best] = suggestSlots(rows, search);
  if (best) return appointmentOf(best);
  const [soonest] = requestableWindows(rows, search.now);
  return {
    techId: null,
    date: shopDay(rows, search.now),
    window: 'AM',
    ...soonest,
  };
}

export const bookingRestoresCustomer = whenChanged(
  Job,
  (change, before, after) => {
    if (before || !after || isFinished(after)) return;
    const customer = change.find(Customer, after.customerId);
    if (customer?.archived && !customer.erased)
      change.patch(Customer, customer.id, { archived: false });
  },
);
