import { isConnected } from '../addons';
import { formatMoney } from '../amounts';
import type { Rows } from '../core';
import { Address } from '../customers';
import {
  amountAskedFor,
  documentKindLabels,
  documentTitle,
  type Document,
} from '../invoices';
import { Job } from '../jobs';
import { html } from '../markup';
import { shopOf } from '../shop';
import type { DocumentContent } from './content';
import { letterMarkup } from './contentMarkup';
import { depositToAccept } from './sums';

/** The few words that go with a document. */
export interface CoverNote {
  subject: string;
  lead: string;
  link: { label: string; url: string } | null;
  /** All of it, as one text message. */
  text: string;
  /** What is kept in the customer's conversation, which people who see no prices may read. */
  trace: string;
}

/** Someone who pays for others, such as a landlord, must be told which home it is for. */
function titleFor(rows: Rows, document: Document) {
  const job = rows.find(Job, document.jobId);
  const site =
    job &&
    job.customerId !== document.customerId &&
    rows.find(Address, job.addressId);
  const title =
    document.number === null
      ? `Your ${document.kind}`
      : documentTitle(document);
  return site ? `${title} (${site.line})` : title;
}

function estimateWording(estimate: Document, title: string) {
  const priced = `${title} comes to ${formatMoney(estimate.totalCents)}`;
  if (estimate.status === 'Accepted')
    return {
      lead: `${priced}, and has been accepted.`,
      label: 'View its invoice',
    };
  const depositCents = depositToAccept(estimate);
  return {
    lead:
      depositCents > 0
        ? `${priced}, with a deposit of ${formatMoney(depositCents)} on accepting.`
        : `${priced}.`,
    label: 'Accept or decline',
  };
}

function invoiceWording(
  invoice: Document,
  title: string,
  asReceipt: boolean,
  takesCards: boolean,
) {
  const { paidCents, balanceCents } = invoice;
  if (balanceCents <= 0)
    return {
      lead: `Thank you. ${title} for ${formatMoney(invoice.totalCents)} is paid in full.`,
      label: 'View your receipt',
    };

  const label = takesCards ? 'View and pay' : 'View invoice';
  const balance = formatMoney(balanceCents);
  const askedCents = amountAskedFor(invoice);
  if (asReceipt)
    return {
      lead: `Thank you. We have received ${formatMoney(paidCents)} so far. ${title} has ${balance} left to pay.`,
      label,
    };
  return {
    lead:
      askedCents < balanceCents
        ? `${title} needs a deposit of ${formatMoney(askedCents)}.`
        : `${title} has ${balance} due.`,
    label,
  };
}

export function coverNote(
  rows: Rows,
  document: Document,
  { url, receipt = false }: { url: string | null; receipt?: boolean },
): CoverNote {
  const { name } = shopOf(rows);
  const isEstimate = document.kind === 'estimate';
  const asReceipt =
    document.paidCents > 0 && (receipt || document.balanceCents <= 0);
  const title = titleFor(rows, document);
  const { lead, label } = isEstimate
    ? estimateWording(document, title)
    : invoiceWording(
        document,
        title,
        asReceipt,
        isConnected(rows, 'cardProcessor'),
      );
  const plainTitle = documentTitle(document);
  const noun = documentKindLabels[document.kind];
  return {
    subject: `${asReceipt ? `Receipt for ${plainTitle.toLowerCase()}` : plainTitle} from ${name}`,
    lead,
    link: url ? { label, url } : null,
    text: url ? `${name}: ${lead} ${label}: ${url}` : `${name}: ${lead}`,
    trace: `${asReceipt ? 'Receipt' : noun} sent`,
  };
}

export function documentEmail(
  content: DocumentContent,
  { subject, lead, link }: CoverNote,
) {
  const paragraphs = [
    [lead],
    link ? [`${link.label}: ${link.url}`] : [],
    content.lines.map(({ name, amount }) => `${name}: ${amount}`),
    content.sums.map(({ label, amount }) => `${label}: ${amount}`),
    ['A PDF copy is attached.'],
    [content.shopName, ...content.shopContacts],
  ];
  return {
    subject,
    text: paragraphs.flatMap(lines => lines.join('\n') || []).join('\n\n'),
    html: letterMarkup(
      content,
      html`<p>${lead} A PDF copy is attached.</p>
        ${link && html`<p><a class="action" href="${link.url}">${link.label}</a></p>`}`,
    ),
  };
}
