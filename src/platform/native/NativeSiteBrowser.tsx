import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { SiteBrowserProps } from '../siteBrowser';

export function NativeSiteBrowser({
  ref,
  initialUrl,
  onLoadStart,
  onLoadEnd,
  onLoadError,
  onMessage,
}: SiteBrowserProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    runScript: script => webViewRef.current?.injectJavaScript(`${script}\ntrue;`),
    loadUrl: url => webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      onLoadStart={({ nativeEvent }) => onLoadStart(nativeEvent.url)}
      onLoad={({ nativeEvent }) => onLoadEnd(nativeEvent.url)}
      onError={onLoadError}
      onMessage={({ nativeEvent: { url, data } }) => onMessage({ url, data })}
    />
  );
}
