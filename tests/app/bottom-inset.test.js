import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from '../../src/hooks/use-bottom-inset';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function renderBottomInset() {
  const renderProviders = (props) => <SafeAreaInsetsContext value={INSETS} {...props} />;
  return renderHook(useBottomInset, { wrapper: renderProviders }).result;
}

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 260 } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a keyboard left open by the previous screen does not cover the footer', () => {
  renderBottomInset();
  emitKeyboardEvent('keyboardDidShow');

  const nextScreenInset = renderBottomInset();

  expect(nextScreenInset.current).toBe(308);
});

test('a keyboard that opens later is left to KeyboardAvoidingView', () => {
  const inset = renderBottomInset();

  emitKeyboardEvent('keyboardDidShow');

  expect(inset.current).toBe(0);
});
