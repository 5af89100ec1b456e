import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';
import { Row, Stack } from './Stack';

interface Props {
  title: string;
  hint?: string;
  action?: ButtonProps;
  children: ReactNode;
}

/** A titled part of a screen. */
export function Section({ title, hint, action, children }: Props) {
  return (
    <Stack role="region" aria-label={title} gap="sm">
      <Row style={styles.head}>
        <Stack grow gap="xxs">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {!!hint && (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {action && (
          <View style={styles.action}>
            <Button variant="quiet" compact {...action} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: space.xxs },
  // The button keeps its full target without making the heading taller.
  action: { marginVertical: -11, marginRight: -space.sm },
});
