import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { SiteBrowserProps } from '../../src/platform/siteBrowser';

type BridgeEvent = { type: 'loadStart' } | { type: 'loadEnd'; url: string } | { type: 'message'; data: string };

/**
 * Stands in for the web view. A browser cannot inject a script into a frame of another origin, so the stand-in
 * supermarkets do it on request: see `createFrameBridge` in server/dev/supermarkets/render-site-page.ts.
 */
export function FrameSiteBrowser({
  ref,
  initialUrl,
  onLoadStart,
  onLoadEnd,
  onLoadError,
  onMessage,
}: SiteBrowserProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    runScript: script =>
      frameRef.current?.contentWindow?.postMessage({ type: 'runScript', script }, new URL(initialUrl).origin),
  }));

  const handleBridgeEvent = useEffectEvent(({ source, origin, data: event }: MessageEvent<BridgeEvent>) => {
    if (source !== frameRef.current?.contentWindow) return;
    if (event.type === 'loadStart') onLoadStart();
    if (event.type === 'loadEnd') onLoadEnd(event.url);
    if (event.type === 'message') onMessage?.({ url: origin, data: event.data });
  });
  const handleLoadError = useEffectEvent(onLoadError);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('message', handleBridgeEvent, { signal });
    // A frame reports no load errors.
    fetch(initialUrl, { mode: 'no-cors', credentials: 'omit', signal }).catch(
      () => signal.aborted || handleLoadError(),
    );
    return () => abortController.abort();
  }, [initialUrl]);

  return (
    <iframe ref={frameRef} title="Supermarket site" src={initialUrl} style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}
