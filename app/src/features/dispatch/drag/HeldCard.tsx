import {
  formatRoom,
  isWindowOpen,
  jobCustomerName,
  laneAt,
  overbookings,
  shopOf,
  type Rows,
} from '@pilotlight/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRows, useToday } from '../../../services/sync';
import { Badge, Row, Text } from '../../../shared/components';
import { colors, radius, shadow, space } from '../../../theme';
import { placeOnBoard } from '../words';
import { useDrag, useDragState } from './context';
import { destinationOf, type Held, type Zone } from './DragSession';

const width = 244;
/** It rides above the pointer, where a thumb does not hide it. */
const rise = 92;

function prospectOf(rows: Rows, held: Held, aim: Zone, today: string) {
  const to = destinationOf(held, aim);
  const lane = laneAt(rows, to);
  const isOpen = isWindowOpen(shopOf(rows), to);
  return {
    place: placeOnBoard(rows, to, today),
    room: isOpen ? lane && formatRoom(lane) : 'Shop closed',
    unwise: !isOpen || overbookings(rows, [{ job: held.job, to }]).length > 0,
  };
}

/** The job in the air, and what letting go would do. */
export function HeldCard() {
  const { held, aim } = useDragState(state => state);
  return held && <Floating held={held} aim={aim} />;
}

function Floating({ held, aim }: { held: Held; aim: Zone | null }) {
  const { pointer } = useDrag();
  const today = useToday();
  const name = useRows(rows => jobCustomerName(rows, held.job), [held]);
  const prospect = useRows(
    rows => aim && prospectOf(rows, held, aim, today),
    [held, aim, today],
  );

  const layer = useRef<View>(null);
  const [room, setRoom] = useState({ x: 0, y: 0, width: 0 });
  useLayoutEffect(() => {
    const box = layer.current?.getBoundingClientRect();
    if (box) setRoom({ x: box.x, y: box.y, width: box.width });
  }, []);

  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return {
      opacity: room.width > 0 ? 1 : 0,
      transform: [
        {
          translateX: Math.max(
            0,
            Math.min(x - room.x - width / 2, room.width - width),
          ),
        },
        { translateY: Math.max(0, y - room.y - rise) },
      ],
    };
  });

  return (
    <View ref={layer} style={styles.layer}>
      <Animated.View
        role="tooltip"
        style={[styles.card, prospect?.unwise && styles.unwise, position]}
      >
        <Row>
          <Text variant="strong" numberOfLines={1} grow>
            {name}
          </Text>
          {!!prospect?.room && (
            <Badge
              label={prospect.room}
              tone={prospect.unwise ? 'danger' : 'success'}
            />
          )}
        </Row>
        <Text
          variant="caption"
          tone={prospect ? 'default' : 'muted'}
          numberOfLines={2}
        >
          {prospect?.place ?? 'Drop on a lane or a day'}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    width,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.brand.solid,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  unwise: { borderColor: colors.danger.solid },
});
