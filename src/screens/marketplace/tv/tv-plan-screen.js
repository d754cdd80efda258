import { t } from '@lingui/core/macro';
import {
  getEarliestTvRenewal,
  getNextTvPeriod,
  getTvSubscriptionState,
} from '@tama/functions/domain/tv-subscription';
import Tv from 'lucide-react-native/icons/tv';
import { useState } from 'react';

import ConnectionNotice from '../../../components/connection-notice';
import ErrorNotice from '../../../components/error-notice';
import ActionButton from '../../../components/ui/action-button';
import DetailRow from '../../../components/ui/detail-row';
import FlexBox from '../../../components/ui/flex-box';
import NoticeBanner from '../../../components/ui/notice-banner';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { useAction } from '../../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatDate } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import { formatDayCount } from '../../../utils/tv-labels';
import ArtworkHero from '../artwork-hero';
import HighlightList from '../highlight-list';
import { useTvSubscriptions } from './use-billing';

/** The result of `billing.purchase`, for a Billing that opens no receipt of its own. */
function OutcomeNotice({ outcome }) {
  const notices = {
    succeeded: { tone: 'success', title: t`Subscription confirmed` },
    failed: {
      tone: 'error',
      title: t`The payment was declined.`,
      children: t`Nothing was charged.`,
    },
    pending: {
      tone: 'warning',
      title: t`No need to start again.`,
      children: t`Waiting for confirmation`,
    },
  };
  return outcome && <NoticeBanner {...notices[outcome]} />;
}

function findRenewalError(subscription, nowMs) {
  const retryAt = getEarliestTvRenewal(subscription);
  return nowMs < retryAt ? { reason: 'TV_RENEWAL_TOO_EARLY', details: { retryAt } } : null;
}

/** Route params: `plan`. */
export default function TvPlanScreen({ route }) {
  const { plan } = route.params;
  const { billing, clock } = useRuntime();
  const isOnline = useIsOnline();
  const subscriptions = useTvSubscriptions();
  const [outcome, setOutcome] = useState(null);
  const purchase = useAction(async () => {
    setOutcome(null);
    const state = await billing.purchase(plan.id);
    setOutcome(state);
    if (state === 'succeeded') await subscriptions.refresh();
  });

  const nowMs = clock.now();
  const subscription = subscriptions.data?.find(({ planId }) => planId === plan.id) ?? null;
  const isActive = subscription && getTvSubscriptionState(subscription, nowMs) === 'active';
  const renewalError = subscription && findRenewalError(subscription, nowMs);
  const { endAt } = getNextTvPeriod(subscription, plan.periodDays, nowMs);
  const price = formatXof(plan.priceXof);

  const footer = (
    <>
      <OutcomeNotice outcome={outcome} />
      <ErrorNotice error={purchase.error ?? renewalError} />
      <ActionButton
        label={subscription ? t`Renew · ${price}` : t`Subscribe · ${price}`}
        isDisabled={!isOnline || Boolean(renewalError) || outcome === 'pending'}
        isLoading={purchase.isRunning}
        onPress={purchase.run}
      />
    </>
  );
  return (
    <ScreenLayout
      title={localizeText(plan.name)}
      hero={<ArtworkHero imageUrl={plan.imageUrl} icon={Tv} />}
      footer={footer}
    >
      <ConnectionNotice queries={[subscriptions]} />
      <FlexBox gap="xs">
        <StyledText variant="display" role="heading">
          {localizeText(plan.name)}
        </StyledText>
        <StyledText color="textSecondary">{localizeText(plan.description)}</StyledText>
      </FlexBox>
      <HighlightList highlights={plan.highlights} />
      <SurfaceCard>
        {isActive && (
          <DetailRow label={t`Current end date`} value={formatDate(subscription.renewsAt)} />
        )}
        <DetailRow label={t`Duration`} value={formatDayCount(plan.periodDays)} />
        <DetailRow label={isActive ? t`New end date` : t`Valid until`} value={formatDate(endAt)} />
        <StyledText variant="small" color="textSecondary">
          {isActive
            ? t`Renewing early adds to the days that you have left.`
            : t`No automatic renewal: you pay only when you choose to.`}
        </StyledText>
      </SurfaceCard>
    </ScreenLayout>
  );
}
