import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Writes "Optional" beside the label. */
  optional?: boolean;
  /** The label is only read aloud, because the row or column already names it. */
  hideLabel?: boolean;
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="caption" tone="danger">
        {error}
      </Text>
    </Row>
  );
}

/** A control with its label above, and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  optional,
  hideLabel,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Row justify="space-between" aria-hidden>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              Optional
            </Text>
          )}
        </Row>
      )}
      {children}
      <FieldError error={error} />
      {!!hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
