import { useSession } from '../hooks/use-runtime';

function createLocalizedScreen(Screen) {
  return function LocalizedScreen(props) {
    useSession((session) => session.language);
    return <Screen {...props} />;
  };
}

/** Returns `[name, component]` pairs whose components render again when the language changes. */
export function localizeScreens(screensByName) {
  return Object.entries(screensByName).map(([name, Screen]) => [
    name,
    createLocalizedScreen(Screen),
  ]);
}
