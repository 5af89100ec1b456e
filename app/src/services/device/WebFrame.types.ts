import type { StyleProp, ViewStyle } from 'react-native';

/**
 * The page inside is written once for every platform. It sends with
 * `parent.postMessage(value, '*')` and listens for `message` on its window.
 * Values must survive JSON.
 */
export interface WebFrameProps {
  /** The accessible name. */
  title: string;
  /** In a browser, `html` is bound by the app's content security policy. */
  source: { uri: string } | { html: string };
  /** Sent once the page has loaded, and again whenever its content changes. */
  send?: unknown;
  /** Hears only the source's own origin. The value still needs parsing. */
  onMessage?: (value: unknown) => void;
  /** A browser can report only a page that never finishes loading. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}
