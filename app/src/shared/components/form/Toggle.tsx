import { Platform, Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, space, touchTarget } from '../../../theme';
import { useAction } from '../../hooks/useAction';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FieldError } from './Labelled';

export interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  /** May be async. A failure is shown. */
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

function Words({ label, hint, error }: ToggleProps) {
  return (
    <Stack grow gap="xxs">
      <Text>{label}</Text>
      {!!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      <FieldError error={error} />
    </Stack>
  );
}

/** A setting that is on or off. */
export function Toggle(props: ToggleProps) {
  const { label, value, onChange, disabled } = props;
  const flip = useAction(() => onChange(!value));
  return (
    <Row gap="md">
      {/* The words widen the target. Assistive tools meet only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={flip.run}
        style={[styles.target, styles.grow]}
      >
        <Words {...props} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={flip.run}
        style={styles.switch}
      />
    </Row>
  );
}

/** One of several things that can be ticked. */
export function Checkbox(props: ToggleProps) {
  const { label, value, onChange, disabled } = props;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? colors.brand.solid : colors.outline}
      />
      <Words {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  grow: { flex: 1 },
  switch: { height: Platform.select({ web: 24 }) },
});
