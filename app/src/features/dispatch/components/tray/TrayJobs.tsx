import {
  concernLabels,
  type Concern,
  type TrayGroup,
} from '@pilotlight/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../../shared/components';
import { space } from '../../../../theme';
import { useBoardActions } from '../board/BoardActions';
import { JobCard } from '../board/JobCard';

const advice: Record<Concern, string> = {
  unassigned: 'Hold a job and drag it onto a lane.',
  uncovered: 'The technician is off, or takes no jobs then.',
  nobodyHome: 'Call the customer and book another visit.',
  partsIn: 'Call the customer and book the return visit.',
  unfinished: 'Left open on an earlier day.',
  needsParts: 'Book the return visit once the parts are in.',
  notInvoiced: 'The work is done, but nobody has billed it.',
};

const pageSize = 20;

interface Props extends TrayGroup {
  today: string;
  horizontal?: boolean;
}

export function TrayJobs({ concern, jobs, today, horizontal }: Props) {
  const { canDispatch } = useBoardActions();
  const [limit, setLimit] = useState(pageSize);
  const margins = { paddingHorizontal: horizontal ? space.lg : space.md };
  return (
    <View
      role="region"
      aria-label={concernLabels[concern]}
      style={styles.group}
    >
      {(canDispatch || jobs.length === 0) && (
        <Text variant="caption" tone="muted" style={[styles.advice, margins]}>
          {jobs.length > 0
            ? advice[concern]
            : 'No job is waiting for a technician.'}
        </Text>
      )}
      <ScrollView
        horizontal={horizontal}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.cards, margins]}
      >
        {jobs.slice(0, limit).map(job => (
          <View key={job.id} style={horizontal && styles.card}>
            <JobCard job={job} from="tray" today={today} />
          </View>
        ))}
        {jobs.length > limit && (
          <Button
            compact
            variant="quiet"
            label={`Show more (${jobs.length - limit})`}
            onPress={() => setLimit(limit + pageSize)}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  advice: { flexShrink: 0 },
  cards: { gap: space.sm, paddingTop: 6, paddingBottom: 10 },
  card: { width: 176 },
});
