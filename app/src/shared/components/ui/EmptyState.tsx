import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Unreachable } from '../../../services/api/client';
import { space, type Tone } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { messageOf } from '../../utils/messageOf';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} round />
      <View style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: Action;
}) {
  const lacksSignal = error instanceof Unreachable;
  return (
    <EmptyState
      icon={lacksSignal ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={lacksSignal ? 'neutral' : 'danger'}
      title={lacksSignal ? 'This needs signal' : 'This could not be loaded'}
      message={messageOf(error)}
      action={
        onRetry && {
          label: 'Try again',
          variant: 'secondary',
          onPress: onRetry,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { gap: space.xs, width: '100%', maxWidth: 340 },
});
