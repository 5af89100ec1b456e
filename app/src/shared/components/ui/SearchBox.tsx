import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fontFamily, radius, space, touchTarget } from '../../../theme';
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

export function SearchBox({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
}: SearchBoxProps) {
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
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
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="neutral"
            onPress={() => onChange('')}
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
