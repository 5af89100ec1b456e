import { arrivalWindows } from '@pilotlight/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../../shared/components';
import { radius, shadow, space } from '../../../../theme';
import { DragScrollView } from '../../drag/DragScrollView';
import { useColumns } from '../../hooks/useBoard';
import { useJump } from '../../hooks/useJump';
import { TrayPanel } from '../tray/TrayPanel';
import type { BoardLayoutProps } from './BoardLayout';
import { DaySummary } from './DaySummary';
import { LaneView } from './LaneView';
import { MountedDays } from './MountedDays';
import { Overview } from './Overview';
import { TechHeader } from './TechHeader';

const columnWidth = { least: 172, most: 320 };

/** The tray at the side, and a column for each person with AM over PM. */
export function DeskBoard({ date, today, tray, guide }: BoardLayoutProps) {
  const columns = useColumns(date);
  const { scroller, mark, jumpTo } = useJump();
  const [room, setRoom] = useState(0);
  const least = columns.length * columnWidth.least;
  const width = Math.max(
    least,
    Math.min(room, columns.length * columnWidth.most),
  );

  return (
    <Row grow gap="lg" align="stretch" style={styles.board}>
      <TrayPanel groups={tray} today={today} />
      {columns.length > 0 && (
        <Stack
          grow
          gap="sm"
          onLayout={({ nativeEvent }) =>
            setRoom(nativeEvent.layout.width || room)
          }
        >
          <DaySummary date={date} />
          <DragScrollView ref={scroller} horizontal>
            <Stack gap="xs" style={{ width }}>
              <Row>
                {columns.map(day => (
                  <View
                    key={day.user.id}
                    ref={mark(day.user.id)}
                    style={styles.fill}
                  >
                    <TechHeader day={day} />
                  </View>
                ))}
              </Row>
              <DragScrollView
                style={styles.fill}
                showsVerticalScrollIndicator={false}
              >
                <MountedDays date={date}>
                  {day => <Lanes date={day} today={today} />}
                </MountedDays>
              </DragScrollView>
            </Stack>
          </DragScrollView>
          {room > 0 && least > room && (
            <View style={styles.overview}>
              <Overview columns={columns} onJump={jumpTo} />
            </View>
          )}
        </Stack>
      )}
      {!!guide && (
        <ScrollView style={styles.fill} contentContainerStyle={styles.guide}>
          {guide}
        </ScrollView>
      )}
    </Row>
  );
}

function Lanes({ date, today }: { date: string; today: string }) {
  const columns = useColumns(date);
  return (
    <Stack gap="sm">
      {arrivalWindows.map(window => (
        <Row key={window} align="stretch" style={styles.window}>
          {columns.map(day => (
            <LaneView key={day.user.id} lane={day[window]} today={today} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  board: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  fill: { flex: 1 },
  window: { minHeight: 220 },
  overview: { borderRadius: radius.lg, overflow: 'hidden', ...shadow.card },
  guide: {
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    padding: space.sm,
  },
});
