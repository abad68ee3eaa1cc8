// react-native-webview, restricted to the server's origin and set up for a map.
import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapWebViewProps } from '../platform';

/**
 * The library opens a URL outside this list in another app, so the list allows
 * all, and `onShouldStartLoadWithRequest` refuses instead.
 */
const ALL_ORIGINS = ['*'];

export function createNativeWebView(
  serverUrl: string
): ComponentType<MapWebViewProps> {
  /** Android reports a message's origin, and iOS its whole URL. */
  const isOnServer = (url: string): boolean =>
    url === serverUrl || url.startsWith(`${serverUrl}/`);

  return function NativeWebView({
    ref,
    url,
    backgroundColor,
    onMessage,
    onLoadError,
    onRendererGone,
  }: MapWebViewProps): ReactNode {
    const webViewRef = useRef<WebView>(null);
    useImperativeHandle(
      ref,
      () => ({ postMessage: json => webViewRef.current?.postMessage(json) }),
      []
    );

    return (
      <WebView
        ref={webViewRef}
        source={{ uri: url }}
        style={{ backgroundColor }}
        onMessage={({ nativeEvent }) => {
          if (isOnServer(nativeEvent.url)) onMessage(nativeEvent.data);
        }}
        onError={onLoadError}
        onHttpError={onLoadError}
        // Covers the engine's own error page.
        renderError={() => (
          <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
        )}
        onRenderProcessGone={onRendererGone}
        onContentProcessDidTerminate={onRendererGone}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={request => isOnServer(request.url)}
        geolocationEnabled
        // With WKAppBoundDomains, this enables service workers on iOS.
        limitsNavigationsToAppBoundDomains
        // The check would send a hash of the URL to a third party.
        fraudulentWebsiteWarningEnabled={false}
        thirdPartyCookiesEnabled={false}
        // The map handles every gesture, so the engine's own are disabled.
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        allowsLinkPreview={false}
        textInteractionEnabled={false}
        // The page fills the screen, also behind the system bars.
        automaticallyAdjustContentInsets={false}
        contentInsetAdjustmentBehavior="never"
        textZoom={100}
      />
    );
  };
}
