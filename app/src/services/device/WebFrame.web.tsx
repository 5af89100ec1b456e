import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebFrameProps } from './WebFrame.types';

const loadTimeoutMs = 15_000;

function sandboxFor(origin: string) {
  if (origin === 'null') return 'allow-scripts';
  // The service worker could not serve our own page offline in a sandbox.
  if (origin === location.origin) return undefined;
  return 'allow-scripts allow-forms allow-same-origin';
}

export function WebFrame({
  title,
  source,
  send,
  onMessage,
  onError,
  style,
}: WebFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [loads, setLoads] = useState(0);
  const origin =
    'uri' in source ? new URL(source.uri, location.href).origin : 'null';
  const json = JSON.stringify(send);

  const fail = useEffectEvent(() => onError?.());
  const receive = useEffectEvent((event: MessageEvent) => {
    const fromFrame = event.source === frame.current?.contentWindow;
    if (fromFrame && event.origin === origin) onMessage?.(event.data);
  });

  useEffect(() => {
    const listener = (event: MessageEvent) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  useEffect(() => {
    if (loads > 0) return;
    const timer = setTimeout(() => fail(), loadTimeoutMs);
    return () => clearTimeout(timer);
  }, [loads]);

  useEffect(() => {
    if (loads === 0 || json === undefined) return;
    // A sandboxed page has no origin to address.
    const target = origin === 'null' ? '*' : origin;
    frame.current?.contentWindow?.postMessage(JSON.parse(json), target);
  }, [loads, json, origin]);

  return (
    <View style={[styles.holder, style]}>
      <iframe
        ref={frame}
        title={title}
        sandbox={sandboxFor(origin)}
        referrerPolicy="strict-origin"
        {...('uri' in source ? { src: source.uri } : { srcDoc: source.html })}
        style={fill}
        onLoad={() => setLoads(count => count + 1)}
      />
    </View>
  );
}

const fill = { flex: 1, width: '100%', minHeight: 0, border: 0 };

const styles = StyleSheet.create({
  holder: { flex: 1, overflow: 'hidden' },
});
