import {
  field,
  forgetLinks,
  markSent,
  noteLink,
  type DocumentLink,
} from '@pilotlight/domain';
import * as z from 'zod';
import { originFor } from '../http/origin';
import { route } from '../http/route';
import { pdfFile, sendPdf } from './pdf';
import { contentFor, linkFor, readDocument } from './reading';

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

export const withdrawLink = route({
  method: 'delete',
  path: '/documents/:id/link',
  summary: 'Stop a document’s link from working, for everyone who has it',
  access: 'seeAllInvoices',
  params: field.onlyId,
  async handle({ caller, params: { id }, services }) {
    await services.writer.change(
      caller,
      change => forgetLinks(change, id),
      (sql, ids) =>
        sql.query(
          'delete from payment_links where shop_id = $1 and document_id = any ($2)',
          [caller.shopId, ids],
        ),
    );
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
