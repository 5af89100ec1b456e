import {
  countOf,
  formatMoney,
  User,
  type TakingsSummary,
} from '@pilotlight/domain';
import { useRow } from '../../../services/sync';
import { Avatar, Card, ListRow, Section } from '../../../shared/components';
import type { Drilldown } from './TakingsSheet';

type Holder = TakingsSummary['holders'][number];

interface Opens {
  onOpen: (drilldown: Drilldown) => void;
}

export function Holders({
  holders,
  onOpen,
}: Opens & { holders: readonly Holder[] }) {
  if (holders.length === 0) return null;
  return (
    <Section title="Who holds the cash and checks">
      <Card rows>
        {holders.map(holder => (
          <HolderRow key={holder.personId} holder={holder} onOpen={onOpen} />
        ))}
      </Card>
    </Section>
  );
}

function HolderRow({
  holder: { personId, cents, cash, checks },
  onOpen,
}: Opens & { holder: Holder }) {
  const name = useRow(User, personId)?.name ?? 'The shop';
  const checkCount = checks.takings.length;
  const parts = [
    cash.takings.length > 0 && `${formatMoney(cash.cents)} cash`,
    checkCount > 0 &&
      `${formatMoney(checks.cents)} in ${countOf(checkCount, 'check')}`,
  ];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={parts.filter(Boolean).join('\n')}
      value={formatMoney(cents)}
      onPress={() =>
        onOpen({
          title: name,
          pick: ({ holders }) =>
            holders.find(other => other.personId === personId),
        })
      }
    />
  );
}
