import { CommonActions } from '@react-navigation/native';

/** Opens `name` directly above Home, so that going back never returns into a completed payment. */
export function resetToScreen(navigation, name, params) {
  navigation.dispatch((state) =>
    CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] }),
  );
}
