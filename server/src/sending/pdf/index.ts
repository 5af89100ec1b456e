import {
  Document,
  documentContent,
  pdfFileName,
  type DocumentContent,
} from '@pilotlight/domain';
import type { Response } from 'express';
import { asShop } from '../../db/transaction';
import type { Services } from '../../services';
import { Loader } from '../../store';

export async function pdfFile(document: Document, content: DocumentContent) {
  // The PDF library and its fonts would otherwise slow every start of the server.
  const { drawPdf } = await import('./layout');
  return {
    filename: pdfFileName(document),
    contentType: 'application/pdf',
    content: await drawPdf(content),
  };
}

type PdfFile = Awaited<ReturnType<typeof pdfFile>>;

export function sendPdf(response: Response, { filename, content }: PdfFile) {
  response.attachment(filename).send(content);
}

/** The shop's own copy, which lists every payment. */
export async function documentPdf(
  { database }: Services,
  shopId: string,
  documentId: string,
): Promise<PdfFile | undefined> {
  const found = await asShop(database, shopId, sql =>
    new Loader(sql).settle(rows => {
      const document = rows.find(Document, documentId);
      return (
        document && {
          document,
          content: documentContent(rows, document, { withPayments: true }),
        }
      );
    }),
  );
  return found && pdfFile(found.document, found.content);
}
