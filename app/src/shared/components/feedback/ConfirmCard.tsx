import { ScrollView, StyleSheet, View } from 'react-native';
import { Overlay } from '../../../services/device/Overlay';
import { colors, radius, shadow, space } from '../../../theme';
import { Stack } from '../layout/Stack';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { openQuestion } from './confirm';

export function ConfirmCard() {
  const question = openQuestion.useValue();
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    tone = 'brand',
    icon = tone === 'brand' ? 'help-circle-outline' : 'alert-circle-outline',
    answer,
  } = question;

  return (
    <Overlay aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <View style={styles.card}>
          <Stack align="center" gap="sm">
            <IconTile icon={icon} tone={tone} size={64} round />
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {!!message && (
              <Text tone="muted" align="center">
                {message}
              </Text>
            )}
          </Stack>
          {/* Cancel comes first in the focus order, so a stray Enter is safe. */}
          <View style={styles.buttons}>
            <Button
              variant="quiet"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              variant={tone === 'danger' ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: space.xl,
    padding: space.xl,
    paddingBottom: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  buttons: { flexDirection: 'column-reverse', gap: space.xs },
});
