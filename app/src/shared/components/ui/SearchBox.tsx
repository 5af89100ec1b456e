import { startTransition, useOptimistic } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { colors, fontFamily, radius, space, touchTarget } from '../../../theme';
import { useHasLasted } from '../../hooks/useHasLasted';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchBoxProps {
  /** Such as "Search customers". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

const slowAfterMs = 300;

/** A key shows at once. What it finds follows, and gives way to the next key. */
export function SearchBox({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
}: SearchBoxProps) {
  const [text, showText] = useOptimistic(value);
  const isBehind = useHasLasted(text !== value, slowAfterMs);
  const change = (typed: string) =>
    startTransition(() => {
      showText(typed);
      onChange(typed);
    });

  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        value={text}
        onChangeText={change}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        {isBehind ? (
          <ActivityIndicator aria-label="Searching" color={colors.textMuted} />
        ) : (
          <Icon name="search" size={18} />
        )}
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="neutral"
            onPress={() => change('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: touchTarget,
    paddingLeft: 38,
    paddingRight: touchTarget,
    borderRadius: radius.lg,
    backgroundColor: colors.neutral.tint,
    color: colors.text,
    outlineColor: colors.brand.solid,
    fontFamily,
    // Below 16, Safari zooms the page when the box takes focus.
    fontSize: 16,
  },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
