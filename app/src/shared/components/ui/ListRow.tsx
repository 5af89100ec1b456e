import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Never cuts the title short, as for an address, whose end is the apartment. */
  wholeTitle?: boolean;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an `Avatar`. */
  leading?: ReactNode;
  /** An amount or a count, at the right. */
  value?: string;
  /** A badge or the like, at the right and under any value. */
  trailing?: ReactNode;
  /** Buttons of their own, kept outside the part that `onPress` covers. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: Action;
  chevron?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  wholeTitle,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  value,
  trailing,
  actions,
  children,
  onPress,
  chevron = !!onPress && !actions,
  disabled,
  accessibilityLabel,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={wholeTitle ? undefined : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {!!(value || trailing) && (
        <View style={styles.end}>
          {!!value && (
            <Text variant="strong" numeric>
              {value}
            </Text>
          )}
          <View>{trailing}</View>
        </View>
      )}
      {chevron && (
        <Icon name="chevron-forward" size={18} color={colors.outline} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          aria-label={accessibilityLabel}
          style={styles.main}
          activeStyle={styles.active}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.page },
  words: { flex: 1, gap: space.xxs },
  end: { alignItems: 'flex-end', gap: space.xxs, maxWidth: '45%' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.md,
  },
});
