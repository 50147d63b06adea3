import { useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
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
  useImperativeHandle(ref, () => ({ runScript: script => webViewRef.current?.injectJavaScript(script) }), []);

  function handleLoadStart({ url, loading }: WebViewNavigation) {
    // Android reports a History API navigation as a load start with `loading` false; iOS reports it as a load end.
    if (Platform.OS === 'android' && !loading) onLoadEnd(url);
    else onLoadStart();
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      allowsBackForwardNavigationGestures
      onLoadStart={event => handleLoadStart(event.nativeEvent)}
      // The library's `onLoadEnd` also fires after an error.
      onLoad={event => onLoadEnd(event.nativeEvent.url)}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      onMessage={onMessage && (({ nativeEvent: { url, data } }) => onMessage({ url, data }))}
      renderError={() => <View />}
    />
  );
}
