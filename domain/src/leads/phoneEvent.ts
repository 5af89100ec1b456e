import * as z from 'zod';
import { field } from '../core';
import { Conversation } from '../texts';

const happening = z.object({
  id: field.name,
  from: field.label,
  at: field.instant.optional(),
});

/** What a phone line reports. */
export const phoneEvent = z.discriminatedUnion('type', [
  happening.extend({ type: z.literal('call.missed') }),
  happening.extend({ type: z.literal('text.received'), body: z.string() }),
]);

export type PhoneEvent = z.output<typeof phoneEvent>;

/** What only the database can say of a number. */
export interface KnownOfCaller {
  customerIds: readonly string[];
  optedOutBy: Conversation['optedOutBy'];
}
