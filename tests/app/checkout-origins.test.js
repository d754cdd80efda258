import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import RestrictedWebView from '../../src/device/web-view';
import { classifyUrl } from '../../src/screens/checkout/checkout-session';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier() {},
}));

const CHECKOUT = {
  allowedOrigins: ['https://pay.example', 'https://bank.example/'],
  returnUrl: 'https://pay.example/s1/return',
};

test.each([
  ['https://pay.example/s1', 'allowed'],
  ['https://bank.example/login?next=1', 'allowed'],
  ['about:blank', 'allowed'],
  ['https://pay.example/s1/return?status=paid', 'return'],
  ['https://other.example/s1/return', 'blocked'],
  ['https://pay.example.other.example/', 'blocked'],
  ['https://pay.example@other.example/', 'blocked'],
  ['https://pay.example:8443/', 'blocked'],
  ['http://pay.example/', 'blocked'],
  ['blob:https://pay.example/1', 'blocked'],
  ['intent://pay.example/#Intent;end', 'blocked'],
  ['tel:0700000000', 'blocked'],
  ['not a URL', 'blocked'],
])('classifyUrl(%s) is %s', (url, expectedType) => {
  expect(classifyUrl(url, CHECKOUT)).toBe(expectedType);
});

test('the web view asks the app about a non-HTTP URL and does not pass it to the system', () => {
  const shouldLoadUrl = jest.fn(() => false);
  render(
    <RestrictedWebView
      url="https://pay.example/s1"
      allowedOrigins={CHECKOUT.allowedOrigins}
      shouldLoadUrl={shouldLoadUrl}
    />,
  );

  fireEvent(screen.UNSAFE_getByType('RNCWebView'), 'shouldStartLoadWithRequest', {
    nativeEvent: { url: 'tel:0700000000', lockIdentifier: 1 },
  });

  expect(shouldLoadUrl).toHaveBeenCalledWith('tel:0700000000');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
