import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../webView';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView(props: Partial<WebViewProps> = {}) {
  render(
    <NativeWebView html="<p>Plan</p>" accessibilityLabel="Plan" {...props} />,
  );
  return (WebView as unknown as jest.Mock).mock.lastCall[0] as {
    javaScriptEnabled: boolean;
    onMessage: (event: { nativeEvent: { data: string } }) => void;
    onShouldStartLoadWithRequest: (request: { url: string }) => boolean;
  };
}

describe('NativeWebView', () => {
  it('runs no scripts unless messages are expected', () => {
    expect(renderWebView().javaScriptEnabled).toBe(false);
  });

  it('forwards the text of a message', () => {
    const onMessage = jest.fn();

    renderWebView({ onMessage }).onMessage({ nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
  ])('answers a request to load %s with %s', (url, expected) => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(
      expected,
    );
  });
});
