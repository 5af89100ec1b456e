import { Document } from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { recordsOf, useOlderRecords } from '../../../services/sync';
import { LongCard, Section, Text } from '../../../shared/components';
import { useDocumentsOf } from '../hooks/useDocumentsOf';
import { useOpenDocument, useStartDocument } from '../hooks/useStartDocument';
import { DocumentRow } from './DocumentRow';
import { OlderDocuments } from './OlderDocuments';

export function CustomerDocuments({ customerId }: { customerId: string }) {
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
