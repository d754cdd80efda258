import { useEffect } from 'react';
import { Platform, View } from 'react-native';

/**
 * Returns a fake of src/device/web-view.js whose props are `phone.webView`. The browser preview shows
 * the page in an iframe, whose navigations it cannot observe. In a test the steps raise the events.
 */
export function createFakeWebView(phone) {
  return function FakeWebView(props) {
    useEffect(() => {
      phone.webView = props;
    });
    if (Platform.OS !== 'web') return <View testID="web-view" {...props} />;
    return <iframe src={props.url} onLoad={props.onLoad} style={{ flex: 1, border: 0 }} />;
  };
}
