import { sumOf } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../shared/components';
import { space } from '../../../../theme';
import { DragScrollView } from '../../drag/DragScrollView';
import { useColumns } from '../../hooks/useBoard';
import { useJump } from '../../hooks/useJump';
import { TrayStrip } from '../tray/TrayStrip';
import type { BoardLayoutProps } from './BoardLayout';
import { DaySummary } from './DaySummary';
import { LaneView } from './LaneView';
import { MountedDays } from './MountedDays';
import { Overview } from './Overview';
import { TechHeader } from './TechHeader';

/** Fewer people than this are all within a swipe, and need no overview. */
const overviewFrom = 3;

/** The columns stand one under another, so that the thumb only ever scrolls one way. */
export function PhoneBoard({ date, today, tray, guide }: BoardLayoutProps) {
  const columns = useColumns(date);
  const { scroller, mark, jumpTo } = useJump();
  return (
    <>
      <DragScrollView ref={scroller}>
        <TrayStrip groups={tray} today={today} />
        <View style={styles.summary}>
          {guide || <DaySummary date={date} />}
        </View>
        <MountedDays date={date}>
          {day => <People date={day} today={today} mark={mark} />}
        </MountedDays>
      </DragScrollView>
      {columns.length >= overviewFrom && (
        <Overview
          columns={columns}
          onJump={jumpTo}
          waiting={sumOf(tray, group => group.jobs.length)}
        />
      )}
    </>
  );
}

function People({
  date,
  today,
  mark,
}: { date: string; today: string } & Pick<ReturnType<typeof useJump>, 'mark'>) {
  return useColumns(date).map(day => (
    <View key={day.user.id} ref={mark(day.user.id)} style={styles.person}>
      <TechHeader day={day} />
      <Row align="stretch">
        <LaneView lane={day.AM} today={today} />
        <LaneView lane={day.PM} today={today} />
      </Row>
    </View>
  ));
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  person: {
    gap: space.xxs,
    paddingHorizontal: space.sm,
    paddingBottom: space.md,
  },
});
