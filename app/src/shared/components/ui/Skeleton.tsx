import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';

/** Grey cards that hold the place of records on their way. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  return (
    <Pulse role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Pulse>
  );
}

const grey = { backgroundColor: colors.neutral.tint, borderRadius: radius.md };

const styles = StyleSheet.create({
  list: { gap: space.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { ...grey, width: 40, height: 40 },
  lines: { flex: 1, gap: space.sm },
  line: { ...grey, height: 12, width: '80%' },
  short: { width: '45%' },
});
