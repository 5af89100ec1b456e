import { formatMoney } from '../amounts';
import { derivedId, type Rows } from '../core';
import { Address, Appliance, applianceName, Customer } from '../customers';
import { formatDate } from '../dates';
import {
  documentNumber,
  documentStatusLabel,
  documentTitle,
  lineCategoryLabels,
  lineCents,
  lineName,
  linesOf,
  type Document,
  type DocumentStatus,
  type LineItem,
} from '../invoices';
import { Job } from '../jobs';
import { formatPhone } from '../phones';
import { shopDay, shopOf } from '../shop';
import { factLine, oneLine } from '../words';
import { headlineSum, sumsOf, type Sum } from './sums';

export interface Particulars {
  heading: string;
  lines: string[];
}

export interface ContentLine {
  name: string;
  /** May be empty. */
  detail: string;
  qty: string;
  price: string;
  amount: string;
}

type StampTone = 'success' | 'danger' | 'neutral';

/** All that a customer reads on an estimate or invoice. The printout, page, email and PDF only lay it out. */
export interface DocumentContent {
  title: string;
  shopName: string;
  shopContacts: string[];
  stamp: { label: string; tone: StampTone } | null;
  dates: string[];
  headline: Sum;
  particulars: Particulars[];
  work: { heading: string; text: string } | null;
  lines: ContentLine[];
  sums: Sum[];
  remarks: string[];
}

export const contentColumns = {
  name: 'Item',
  qty: 'Qty',
  price: 'Price',
  amount: 'Amount',
};

export const workHeadings = { invoice: 'Work done', estimate: 'Work proposed' };

const stampTones: Partial<Record<DocumentStatus, StampTone>> = {
  Draft: 'neutral',
  Declined: 'neutral',
  Accepted: 'success',
  Paid: 'success',
  Void: 'danger',
};

const given = (...texts: (string | false | null | undefined)[]) =>
  texts.flatMap(text => text || []);

function particularsOf(
  rows: Rows,
  { kind, jobId, customerId }: Document,
): Particulars[] {
  const job = rows.find(Job, jobId);
  const appliance = rows.find(Appliance, job?.applianceId);
  const occupant =
    job?.customerId === customerId
      ? undefined
      : rows.find(Customer, job?.customerId);
  return [
    {
      heading: kind === 'invoice' ? 'Bill to' : 'Prepared for',
      lines: given(rows.find(Customer, customerId)?.name),
    },
    {
      heading: 'Service address',
      lines: given(occupant?.name, rows.find(Address, job?.addressId)?.line),
    },
    {
      heading: 'Appliance',
      lines: given(
        appliance && applianceName(appliance),
        appliance?.model && `Model ${appliance.model}`,
        appliance?.serial && `Serial ${appliance.serial}`,
      ),
    },
  ].flatMap(({ heading, lines }) =>
    lines.length > 0 ? { heading, lines: lines.map(oneLine) } : [],
  );
}

function contentLine(line: LineItem): ContentLine {
  const name = oneLine(lineName(line));
  const category = lineCategoryLabels[line.category];
  return {
    name,
    detail: factLine(
      name !== category && category,
      line.covered && 'Under warranty',
    ),
    qty: String(line.qty),
    price: formatMoney(line.unitCents),
    amount: line.covered ? 'No charge' : formatMoney(lineCents(line)),
  };
}

/** Without `withPayments` it gives the amount paid and no payment, which is all that a technician may see. */
export function documentContent(
  rows: Rows,
  document: Document,
  { withPayments = false } = {},
): DocumentContent {
  const { id, kind, status, note, dueOn, acceptedAt, acceptedBy } = document;
  const shop = shopOf(rows);
  const tone = stampTones[status];
  return {
    title: documentTitle(document),
    shopName: oneLine(shop.name),
    shopContacts: given(
      oneLine(shop.shopAddress),
      shop.phone && formatPhone(shop.phone),
      shop.email,
    ),
    stamp: tone ? { label: documentStatusLabel(status), tone } : null,
    dates: given(
      document.number === null && documentNumber(document),
      `Dated ${formatDate(document.issuedOn ?? shopDay(rows, document.createdAt))}`,
      kind === 'invoice' &&
        document.balanceCents > 0 &&
        (dueOn
          ? `Due ${formatDate(dueOn)}`
          : status !== 'Draft' && 'Due on completion'),
    ),
    headline: headlineSum(document),
    particulars: particularsOf(rows, document),
    work: note ? { heading: workHeadings[kind], text: note } : null,
    lines: linesOf(rows, id).map(contentLine),
    sums: sumsOf(rows, document, withPayments),
    remarks: given(
      acceptedAt &&
        `Accepted by ${acceptedBy || 'the customer'} on ${formatDate(shopDay(rows, acceptedAt))}.`,
      kind === 'estimate' && 'This is an estimate, not a bill.',
      shop.invoiceFooter,
    ),
  };
}

/** Changes whenever the work, a price or the amount asked for does, so that nobody agrees to what they have not seen. */
export function editionOf(rows: Rows, document: Document): string {
  const { work, lines, sums, headline } = documentContent(rows, document);
  return derivedId(
    document.id,
    JSON.stringify([work, lines, sums, headline.amount]),
  );
}

/** `Invoice 0042.pdf` */
export const pdfFileName = (document: Document) =>
  `${documentTitle(document).replace('#', '')}.pdf`;
