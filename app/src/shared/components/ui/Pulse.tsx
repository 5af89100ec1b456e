import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

/** A view that fades in and out for as long as it is shown. */
export function Pulse({ style, ...rest }: ViewProps) {
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.4)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
