import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '../../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  /** Anything more, under the message. */
  children?: ReactNode;
}

/** A tinted banner within the page. */
export function Notice({
  title,
  message,
  tone = 'brand',
  icon = icons[tone] ?? 'information-circle',
  action,
  children,
}: NoticeProps) {
  const { tint, dark } = colors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View style={styles.main}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="strong" style={{ color: dark }}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text style={[styles.message, { color: dark }]}>{message}</Text>
          )}
          {children}
        </View>
      </View>
      {action && <Button variant="quiet" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
  },
  words: { flex: 1, gap: space.xxs },
  message: { fontSize: 14, lineHeight: 20 },
});
