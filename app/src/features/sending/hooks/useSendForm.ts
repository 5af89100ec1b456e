import {
  formatPhone,
  isConnected,
  payerContacts,
  recipientFields,
  Refusal,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { newId, useOnline, useRows } from '../../../services/sync';
import { notify, useDraftForm } from '../../../shared/components';
import {
  sendDocument,
  sendFromThisDevice,
  serviceFor,
  type Sending,
} from '../handOver';

// Both are kept while switching, and only the chosen one is checked.
const schema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('sms'),
    sms: recipientFields.sms,
    email: z.string(),
  }),
  z.object({
    channel: z.literal('email'),
    sms: z.string(),
    email: recipientFields.email,
  }),
]);

const isOutage = (error: unknown) =>
  !(error instanceof Refusal) || error.status >= 500;

export function useSendForm(
  document: Document,
  terms: Pick<Sending, 'receipt' | 'url'>,
  onSent: () => void,
) {
  const online = useOnline();
  const [id] = useState(newId);
  const [failedOn, setFailedOn] = useState<Sending['channel'] | null>(null);
  const contacts = useRows(rows => payerContacts(rows, document), [document]);
  const form = useDraftForm({
    schema,
    defaultValues: {
      channel: contacts.email && !contacts.sms ? 'email' : 'sms',
      sms: formatPhone(contacts.sms),
      email: contacts.email,
    },
  });
  const channel = form.watch('channel');
  const isShopConnected = useRows(
    rows => isConnected(rows, serviceFor[channel]),
    [channel],
  );
  const isFromShop = online && isShopConnected;

  const submitBy = (send: (sending: Sending) => Promise<unknown>) =>
    form.submit(async values => {
      await send({
        id,
        documentId: document.id,
        channel,
        to: values[channel],
        ...terms,
      });
      onSent();
    });

  return {
    form,
    channel,
    isFromShop,
    hasFailed: isFromShop && failedOn === channel,
    sendByHand: submitBy(sendFromThisDevice),
    send: submitBy(async sending => {
      try {
        if (await sendDocument(sending))
          notify(
            `Sent to ${channel === 'sms' ? formatPhone(sending.to) : sending.to}`,
          );
      } catch (error) {
        setFailedOn(isOutage(error) ? channel : null);
        throw error;
      }
    }),
  };
}
