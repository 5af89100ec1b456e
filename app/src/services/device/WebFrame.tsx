import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { openPage } from './links';
import type { WebFrameProps } from './WebFrame.types';

// In a WebView a page is its own parent, so what it posts comes back to it.
const forwardMessages = `
  if (!window.pilotlightForwarding) {
    window.pilotlightForwarding = true;
    window.addEventListener('message', function (event) {
      if (event.source !== window) return;
      window.ReactNativeWebView.postMessage(JSON.stringify(event.data));
    });
  }
  true;`;

// Anything outside this list would be handed to another app unchecked.
const everyOrigin = ['*'];

/** A page made from a string has the origin "null", as it does in a browser. */
const originOf = (url: string) =>
  /^https?:\/\/[^/?#]+/.exec(url.toLowerCase())?.[0].replace(/:443$/, '') ??
  'null';

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function WebFrame({
  title,
  source,
  send,
  onMessage,
  onError,
  style,
}: WebFrameProps) {
  const view = useRef<WebView>(null);
  const [loads, setLoads] = useState(0);
  const origin = originOf('uri' in source ? source.uri : '');
  const json = JSON.stringify(send);
  const fail = () => onError?.();

  useEffect(() => {
    if (loads === 0 || json === undefined) return;
    view.current?.injectJavaScript(
      `window.dispatchEvent(new MessageEvent('message', { data: ${json} })); true;`,
    );
  }, [loads, json]);

  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={source}
      containerStyle={style}
      nestedScrollEnabled
      originWhitelist={everyOrigin}
      // Android does not always run the earlier of these two.
      injectedJavaScriptBeforeContentLoaded={forwardMessages}
      injectedJavaScript={forwardMessages}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        if (isTopFrame === false || url === 'about:blank') return true;
        if ('uri' in source && originOf(url) === origin) return true;
        void openPage(url);
        return false;
      }}
      onLoad={() => setLoads(count => count + 1)}
      onMessage={({ nativeEvent: { url, data } }) => {
        if (originOf(url) === origin) onMessage?.(parse(data));
      }}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
