import { ActivityIndicator, StyleSheet } from 'react-native';
import { session } from '../../../services/session';
import { syncNow, useSyncStatus } from '../../../services/sync';
import {
  BrandMark,
  Button,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../theme';

/** Between signing in and the arrival of the shop's records. */
export function FirstSyncScreen() {
  const { online, trouble } = useSyncStatus();
  const holdUp = online
    ? trouble
    : 'This device needs signal once to fetch the shop. After that it works without.';

  return (
    <Stack
      grow
      align="center"
      justify="center"
      gap="xl"
      padding="xxl"
      style={styles.screen}
    >
      <BrandMark size={76} />
      <Text role="heading" variant="heading">
        Opening your shop
      </Text>
      {holdUp ? (
        <>
          <Text role="alert" tone="muted" align="center">
            {holdUp}
          </Text>
          <Row>
            <Button
              variant="quiet"
              label="Sign out"
              onPress={() => session.signOut()}
            />
            <Button label="Try again" onPress={syncNow} />
          </Row>
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.brand.solid} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
});
