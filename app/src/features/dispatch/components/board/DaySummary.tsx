import {
  countOf,
  factLine,
  hoursOn,
  Job,
  takesRoom,
  type JobStatus,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { useRows, useShop } from '../../../../services/sync';
import { Row, Stack, Text, useIsWide } from '../../../../shared/components';
import { colors, radius, space, type Tone } from '../../../../theme';

const stages: { label: string; tone: Tone; statuses: JobStatus[] }[] = [
  { label: 'done', tone: 'success', statuses: ['Completed'] },
  { label: 'started', tone: 'accent', statuses: ['EnRoute', 'InProgress'] },
  { label: 'to go', tone: 'brand', statuses: ['Scheduled'] },
  { label: 'waiting', tone: 'warning', statuses: ['Requested', 'NeedsParts'] },
];

/** How far the day's work has come. */
export function DaySummary({ date }: { date: string }) {
  const wide = useIsWide();
  const isClosed = !hoursOn(useShop(), date);
  const jobs = useRows(
    rows => rows.where(Job, 'date', date).filter(takesRoom),
    [date],
  );
  const shares = stages
    .map(({ label, tone, statuses }) => ({
      label,
      count: jobs.filter(job => statuses.includes(job.status)).length,
      backgroundColor: colors[tone].solid,
    }))
    .filter(({ count }) => count > 0);
  const lead = factLine(
    isClosed && 'Shop closed',
    jobs.length === 0 ? 'Nothing booked' : wide && countOf(jobs.length, 'job'),
  );

  return (
    <Stack role="group" aria-label="The day so far" gap="xs">
      <View style={styles.legend}>
        {!!lead && <Text variant="label">{lead}</Text>}
        {shares.map(({ label, count, backgroundColor }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" tone="muted">
              <Text variant="label">{count}</Text> {label}
            </Text>
          </Row>
        ))}
      </View>
      <View style={[styles.bar, jobs.length === 0 && styles.empty]}>
        {shares.map(({ label, count, backgroundColor }) => (
          <View key={label} style={{ flex: count, backgroundColor }} />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  bar: {
    flexDirection: 'row',
    gap: space.xxs,
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  empty: { backgroundColor: colors.line },
});
