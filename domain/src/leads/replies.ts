import { formatPhone } from '../phones';
import type { Shop } from '../shop';
import type { Need } from './capture';

// Plain quotes only: one curly apostrophe makes a text cost more than twice as much.

export const usualClosedMessage =
  "We're closed right now, and will call you back as soon as we can.";

function questionFor({ problem, address }: Partial<Need>): string {
  if (problem && address) return 'We have your details.';
  if (problem) return 'What is the address, with its house number?';
  if (address) return 'What is the problem with the appliance?';
  return 'Text us the problem with your appliance and your address.';
}

export function missedCallReply(
  shop: Shop,
  lead: Partial<Need> & { afterHours: boolean },
): string {
  const opening = lead.afterHours
    ? shop.afterHoursMessage || usualClosedMessage
    : 'Sorry we missed your call.';
  return `${shop.name}: ${opening} ${questionFor(lead)} Reply STOP to opt out.`;
}

export const captureReply = (need: Need) =>
  need.problem && need.address
    ? 'Thank you. We have your request, and will be in touch to set a time.'
    : `Thanks. ${questionFor(need)}`;

export function helpReply({ name, phone, email }: Shop): string {
  const call = `Call ${phone ? formatPhone(phone) : 'this number'}`;
  return `${name}: ${call}${email ? ` or email ${email}` : ''} for help. Reply STOP to opt out.`;
}
