import {
  absenceLabels,
  firstName,
  formatSpan,
  User,
  type Job,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRow, useShop } from '../../../../services/sync';
import {
  Badge,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../../shared/components';
import { colors, radius, space, touchTarget } from '../../../../theme';
import { useDropZone } from '../../drag/context';
import type { BoardLane } from '../../hooks/useBoard';
import { spokenLane } from '../../words';
import { useBoardActions } from './BoardActions';
import { JobCard } from './JobCard';

function Lane({ lane, today }: { lane: BoardLane; today: string }) {
  const { canDispatch, bookInto } = useBoardActions();
  const { ref, aimedAt } = useDropZone('lane', lane);
  const { window, jobs, capacity, room, absence } = lane;
  const hours = formatSpan(useShop().windows[window]);
  const count = `${jobs.length}/${capacity}`;

  return (
    <View
      ref={ref}
      role="group"
      aria-label={spokenLane(lane)}
      style={[
        styles.lane,
        room < 0 && styles.over,
        aimedAt && (room > 0 ? styles.welcoming : styles.refusing),
      ]}
    >
      <Row gap="xs" justify="space-between" style={styles.head}>
        <Text variant="label" numberOfLines={1}>
          {window}{' '}
          <Text variant="caption" tone="muted">
            {absence ? absenceLabels[absence] : hours}
          </Text>
        </Text>
        {room < 0 && <Badge solid tone="danger" label={`${count} over`} />}
        {room >= 0 && !absence && (
          <Text variant="label" tone={room === 0 ? 'default' : 'muted'} numeric>
            {room === 0 ? `${count} full` : count}
          </Text>
        )}
      </Row>
      {jobs.map(job => (
        <JobCard key={job.id} job={job} from="lane" today={today} />
      ))}
      {lane.helping.map(job => (
        <Helping key={job.id} job={job} />
      ))}
      {canDispatch && room > 0 && lane.date >= today && (
        <Touchable
          aria-label={`Book ${lane.techName}, ${window}`}
          onPress={() => bookInto(lane)}
          style={[styles.slot, styles.free]}
          activeStyle={styles.active}
        >
          <Icon name="add" size={16} tone="brand" />
          <Text variant="label" tone="brand">
            Book
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export const LaneView = memo(Lane, isEqual);

function Helping({ job }: { job: Job }) {
  const { openJob } = useBoardActions();
  const lead = useRow(User, job.techId);
  return (
    <Touchable
      onPress={() => openJob(job.id)}
      style={[styles.slot, styles.helping]}
      activeStyle={styles.active}
    >
      <Icon name="people-outline" size={16} />
      <Text variant="label" tone="muted" numberOfLines={1}>
        {lead ? `Helps ${firstName(lead.name)}` : 'Helps on a job'}
      </Text>
    </Touchable>
  );
}

const ring = (color: string, width: number) =>
  `inset 0 0 0 ${width}px ${color}`;

const styles = StyleSheet.create({
  lane: {
    flex: 1,
    gap: 6,
    padding: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.neutral.tint,
  },
  over: {
    backgroundColor: colors.danger.tint,
    boxShadow: ring(colors.danger.solid, 1),
  },
  welcoming: {
    backgroundColor: colors.brand.tint,
    boxShadow: ring(colors.brand.solid, 2),
  },
  refusing: { boxShadow: ring(colors.danger.solid, 2) },
  head: { minHeight: 22, paddingHorizontal: space.xxs },
  slot: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  free: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.outline}88`,
  },
  helping: { backgroundColor: colors.page },
  active: { backgroundColor: colors.surface },
});
