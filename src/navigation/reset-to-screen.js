import { CommonActions } from '@react-navigation/native';

/**
 * Opens `name` directly above Home, so that going back never returns into a completed payment.
 * `navigation` belongs to a stack screen, or to the container, which may have a tab in focus.
 */
export function resetToScreen(navigation, name, params) {
  const state = navigation.getRootState?.() ?? navigation.getState();
  navigation.dispatch(
    CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] }),
  );
}
