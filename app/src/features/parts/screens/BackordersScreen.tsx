import {
  factLine,
  goodsOf,
  jobCustomerName,
  jobsReadyToBook,
  openBackorders,
  Part,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow, useRows } from '../../../services/sync';
import {
  Button,
  EmptyState,
  ListRow,
  LongCard,
  Screen,
  Section,
  Text,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { StockSheet } from '../components/StockSheet';
import { useDayOf } from '../hooks/useDayOf';
import { useOpenDestination } from '../hooks/useOpenDestination';
import { destinationOf } from '../words';

export default function BackordersScreen({
  navigation,
}: ScreenProps<'Backorders'>) {
  const dayOf = useDayOf();
  const openerOf = useOpenDestination();
  const [receivedId, setReceivedId] = useState<string | null>(null);
  const received = useRow(Part, receivedId);
  const ready = useRows(
    rows =>
      jobsReadyToBook(rows).map(job => ({
        ...job,
        name: jobCustomerName(rows, job),
      })),
    [],
  );
  const waiting = useRows(
    rows =>
      openBackorders(rows).map(backorder => ({
        ...backorder,
        goods: goodsOf(rows, backorder),
        sku: rows.find(Part, backorder.partId)?.sku,
        destination: destinationOf(rows, backorder),
      })),
    [],
  );

  return (
    <Screen title="Backorders">
      {ready.length > 0 && (
        <Section title="Ready to book">
          <LongCard
            items={ready}
            renderItem={job => (
              <ListRow
                icon="checkmark-circle-outline"
                tone="success"
                title={job.name}
                subtitle={job.problem}
                onPress={() => navigation.navigate('Job', { jobId: job.id })}
              />
            )}
          />
        </Section>
      )}
      {waiting.length > 0 ? (
        <Section title="Waiting, oldest first">
          <LongCard
            items={waiting}
            renderItem={backorder => (
              <ListRow
                title={backorder.goods}
                subtitle={backorder.sku}
                onPress={openerOf(backorder)}
                actions={
                  <Button
                    compact
                    variant="secondary"
                    label="Receive"
                    accessibilityLabel={`Receive ${backorder.goods}`}
                    onPress={() => setReceivedId(backorder.partId)}
                  />
                }
              >
                <Text variant="caption" tone="muted">
                  {factLine(dayOf(backorder), backorder.destination)}
                </Text>
              </ListRow>
            )}
          />
        </Section>
      ) : (
        <EmptyState
          icon="time-outline"
          tone="neutral"
          title="Nothing is on backorder"
          message="When a job or a sale needs more than is in stock, the rest is listed here."
        />
      )}
      {received && (
        <StockSheet
          kind="receive"
          part={received}
          onClose={() => setReceivedId(null)}
        />
      )}
    </Screen>
  );
}
