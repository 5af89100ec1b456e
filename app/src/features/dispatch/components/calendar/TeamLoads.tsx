import { firstDayHeld, firstName } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../../shared/components';
import { space } from '../../../../theme';
import { useColumns } from '../../hooks/useBoard';
import { LaneCount } from '../LaneCount';

/** Each person's AM and PM on one day. */
export function TeamLoads({ date, today }: { date: string; today: string }) {
  const columns = useColumns(date);
  if (date < firstDayHeld(today)) return null;
  return (
    <Stack gap="xs" style={styles.team}>
      {columns.map(({ user, AM, PM }) => (
        <Row key={user.id} gap="xs">
          <Text variant="caption" numberOfLines={1} grow>
            {firstName(user.name)}
          </Text>
          <LaneCount lane={AM} past={date < today} style={styles.count} />
          <LaneCount lane={PM} past={date < today} style={styles.count} />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  team: { paddingVertical: space.sm },
  count: { width: '27%' },
});
