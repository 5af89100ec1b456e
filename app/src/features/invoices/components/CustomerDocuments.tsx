import {
  creditCents,
  Document,
  formatMoney,
  isOverdue,
  newestFirst,
  owedCents,
} from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import {
  recordsOf,
  useOlderRecords,
  useRows,
  useToday,
} from '../../../services/sync';
import { LongCard, Notice, Section, Text } from '../../../shared/components';
import { useOpenDocument, useStartDocument } from '../hooks/useStartDocument';
import { DocumentRow } from './DocumentRow';
import { OlderDocuments } from './OlderDocuments';

// A technician's device holds only some of a customer's invoices, so both of these are for the office alone.

interface Props {
  customerId: string;
}

const useDocumentsOf = (customerId: string) =>
  useRows(
    rows => newestFirst(rows.where(Document, 'customerId', customerId)),
    [customerId],
  );

/** What a customer owes, or has in credit. Draws nothing when they are square. */
export function CustomerBalance({ customerId }: Props) {
  const documents = useDocumentsOf(customerId);
  const today = useToday();
  if (!useCan('seeAllInvoices')) return null;

  const [owed, credit] = [owedCents(documents), creditCents(documents)];
  const overdue = owedCents(
    documents.filter(document => isOverdue(document, today)),
  );
  const overduePart = overdue === owed ? 'All of it' : formatMoney(overdue);
  return (
    <>
      {owed > 0 && (
        <Notice
          tone={overdue > 0 ? 'warning' : 'brand'}
          icon="wallet-outline"
          title={`Owes ${formatMoney(owed)}`}
          message={overdue > 0 ? `${overduePart} is overdue.` : undefined}
        />
      )}
      {credit > 0 && (
        <Notice
          tone="info"
          icon="wallet-outline"
          title={`Has ${formatMoney(credit)} in credit`}
        />
      )}
    </>
  );
}

export function CustomerDocuments({ customerId }: Props) {
  const seesAll = useCan('seeAllInvoices');
  const writes = useCan('writeInvoices');
  const documents = useDocumentsOf(customerId);
  const older = useOlderRecords(
    seesAll ? recordsOf(Document, 'customerId', customerId) : null,
  );
  const open = useOpenDocument();
  const start = useStartDocument();
  if (!seesAll) return null;

  return (
    <Section
      title="Estimates and invoices"
      action={
        writes
          ? {
              label: 'New',
              icon: 'add',
              accessibilityLabel: 'New invoice',
              onPress: () => start('invoice', { customerId }),
            }
          : undefined
      }
    >
      <LongCard
        items={documents}
        first={5}
        renderItem={document => (
          <DocumentRow document={document} onPress={() => open(document.id)} />
        )}
      />
      {documents.length === 0 && older.status === 'complete' && (
        <Text tone="muted">
          None yet. Estimates and invoices written on their jobs appear here.
        </Text>
      )}
      <OlderDocuments {...older} />
    </Section>
  );
}
