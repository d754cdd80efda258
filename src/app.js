import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RuntimeContext } from './hooks/use-runtime';
import { ThemeContext, useSystemTheme } from './hooks/use-theme-tokens';
import { followLanguage } from './locales';
import RootNavigator from './navigation/root-navigator';
import RenderErrorBoundary from './screens/recovery/render-error-boundary';
import { createRuntime } from './stores/create-runtime';

function createLocalizedRuntime(services) {
  const runtime = createRuntime(services);
  followLanguage(runtime.sessionStore);
  return runtime;
}

/** The whole app. The entry supplies `services`; see createRuntime. */
export default function App({ services }) {
  const [runtime] = useState(() => createLocalizedRuntime(services));
  const theme = useSystemTheme();
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_500Medium,
    Figtree_700Bold,
    Figtree_800ExtraBold,
  });
  useEffect(() => runtime.startMonitors(), [runtime]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <ThemeContext value={theme}>
            <RenderErrorBoundary onError={services.crashReporter.reportError}>
              <RootNavigator />
            </RenderErrorBoundary>
          </ThemeContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
