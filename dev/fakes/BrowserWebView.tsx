import type { WebViewProps } from '@standbook/frontend/src/platform';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

export function BrowserWebView({
  html,
  accessibilityLabel,
  style,
  onLoad,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const forwardMessage = (event: MessageEvent): void => {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage?.(String(event.data));
      }
    };
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        sandbox={onMessage ? 'allow-scripts' : 'allow-same-origin'}
        srcDoc={onMessage ? BRIDGE_SCRIPT + html : html}
        onLoad={onLoad}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
