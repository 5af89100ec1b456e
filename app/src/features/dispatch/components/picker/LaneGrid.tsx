import {
  arrivalWindows,
  bookingsOn,
  formatRoom,
  formatSpan,
  isSameLane,
  isWindowPast,
  techDaysOf,
  type Appointment,
  type Lane,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { useNow, useRows, useShop } from '../../../../services/sync';
import {
  Avatar,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../shared/components';
import { colors, radius, space, touchTarget } from '../../../../theme';
import { LoadBar } from '../LoadBar';

interface Props {
  date: string;
  value: Appointment | null;
  onChange: (appointment: Appointment) => unknown;
}

/** Every lane of one day with its room, and the tray. */
export function LaneGrid({ date, ...choice }: Props) {
  const shop = useShop();
  const now = useNow();
  const days = useRows(
    rows =>
      techDaysOf(bookingsOn(rows, date), date).filter(day => day.user.active),
    [date],
  );

  return (
    <Stack gap="xs" role="radiogroup" aria-label="Technician and window">
      <Row gap="xs" justify="flex-end">
        {arrivalWindows.map(window => (
          <Text
            key={window}
            variant="tiny"
            tone="muted"
            align="center"
            style={styles.column}
          >
            {window}{' '}
            {isWindowPast(shop, { date, window }, now)
              ? 'has passed'
              : formatSpan(shop.windows[window])}
          </Text>
        ))}
      </Row>
      {[...days, null].map(day => (
        <Row key={day?.user.id ?? 'tray'} gap="xs">
          <Row grow>
            {day ? (
              <Avatar name={day.user.name} size={28} />
            ) : (
              <IconTile
                icon="file-tray-outline"
                tone="neutral"
                size={28}
                round
              />
            )}
            <Stack grow>
              <Text variant="label" numberOfLines={2}>
                {day?.user.name ?? 'Unassigned'}
              </Text>
            </Stack>
          </Row>
          {arrivalWindows.map(window => (
            <Cell
              key={window}
              {...choice}
              lane={day?.[window]}
              to={{ techId: day?.user.id ?? null, date, window }}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function toneOf(lane: Lane | undefined) {
  if (!lane || lane.room > 0) return 'default';
  return lane.room < 0 ? 'danger' : 'muted';
}

function Cell({
  lane,
  to,
  value,
  onChange,
}: Omit<Props, 'date'> & { lane?: Lane; to: Appointment }) {
  const selected = !!value && isSameLane(value, to);
  const tone = toneOf(lane);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={
        lane
          ? `${lane.techName}, ${to.window}: ${formatRoom(lane)}`
          : `Unassigned, ${to.window}`
      }
      onPress={() => onChange(to)}
      style={[
        styles.column,
        styles.cell,
        styles[tone],
        selected && styles.selected,
      ]}
      activeStyle={styles.active}
    >
      <Text
        variant="label"
        tone={selected ? 'onBrand' : tone}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {lane ? formatRoom(lane) : to.window}
      </Text>
      {lane && !lane.absence && (
        <View style={styles.load}>
          <LoadBar
            booked={lane.jobs.length}
            capacity={lane.capacity}
            onBrand={selected}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { width: '27%' },
  cell: {
    minHeight: touchTarget,
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  default: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.neutral.tint },
  danger: { backgroundColor: colors.danger.tint },
  active: { borderColor: colors.brand.solid },
  selected: {
    borderColor: colors.brand.solid,
    backgroundColor: colors.brand.solid,
  },
  load: { paddingHorizontal: space.lg },
});
