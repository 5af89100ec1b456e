import { isConnected, isSwitchedOn } from '../addons';
import { raiseAlert } from '../alerts';
import { derivedId, field, type Change } from '../core';
import { formatTimeOf, msPerHour, notAfter } from '../dates';
import { formatPhone } from '../phones';
import { isOpenAt, shopOf } from '../shop';
import {
  addText,
  Conversation,
  conversationWith,
  keywordIn,
  longestText,
  openConversation,
  TextMessage,
  withoutBilling,
} from '../texts';
import { needAfter } from './capture';
import { convertLead } from './convert';
import { blankLead, callerOf, Lead, openLeadOf } from './lead';
import type { KnownOfCaller, PhoneEvent } from './phoneEvent';
import { captureReply, helpReply, missedCallReply } from './replies';

/** People redial at once, and should get one text and cause one alert. */
const redialMs = msPerHour;

function reply(change: Change, conversation: Conversation, body: string) {
  if (conversation.optedOutBy || !isConnected(change, 'phoneLine')) return;
  addText(change, {
    id: change.idFor('reply'),
    conversationId: conversation.id,
    body,
    status: 'queued',
  });
}

function takeMissedCall(
  change: Change,
  conversation: Conversation,
  call: TextMessage,
  calledAt: string,
) {
  const { phone, customerId } = conversation;
  const shop = shopOf(change);
  const afterHours = !isOpenAt(shop, calledAt);
  const open = openLeadOf(change, phone);
  if (
    open?.afterHours === afterHours &&
    Math.abs(Date.parse(calledAt) - Date.parse(open.calledAt)) < redialMs
  )
    return;

  const textsBack =
    isSwitchedOn(shop, 'missedCallTextBack') && !conversation.optedOutBy;
  const lead = change.upsert(Lead, {
    ...(open ?? blankLead(derivedId(call.id, 'lead'), phone, call.at)),
    afterHours,
    calledAt,
    customerId,
    capturing: textsBack && !(open?.problem && open.address),
  });
  if (textsBack) reply(change, conversation, missedCallReply(shop, lead));
  if (!afterHours) return;
  raiseAlert(change, {
    to: 'answerLeads',
    urgent: true,
    title: customerId
      ? `After-hours call from ${callerOf(change, lead)}`
      : 'After-hours call',
    body: `${formatPhone(phone)} called at ${formatTimeOf(calledAt, shop.timezone)}. Call them back today.`,
    topic: 'lead',
    recordId: lead.id,
    customerId,
  });
}

function takeAnswer(
  change: Change,
  conversation: Conversation,
  before: Lead,
  body: string,
) {
  const need = needAfter(before, body);
  const lead = change.patch(Lead, before.id, {
    ...need,
    capturing: !(need.problem && need.address),
  });
  // Only news is answered, so two machines can never keep texting each other.
  const isNews =
    !before.problem !== !need.problem || !before.address !== !need.address;
  if (isNews) reply(change, conversation, captureReply(need));
  if (lead.capturing || lead.afterHours) return;

  const title = `New request from ${callerOf(change, lead)}`;
  const { jobId, customerId } = convertLead(change, lead);
  raiseAlert(change, {
    to: 'dispatch',
    title,
    body: need.problem ?? '',
    topic: 'job',
    recordId: jobId,
    customerId,
  });
}

function takeConsent(
  change: Change,
  { id }: Conversation,
  text: TextMessage,
  isStop: boolean,
) {
  // A webhook that is retried can arrive after a later one.
  const isOutdated = change
    .where(TextMessage, 'conversationId', id)
    .some(
      ({ status, at, body }) =>
        status === 'received' &&
        at > text.at &&
        keywordIn(body) === (isStop ? 'start' : 'stop'),
    );
  if (!isOutdated)
    change.patch(Conversation, id, { optedOutBy: isStop ? 'customer' : null });
}

function takeText(
  change: Change,
  conversation: Conversation,
  text: TextMessage,
) {
  const keyword = keywordIn(text.body);
  const lead = openLeadOf(change, conversation.phone);
  if (
    !keyword &&
    lead?.capturing &&
    isSwitchedOn(shopOf(change), 'missedCallTextBack')
  )
    return takeAnswer(change, conversation, lead, text.body);

  // Keywords are shown to staff too: whoever texts CANCEL may well mean their appointment.
  change.patch(Conversation, conversation.id, {
    repliesReceived: conversation.repliesReceived + 1,
  });
  if (keyword === 'help')
    reply(change, conversation, helpReply(shopOf(change)));
  else if (keyword) takeConsent(change, conversation, text, keyword === 'stop');
}

/** A number that several customers share stays with the one whom the shop last texted, or with nobody. */
function conversationFor(
  change: Change,
  phone: string,
  { customerIds, optedOutBy }: KnownOfCaller,
): Conversation {
  const earlier = conversationWith(change, phone);
  const customerId =
    customerIds.find(
      id => customerIds.length === 1 || id === earlier?.customerId,
    ) ?? null;
  const { id } = openConversation(change, phone);
  return change.patch(Conversation, id, {
    customerId,
    optedOutBy: earlier?.optedOutBy ?? optedOutBy,
  });
}

/** Acts on an event once, however often it is reported. `from` must be in E.164. */
export function takePhoneEvent(
  change: Change,
  event: PhoneEvent,
  known: KnownOfCaller,
) {
  const id = derivedId(shopOf(change).id, event.type, event.id);
  const isCall = event.type === 'call.missed';
  // Texts are kept even while the line is switched off, so that no STOP is lost.
  if (
    change.find(TextMessage, id) ||
    (isCall && !isConnected(change, 'phoneLine'))
  )
    return;

  const { at = change.at } = event;
  const conversation = conversationFor(change, event.from, known);
  const entry = addText(change, {
    id,
    conversationId: conversation.id,
    status: isCall ? 'missedCall' : 'received',
    body: isCall ? '' : withoutBilling(field.clipped(event.body, longestText)),
    at: notAfter(change.at, at),
  });
  if (isCall) takeMissedCall(change, conversation, entry, at);
  else takeText(change, conversation, entry);
}
