import type { Particular } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../shared/components';
import { colors, radius, space } from '../../../theme';

export function Particulars({ of }: { of: readonly Particular[] }) {
  if (of.length === 0) return null;
  return (
    <Stack gap="xs" style={styles.panel}>
      {of.map(({ label, from, to }, index) => (
        <Text key={index} variant="caption" tone="muted">
          {label}: {from !== undefined && `${from} → `}
          <Text variant="label">{to}</Text>
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
});
