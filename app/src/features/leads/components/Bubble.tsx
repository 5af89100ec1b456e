import { resendText, User, type TextMessage } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { save, useRow } from '../../../services/sync';
import { Icon, Notice, Row, Stack, Text } from '../../../shared/components';
import { colors, radius, shadow, space } from '../../../theme';
import { When } from './When';

export function Bubble({
  text: { id, status, body, problem, authorId, at },
}: {
  text: TextMessage;
}) {
  const author = useRow(User, authorId)?.name ?? 'Automatic';
  if (status === 'missedCall') {
    return (
      <Row gap="xs" justify="center">
        <Icon name="call-outline" size={14} tone="muted" />
        <When before="Missed call" at={at} />
      </Row>
    );
  }

  const ours = status !== 'received';
  return (
    <Stack gap="xs">
      <Stack gap="xxs" align={ours ? 'flex-end' : 'flex-start'}>
        <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
          <Text selectable tone={body ? 'default' : 'muted'}>
            {body || 'A message with no text, such as a picture'}
          </Text>
        </View>
        <When
          before={ours ? author : undefined}
          at={at}
          after={status === 'queued' ? 'Waiting to send' : undefined}
        />
      </Stack>
      {status === 'failed' && (
        <Notice
          tone="danger"
          title="Not sent"
          message={problem ?? undefined}
          action={{
            label: 'Retry',
            onPress: () => save(resendText.with({ id, status: 'queued' })),
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  ours: {
    backgroundColor: colors.brand.tint,
    borderBottomRightRadius: space.xs,
  },
  theirs: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: space.xs,
    ...shadow.card,
  },
});
