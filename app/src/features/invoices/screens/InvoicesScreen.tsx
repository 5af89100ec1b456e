import { formatMoney, owedCents, type Document } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import {
  Card,
  ListScreen,
  NewButton,
  SelectSheet,
  SplitView,
  Text,
  useSplitSelection,
  type Option,
} from '../../../shared/components';
import { CustomerPicker } from '../../customers';
import { DocumentLoader } from '../components/DocumentLoader';
import { DocumentRow } from '../components/DocumentRow';
import { OlderDocuments } from '../components/OlderDocuments';
import { QuickPanel } from '../components/QuickPanel';
import { useDocumentList } from '../hooks/useDocumentList';
import { useStartDocument } from '../hooks/useStartDocument';

const kinds: Option<Document['kind']>[] = [
  {
    value: 'invoice',
    label: 'Invoice',
    icon: 'receipt-outline',
    hint: 'For a job, start it from the job instead',
  },
  {
    value: 'estimate',
    label: 'Estimate',
    icon: 'document-text-outline',
    hint: 'Nothing is owed until it is accepted',
  },
];

export default function InvoicesScreen() {
  const { documents, isWhole, older, search, filter } = useDocumentList();
  const [previewedId, setPreviewedId] = useState<string>();
  const { selectedId, open } = useSplitSelection(setPreviewedId);
  const [starting, setStarting] = useState<Document['kind'] | 'either' | null>(
    null,
  );
  const start = useStartDocument();
  const begin = useCan('writeInvoices')
    ? () => setStarting('either')
    : undefined;
  const stop = () => setStarting(null);

  return (
    <>
      <SplitView
        placeholder={{ icon: 'receipt-outline', title: 'Choose an invoice' }}
        detail={
          selectedId && (
            <DocumentLoader key={selectedId} documentId={selectedId} />
          )
        }
        list={
          <ListScreen
            title="Invoices"
            actions={begin && <NewButton label="New" onPress={begin} />}
            search={search}
            filter={filter}
            items={documents}
            renderItem={document => (
              <Card rows selected={document.id === selectedId}>
                <DocumentRow
                  namesPayer
                  document={document}
                  onPress={() => open(document.id)}
                />
              </Card>
            )}
            empty={{
              icon: 'receipt-outline',
              title: 'No invoices here yet',
              message: 'Write one from a job, or start one here.',
              action: begin && {
                label: 'Write an invoice',
                icon: 'add',
                onPress: () => setStarting('invoice'),
              },
            }}
            listHeader={
              isWhole &&
              documents.length > 0 && (
                <Text variant="label" tone="muted">
                  {formatMoney(owedCents(documents))} still to collect
                </Text>
              )
            }
            listFooter={<OlderDocuments {...older} />}
          />
        }
      />
      {!!previewedId && (
        <QuickPanel
          documentId={previewedId}
          onClose={() => setPreviewedId(undefined)}
        />
      )}
      {starting === 'either' && (
        <SelectSheet
          label="What are you writing?"
          options={kinds}
          value={null}
          onChange={setStarting}
          onClose={stop}
        />
      )}
      {starting && starting !== 'either' && (
        <CustomerPicker
          title={`Who is the ${starting} for?`}
          onPick={({ id }) => start(starting, { customerId: id })}
          onClose={stop}
        />
      )}
    </>
  );
}
