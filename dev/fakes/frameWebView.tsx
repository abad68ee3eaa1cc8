// The WebView as a same-origin iframe, with react-native-webview's transport.
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
} from 'react';
import type { MapWebViewProps } from '../../packages/mobile/src/services/platform';
import type { SimulatedPhone } from '../preview/phone/simulatedPhone';

/** The name of the iframe, by which tests find the page. */
export const MAP_FRAME_NAME = 'map';

export function createFrameWebView(
  phone: SimulatedPhone
): ComponentType<MapWebViewProps> {
  return function FrameWebView({
    ref,
    url,
    backgroundColor,
    onMessage,
    onLoadError,
    onRendererGone,
  }: MapWebViewProps): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage(json) {
          phone.bridge.record(json);
          // The native transport is asynchronous, and its event has no source.
          queueMicrotask(() => {
            if (!frameRef.current?.contentDocument) return;
            frameRef.current.contentWindow?.dispatchEvent(
              new MessageEvent('message', { data: json })
            );
          });
        },
      }),
      []
    );

    useEffect(() => {
      function receiveMessage(event: MessageEvent<string>): void {
        if (event.source !== frameRef.current?.contentWindow) return;
        phone.bridge.record(event.data);
        onMessage(event.data);
      }
      window.addEventListener('message', receiveMessage);
      return () => window.removeEventListener('message', receiveMessage);
    }, [onMessage]);

    useEffect(
      () => phone.rendererEvents.subscribe(onRendererGone),
      [onRendererGone]
    );
    useEffect(() => phone.geolocation.clearAllWatches, [url]);

    return (
      <iframe
        ref={frameRef}
        name={MAP_FRAME_NAME}
        title="Map"
        src={url}
        onLoad={event => {
          if (hasLoadFailed(event.currentTarget)) onLoadError();
        }}
        style={{ flex: 1, minHeight: 0, border: 0, backgroundColor }}
      />
    );
  };
}

function hasLoadFailed({
  contentDocument,
  contentWindow,
}: HTMLIFrameElement): boolean {
  // The browser's error page has another origin, so its document is hidden.
  if (!contentDocument || !contentWindow) return true;
  const [navigation] = contentWindow.performance.getEntriesByType(
    'navigation'
  ) as PerformanceNavigationTiming[];
  return navigation !== undefined && navigation.responseStatus >= 400;
}
