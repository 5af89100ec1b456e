import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Bar {
  key: string;
  /** Under the bar, such as "Mon". */
  label: string;
  value: number;
  /** The bar in words, such as "Monday, $1,240.00". */
  description: string;
}

interface Props {
  label: string;
  bars: readonly Bar[];
  selectedKey?: string;
  onSelect?: (key: string) => void;
  /** Writes the tallest bar's value on the top line. */
  formatValue?: (value: number) => string;
  height?: number;
}

const mostLabels = 8;

export function ColumnChart({
  label,
  bars,
  selectedKey,
  onSelect,
  formatValue,
  height = 132,
}: Props) {
  const tallest = Math.max(0, ...bars.map(bar => bar.value));
  const labelEvery = Math.ceil(bars.length / mostLabels);

  function draw(bar: Bar, index: number) {
    const selected = bar.key === selectedKey;
    const share = bar.value > 0 ? bar.value / tallest : 0;
    return (
      <>
        <View style={[styles.plot, { height }]}>
          <View
            style={[
              styles.bar,
              selectedKey !== undefined && !selected && styles.faded,
              { height: Math.max(2, share * (height - 2)) },
            ]}
          />
        </View>
        <Text
          variant="tiny"
          tone={selected ? 'brand' : 'muted'}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {index % labelEvery === 0 ? bar.label : ''}
        </Text>
      </>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {formatValue && (
        <Text variant="tiny" tone="muted" aria-hidden>
          {formatValue(tallest)}
        </Text>
      )}
      <View style={styles.columns}>
        {bars.map((bar, index) => {
          const column = {
            'aria-label': bar.description,
            style: styles.column,
            children: draw(bar, index),
          };
          return onSelect ? (
            <Touchable
              key={bar.key}
              {...column}
              onPress={() => onSelect(bar.key)}
            />
          ) : (
            <View key={bar.key} {...column} accessible role="img" />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  bar: {
    width: '62%',
    maxWidth: 44,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.brand.solid,
  },
  faded: { opacity: 0.4 },
  label: { width: 48, pointerEvents: 'none' },
});
