import {
  appointmentOf,
  formatAppointment,
  isSameLane,
  suggestSlots,
  type Appointment,
  type Job,
  type Point,
} from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import { useNow, useRows, useShop, useToday } from '../../../../services/sync';
import {
  Avatar,
  Icon,
  Stack,
  Text,
  Touchable,
} from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';

interface Props {
  value: Appointment | null;
  onChange: (appointment: Appointment) => unknown;
  point?: Point | null;
  job?: Job;
  knownTo?: string | null;
}

/** A line may break only after a dot, and never within "1 of 3 free". */
const wrappedByFact = (facts: string) => facts.replace(/([^·]) /g, '$1\u00A0');

export function Suggestions({ value, onChange, point, job, knownTo }: Props) {
  const shop = useShop();
  const today = useToday();
  const now = useNow();
  const { lat, lng } = point ?? {};
  const slots = useRows(
    rows =>
      suggestSlots(rows, {
        now,
        job,
        knownTo,
        point: lat === undefined || lng === undefined ? null : { lat, lng },
      }),
    [now, job, knownTo, lat, lng],
  );
  if (slots.length === 0) return null;

  return (
    <Stack gap="sm" role="radiogroup" aria-label="Suggested">
      <Text variant="label" tone="muted">
        Suggested
      </Text>
      {slots.map(slot => {
        const selected = !!value && isSameLane(value, slot);
        const when = formatAppointment(slot, shop, today);
        return (
          <Touchable
            key={when}
            role="radio"
            aria-checked={selected}
            aria-label={`${when} with ${slot.techName}. ${slot.reason}`}
            onPress={() => onChange(appointmentOf(slot))}
            style={[styles.slot, selected && styles.selected]}
            activeStyle={styles.active}
          >
            <Avatar name={slot.techName} size={32} />
            <Stack grow gap="none">
              <Text variant="strong" numberOfLines={2}>
                {when} <Text>· {slot.techName}</Text>
              </Text>
              <Text variant="caption" tone="muted">
                {wrappedByFact(slot.reason)}
              </Text>
            </Stack>
            {selected && (
              <Icon name="checkmark-circle" tone="brand" size={22} />
            )}
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.brand.solid },
  selected: {
    borderColor: colors.brand.solid,
    backgroundColor: colors.brand.tint,
  },
});
