import {
  centsIn,
  countOf,
  formatMoney,
  owedByProviders,
} from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { ListRow, LongCard, Section } from '../../../shared/components';

/** Draws nothing while no claim waits to be paid. */
export function OwedByProviders({
  onPress,
}: {
  onPress: (provider: string) => void;
}) {
  const debts = useRows(rows => owedByProviders(rows), []);
  if (debts.length === 0) return null;
  return (
    <Section title={`Warranty providers owe ${formatMoney(centsIn(debts))}`}>
      <LongCard
        first={4}
        items={debts}
        renderItem={({ provider, count, cents }) => (
          <ListRow
            icon="shield-checkmark-outline"
            tone="info"
            title={provider}
            subtitle={countOf(count, 'claim')}
            value={formatMoney(cents)}
            onPress={() => onPress(provider)}
          />
        )}
      />
    </Section>
  );
}
