import type { AlertNotice } from '@pilotlight/domain';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  IconButton,
  ListRow,
  Text,
  type Action,
} from '../../../shared/components';
import { colors, shadow, space } from '../../../theme';
import { topics } from '../hooks/useOpenAlert';

interface Props {
  alert: AlertNotice;
  others: number;
  onOpen: Action;
  onClose: Action;
}

/** Clears the header and the top bar, which stay in reach. */
const headerHeight = 68;

export function UrgentBanner({
  alert: { title, body, topic },
  others,
  onOpen,
  onClose,
}: Props) {
  const { top } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View role="alert" style={[styles.lane, { top: top + headerHeight }]}>
      <Card rows style={styles.card}>
        <ListRow
          icon={topics[topic].icon}
          tone="warning"
          title={title}
          subtitle={body}
          onPress={onOpen}
          actions={
            <IconButton
              icon="close"
              label="Hide alert"
              tone="neutral"
              onPress={onClose}
            />
          }
        >
          {others > 0 && (
            <Text variant="label" tone="warning">
              and {others} more
            </Text>
          )}
        </ListRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderColor: colors.warning.solid,
    ...shadow.raised,
  },
});
