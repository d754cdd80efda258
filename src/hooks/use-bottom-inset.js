import { useState, useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardMetrics() {
  return Keyboard.isVisible() ? Keyboard.metrics() : null;
}

/** Returns the height that a screen must leave free below the content of its KeyboardAvoidingView. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const metrics = useSyncExternalStore(subscribeToKeyboard, getKeyboardMetrics);
  const [metricsAtMount] = useState(metrics);
  if (!metrics) return bottom;

  // KeyboardAvoidingView reacts to events only, and Android sends none for a keyboard that stays
  // open from the previous screen. Android's `height` excludes the navigation bar.
  const isLeftOpen = Platform.OS === 'android' && metrics === metricsAtMount;
  return isLeftOpen ? metrics.height + bottom : 0;
}
