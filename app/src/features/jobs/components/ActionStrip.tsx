import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  type Action,
  type IconName,
} from '../../../shared/components';
import { colors, space } from '../../../theme';

export interface StripAction {
  label: string;
  icon: IconName;
  onPress: Action;
  disabled?: boolean;
}

/** A row of equal buttons along the foot of a card. */
export function ActionStrip({ actions }: { actions: readonly StripAction[] }) {
  return (
    <View style={styles.strip}>
      {actions.map(({ label, icon, ...press }) => (
        <Touchable
          key={label}
          {...press}
          aria-label={label}
          style={styles.action}
          activeStyle={styles.active}
        >
          <Icon name={icon} tone="brand" />
          <Text
            variant="label"
            tone="brand"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
  },
  active: { backgroundColor: colors.brand.tint },
});
