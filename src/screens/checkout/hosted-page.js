import { t } from '@lingui/core/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ui/action-button';
import NoticeBanner from '../../components/ui/notice-banner';
import StateMessage from '../../components/ui/state-message';
import { SPACE } from '../../constants/design-tokens';
import { useRuntime } from '../../hooks/use-runtime';
import CheckoutProgress from './checkout-progress';
import { classifyUrl } from './checkout-session';

/** The page of `checkout`, limited to its origins. `onReturn` reports that it reached its return URL. */
export default function HostedPage({ checkout, onReturn, onCancel }) {
  const { WebView } = useRuntime().device;
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasBlockedLink, setHasBlockedLink] = useState(false);

  function shouldLoadUrl(url) {
    const urlType = classifyUrl(url, checkout);
    if (urlType === 'return') onReturn();
    if (urlType === 'blocked') setHasBlockedLink(true);
    return urlType === 'allowed';
  }

  // The page has already navigated, so the only way to refuse `url` is to remove the web view.
  function handleUrlChange(url) {
    const urlType = classifyUrl(url, checkout);
    if (urlType === 'return') onReturn();
    if (urlType === 'blocked') setHasFailed(true);
  }

  function reloadPage() {
    setIsLoaded(false);
    setHasFailed(false);
    setHasBlockedLink(false);
  }

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <StateMessage
          icon={CloudAlert}
          tone="neutral"
          title={t`The page did not load`}
          message={t`Nothing is charged without your authorisation, and never twice. Check your network and try again.`}
        />
        <ActionButton variant="secondary" label={t`Cancel the payment`} onPress={onCancel} />
        <ActionButton label={t`Try again`} onPress={reloadPage} />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.page}>
        <WebView
          url={checkout.url}
          allowedOrigins={checkout.allowedOrigins}
          shouldLoadUrl={shouldLoadUrl}
          onUrlChange={handleUrlChange}
          onWindowBlocked={() => setHasBlockedLink(true)}
          onLoad={() => setIsLoaded(true)}
          onError={() => setHasFailed(true)}
        />
        {!isLoaded && <CheckoutProgress label={t`Opening the secure page…`} />}
      </View>
      {hasBlockedLink && (
        <View style={styles.notice}>
          <NoticeBanner
            tone="warning"
            action={{ label: t`Close`, onPress: () => setHasBlockedLink(false) }}
          >
            {t`For your security, links that leave this page are blocked.`}
          </NoticeBanner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  error: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  notice: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
