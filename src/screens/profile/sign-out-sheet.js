import { t } from '@lingui/core/macro';

import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import NoticeBanner from '../../components/ui/notice-banner';
import StyledText from '../../components/ui/styled-text';
import { useAction } from '../../hooks/use-action';
import { useIsOnline, useRuntime, useSession } from '../../hooks/use-runtime';

export default function SignOutSheet({ onClose }) {
  const { session } = useRuntime();
  const isOnline = useIsOnline();
  const hasUnconfirmedPayment = useSession(({ intents }) =>
    Object.values(intents).some(({ dismissedAt }) => !dismissedAt),
  );
  const signOut = useAction(session.signOut);

  const footer = (
    <>
      <ActionButton
        variant="secondary"
        label={t`Stay signed in`}
        isDisabled={signOut.isRunning}
        onPress={onClose}
      />
      <ActionButton
        variant="danger"
        label={t`Sign out of this phone`}
        isLoading={signOut.isRunning}
        onPress={signOut.run}
      />
    </>
  );
  return (
    <BottomSheet title={t`Sign out?`} isBusy={signOut.isRunning} footer={footer} onClose={onClose}>
      <StyledText color="textSecondary">
        {t`Everything about your account is deleted from this phone, your cart included. Your money, receipts, tickets and codes stay in your account.`}
      </StyledText>
      {hasUnconfirmedPayment && (
        <NoticeBanner tone="warning">
          {t`A payment is not confirmed yet. Check your history before you make it again.`}
        </NoticeBanner>
      )}
      {!isOnline && (
        <NoticeBanner tone="warning" title={t`You are offline.`}>
          {t`You will need a connection to sign in again.`}
        </NoticeBanner>
      )}
    </BottomSheet>
  );
}
