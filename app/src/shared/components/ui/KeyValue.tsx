import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Text } from './Text';

/** A fact and its name. Draws nothing when there is no fact. */
export function KeyValue({
  label,
  value,
}: {
  label: string;
  value: ReactNode;
}) {
  if (value === null || value === undefined || value === '') return null;
  return (
    <View style={styles.row}>
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text grow align="right" selectable>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  label: { maxWidth: '60%' },
});
