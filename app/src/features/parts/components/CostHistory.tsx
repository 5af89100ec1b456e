import {
  correctPartCost,
  formatMoney,
  field,
  PartCost,
  sortedBy,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { recordsOf, useOlderRecords, useRows } from '../../../services/sync';
import {
  Card,
  FormSheet,
  ListRow,
  LongCard,
  MoneyField,
  Section,
  Text,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { OlderRecordsNote } from '../../sync';
import { useDayOf } from '../hooks/useDayOf';

export function CostHistory({ partId }: { partId: string }) {
  const dayOf = useDayOf();
  const older = useOlderRecords(recordsOf(PartCost, 'partId', partId));
  const costs = useRows(
    rows =>
      sortedBy(
        rows.where(PartCost, 'partId', partId),
        cost => cost.at,
      ).reverse(),
    [partId],
  );
  const [corrected, setCorrected] = useState<PartCost | null>(null);
  return (
    <Section title="Cost history">
      <LongCard
        first={5}
        items={costs}
        renderItem={cost => (
          <ListRow
            title={dayOf(cost)}
            subtitle={cost.qty > 0 ? `${cost.qty} bought` : 'None bought'}
            value={`${formatMoney(cost.costCents)} each`}
            onPress={() => setCorrected(cost)}
          />
        )}
      />
      {costs.length === 0 && older.status === 'complete' && (
        <Text tone="muted">
          Give a cost when you receive stock, and it is kept here.
        </Text>
      )}
      <OlderRecordsNote of="costs" {...older} />
      {corrected && (
        <CostSheet cost={corrected} onClose={() => setCorrected(null)} />
      )}
    </Section>
  );
}

const schema = z.object({ costCents: field.cents });

function CostSheet({ cost, onClose }: { cost: PartCost; onClose: () => void }) {
  const form = useDraftForm({ schema, defaultValues: cost });
  const submit = form.submit(values =>
    saveChanges(correctPartCost, cost, values).then(onClose),
  );
  return (
    <FormSheet
      title="Correct this cost"
      form={form}
      submitLabel="Save cost"
      onSubmit={submit}
      onClose={onClose}
    >
      <Card>
        <MoneyField
          control={form.control}
          name="costCents"
          label="Cost each"
          onEnter={submit}
        />
      </Card>
    </FormSheet>
  );
}
