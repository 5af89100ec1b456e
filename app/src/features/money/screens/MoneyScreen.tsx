import {
  formatMoney,
  summarizeTakings,
  takingMethodLabels,
  takingsPeriodAround,
  workingSetDays,
  type TakingsSpan,
} from '@pilotlight/domain';
import { useMemo, useState } from 'react';
import { useOnline, useToday } from '../../../services/sync';
import {
  Card,
  Columns,
  HeroHeader,
  LongCard,
  messageOf,
  Notice,
  OfflineNotice,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
  type Figure,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { OwedByProviders } from '../../warranty';
import { Holders } from '../components/Holders';
import { LooseEnds } from '../components/LooseEnds';
import { Outstanding } from '../components/Outstanding';
import { periodName, PeriodStepper } from '../components/PeriodStepper';
import { TakingRow } from '../components/TakingRow';
import { TakingsChart } from '../components/TakingsChart';
import { TakingsSheet, type Drilldown } from '../components/TakingsSheet';
import { useTakings } from '../hooks/useTakings';

export default function MoneyScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const online = useOnline();
  // Null follows the shop's day past midnight.
  const [pickedDay, setPickedDay] = useState<string | null>(null);
  const [span, setSpan] = useState<TakingsSpan>('day');
  const [drilldown, setDrilldown] = useState<Drilldown | null>(null);
  const day = pickedDay ?? today;
  const goTo = (wanted: string) =>
    setPickedDay(wanted === today ? null : wanted);

  const { takings, error, retry } = useTakings(takingsPeriodAround(day, span));
  const summary = useMemo(() => summarizeTakings(takings ?? []), [takings]);

  const figure = (title: string, pick: Drilldown['pick']): Figure => ({
    label: title,
    value: takings ? formatMoney(pick(summary)?.cents ?? 0) : '—',
    onPress: takings && (() => setDrilldown({ title, pick })),
  });
  const byMethod = summary.methods.flatMap(
    ({ method, takings: rows }, index) =>
      method === 'warranty' && rows.length === 0
        ? []
        : figure(takingMethodLabels[method], ({ methods }) => methods[index]),
  );

  return (
    <Screen
      title="Money today"
      width="wide"
      hero={
        <HeroHeader
          headline={figure('Takings', ({ net }) => net)}
          figures={byMethod}
        >
          <PeriodStepper day={day} today={today} span={span} onChange={goTo} />
        </HeroHeader>
      }
    >
      {!online && takings && (
        <OfflineNotice message="You are offline. What others have taken since you lost signal is not counted yet." />
      )}
      {!takings && error && (
        <Notice
          tone="danger"
          title={`Takings from over ${workingSetDays} days ago come from the server`}
          message={messageOf(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      <Columns minWidth={360} gap="xl">
        <Stack gap="lg">
          <LooseEnds />
          <TakingsChart day={day} span={span} onSpan={setSpan} onDay={goTo} />
          <Outstanding />
          <OwedByProviders onPress={() => navigation.navigate('Claims')} />
        </Stack>
        <Stack gap="lg">
          <Holders holders={summary.holders} onOpen={setDrilldown} />
          {takings && (
            <Section title="Payments and refunds">
              <LongCard
                key={`${span} ${day}`}
                items={takings}
                first={6}
                renderItem={taking => <TakingRow taking={taking} />}
              />
              {takings.length === 0 && (
                <Card>
                  <Text tone="muted">
                    None for this {span}. Each one appears here as soon as it is
                    recorded.
                  </Text>
                </Card>
              )}
            </Section>
          )}
          {!takings && !error && <Skeleton rows={3} />}
        </Stack>
      </Columns>
      {drilldown && (
        <TakingsSheet
          title={drilldown.title}
          subtitle={periodName(day, span, today)}
          tally={drilldown.pick(summary)}
          onClose={() => setDrilldown(null)}
        />
      )}
    </Screen>
  );
}
