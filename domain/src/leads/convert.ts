import { derivedId, performAsPermitted, type Change } from '../core';
import { addAddress, addCustomer, Address, isSameAddress } from '../customers';
import {
  isWindowOpen,
  isWindowPast,
  windowsFrom,
  type DayWindow,
} from '../dispatch';
import { bookJob, type Appointment } from '../jobs';
import { formatPhone } from '../phones';
import { shopDay, shopOf } from '../shop';
import { Conversation, conversationWith } from '../texts';
import { Lead } from './lead';

// Answering leads includes putting one in the tray, without the right to book in general.

const addressToConfirm = 'Address to be confirmed';

function nextOpenWindow(change: Change): DayWindow {
  const [shop, today] = [shopOf(change), shopDay(change, change.at)];
  return (
    windowsFrom(today, 8).find(
      when => isWindowOpen(shop, when) && !isWindowPast(shop, when, change.at),
    ) ?? { date: today, window: 'PM' }
  );
}

function customerFor(
  change: Change,
  { id: leadId, customerId, callerName, fromPhone }: Lead,
): string {
  if (customerId) return customerId;
  const id = derivedId(leadId, 'customer');
  performAsPermitted(change, addCustomer, {
    id,
    name: callerName ?? `Caller ${formatPhone(fromPhone)}`,
    phones: [fromPhone],
  });
  return id;
}

function addressFor(change: Change, lead: Lead, customerId: string): string {
  const line = lead.address ?? addressToConfirm;
  const known = change.where(Address, 'customerId', customerId);
  const same = known.find(
    address =>
      (!lead.address && known.length === 1) ||
      isSameAddress(address.line, line),
  );
  if (same) return same.id;
  const id = derivedId(lead.id, 'address');
  performAsPermitted(change, addAddress, { id, customerId, line });
  return id;
}

/** Every id derives from the lead's, so whoever converts it, on any device, makes the same job. */
export function convertLead(
  change: Change,
  lead: Lead,
  { techId, date, window }: Partial<Appointment> = {},
): Lead {
  const jobId = derivedId(lead.id, 'job');
  const customerId = customerFor(change, lead);
  const next = nextOpenWindow(change);
  performAsPermitted(change, bookJob, {
    id: jobId,
    customerId,
    addressId: addressFor(change, lead, customerId),
    techId,
    date: date ?? next.date,
    window: window ?? next.window,
    problem: lead.problem ?? '',
    source: 'missedCall',
  });
  const conversation = conversationWith(change, lead.fromPhone);
  if (conversation) change.patch(Conversation, conversation.id, { customerId });
  return change.patch(Lead, lead.id, {
    status: 'Converted',
    jobId,
    customerId,
    capturing: false,
  });
}
