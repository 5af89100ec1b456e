import { useEffect } from 'react';
import { Linking } from 'react-native';

// On a phone the navigators are built anew for each person, and there are none during the first
// sync. So a link waits here until one of them can show it. A browser keeps it in its address bar.

let waiting: string | null = null;
let offer: (() => void) | undefined;

function receive(url: string | null) {
  if (!url) return;
  waiting = url;
  offer?.();
}

/** Hears the link that launched the app, and every later one. */
export function useIncomingLinks() {
  useEffect(() => {
    Linking.getInitialURL().then(receive, () => {});
    const links = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => links.remove();
  }, []);
}

/** Gives links to a navigator. One that it cannot show yet is given to the next navigator too. */
export const incomingLinks = (canShow: (url: string) => boolean) => ({
  getInitialURL: () => waiting,

  subscribe(open: (url: string) => void) {
    const settle = () => {
      if (waiting && canShow(waiting)) waiting = null;
    };
    settle();
    offer = () => {
      if (waiting) open(waiting);
      settle();
    };
    return () => (offer = undefined);
  },
});
