import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Chip } from './Chip';
import type { Choice } from './Option';

interface Props<Value> extends Choice<Value> {
  /** One line that scrolls sideways, to the edges of the screen or card. */
  scroll?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: Props<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, scroll ? styles.line : styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
