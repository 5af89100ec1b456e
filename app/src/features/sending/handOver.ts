import {
  can,
  coverNote,
  Document,
  documentContent,
  editDocument,
  editionOf,
  isConnected,
  letterMarkup,
  notFound,
  payerContacts,
  Refusal,
  type SendChannel,
} from '@pilotlight/domain';
import { sendingApi } from '../../services/api/sending.api';
import { composeEmail, composeText } from '../../services/device/links';
import { printHtml } from '../../services/device/print';
import { currentWorkspace } from '../../services/session/current';
import { currentRows, flushOutbox, save } from '../../services/sync';

export const serviceFor = { sms: 'phoneLine', email: 'mail' } as const;

export interface Sending {
  /** The same for every try at one message. */
  id: string;
  documentId: string;
  channel: SendChannel;
  to: string;
  receipt: boolean;
  /** The link, if this device has it yet. */
  url: string | null;
}

const isOnline = () => currentWorkspace().loop.connection.get().online;

function latest(documentId: string): Document {
  const document = currentRows().find(Document, documentId);
  if (!document) throw notFound(Document.noun);
  return document;
}

/** Queued edits go first, so that the customer sees what this screen shows. */
export async function catchUpServer(documentId: string) {
  const edition = () => editionOf(currentRows(), latest(documentId));
  const seen = edition();
  await flushOutbox();
  if (edition() !== seen) {
    throw new Error(
      `The ${latest(documentId).kind} changed as it synced. Look it over, then try again.`,
    );
  }
}

async function issueDraft(id: string) {
  const mayIssue =
    latest(id).status === 'Draft' &&
    can(currentWorkspace().store.person, 'writeInvoices');
  if (mayIssue) await save(editDocument.with({ id, status: 'Sent' }));
}

/** A draft opens with or without signal. Only the time of sending needs the server, and is not worth an error. */
export async function noteHandedOver(documentId: string) {
  await issueDraft(documentId);
  void flushOutbox()
    .then(() => sendingApi.markSent(documentId))
    .catch(() => {});
}

export async function printDocument(documentId: string) {
  await issueDraft(documentId);
  const withPayments = can(currentWorkspace().store.person, 'seeAllInvoices');
  await printHtml(
    letterMarkup(
      documentContent(currentRows(), latest(documentId), { withPayments }),
    ).text,
  );
}

export async function sendFromThisDevice({
  documentId,
  channel,
  to,
  receipt,
  url,
}: Sending) {
  const { subject, text } = coverNote(currentRows(), latest(documentId), {
    url,
    receipt,
  });
  const opened = await (channel === 'sms'
    ? composeText(to, text)
    : composeEmail(to, subject, text));
  if (!opened)
    throw new Error(
      `This device has no app for ${channel === 'sms' ? 'texts' : 'email'}.`,
    );
  await noteHandedOver(documentId);
}

/** Sends from the shop if it can, and gives whether it did. Otherwise it opens this device's own app. */
export async function sendDocument(sending: Sending): Promise<boolean> {
  const { id, documentId, channel, receipt } = sending;
  let { url } = sending;
  if (isOnline()) {
    await catchUpServer(documentId);
    try {
      if (isConnected(currentRows(), serviceFor[channel])) {
        const isPayers =
          sending.to ===
          payerContacts(currentRows(), latest(documentId))[channel];
        await sendingApi.send(documentId, {
          id,
          channel,
          receipt,
          to: isPayers ? undefined : sending.to,
        });
        return true;
      }
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'not_connected'))
        throw error;
    }
    url ??= (await sendingApi.link(documentId)).paymentLinkUrl;
  }
  await sendFromThisDevice({ ...sending, url });
  return false;
}
