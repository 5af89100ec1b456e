import {
  can,
  Change,
  conflict,
  coverNote,
  derivedId,
  Document,
  documentContent,
  documentEmail,
  field,
  isConnected,
  issue,
  keepPayerEmail,
  markSent,
  noteLink,
  notFound,
  recipientOf,
  Refusal,
  rulebook,
  sendRequest,
  type DocumentLink,
  type Rows,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asPerson } from '../db/transaction';
import { gatewaysOf, notConnected } from '../gateways';
import { originFor } from '../http/origin';
import { route, type Caller } from '../http/route';
import type { Services } from '../services';
import { Loader } from '../store';
import { sendText } from '../texts';
import { linkTo } from './links';
import { pdfFile, sendPdf } from './pdf';

const sendsPerPerson = { name: 'send-document', most: 300, perSeconds: 3600 };

const noPublicUrl = () =>
  new Refusal(
    409,
    'no_public_url',
    'A link cannot be texted until the server has a public address (PUBLIC_URL). An email still carries the PDF.',
  );

/** Row policies decide whose documents the caller gets, and whether their payments come too. */
function readDocument<T>(
  { database }: Services,
  caller: Caller,
  id: string,
  read: (rows: Rows, document: Document) => T,
) {
  return asPerson(
    database,
    caller,
    sql =>
      new Loader(sql).settle(rows => {
        const document = rows.find(Document, id);
        if (!document) throw notFound(Document.noun);
        return read(rows, document);
      }),
    { withOlderJobs: true },
  );
}

async function linkFor(services: Services, caller: Caller, id: string) {
  const document = await readDocument(
    services,
    caller,
    id,
    (_rows, found) => found,
  );
  return linkTo(services, caller.shopId, document.id);
}

const contentFor = (caller: Caller, rows: Rows, document: Document) =>
  documentContent(rows, document, {
    withPayments: can(caller, 'seeAllInvoices'),
  });

/** The document as it will be once sent. Nothing is stored, so a draft that fails to go stays a draft. */
const asIssued = (rows: Rows, actor: Caller, { id }: Document) =>
  issue(
    new Change(rulebook, rows, {
      id,
      actor,
      at: new Date().toISOString(),
      onServer: false,
    }),
    id,
  );

export const sendDocument = route({
  method: 'post',
  path: '/documents/:id/send',
  summary: 'Text or email an estimate, invoice or receipt to whoever pays it',
  access: 'signedIn',
  params: field.onlyId,
  body: sendRequest,
  async handle({ caller, params: { id }, body, services }) {
    const { shopId } = caller;
    const { paymentLinkUrl } = await linkFor(services, caller, id);
    await services.rateLimits.spend(sendsPerPerson, caller.id);
    const { document, content, note, to } = await readDocument(
      services,
      caller,
      id,
      (rows, stored) => {
        if (stored.status === 'Void')
          throw conflict(`A void ${stored.kind} cannot be sent.`);
        if (body.channel === 'email' && !isConnected(rows, 'mail'))
          throw notConnected('mail');
        const needsLink =
          body.channel === 'sms' && !body.receipt && stored.status !== 'Paid';
        if (needsLink && !paymentLinkUrl)
          throw isConnected(rows, 'phoneLine')
            ? noPublicUrl()
            : notConnected('phoneLine');
        const issued = asIssued(rows, caller, stored);
        return {
          document: issued,
          content: contentFor(caller, rows, issued),
          note: coverNote(rows, issued, {
            url: paymentLinkUrl,
            receipt: body.receipt,
          }),
          to: recipientOf(rows, issued, body),
        };
      },
    );

    if (body.channel === 'sms') {
      await sendText(services, shopId, {
        id: body.id && derivedId(body.id, to, note.text),
        to,
        body: note.text,
        recordAs: note.trace,
        customerId: body.to ? null : document.customerId,
        authorId: caller.id,
      });
    } else {
      const { mail } = await gatewaysOf(services, shopId);
      if (!mail) throw notConnected('mail');
      await mail.send({
        to,
        ...documentEmail(content, note),
        attachments: [await pdfFile(document, content)],
      });
    }

    await services.writer.change(caller, change => {
      noteLink(change, id, paymentLinkUrl);
      markSent(change, id);
      if (body.channel === 'email') keepPayerEmail(change, id, to);
    });
    return { paymentLinkUrl };
  },
});

export const makeLink = route({
  method: 'post',
  path: '/documents/:id/link',
  summary:
    'Get a document’s link to pass on by hand, and with `sent`, record that it was',
  access: 'signedIn',
  params: field.onlyId,
  body: z.object({ sent: z.boolean().default(false) }),
  async handle({
    caller,
    params: { id },
    body,
    services,
    request,
  }): Promise<DocumentLink> {
    const { path, paymentLinkUrl } = await linkFor(services, caller, id);
    await services.writer.change(caller, change => {
      noteLink(change, id, paymentLinkUrl);
      if (body.sent) markSent(change, id);
    });
    return {
      paymentLinkUrl,
      staffUrl: originFor(services.config, request) + path,
    };
  },
});

export const downloadPdf = route({
  method: 'get',
  path: '/documents/:id/pdf',
  summary: 'An estimate, invoice or receipt as a PDF',
  access: 'signedIn',
  params: field.onlyId,
  async handle({ caller, params, services, response }) {
    const { document, content } = await readDocument(
      services,
      caller,
      params.id,
      (rows, found) => ({
        document: found,
        content: contentFor(caller, rows, found),
      }),
    );
    sendPdf(response, await pdfFile(document, content));
  },
});
