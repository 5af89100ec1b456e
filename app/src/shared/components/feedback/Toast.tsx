import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadow, space, touchTarget } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { failure, type snack } from './notify';

interface Props {
  source: typeof snack;
  style: StyleProp<ViewStyle>;
}

/** A floating message. Only its buttons take taps, so it blocks no work. */
export function Toast({ source, style }: Props) {
  const shown = source.useValue();
  if (!shown) return null;
  const { message, action } = shown;
  const failed = source === failure;

  return (
    <View style={[styles.lane, style]}>
      <View style={[styles.toast, failed && styles.failed]}>
        <View role={failed ? 'alert' : 'status'} style={styles.message}>
          <Icon
            name={failed ? 'alert-circle' : 'checkmark-circle'}
            tone="onBrand"
          />
          <Text tone="onBrand">{message}</Text>
        </View>
        {action && (
          <Touchable
            style={styles.button}
            onPress={() => {
              source.set(null);
              return action.onPress();
            }}
          >
            <Text
              variant="strong"
              tone="onBrand"
              style={!failed && styles.action}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
        {failed && (
          <Touchable
            aria-label="Hide message"
            style={styles.button}
            onPress={() => source.set(null)}
          >
            <Icon name="close" tone="onBrand" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...shadow.raised,
  },
  failed: { backgroundColor: colors.danger.solid },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  button: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  action: { color: colors.flame },
});
