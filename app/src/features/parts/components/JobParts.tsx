import {
  billingAsSeen,
  goodsOf,
  mayFitParts,
  moveStock,
  openBackorderOf,
  Part,
  seesDocumentsOf,
  usesOf,
  type Job,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { currentRows, newId, save, useRows } from '../../../services/sync';
import {
  Badge,
  Button,
  ListRow,
  LongCard,
  Section,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { TakePartSheet } from './TakePartSheet';

/** The parts that a job has taken or waits for. Draws nothing for someone who is not on the job. */
export function JobParts({ job }: { job: Job }) {
  const person = usePerson();
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const uses = useRows(
    rows =>
      usesOf(rows, job.id).map(use => ({
        ...use,
        title: goodsOf(rows, use),
        sku: rows.find(Part, use.partId)?.sku,
        backorder: openBackorderOf(rows, use),
      })),
    [job.id],
  );
  const isCanceled = job.status === 'Canceled';
  if (!mayFitParts(person, job) || (isCanceled && uses.length === 0)) {
    return null;
  }
  const seesBill = seesDocumentsOf(person, job);

  function fit(part: Part, qty: number) {
    const use = { id: newId(), partId: part.id, jobId: job.id, qty };
    return save(
      moveStock.with({
        ...use,
        ...(seesBill && billingAsSeen(currentRows(), use)),
        kind: 'use',
      }),
    );
  }

  return (
    <Section title="Parts">
      <LongCard
        items={uses}
        renderItem={({ title, sku, backorder, documentId }) => (
          <ListRow
            title={title}
            subtitle={sku}
            trailing={
              backorder && (
                <Badge
                  tone="warning"
                  icon="time-outline"
                  label={`${backorder.qty} on backorder`}
                />
              )
            }
            onPress={
              seesBill && documentId
                ? () => navigation.navigate('Document', { documentId })
                : undefined
            }
          />
        )}
      />
      {!isCanceled && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Use a part"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <TakePartSheet
          jobId={job.id}
          submitLabel="Use on this job"
          onTake={fit}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
