import { randomUUID } from 'node:crypto';
import {
  addText,
  Customer,
  dialableNumber,
  invalid,
  openConversation,
  optedOut,
  TextMessage,
  withoutBilling,
} from '@pilotlight/domain';
import { gatewaysOf, notConnected } from '../gateways';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { whoOptedOut } from './optOuts';

export interface OutgoingText {
  to: string;
  body: string;
  /** What the conversation shows in place of a body with prices, which technicians must not read. */
  recordAs?: string;
  customerId?: string | null;
  authorId?: string | null;
  /** Give the same id when trying again, and the customer gets one text. */
  id?: string;
}

export async function handToPhoneLine(
  services: Services,
  shopId: string,
  text: { id: string; to: string; body: string },
) {
  // First, so that nobody is offered their own messages app for a number that said stop.
  if (await whoOptedOut(services, shopId, text.to)) throw optedOut(text.to);
  const { texts } = await gatewaysOf(services, shopId);
  if (!texts) throw notConnected('phoneLine');
  await texts.send(text);
}

/**
 * Texts a customer now, and adds it to their conversation.
 * Refuses with `invalid`, `opted_out`, `not_connected` or `send_failed`.
 */
export async function sendText(
  services: Services,
  shopId: string,
  {
    id = randomUUID(),
    body,
    recordAs,
    customerId,
    authorId,
    ...text
  }: OutgoingText,
) {
  const to = dialableNumber(text.to);
  if (!to)
    throw invalid(
      `${text.to} cannot be texted. It needs an area code and no extension.`,
    );
  await handToPhoneLine(services, shopId, { id, to, body });

  await services.writer.change(onBehalfOf(shopId), change => {
    const customer = change.find(Customer, customerId);
    if (change.find(TextMessage, id) || customer?.erased) return;
    addText(change, {
      id,
      conversationId: openConversation(change, to, customer?.id).id,
      body: recordAs ?? withoutBilling(body),
      status: 'sent',
      authorId,
    });
  });
}
