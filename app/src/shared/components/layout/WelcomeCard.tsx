import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../../theme';
import { BrandMark } from '../ui/BrandMark';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FormScroll } from './FormScroll';
import { Stack } from './Stack';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Under the card: the other ways in. */
  footer?: ReactNode;
}

/** A whole screen for someone not yet signed in: one card under the mark. */
export function WelcomeCard({ title, subtitle, children, footer }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <FormScroll contentContainerStyle={styles.centre}>
          <Stack gap="xl" style={styles.column}>
            <Stack align="center" gap="lg">
              <BrandMark size={76} />
              <Stack gap="xs">
                <Text role="heading" variant="display" align="center">
                  {title}
                </Text>
                {!!subtitle && (
                  <Text tone="muted" align="center">
                    {subtitle}
                  </Text>
                )}
              </Stack>
            </Stack>
            <Card gap="lg" style={styles.card}>
              {children}
            </Card>
            {footer}
          </Stack>
        </FormScroll>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { padding: space.xl, borderRadius: radius.xl },
});
