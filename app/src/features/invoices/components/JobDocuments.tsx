import {
  blankDraftAmong,
  can,
  Document,
  newestFirst,
  seesDocumentsOf,
  type Job,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { recordsOf, useOlderRecords, useRows } from '../../../services/sync';
import { Button, Card, Row, Section, Text } from '../../../shared/components';
import { useEverTrue } from '../../../shared/hooks/useEverTrue';
import { useOpenDocument, useStartDocument } from '../hooks/useStartDocument';
import { DocumentRow } from './DocumentRow';
import { OlderDocuments } from './OlderDocuments';

/** A job's estimates and invoices. Draws nothing for someone who may not see them. */
export function JobDocuments({ job }: { job: Job }) {
  const person = usePerson();
  const open = useOpenDocument();
  const start = useStartDocument();
  const documents = useRows(
    rows => newestFirst(rows.where(Document, 'jobId', job.id)),
    [job.id],
  );
  const isSeen = seesDocumentsOf(person, job);
  // A technician's device holds their long-settled job only as an earlier visit.
  const areOnServer = useEverTrue(
    isSeen && job.billing !== 'none' && documents.length === 0,
  );
  const older = useOlderRecords(
    areOnServer ? recordsOf(Document, 'jobId', job.id) : null,
  );
  if (!isSeen) return null;

  const begin = (kind: Document['kind']) => () => {
    const blank = blankDraftAmong(documents, kind);
    return blank ? open(blank.id) : start(kind, { jobId: job.id });
  };

  return (
    <Section title="Estimates and invoices">
      {documents.length > 0 && (
        <Card rows>
          {documents.map(document => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => open(document.id)}
            />
          ))}
        </Card>
      )}
      <OlderDocuments {...older} />
      {can(person, 'writeInvoices') ? (
        <Row wrap>
          <Button
            grow
            compact
            variant="secondary"
            icon="add"
            label="Estimate"
            accessibilityLabel="New estimate"
            onPress={begin('estimate')}
          />
          <Button
            grow
            compact
            variant="secondary"
            icon="add"
            label="Invoice"
            accessibilityLabel="New invoice"
            onPress={begin('invoice')}
          />
        </Row>
      ) : (
        job.billing === 'none' && (
          <Text tone="muted">The office has not written one yet.</Text>
        )
      )}
    </Section>
  );
}
