import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Row, Stack } from './Stack';

export interface SheetContent {
  title: string;
  subtitle?: string | null;
  onClose: () => void;
  children: ReactNode;
  /** Stays at the foot while the body scrolls. */
  footer?: ReactNode;
  /** Keeps its full height, so that it holds still while a search narrows it. */
  tall?: boolean;
}

export function SheetHeader({ title, subtitle, onClose }: SheetContent) {
  return (
    <Row style={styles.header}>
      <Stack grow gap="none">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
});
