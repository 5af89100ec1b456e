import {
  countOf,
  dayLoadOf,
  firstDayHeld,
  formatDate,
  formatLongDate,
  hoursOn,
} from '@pilotlight/domain';
import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRows, useShop } from '../../../services/sync';
import { Icon, Text, Touchable } from '../../../shared/components';
import { colors, radius, space } from '../../../theme';
import { LoadBar } from './LoadBar';

export const dayTileWidth = 48;

export interface DayTileProps {
  date: string;
  today: string;
  selected: boolean;
  onSelect: (date: string) => void;
  /** A job is being held over it. */
  aimedAt?: boolean;
  ref?: Ref<View>;
}

export function DayTile(props: DayTileProps) {
  const { date, today } = props;
  const { AM, PM } = useRows(rows => dayLoadOf(rows, date), [date]);
  return (
    <Face
      {...props}
      booked={AM.booked + PM.booked}
      capacity={AM.capacity + PM.capacity}
      over={date >= today && AM.lanesOver + PM.lanesOver > 0}
    />
  );
}

interface FaceProps extends DayTileProps {
  booked: number;
  capacity: number;
  over: boolean;
}

const Face = memo((props: FaceProps) => {
  const { date, today, selected, onSelect, aimedAt, ref, booked, over } = props;
  const isOpen = hoursOn(useShop(), date) !== null;
  const showsLoad = date >= firstDayHeld(today) && (isOpen || booked > 0);
  const spoken = [
    formatLongDate(date),
    !isOpen && 'closed',
    showsLoad && countOf(booked, 'job'),
    over && 'over capacity',
  ];
  const nameTone = date === today ? 'brand' : 'muted';
  const numberTone = isOpen ? 'default' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.target}
      activeStyle={styles.active}
    >
      <View
        ref={ref}
        style={[
          styles.tile,
          aimedAt && styles.aimedAt,
          selected && styles.selected,
        ]}
      >
        <Text
          variant="tiny"
          tone={selected ? 'onBrand' : nameTone}
          maxFontSizeMultiplier={1.2}
        >
          {date === today ? 'Today' : formatDate(date, 'ddd')}
        </Text>
        <Text
          variant="heading"
          tone={selected ? 'onBrand' : numberTone}
          maxFontSizeMultiplier={1.2}
          style={!isOpen && styles.closed}
          numeric
        >
          {formatDate(date, 'D')}
        </Text>
        <View style={styles.load}>
          {showsLoad && (
            <LoadBar
              booked={booked}
              capacity={props.capacity}
              over={over}
              onBrand={selected}
            />
          )}
        </View>
        {over && (
          <View style={styles.alert}>
            <Icon name="alert-circle" tone="danger" size={14} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { width: dayTileWidth, borderRadius: radius.md },
  active: { backgroundColor: colors.brand.tint },
  tile: {
    alignItems: 'center',
    paddingTop: space.xs,
    paddingBottom: 6,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.brand.solid },
  aimedAt: {
    backgroundColor: colors.brand.tint,
    boxShadow: `inset 0 0 0 2px ${colors.brand.solid}`,
  },
  closed: { fontWeight: '400' },
  load: { width: 26, height: 4, marginTop: space.xxs },
  alert: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
