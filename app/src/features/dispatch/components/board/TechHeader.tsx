import {
  absenceLabels,
  countOf,
  isUnderWay,
  jobCustomerName,
  type Rows,
  type TechDay,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRows } from '../../../../services/sync';
import {
  Avatar,
  Icon,
  jobStatusTones,
  Stack,
  Text,
  Touchable,
} from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';
import { useBoardActions } from './BoardActions';

const jobInHand = ({ AM, PM }: TechDay) =>
  [...PM.jobs, ...AM.jobs].find(isUnderWay);

function whereabouts(rows: Rows, day: TechDay): string {
  const { AM, PM } = day;
  const current = jobInHand(day);
  if (current)
    return `${current.status === 'EnRoute' ? 'Driving to' : 'With'} ${jobCustomerName(rows, current)}`;
  if (AM.absence && AM.absence === PM.absence)
    return AM.absence === 'dayOff' ? 'Day off' : absenceLabels[AM.absence];
  const jobs = [...AM.jobs, ...PM.jobs];
  const done = jobs.filter(job => job.status === 'Completed').length;
  if (done > 0) return `${done} of ${jobs.length} done`;
  return jobs.length > 0 ? countOf(jobs.length, 'job') : 'Nothing booked';
}

function Header({ day }: { day: TechDay }) {
  const { canDispatch, showPersonPanel } = useBoardActions();
  const { id, name } = day.user;
  const status = useRows(rows => whereabouts(rows, day), [day]);
  const current = jobInHand(day);
  const content = (
    <>
      <Avatar name={name} size={32} />
      <Stack grow gap="none">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="caption"
          tone={current ? jobStatusTones[current.status] : 'muted'}
          numberOfLines={1}
        >
          {status}
        </Text>
      </Stack>
    </>
  );

  if (!canDispatch) return <View style={styles.header}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Time off, and moving the whole day"
      onPress={() => showPersonPanel(id)}
      style={styles.header}
      activeStyle={styles.active}
    >
      {content}
      <Icon name="ellipsis-vertical" size={16} />
    </Touchable>
  );
}

export const TechHeader = memo(Header, isEqual);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.xs,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.neutral.tint },
});
