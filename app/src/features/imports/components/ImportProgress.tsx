import { formatCount, type Entity } from '@pilotlight/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRows } from '../../../services/sync';
import { Card, Text } from '../../../shared/components';
import { colors, radius } from '../../../theme';
import { counted } from '../lists';

/** The server saves a few hundred at a time and each lot syncs at once, so this counts what has arrived. */
export function ImportProgress({
  entity,
  expected,
}: {
  entity: Entity;
  expected: number;
}) {
  const held = useRows(rows => rows.all(entity).length, [entity]);
  const [heldAtStart] = useState(held);
  const done = Math.max(0, Math.min(expected, held - heldAtStart));
  return (
    <Card>
      <Text variant="heading">
        {done === 0
          ? 'Reading the file…'
          : `Added ${formatCount(done)} of ${counted(expected, entity.noun)}`}
      </Text>
      <View
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={expected}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * done) / expected}%` }]} />
      </View>
      <Text tone="muted">
        Everyone can go on working. Stay on this screen to see the result.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.brand.tint,
    overflow: 'hidden',
  },
  bar: { height: 8, backgroundColor: colors.brand.solid },
});
