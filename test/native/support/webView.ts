import { useImperativeHandle } from 'react';

export const injectJavaScript = jest.fn();

export function WebView({ ref }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return null;
}
