import {
  arrivalWindows,
  countOf,
  firstName,
  type Lane,
  type TechDay,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  useSnackClearance,
} from '../../../../shared/components';
import { colors, radius, space, touchTarget } from '../../../../theme';
import { useDropZone } from '../../drag/context';
import { DragScrollView } from '../../drag/DragScrollView';
import { LaneCount, laneCountHeight } from '../LaneCount';

interface Props {
  columns: TechDay[];
  onJump: (userId: string | null) => void;
  /** How many jobs the tray holds, where the tray can scroll out of sight. */
  waiting?: number;
}

const height = 84;
const small = {
  variant: 'tiny',
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
} as const;

/** The whole board in miniature, under the thumb. Each cell takes a drop, and each column leads to its person. */
export function Overview({ columns, onJump, waiting }: Props) {
  useSnackClearance(height);
  return (
    <View role="region" aria-label="Day overview" style={styles.bar}>
      {waiting !== undefined && <TrayCell waiting={waiting} onJump={onJump} />}
      <View aria-hidden style={styles.legend}>
        {arrivalWindows.map(window => (
          <Text key={window} {...small} tone="muted" style={styles.window}>
            {window}
          </Text>
        ))}
      </View>
      <DragScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {columns.map(day => (
          <Miniature key={day.user.id} day={day} onJump={onJump} />
        ))}
      </DragScrollView>
    </View>
  );
}

function TrayCell({
  waiting,
  onJump,
}: Pick<Required<Props>, 'waiting' | 'onJump'>) {
  const { ref, aimedAt } = useDropZone('tray', { techId: null });
  const tone = waiting > 0 ? 'warning' : 'neutral';
  return (
    <Touchable
      aria-label={`Show the tray: ${countOf(waiting, 'job')}`}
      onPress={() => onJump(null)}
      style={styles.column}
    >
      <Text {...small} align="center">
        Tray
      </Text>
      <View
        ref={ref}
        style={[
          styles.tray,
          { backgroundColor: colors[tone].tint },
          aimedAt && styles.aimedAt,
        ]}
      >
        <Icon name="file-tray-outline" tone={tone} size={18} />
        <Text
          {...small}
          variant="label"
          style={{ color: colors[tone].dark }}
          numeric
        >
          {waiting}
        </Text>
      </View>
    </Touchable>
  );
}

const Miniature = memo(
  ({ day, onJump }: { day: TechDay } & Pick<Props, 'onJump'>) => (
    <Touchable
      accessibilityHint="Shows their morning and afternoon"
      onPress={() => onJump(day.user.id)}
      style={[styles.column, styles.person]}
    >
      <Text {...small} align="center">
        {firstName(day.user.name)}
      </Text>
      <LaneCell lane={day.AM} />
      <LaneCell lane={day.PM} />
    </Touchable>
  ),
  isEqual,
);

function LaneCell({ lane }: { lane: Lane }) {
  const { ref, aimedAt } = useDropZone('lane', lane);
  return <LaneCount ref={ref} lane={lane} style={aimedAt && styles.aimedAt} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: height,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  legend: {
    justifyContent: 'flex-end',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingBottom: 5,
  },
  window: { lineHeight: laneCountHeight },
  columns: { flexGrow: 1 },
  column: {
    width: touchTarget,
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: 5,
    borderRadius: radius.sm,
  },
  person: { flexGrow: 1 },
  tray: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  aimedAt: { boxShadow: `0 0 0 2px ${colors.brand.solid}` },
});
