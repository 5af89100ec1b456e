import {
  formatInstant,
  formatTimeOf,
  rulebook,
  type HistoryAction,
  type HistoryEntry,
  type HistoryKind,
} from '@pilotlight/domain';
import {
  Button,
  Card,
  IconTile,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../../shared/components';
import { useRecordOpener } from '../../../shared/navigation';
import type { Tone } from '../../../theme';
import { Particulars } from './Particulars';

const icons: Record<HistoryKind, IconName> = {
  jobs: 'calendar-outline',
  prices: 'pricetag-outline',
  payments: 'cash-outline',
  customers: 'person-outline',
  people: 'shield-checkmark-outline',
  parts: 'cube-outline',
  pay: 'time-outline',
  settings: 'settings-outline',
  other: 'create-outline',
};

const tones: Record<HistoryAction, Tone> = {
  added: 'success',
  changed: 'brand',
  removed: 'danger',
  overruled: 'warning',
};

interface Props {
  entry: HistoryEntry;
  timezone: string;
  today: string;
  onErase: (customer: HistoryEntry['deletedCustomer']) => void;
}

export function EntryCard({ entry, timezone, today, onErase }: Props) {
  const { who, what, at, syncedAt, kind, action, particulars, records } = entry;
  const openerOf = useRecordOpener();
  const open = records
    .map(record => {
      const entity = rulebook.entityNamed(record.entity);
      return entity && openerOf(entity, record.id);
    })
    .find(Boolean);

  return (
    <Card onPress={open}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icons[kind]} tone={tones[action]} size={36} />
        <Stack grow gap="xs">
          <Text>
            <Text variant="strong">{who}</Text> {what}
          </Text>
          <Particulars of={particulars} />
          <Text variant="caption" tone="muted">
            {syncedAt
              ? `${formatInstant(at, timezone, today)} on the device, synced at ${formatTimeOf(syncedAt, timezone)}`
              : formatTimeOf(at, timezone)}
          </Text>
          {entry.deletedCustomer && (
            <Row>
              <Button
                compact
                variant="secondary"
                label="Erase their details"
                onPress={() => onErase(entry.deletedCustomer)}
              />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
