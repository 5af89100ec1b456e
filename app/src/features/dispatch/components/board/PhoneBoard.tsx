import { sumOf } from '@pilotlight/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../../shared/components';
import { useIsDrawn } from '../../../../shared/hooks/useIsDrawn';
import { space, touchTarget } from '../../../../theme';
import { DragScrollView } from '../../drag/DragScrollView';
import { useColumns, type Column } from '../../hooks/useBoard';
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
  const { scroller, mark, jumpTo, scrolledTo } = useJump();
  return (
    <>
      <DragScrollView ref={scroller}>
        <TrayStrip groups={tray} today={today} />
        <View style={styles.summary}>
          {guide || <DaySummary date={date} />}
        </View>
        <MountedDays date={date}>
          {day => (
            <People
              date={day}
              today={today}
              mark={mark}
              scrolledTo={scrolledTo}
            />
          )}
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

/** Those who could show in this height, were each card no taller than a thumb. */
function fitting(columns: Column[], height: number) {
  let top = 0;
  return columns.filter(({ AM, PM }) => {
    const shows = top < height;
    top += (2 + Math.max(AM.jobs.length, PM.jobs.length)) * touchTarget;
    return shows;
  });
}

function People({
  date,
  today,
  mark,
  scrolledTo,
}: { date: string; today: string } & Pick<
  ReturnType<typeof useJump>,
  'mark' | 'scrolledTo'
>) {
  const columns = useColumns(date);
  // The header, the tray and the bars take the other half.
  const height = useWindowDimensions().height / 2;
  return (useIsDrawn() ? columns : fitting(columns, scrolledTo() + height)).map(
    day => (
      <View key={day.user.id} ref={mark(day.user.id)} style={styles.person}>
        <TechHeader day={day} />
        <Row align="stretch">
          <LaneView lane={day.AM} today={today} />
          <LaneView lane={day.PM} today={today} />
        </Row>
      </View>
    ),
  );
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
