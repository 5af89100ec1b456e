import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { WebFrame } from '../../../services/device/WebFrame';
import { Notice } from '../../../shared/components';
import { colors, radius, shadow } from '../../../theme';
import type { MapEvent, MapScene } from '../mapScene.types';
import { mapSource } from '../mapSource';

/** A page whose script is missing or broken still loads, and only its silence tells. */
const patienceMs = 12_000;

const mapEvent: z.ZodType<MapEvent> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('drawn') }),
  z.object({ type: z.literal('open'), jobId: z.guid() }),
]);

interface Props {
  scene: MapScene;
  height: number;
  onOpen: (jobId: string) => void;
}

export function RouteMap({ scene, height, onOpen }: Props) {
  const [state, setState] = useState<'loading' | 'drawn' | 'failed'>('loading');

  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(() => setState('failed'), patienceMs);
    return () => clearTimeout(timer);
  }, [state]);

  function hear(message: unknown) {
    const event = mapEvent.safeParse(message).data;
    if (event?.type === 'drawn') setState('drawn');
    if (event?.type === 'open') onOpen(event.jobId);
  }

  if (state === 'failed') {
    return (
      <Notice
        tone="neutral"
        icon="map-outline"
        title="The map could not be shown"
        message="Your stops are still listed in order."
        action={{ label: 'Try again', onPress: () => setState('loading') }}
      />
    );
  }
  return (
    <View style={[styles.map, { height }]}>
      <WebFrame
        title="Map of the day’s stops"
        source={mapSource()}
        send={scene}
        onMessage={hear}
        onError={() => setState('failed')}
      />
      {state === 'loading' && (
        <ActivityIndicator
          aria-label="Loading the map"
          color={colors.outline}
          style={[StyleSheet.absoluteFill, styles.cover]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.lg, ...shadow.card },
  cover: { backgroundColor: colors.neutral.tint },
});
