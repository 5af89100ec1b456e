import { memo } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  stylesFor,
  type,
  type Tone,
  type TypeVariant,
} from '../../../theme';

const inks = {
  default: colors.text,
  muted: colors.textMuted,
  onBrand: colors.onBrand,
  onBrandMuted: colors.onBrandMuted,
  brand: colors.brand.solid,
  success: colors.success.solid,
  warning: colors.warning.solid,
  danger: colors.danger.solid,
  info: colors.info.solid,
  accent: colors.accent.solid,
  neutral: colors.neutral.solid,
} satisfies Record<Tone, string> & Record<string, string>;

export type Ink = keyof typeof inks;

export const inkColor = (ink: Ink): string => inks[ink];

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, so that amounts line up. */
  numeric?: boolean;
  /** Takes the free room of a row. */
  grow?: boolean;
}

export const Text = memo(
  ({
    variant = 'body',
    tone = 'default',
    align,
    numeric,
    grow,
    style,
    ...rest
  }: TextProps) => {
    return (
      <NativeText
        maxFontSizeMultiplier={2}
        {...rest}
        style={[
          styles.text,
          variants[variant],
          inked[tone],
          align && styles[align],
          numeric && styles.numeric,
          grow && styles.grow,
          style,
        ]}
      />
    );
  },
);

const variants = StyleSheet.create(type);
const inked = stylesFor(inks, color => ({ color }));

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  grow: { flex: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
