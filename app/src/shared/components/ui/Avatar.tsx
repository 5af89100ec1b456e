import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '../../../theme';
import { Text } from './Text';

// No red: that means failed or over capacity.
const tones: Tone[] = ['brand', 'success', 'warning', 'info', 'accent'];

function toneOf(name: string): Tone {
  const sum = [...name].reduce((all, char) => all + char.charCodeAt(0), 0);
  return tones[sum % tones.length] ?? 'brand';
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export const Avatar = memo(
  ({ name, size = 40 }: { name: string; size?: number }) => {
    const { tint, dark } = colors[toneOf(name)];
    return (
      <View
        aria-hidden
        style={[
          styles.avatar,
          { width: size, height: size, backgroundColor: tint },
        ]}
      >
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ color: dark, fontSize: size * 0.38, lineHeight: size / 2 }}
        >
          {initialsOf(name)}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
