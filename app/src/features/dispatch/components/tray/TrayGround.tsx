import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../../../theme';
import { useDropZone } from '../../drag/context';

/** A job dropped here loses its technician and keeps its day and window. */
export function TrayGround({ style, children }: ViewProps) {
  const { ref, aimedAt } = useDropZone('tray', { techId: null });
  return (
    <View ref={ref} style={[styles.tray, style, aimedAt && styles.aimedAt]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { backgroundColor: colors.neutral.tint },
  aimedAt: {
    backgroundColor: colors.brand.tint,
    boxShadow: `inset 0 0 0 2px ${colors.brand.solid}`,
  },
});
