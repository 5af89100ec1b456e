import type { PushGateway } from '../../app/src/services/push/PushGateway';

/** Hears the stand-in push relay through a hidden frame. */
export function localPushGateway(relayUrl: string): PushGateway {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Push',
    hidden: true,
  });
  return {
    async register(token) {
      frame.src = `${relayUrl}/bridge?${new URLSearchParams({ token })}`;
      document.body.append(frame);
    },
    onAlert(handler) {
      const listener = ({ source, data }: MessageEvent) =>
        source && source === frame.contentWindow && handler(data);
      window.addEventListener('message', listener);
      return () => window.removeEventListener('message', listener);
    },
    async unregister() {
      frame.remove();
    },
  };
}
