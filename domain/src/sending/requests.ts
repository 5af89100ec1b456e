import * as z from 'zod';
import { can } from '../access';
import { field, invalid, type Change, type Rows } from '../core';
import { Customer } from '../customers';
import { Document, invoiceIdFor, issue } from '../invoices';
import { textableNumber } from '../jobs';
import { phoneNumber } from '../phones';

export const sendChannels = ['sms', 'email'] as const;
export type SendChannel = (typeof sendChannels)[number];

export const recipientFields = { sms: phoneNumber, email: field.email };

export const sendRequest = z.object({
  channel: z.enum(sendChannels, 'Choose sms or email.'),
  /** By default the payer's own number or address. */
  to: field.line.optional(),
  /** Thanks the payer for a part payment, where an invoice would ask for the rest. */
  receipt: z.boolean().default(false),
  /** Repeat it when trying again, and the customer gets one text. */
  id: field.id.optional(),
});
export type SendRequest = z.input<typeof sendRequest>;

export interface DocumentLink {
  /** Null until the server has a public address. */
  paymentLinkUrl: string | null;
  /** The same page, for staff, at whatever address they reach the server by. */
  staffUrl: string;
}

/** Prices go to whoever pays, who need not be the person on site. */
export function payerContacts(
  rows: Rows,
  { customerId }: Document,
): Record<SendChannel, string> {
  const payer = rows.find(Customer, customerId);
  return {
    sms: (payer && textableNumber(payer)) ?? '',
    email: payer?.email ?? '',
  };
}

const noRecipient = {
  sms: 'This customer has no number that can be texted. Enter one.',
  email: 'This customer has no email address. Enter one.',
};

export function recipientOf(
  rows: Rows,
  document: Document,
  { channel, to }: SendRequest,
): string {
  const wanted = to || payerContacts(rows, document)[channel];
  const { data, error } = recipientFields[channel].safeParse(wanted);
  if (data) return data;
  throw invalid(
    (wanted && error?.issues[0]?.message) || noRecipient[channel],
    'to',
  );
}

export function noteLink(
  change: Change,
  documentId: string,
  paymentLinkUrl: string | null,
) {
  change.patch(Document, documentId, { paymentLinkUrl });
}

/** Gives the documents whose links lead to this one's page: an accepted estimate and its invoice share theirs. */
export function forgetLinks(change: Change, documentId: string): string[] {
  const { estimateId } = change.get(Document, documentId);
  const ids = [documentId, estimateId, invoiceIdFor(documentId)].flatMap(
    id => change.find(Document, id)?.id ?? [],
  );
  for (const id of ids) noteLink(change, id, null);
  return ids;
}

export function markSent(change: Change, documentId: string) {
  if (issue(change, documentId).status !== 'Void')
    change.patch(Document, documentId, { sentAt: change.at });
}

/** Saves asking for it again next time. An address that is already on record is never replaced. */
export function keepPayerEmail(
  change: Change,
  documentId: string,
  email: string,
) {
  const payer = change.find(
    Customer,
    change.get(Document, documentId).customerId,
  );
  if (payer && !payer.email && !payer.erased && can(change.actor, 'dispatch'))
    change.patch(Customer, payer.id, { email });
}
