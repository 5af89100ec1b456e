import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '../../../shared/components';
import { useHasLasted } from '../../../shared/hooks/useHasLasted';
import { touchTarget } from '../../../theme';
import { useSyncSummary } from '../hooks/useSyncSummary';

const slowAfterMs = 2000;

/** In every header. It stays out of sight for as long as all is well. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const { brief, tone, icon, passing } = useSyncSummary();
  const slow = useHasLasted(!!passing, slowAfterMs);

  if (!brief || (passing && !slow)) return null;
  return (
    <Touchable
      aria-label={`Sync: ${brief}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge label={brief} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, justifyContent: 'center' },
});
