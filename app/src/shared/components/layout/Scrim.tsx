import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';

/**
 * Dims the page, and closes on a tap. It is no `Pressable`, because that would
 * take the keyboard's focus ahead of the sheet's own controls.
 */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.scrim]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => {
        // Or a browser follows the touch with a click on what lies beneath.
        event.preventDefault();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
