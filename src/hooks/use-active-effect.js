import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useStatus } from './use-runtime';

/**
 * Runs `effect` while the calling screen is focused and the app is in the foreground, and the
 * function that it returns when that ends. A new `key` restarts it, and a falsy `key` stops it.
 * Unlike useIsFocused, it does not render the screen that the user leaves, which delays the next one.
 */
export function useActiveEffect(effect, key) {
  const isForeground = useStatus((status) => status.isForeground);
  const latestEffect = useRef(effect);
  useEffect(() => {
    latestEffect.current = effect;
  });
  useFocusEffect(
    useCallback(
      () => (isForeground && key ? latestEffect.current() : undefined),
      [isForeground, key],
    ),
  );
}
