import { formatMoney, type Earning, type PayLine } from '@pilotlight/domain';
import {
  AmountRow,
  Button,
  ListRow,
  LongCard,
  Section,
  Sheet,
  Stack,
  Text,
} from '../../../shared/components';
import { wageInWords } from '../words';

interface Props {
  line: PayLine;
  /** Left out when the wage is not for this person to change, or the run is final. */
  onChangePay?: () => void;
  onClose: () => void;
}

const groups = ['Pay', 'Changes to earlier runs', 'Commission'] as const;

function groupOf({ late, kind }: Earning): (typeof groups)[number] {
  if (late) return 'Changes to earlier runs';
  return kind === 'commission' ? 'Commission' : 'Pay';
}

/** How each amount of a person's pay arose. */
export function PayLineSheet({ line, onChangePay, onClose }: Props) {
  const earnings = line.earnings.map((earning, index) => ({
    ...earning,
    id: String(index),
  }));
  return (
    <Sheet
      title={line.name}
      subtitle={wageInWords(line.wage)}
      onClose={onClose}
      footer={
        <Stack>
          <AmountRow total label="Gross pay" cents={line.grossCents} />
          {onChangePay && (
            <Button
              variant="secondary"
              label="Change pay"
              onPress={onChangePay}
            />
          )}
        </Stack>
      }
    >
      {earnings.length === 0 && (
        <Text tone="muted">No hours, salary or commission in this period.</Text>
      )}
      {groups.map(group => {
        const items = earnings.filter(earning => groupOf(earning) === group);
        return (
          items.length > 0 && (
            <Section key={group} title={group}>
              <LongCard
                items={items}
                first={10}
                renderItem={({ label, detail, cents }) => (
                  <ListRow title={label} value={formatMoney(cents)}>
                    <Text variant="caption" tone="muted">
                      {detail}
                    </Text>
                  </ListRow>
                )}
              />
            </Section>
          )
        );
      })}
    </Sheet>
  );
}
