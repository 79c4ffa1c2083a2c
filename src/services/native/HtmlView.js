import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useReducer } from 'react';
import { WebView } from 'react-native-webview';

import { useFontFaceStyle } from '../fontFaces';

// The library passes a URL outside this list to Linking.openURL without asking the app.
const ALL_ORIGINS = ['*'];
const DOCUMENT_URL = 'about:blank';
// Android can report the document under the data URL that it was loaded from.
const OWN_URL_PATTERN = /^(about|data):/;

export async function loadFontUrl(fontModule) {
  const { localUri } = await Asset.fromModule(fontModule).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

/**
 * Shows `html` with scripts off. It never navigates: a tapped link goes to `onPressLink`.
 *
 * @param {{family: string, weight: number, source: number}[]} props.fonts A constant array.
 */
export function HtmlView({ html, fonts, label, backgroundColor, onPressLink }) {
  const fontFaceStyle = useFontFaceStyle(fonts);
  // The system can end a web view's process in the background, which leaves the view blank.
  const [restartCount, restartWebView] = useReducer((count) => count + 1, 0);
  if (fontFaceStyle === null) return null;

  function handleNavigation({ url }) {
    if (url === DOCUMENT_URL) return true;
    onPressLink(url);
    return false;
  }

  /** Android follows a link when `handleNavigation` has not answered within 250 ms. */
  function leaveForeignPage({ nativeEvent: { url } }) {
    if (!OWN_URL_PATTERN.test(url)) restartWebView();
  }

  return (
    <WebView
      key={restartCount}
      accessibilityLabel={label}
      source={{ html: html.replace('</head>', `${fontFaceStyle}</head>`) }}
      style={{ backgroundColor }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
      onLoadStart={leaveForeignPage}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      setSupportMultipleWindows={false}
      // A preview would load the linked page inside the app.
      allowsLinkPreview={false}
      // Keeps images out of the web view's disk cache, which sign-out does not clear.
      incognito
      // `html` applies the system's text size itself; Android would apply it a second time.
      textZoom={100}
      decelerationRate={0.998}
      showsVerticalScrollIndicator={false}
    />
  );
}
