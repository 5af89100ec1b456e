import {
  pdfFileName,
  type Document,
  type DocumentLink,
  type SendRequest,
} from '@pilotlight/domain';
import { api } from '.';
import { downloadAs } from './download';

export const sendingApi = {
  send: (documentId: string, request: SendRequest) =>
    api.post<Pick<DocumentLink, 'paymentLinkUrl'>>(
      `/documents/${documentId}/send`,
      request,
    ),
  link: (documentId: string) =>
    api.post<DocumentLink>(`/documents/${documentId}/link`),
  withdrawLink: (documentId: string) =>
    api.delete(`/documents/${documentId}/link`),
  markSent: (documentId: string) =>
    api.post(`/documents/${documentId}/link`, { sent: true }),
  downloadPdf: (document: Document) =>
    downloadAs(`/documents/${document.id}/pdf`, pdfFileName(document)),
};
