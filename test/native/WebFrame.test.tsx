import { act, render, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { Linking, Platform } from 'react-native';
import { WebFrame } from '../../app/src/services/device/WebFrame';
import { WebView, injectJavaScript } from './support/webView';

const form = { uri: 'https://cards.example/form' };
const webView = () => screen.UNSAFE_getByType(WebView).props;
const post = (url, data) => webView().onMessage({ nativeEvent: { url, data } });

test('only the source’s origin is heard', () => {
  const onMessage = jest.fn();
  render(<WebFrame title="Card" source={form} onMessage={onMessage} />);

  post('https://cards.example.other.example/', '1');
  post('https://cards.example@other.example/', '2');
  post('http://cards.example/', '3');
  post('about:blank', '4');
  post('https://cards.example', '{"token":"t"}');

  expect(onMessage.mock.calls).toEqual([[{ token: 't' }]]);
});

test('a bundled page is heard, and its links open in the browser', () => {
  const onMessage = jest.fn();
  render(
    <WebFrame title="Map" source={{ html: '<p>' }} onMessage={onMessage} />,
  );
  post(Platform.select({ ios: 'about:blank', android: 'null' }), '"tapped"');
  expect(onMessage).toHaveBeenCalledWith('tapped');

  const url = 'https://credits.example/';
  expect(webView().onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a value is sent once the page has loaded, as data and never as script', () => {
  const frame = name => <WebFrame title="Card" source={form} send={{ name }} />;
  const awkward = `"'}));\n</script>`;
  render(frame(awkward));
  expect(injectJavaScript).not.toHaveBeenCalled();

  act(() => webView().onLoad());
  screen.rerender(frame(awkward));
  screen.rerender(frame('Ann'));

  const received = [];
  for (const [script] of injectJavaScript.mock.calls) {
    runInNewContext(script, {
      MessageEvent,
      window: { dispatchEvent: event => received.push(event.data.name) },
    });
  }
  expect(received).toEqual([awkward, 'Ann']);
});
