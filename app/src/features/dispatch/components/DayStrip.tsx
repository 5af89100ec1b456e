import { addDays, daysBetween, daysFrom, formatDate } from '@pilotlight/domain';
import {
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { DateTimeInput } from '../../../services/device/DateTimeInput';
import { Icon, Row, Text } from '../../../shared/components';
import { useIsDrawn } from '../../../shared/hooks/useIsDrawn';
import { colors, radius, touchTarget } from '../../../theme';
import { DayTile, dayTileWidth, type DayTileProps } from './DayTile';

export interface DayStripProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
  /** The earliest day on offer. */
  min?: string;
  Tile?: ComponentType<DayTileProps>;
  Scroller?: ComponentType<
    ScrollViewProps & { ref?: RefObject<ScrollView | null> }
  >;
}

const daysBefore = 7;
const daysShown = 35;

/** Five weeks to swipe through, each day with how full it is, and a date picker for the rest. */
export function DayStrip({
  date,
  today,
  onChange,
  min,
  Tile = DayTile,
  Scroller = ScrollView,
}: DayStripProps) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [anchor, setAnchor] = useState(today);
  const earlier = addDays(anchor, -daysBefore);
  const first = min && min > earlier ? min : earlier;
  const index = daysBetween(first, date);
  if ((index < 0 || index >= daysShown) && anchor !== date) setAnchor(date);

  const isDrawn = useIsDrawn();
  const inWindow = Math.ceil(useWindowDimensions().width / dayTileWidth);
  const count = isDrawn ? daysShown : Math.min(daysShown, index + inWindow);

  const isPlaced = useRef(false);
  useEffect(() => {
    if (width === 0) return;
    const left = index * dayTileWidth;
    const inView =
      left - (scroller.current?.getNativeScrollRef()?.scrollLeft ?? 0);
    // Later on, a day that shows even in part stays put: a job may be held over it.
    const mustShow = isPlaced.current ? 1 : 2 * dayTileWidth;
    isPlaced.current = true;
    if (inView <= -dayTileWidth || inView + mustShow > width)
      scroller.current?.scrollTo({ x: left - dayTileWidth, animated: false });
  }, [index, width]);

  return (
    <Row gap="xs">
      <Scroller
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View role="radiogroup" aria-label="Day" style={styles.days}>
          {daysFrom(first, count).map(day => (
            <Tile
              key={day}
              date={day}
              today={today}
              selected={day === date}
              onSelect={onChange}
            />
          ))}
        </View>
      </Scroller>
      <DateTimeInput
        mode="date"
        label="Pick a date"
        value={date}
        min={min}
        onChange={onChange}
      >
        <View style={styles.picker}>
          <Text variant="label" tone="brand" maxFontSizeMultiplier={1.2}>
            {formatDate(date, 'MMM')}
          </Text>
          <Icon name="chevron-down" tone="brand" size={14} />
        </View>
      </DateTimeInput>
    </Row>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  picker: {
    width: touchTarget,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.brand.tint,
  },
});
