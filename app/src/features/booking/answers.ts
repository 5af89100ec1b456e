import {
  Address,
  Appliance,
  blankAddress,
  blankAppliance,
  bookingInput,
  Customer,
  shopOf,
  User,
  type Rows,
} from '@pilotlight/domain';
import type * as z from 'zod';
import type { Routes } from '../../shared/navigation';

// A question with only one possible answer is answered for the person.

export type Answers = z.input<typeof bookingInput>;

export const known = (id: string) => ({ kind: 'known', id }) as const;
export const unchosen = known('');
export const newAddress = { kind: 'new', ...blankAddress } as const;
export const newAppliance = { kind: 'new', ...blankAppliance } as const;

export const chosenId = (
  answer: Answers['customer' | 'address' | 'appliance'],
) => (answer.kind === 'known' && answer.id) || null;

function theOnly([first, second]: readonly { id: string }[]) {
  if (!first) return undefined;
  return second ? unchosen : known(first.id);
}

export function answersAt(
  rows: Rows,
  address: Answers['address'],
  applianceId?: string,
) {
  const addressId = chosenId(address);
  const appliance = applianceId
    ? known(applianceId)
    : addressId && theOnly(rows.where(Appliance, 'addressId', addressId));
  return { address, appliance: appliance || newAppliance, recallOfJobId: null };
}

export function answersFor(
  rows: Rows,
  customerId: string,
  { address, appliance }: { address?: Address; appliance?: Appliance },
) {
  const addressId = appliance?.addressId ?? address?.id;
  const place = addressId
    ? known(addressId)
    : (theOnly(rows.where(Address, 'customerId', customerId)) ?? newAddress);
  return {
    customer: known(customerId),
    billToId: null,
    ...answersAt(rows, place, appliance?.id),
  };
}

/** The params come from an address that anyone can type, so whatever is not real is left out. */
export function firstAnswers(
  rows: Rows,
  { customerId, applianceId, techId, date, window }: Routes['BookJob'] = {},
): Answers {
  const appliance = rows.find(Appliance, applianceId);
  const customer = rows.find(Customer, appliance?.customerId ?? customerId);
  const lane = {
    techId: rows.find(User, techId)?.id ?? null,
    date,
    window: window ?? 'AM',
  };
  return {
    ...answersFor(rows, customer?.id ?? unchosen.id, { appliance }),
    problem: '',
    notes: '',
    jobType: shopOf(rows).jobTypes[0] ?? '',
    appointment: bookingInput.shape.appointment.safeParse(lane).data ?? null,
  };
}
