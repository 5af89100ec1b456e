import type { OpenTabChannel } from './tabs.types';

export const openTabChannel: OpenTabChannel = (name, onMessage) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = event => onMessage(event.data);
  let open = true;
  return {
    post(message) {
      // A write may finish after sign-out, and a closed channel throws.
      if (open) channel.postMessage(message);
    },
    close() {
      open = false;
      channel.close();
    },
  };
};
