import {
  Document,
  documentFilters,
  documentMatcher,
  newestFirst,
  passesFilter,
  payerName,
  type DocumentFilter,
} from '@pilotlight/domain';
import { useEffect, useMemo, useState } from 'react';
import { useOlderRecords, useRows, useToday } from '../../../services/sync';

const labels: Record<DocumentFilter, string> = {
  all: 'All',
  open: 'Open',
  overdue: 'Overdue',
  paid: 'Paid',
  estimates: 'Estimates',
  drafts: 'Drafts',
  void: 'Void',
};

/** Unpaid invoices never leave the device, so only these lists can be counted and summed. */
const isWholeOnDevice = (filter: DocumentFilter) =>
  filter === 'open' || filter === 'overdue';

const typingPauseMs = 350;

function useAfterTyping(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), typingPauseMs);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function useDocumentList() {
  const today = useToday();
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const [query, setQuery] = useState('');
  const [wantsOlder, setWantsOlder] = useState(false);
  const search = useAfterTyping(query.trim());
  const isWhole = isWholeOnDevice(filter);

  const asksServer = !isWhole && (wantsOlder || search !== '');
  const older = useOlderRecords(
    asksServer
      ? { path: '/documents/older', params: { search, filter } }
      : null,
  );

  const all = useRows(
    rows =>
      newestFirst(rows.all(Document)).map(document => ({
        document,
        payer: payerName(rows, document),
      })),
    [],
  );
  const documents = useMemo(() => {
    const matches = documentMatcher(query);
    return all
      .filter(
        ({ document, payer }) =>
          passesFilter[filter](document, today) && matches(document, payer),
      )
      .map(({ document }) => document);
  }, [all, filter, query, today]);
  const options = useMemo(
    () =>
      documentFilters.map(value => ({
        value,
        label: labels[value],
        count: isWholeOnDevice(value)
          ? all.filter(({ document }) => passesFilter[value](document, today))
              .length
          : undefined,
      })),
    [all, today],
  );

  return {
    documents,
    isWhole,
    older:
      isWhole || asksServer
        ? older
        : { ...older, loadMore: () => setWantsOlder(true) },
    search: {
      label: 'Search invoices',
      placeholder: 'Name, number or total',
      value: query,
      onChange: setQuery,
    },
    filter: { label: 'Show', options, value: filter, onChange: setFilter },
  };
}
