import * as z from 'zod';
import {
  defineEntity,
  field,
  onlyWith,
  sortedBy,
  type RowOf,
  type Rows,
} from '../core';
import { Customer } from '../customers';
import { formatPhone } from '../phones';

/** Ten SMS segments, the most that carriers join into one message. */
export const longestText = 1600;

/** The texts between the shop and one number. */
export const Conversation = defineEntity({
  name: 'conversation',
  noun: 'conversation',
  schema: z.object({
    id: field.id,
    phone: field.name,
    customerId: field.id.nullable(),
    optedOutBy: z.enum(['customer', 'staff']).nullable(),
    /** Counts, not a flag: reading offline must not hide a reply that came in meanwhile. */
    repliesReceived: z.int(),
    repliesRead: z.int(),
    lastAt: field.instant,
  }),
  links: { customerId: Customer },
  reach: onlyWith('answerLeads'),
  settledOn: conversation =>
    unreadIn(conversation) > 0 ? null : conversation.lastAt,
});
export type Conversation = RowOf<typeof Conversation>;

export const TextMessage = defineEntity({
  name: 'textMessage',
  noun: 'text',
  schema: z.object({
    id: field.id,
    conversationId: field.id,
    body: field.textUpTo(longestText),
    status: z.enum(['missedCall', 'received', 'queued', 'sent', 'failed']),
    problem: field.line.nullable(),
    authorId: field.id.nullable(),
    at: field.instant,
  }),
  links: { conversationId: Conversation },
  travelsWith: 'conversationId',
  reach: onlyWith('answerLeads'),
});
export type TextMessage = RowOf<typeof TextMessage>;

export function unreadIn(conversation: {
  repliesReceived: number;
  repliesRead: number;
}): number {
  return conversation.repliesReceived - conversation.repliesRead;
}

export const conversationWith = (
  rows: Rows,
  phone: string,
): Conversation | undefined => rows.where(Conversation, 'phone', phone)[0];

export const correspondentOf = (
  rows: Rows,
  { customerId, phone }: Conversation,
): string => rows.find(Customer, customerId)?.name ?? formatPhone(phone);

/** Oldest first. An automatic reply can share its moment with what it answers. */
export const textsOf = (rows: Rows, conversationId: string) =>
  sortedBy(
    rows.where(TextMessage, 'conversationId', conversationId),
    text => text.at,
    text =>
      text.status === 'missedCall' || text.status === 'received' ? 0 : 1,
  );
