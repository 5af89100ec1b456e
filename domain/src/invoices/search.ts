import { parseAmount } from '../amounts';
import { isOverdue, isOwed, type Document } from './document';

export const documentFilters = [
  'all',
  'open',
  'overdue',
  'paid',
  'estimates',
  'drafts',
  'void',
] as const;
export type DocumentFilter = (typeof documentFilters)[number];

export const passesFilter: Record<
  DocumentFilter,
  (document: Document, today: string) => boolean
> = {
  all: () => true,
  open: isOwed,
  overdue: isOverdue,
  paid: ({ status }) => status === 'Paid',
  estimates: ({ kind }) => kind === 'estimate',
  drafts: ({ status }) => status === 'Draft',
  void: ({ status }) => status === 'Void',
};

const isPlain = /^[\w ]*$/;

const folded = (text: string) =>
  (isPlain.test(text)
    ? text
    : text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '')
  ).toLowerCase();

/** What a search could mean: words of the payer's name, a document's number, or its total. */
export function readDocumentSearch(typed: string) {
  const amount = parseAmount(typed);
  const digits = /^#?\s*(\d{1,9})$/.exec(typed.trim())?.[1];
  return {
    words: folded(typed).split(/\s+/).filter(Boolean),
    number: digits ? Number(digits) : undefined,
    totalCents: 'cents' in amount ? amount.cents : undefined,
  };
}

export function documentMatcher(typed: string) {
  const { words, number, totalCents } = readDocumentSearch(typed);
  return (document: Document, payerName: string): boolean => {
    if (
      words.length === 0 ||
      document.number === number ||
      document.totalCents === totalCents
    )
      return true;
    const name = folded(payerName);
    return words.every(word => name.includes(word));
  };
}
