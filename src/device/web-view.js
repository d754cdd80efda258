import { WebView } from 'react-native-webview';

// The library passes any URL outside `originWhitelist` to the system, without calling
// onShouldStartLoadWithRequest. With this value, `shouldLoadUrl` decides on every URL.
const EVERY_ORIGIN = ['*'];

/** Android does not report the HTTP navigations of subframes, so a page policy restricts them. */
function createFramePolicyScript(allowedOrigins) {
  return `(function () {
    var meta = document.createElement('meta');
    meta.httpEquiv = 'Content-Security-Policy';
    meta.content = ${JSON.stringify(`frame-src ${allowedOrigins.join(' ')}`)};
    if (document.head) document.head.appendChild(meta);
  })(); true;`;
}

/**
 * Shows a partner's page at `url`. It keeps no cookies, and opens no window and no other app.
 * - `shouldLoadUrl(url)` is called before a navigation, and returns false to cancel it.
 * - `onUrlChange(url)` reports the main frame's URL. Android does not call `shouldLoadUrl` for a
 *   POST, and navigates anyway if the result takes more than 250 ms.
 */
export default function RestrictedWebView({
  url,
  allowedOrigins,
  shouldLoadUrl,
  onUrlChange,
  onWindowBlocked,
  onLoad,
  onError,
}) {
  const framePolicyScript = createFramePolicyScript(allowedOrigins);
  return (
    <WebView
      incognito
      source={{ uri: url }}
      originWhitelist={EVERY_ORIGIN}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      injectedJavaScriptBeforeContentLoaded={framePolicyScript}
      injectedJavaScript={framePolicyScript}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      onNavigationStateChange={(state) => onUrlChange(state.url)}
      onOpenWindow={onWindowBlocked}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
