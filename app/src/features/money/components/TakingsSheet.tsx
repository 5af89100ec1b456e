import {
  summarizeTakings,
  type Tally,
  type TakingsSummary,
} from '@pilotlight/domain';
import {
  AmountRow,
  Card,
  EmptyState,
  LongCard,
  Sheet,
} from '../../../shared/components';
import { TakingRow } from './TakingRow';

/** A figure to open. It is picked afresh from each summary, so that its rows stay live. */
export interface Drilldown {
  title: string;
  pick: (summary: TakingsSummary) => Tally | undefined;
}

interface Props {
  title: string;
  subtitle: string;
  tally: Tally | undefined;
  onClose: () => void;
}

export function TakingsSheet({ tally, ...sheet }: Props) {
  const { net, received, returned } = summarizeTakings(tally?.takings ?? []);
  return (
    <Sheet {...sheet}>
      {net.takings.length === 0 ? (
        <EmptyState
          icon="wallet-outline"
          tone="neutral"
          title="Nothing taken"
        />
      ) : (
        <Card gap="sm">
          {returned.cents < 0 && (
            <AmountRow label="Received" cents={received.cents} />
          )}
          {returned.cents < 0 && (
            <AmountRow label="Refunded or bounced" cents={returned.cents} />
          )}
          <AmountRow total label="Total" cents={net.cents} />
        </Card>
      )}
      <LongCard
        items={net.takings}
        renderItem={taking => <TakingRow taking={taking} />}
      />
    </Sheet>
  );
}
