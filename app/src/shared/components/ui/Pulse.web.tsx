import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** In CSS, because in a browser `Animated` takes every frame from the work that is being waited for. */
export const Pulse = ({ style, ...rest }: ViewProps) => (
  <View {...rest} style={[style, styles.pulse]} />
);

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: 0.4 }, to: { opacity: 1 } }],
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
