import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { DOCUMENT_SIGNAL } from '../../domain/page/scripts/pageScript';
import { createAndroidTranslator } from '../browser/androidTranslator';
import { createIosTranslator } from '../browser/iosTranslator';
import type { PageViewProps } from '../browser/PageView';

/** react-native-webview passes a URL outside this list to `Linking`, without asking the app. */
const ALL_ORIGINS = ['*'];

const HTTP_UNAUTHORIZED = 401;

interface Source {
  readonly uri: string;
  readonly method?: 'GET';
}

/** An unchanged `source` does not navigate, so the default method is alternately stated and omitted. */
function getNextSource(previous: Source, uri: string): Source {
  return previous.method ? { uri } : { uri, method: 'GET' };
}

export function WebViewPage(props: PageViewProps) {
  const { ref, initialUrl, userAgent, startScript, endScript, onNavigationRequest, onEvent } = props;
  const { t } = useTranslation();
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<Source>({ uri: initialUrl });
  const latest = useRef({ source, onNavigationRequest, onEvent });
  useLayoutEffect(() => {
    latest.current = { source, onNavigationRequest, onEvent };
  });

  const [translator] = useState(() =>
    (Platform.OS === 'ios' ? createIosTranslator : createAndroidTranslator)({
      canLoad: request => latest.current.onNavigationRequest(request),
      emitEvent: event => latest.current.onEvent(event),
      goBack: () => webViewRef.current?.goBack(),
    }),
  );

  useImperativeHandle(
    ref,
    () => ({
      loadUrl(url) {
        translator.onAppRequest?.();
        setSource(getNextSource(latest.current.source, url));
      },
      reload: () => webViewRef.current?.reload(),
      stopLoading: () => webViewRef.current?.stopLoading(),
      goBack: () => webViewRef.current?.goBack(),
      goForward: () => webViewRef.current?.goForward(),
      injectScript: script => webViewRef.current?.injectJavaScript(script),
    }),
    [translator],
  );

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === DOCUMENT_SIGNAL) {
      translator.onDocumentSignal(nativeEvent);
    } else {
      // Android passes on a `null` that a page posts.
      onEvent({ type: 'messageReceived', data: String(nativeEvent.data) });
    }
  }

  // `onFileDownload` is omitted: with it, iOS cancels every attachment, also a PDF or an image that it can display.
  return (
    <WebView
      ref={webViewRef}
      source={source}
      userAgent={userAgent}
      originWhitelist={ALL_ORIGINS}
      injectedJavaScriptBeforeContentLoaded={startScript}
      injectedJavaScript={endScript}
      injectedJavaScriptForMainFrameOnly={false}
      thirdPartyCookiesEnabled={false}
      // The library would give every site the app's own permission without asking.
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="prompt"
      downloadingMessage={t('page.download.started')}
      lackPermissionToDownloadMessage={t('page.download.noPermission')}
      allowsLinkPreview={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      decelerationRate="normal"
      // The default is an opaque spinner, which stays forever if a reload is stopped.
      renderLoading={() => <View />}
      onShouldStartLoadWithRequest={translator.onShouldStartLoad}
      onLoadStart={event => translator.onLoadStart?.(event.nativeEvent)}
      onLoadProgress={event => translator.onLoadProgress(event.nativeEvent)}
      onLoad={event => translator.onLoad?.(event.nativeEvent)}
      onError={event => {
        // Suppresses the library's own error view.
        event.preventDefault();
        translator.onError(event.nativeEvent);
      }}
      onLoadSubResourceError={event => translator.onSubResourceError?.(event.nativeEvent)}
      onHttpError={({ nativeEvent: { statusCode, url } }) => {
        // `basicAuthCredential` is unsafe: both platforms send it to every host that asks.
        if (statusCode === HTTP_UNAUTHORIZED) {
          onEvent({ type: 'authenticationRequired', url });
        }
      }}
      onMessage={handleMessage}
      onOpenWindow={event => onEvent({ type: 'windowRequested', url: event.nativeEvent.targetUrl })}
      onTouchStart={() => onEvent({ type: 'touched' })}
      onRenderProcessGone={() => onEvent({ type: 'crashed' })}
      onContentProcessDidTerminate={() => onEvent({ type: 'crashed' })}
    />
  );
}
