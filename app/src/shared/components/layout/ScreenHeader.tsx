import { useNavigation } from '@react-navigation/native';
import { memo, use, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../../services/device/useHardwareBack';
import { space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../ui/IconButton';
import { OnBrand } from '../ui/OnBrand';
import { Text } from '../ui/Text';
import { Frame } from './Frame';
import { Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** `IconButton`s, or one compact `Button`. */
  actions?: ReactNode;
  /** In place of leaving the screen, such as going to the step before. */
  onBack?: Action;
}

export const ScreenHeader = memo(
  ({ title, subtitle, actions, onBack }: ScreenHeaderProps) => {
    const navigation = useNavigation();
    const { hasBack, focused, belowTopBar, indicator } = use(Frame);
    const onBrand = use(OnBrand);
    const large = useIsWide() || !hasBack;
    useHardwareBack(focused ? onBack : undefined);
    return (
      <Row gap="xs" style={styles.header}>
        {focused && onBrand && !belowTopBar && (
          <StatusBar barStyle="light-content" />
        )}
        {(hasBack || onBack) && (
          <View style={styles.back}>
            <IconButton
              icon="chevron-back"
              label="Back"
              onPress={onBack ?? navigation.goBack}
            />
          </View>
        )}
        <View style={styles.words}>
          <Text
            role="heading"
            variant="title"
            style={large && styles.large}
            tone={onBrand ? 'onBrand' : 'default'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              tone={onBrand ? 'onBrandMuted' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {indicator}
        {actions}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  back: { marginLeft: -space.md },
  large: { fontSize: 24, lineHeight: 30 },
  words: { flex: 1 },
});
