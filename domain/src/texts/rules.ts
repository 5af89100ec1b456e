import * as z from 'zod';
import { mobileNumber } from '../addons';
import {
  conflict,
  defineRule,
  field,
  Refusal,
  whenChanged,
  type Change,
} from '../core';
import { Customer } from '../customers';
import { formatPhone } from '../phones';
import {
  Conversation,
  conversationWith,
  longestText,
  TextMessage,
} from './entities';
import { hasPaymentLink } from './wording';

export const optedOut = (phone: string) =>
  new Refusal(
    409,
    'opted_out',
    `${formatPhone(phone)} has opted out of texts. Call or email instead.`,
  );

export function openConversation(
  change: Change,
  phone: string,
  customerId: string | null = null,
  id = change.idFor(`conversation ${phone}`),
): Conversation {
  const existing = conversationWith(change, phone);
  if (existing)
    return change.patch(Conversation, existing.id, {
      customerId: customerId ?? undefined,
    });
  return change.insert(Conversation, {
    id,
    phone,
    customerId,
    optedOutBy: null,
    repliesReceived: 0,
    repliesRead: 0,
    lastAt: change.at,
  });
}

/** The server sends a text that is added as `queued`. */
export function addText(
  change: Change,
  {
    at = change.at,
    body,
    ...text
  }: Pick<TextMessage, 'id' | 'conversationId' | 'body' | 'status'> &
    Partial<Pick<TextMessage, 'authorId' | 'at'>>,
) {
  const { id, lastAt } = change.get(Conversation, text.conversationId);
  if (at > lastAt) change.patch(Conversation, id, { lastAt: at });
  return change.insert(TextMessage, {
    ...text,
    body: field.clipped(body, longestText),
    authorId: text.authorId ?? change.actor.id,
    problem: null,
    at,
  });
}

export const textBody = field
  .textUpTo(longestText)
  .min(1, 'Write the text first.')
  .refine(
    body => !hasPaymentLink(body),
    'Send a payment link from its invoice, so that it stays private.',
  );

export const answerByText = defineRule({
  entity: TextMessage,
  op: 'create',
  needs: 'answerLeads',
  input: z.object({
    id: field.id,
    to: mobileNumber,
    body: textBody,
  }),
  describe: ({ to }) => `Text to ${formatPhone(to)}`,
  apply(change, { id, to, body }) {
    const conversation = openConversation(change, to);
    if (conversation.optedOutBy) throw optedOut(to);
    addText(change, {
      id,
      conversationId: conversation.id,
      body,
      status: 'queued',
    });
  },
});

export const resendText = defineRule({
  entity: TextMessage,
  op: 'update',
  needs: 'answerLeads',
  input: z.object({ id: field.id, status: z.literal('queued') }),
  neverMerged: ['status'],
  describe: () => 'Sent a text again',
  apply(change, { id, status }) {
    if (change.get(TextMessage, id).status === 'failed')
      change.patch(TextMessage, id, { status, problem: null });
  },
});

/** It takes a number and not a conversation, since people also ask before any text was sent. */
export const optOutNumber = defineRule({
  entity: Conversation,
  op: 'create',
  needs: 'answerLeads',
  input: z.object({
    id: field.id,
    phone: mobileNumber,
    optedOut: z.literal(true),
  }),
  describe: ({ phone }) => `Stopped texts to ${formatPhone(phone)}`,
  apply(change, { id, phone }) {
    const conversation = openConversation(change, phone, null, id);
    change.patch(Conversation, conversation.id, {
      optedOutBy: conversation.optedOutBy ?? 'staff',
    });
  },
});

export const editConversation = defineRule({
  entity: Conversation,
  op: 'update',
  needs: 'answerLeads',
  input: field.changesTo({
    repliesRead: z.int().min(0),
    optedOut: z.literal(false),
  }),
  neverMerged: ['repliesRead', 'optedOut'],
  describe: input =>
    input.optedOut === false
      ? 'Allowed texts again'
      : 'Read a customer’s reply',
  apply(change, { id, repliesRead = 0, ...input }) {
    const conversation = change.get(Conversation, id);
    const resumes = input.optedOut === false;
    if (resumes && conversation.optedOutBy === 'customer')
      throw conflict(
        'Only the customer can undo their opt-out, by texting START.',
      );
    change.patch(Conversation, id, {
      optedOutBy: resumes ? null : undefined,
      repliesRead: Math.max(
        conversation.repliesRead,
        Math.min(repliesRead, conversation.repliesReceived),
      ),
    });
  },
});

export const conversationsLeaveWithTheirCustomer = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || (after && !after.erased)) return;
    for (const { id } of change.where(Conversation, 'customerId', before.id))
      change.remove(Conversation, id);
    if (!after) return;
    for (const phone of before.phones) {
      const conversation = conversationWith(change, phone);
      if (conversation) change.remove(Conversation, conversation.id);
    }
  },
);
