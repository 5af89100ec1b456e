import {
  Appliance,
  applianceName,
  factLine,
  formatDay,
  goodsOf,
  jobCustomerName,
  jobsAskingForParts,
  jobsReadyToBook,
  openBackorders,
  Part,
  partsAskedFor,
  type PartMovement,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow, useRows, useToday } from '../../../services/sync';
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
  const today = useToday();
  const [filling, setFilling] = useState<PartMovement>();
  const received = useRow(Part, filling?.partId);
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
  const asked = useRows(
    rows =>
      jobsAskingForParts(rows).map(job => ({
        ...job,
        name: jobCustomerName(rows, job),
        parts: partsAskedFor(rows, job.id),
        appliance: rows.find(Appliance, job.applianceId),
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
      {waiting.length > 0 && (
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
                    onPress={() => setFilling(backorder)}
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
      )}
      {asked.length > 0 && (
        <Section
          title="Asked for on a job"
          hint="Order these, then book the return visit."
        >
          <LongCard
            items={asked}
            renderItem={({ id, parts, appliance, date, name }) => (
              <ListRow
                title={parts ?? 'No part named'}
                subtitle={
                  appliance &&
                  factLine(applianceName(appliance), appliance.model)
                }
                onPress={() => navigation.navigate('Job', { jobId: id })}
              >
                <Text variant="caption" tone="muted">
                  {factLine(formatDay(date, today), `${name}’s job`)}
                </Text>
              </ListRow>
            )}
          />
        </Section>
      )}
      {waiting.length + asked.length === 0 && (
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
          qty={filling?.qty}
          onClose={() => setFilling(undefined)}
        />
      )}
    </Screen>
  );
}
