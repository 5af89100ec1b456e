import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touchTarget } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
  /** Lets a person go back to a finished step. */
  onSelect?: (step: number) => void;
}

export function Steps({ steps, current, onSelect }: Props) {
  function draw(name: string, step: number) {
    const reached = step <= current;
    return (
      <>
        <View style={[styles.disc, reached && styles.reached]}>
          {step < current ? (
            <Icon name="checkmark" size={15} tone="onBrand" />
          ) : (
            <Text
              variant="label"
              tone={reached ? 'onBrand' : 'muted'}
              allowFontScaling={false}
            >
              {step + 1}
            </Text>
          )}
        </View>
        {/* A phone has room for three names. */}
        {(steps.length <= 3 || step === current) && (
          <Text
            variant="label"
            tone={step === current ? 'default' : 'muted'}
            numberOfLines={1}
          >
            {name}
          </Text>
        )}
      </>
    );
  }

  return (
    <View
      role="group"
      aria-label={`Step ${current + 1} of ${steps.length}`}
      style={styles.steps}
    >
      {steps.map((name, step) => (
        <Fragment key={name}>
          {step > 0 && (
            <View style={[styles.line, step <= current && styles.reached]} />
          )}
          {onSelect && step < current ? (
            <Touchable
              aria-label={`Return to ${name}`}
              onPress={() => onSelect(step)}
              style={styles.step}
            >
              {draw(name, step)}
            </Touchable>
          ) : (
            <View style={styles.step}>{draw(name, step)}</View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  step: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.tint,
  },
  line: {
    flex: 1,
    minWidth: space.sm,
    height: 2,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.brand.solid },
});
