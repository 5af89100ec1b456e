import { checked, derivedId, type Change, type Row, type Rule } from '../core';
import { addAddress, addCustomer, Address, isSameAddress } from '../customers';
import { daysFrom } from '../dates';
import { isWindowOpen, isWindowPast, type DayWindow } from '../dispatch';
import { arrivalWindows, bookJob, type Appointment } from '../jobs';
import { formatPhone } from '../phones';
import { shopDay, shopOf } from '../shop';
import { Conversation, conversationWith } from '../texts';
import { Lead } from './lead';

const addressToConfirm = 'Address to be confirmed';

/** Answering leads includes putting one in the tray, without the right to book in general. */
const asPartOfLead = <Input extends Row, Payload extends Row>(
  change: Change,
  rule: Rule<Input, Payload>,
  payload: NoInfer<Payload>,
) => rule.apply(change, checked(rule.input, payload));

function nextOpenWindow(change: Change): DayWindow {
  const [shop, today] = [shopOf(change), shopDay(change, change.at)];
  return (
    daysFrom(today, 8)
      .flatMap(date => arrivalWindows.map(window => ({ date, window })))
      .find(
        when =>
          isWindowOpen(shop, when) && !isWindowPast(shop, when, change.at),
      ) ?? { date: today, window: 'PM' }
  );
}

function customerFor(
  change: Change,
  { id: leadId, customerId, callerName, fromPhone }: Lead,
): string {
  if (customerId) return customerId;
  const id = derivedId(leadId, 'customer');
  asPartOfLead(change, addCustomer, {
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
  asPartOfLead(change, addAddress, { id, customerId, line });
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
  asPartOfLead(change, bookJob, {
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
