import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../webView';

export function NativeWebView({
  html,
  accessibilityLabel,
  style,
  onLoad,
  onError,
  onMessage,
}: WebViewProps): ReactElement {
  const reportTermination = (): void =>
    onError?.(new Error('The web view process terminated.'));
  return (
    <WebView<object>
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      // A URL outside this list would open in the browser before it is checked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:')}
      javaScriptEnabled={onMessage !== undefined}
      textZoom={100}
      onLoad={onLoad}
      onError={({ nativeEvent }) =>
        onError?.(new Error(nativeEvent.description))
      }
      onContentProcessDidTerminate={reportTermination}
      onRenderProcessGone={reportTermination}
      onMessage={
        onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))
      }
    />
  );
}
