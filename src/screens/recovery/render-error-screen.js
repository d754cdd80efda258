import { t } from '@lingui/core/macro';
import { StatusBar } from 'expo-status-bar';
import Wrench from 'lucide-react-native/icons/wrench';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import StateMessage from '../../components/ui/state-message';
import { SPACE } from '../../constants/design-tokens';
import { useAction } from '../../hooks/use-action';
import { useRuntime, useUserId } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/** Shown in place of the navigator, so it cannot use ScreenLayout. `onRetry` mounts the app again. */
export default function RenderErrorScreen({ isRepeated, onRetry }) {
  const styles = useStyles();
  const { payments, session } = useRuntime();
  const userId = useUserId();

  function reopenApp() {
    // The review sheet would reopen over Home, and it may be what threw.
    payments.closePrompt();
    onRetry();
  }
  // A repeated error can come from the stored data, which a sign-out deletes.
  const signOut = useAction(() => session.signOut().then(onRetry));

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon={Wrench}
          title={t`Tama ran into a problem`}
          message={t`Your money is safe. If you were making a payment, check your history before you pay again.`}
        />
        {isRepeated && userId && (
          <ActionButton
            variant="danger"
            label={t`Sign out and start again`}
            isLoading={signOut.isRunning}
            onPress={signOut.run}
          />
        )}
        <SupportButton />
        <ActionButton label={t`Reopen Tama`} onPress={reopenApp} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.md },
}));
