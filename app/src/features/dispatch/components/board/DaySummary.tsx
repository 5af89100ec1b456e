import {
  groupedBy,
  hoursOn,
  Job,
  jobStatusLabels,
  takesRoom,
  type JobStatus,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { useRows, useShop } from '../../../../services/sync';
import {
  jobStatusTones,
  Row,
  Stack,
  Text,
} from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';
import { jobCount } from '../../words';

const furthestFirst: JobStatus[] = [
  'Completed',
  'NeedsParts',
  'InProgress',
  'EnRoute',
  'Scheduled',
  'Requested',
];

/** How far the day's work has come. */
export function DaySummary({ date }: { date: string }) {
  const isClosed = !hoursOn(useShop(), date);
  const jobs = useRows(
    rows => rows.where(Job, 'date', date).filter(takesRoom),
    [date],
  );
  const byStatus = groupedBy(jobs, job => job.status);
  const shares = furthestFirst.flatMap(status => {
    const count = byStatus.get(status)?.length;
    return count
      ? { status, count, backgroundColor: colors[jobStatusTones[status]].solid }
      : [];
  });

  return (
    <Stack role="group" aria-label="The day so far" gap="xs">
      <Row wrap gap="none" style={styles.legend}>
        <Text variant="label">
          {isClosed && 'Shop closed · '}
          {jobs.length > 0 ? jobCount(jobs.length) : 'Nothing booked'}
        </Text>
        {shares.map(({ status, count, backgroundColor }) => (
          <Row key={status} gap="xs">
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" tone="muted">
              {count} {jobStatusLabels[status].toLowerCase()}
            </Text>
          </Row>
        ))}
      </Row>
      {shares.length > 0 && (
        <View style={styles.bar}>
          {shares.map(({ status, count, backgroundColor }) => (
            <View key={status} style={{ flex: count, backgroundColor }} />
          ))}
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  bar: {
    flexDirection: 'row',
    gap: space.xxs,
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
