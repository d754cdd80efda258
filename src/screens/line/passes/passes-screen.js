import { t } from '@lingui/core/macro';
import { isPromotionActive, PASS_CATEGORIES } from '@tama/functions/domain/passes';
import { useEffect, useEffectEvent, useState } from 'react';

import { getPassesQuery } from '../../../api/queries/line';
import ConnectionNotice from '../../../components/connection-notice';
import QueryContent from '../../../components/query-content';
import ChoicePills from '../../../components/ui/choice-pills';
import FlexBox from '../../../components/ui/flex-box';
import NoticeBanner from '../../../components/ui/notice-banner';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useIsOperatorLine } from '../../../hooks/use-account';
import { useQuery } from '../../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import ReceivingLineCard from '../receiving-line-card';
import RecipientRequiredNotice from '../recipient-required-notice';
import { useCurrentTime } from '../use-current-time';
import PassCard from './pass-card';
import { CATEGORY_PRESENTATION } from './pass-labels';
import PassListSkeleton from './pass-list-skeleton';
import { usePassPurchase } from './use-pass-purchase';
import UssdCode from './ussd-code';

/** Returns the passes of `category`: promotions first, then by price. */
function selectPasses(passes, category, nowMs) {
  const getRank = (pass) => (isPromotionActive(pass, nowMs) ? 0 : 1);
  return passes
    .filter((pass) => pass.category === category)
    .sort((a, b) => getRank(a) - getRank(b) || a.priceXof - b.priceXof);
}

/** Route params, both optional: `passId`, whose offer opens at once, and the gift's `recipient`. */
export default function PassesScreen({ navigation, route }) {
  const { passId, recipient } = route.params ?? {};
  const { config } = useRuntime();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const catalog = useQuery(getPassesQuery());
  const isOperatorLine = useIsOperatorLine();
  const { buyPass, ussdSheet } = usePassPurchase(recipient);
  const [selectedCategory, setSelectedCategory] = useState(null);

  // A USSD code buys for the line that dials it, so a gift needs a connection.
  const canBuy = recipient ? isOnline : isOperatorLine;
  const needsRecipient = !recipient && !isOperatorLine;
  const openRecipientPicker = () =>
    navigation.navigate('LineRecipient', { returnRoute: route.name });
  const linkedPass = catalog.data?.find(({ id }) => id === passId);
  const linkedPassId = linkedPass?.id;
  const openLinkedPass = useEffectEvent(() => canBuy && buyPass(linkedPass));
  useEffect(() => {
    if (linkedPassId) openLinkedPass();
  }, [linkedPassId]);

  const category = selectedCategory ?? linkedPass?.category ?? 'internet';
  const categoryOptions = PASS_CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_PRESENTATION[value].getLabel(),
  }));
  const emptyCategory = {
    icon: CATEGORY_PRESENTATION[category].icon,
    title: t`No pass of this kind for now`,
    message: t`Look in the other categories.`,
  };
  const passes = catalog.data && selectPasses(catalog.data, category, nowMs);

  return (
    <ScreenLayout title={t`Buy a pass`} onRefresh={catalog.refresh}>
      {catalog.data && <ConnectionNotice queries={[catalog]} />}
      {!isOnline && canBuy ? (
        <UssdCode label={t`No data left? Buy a pass by dialling:`} code={config.passUssdCode} />
      ) : (
        <ReceivingLineCard recipient={recipient} />
      )}
      {needsRecipient && <RecipientRequiredNotice />}
      {passId && catalog.data && !linkedPass && (
        <NoticeBanner tone="warning">{getErrorMessage({ reason: 'OFFER_NOT_FOUND' })}</NoticeBanner>
      )}
      <ChoicePills options={categoryOptions} value={category} onChange={setSelectedCategory} />
      <QueryContent
        isCompact
        query={{ ...catalog, data: passes }}
        skeleton={<PassListSkeleton />}
        empty={emptyCategory}
      >
        {() => (
          <FlexBox gap="md">
            {passes.map((pass) => (
              <PassCard
                key={pass.id}
                pass={pass}
                nowMs={nowMs}
                isDisabled={!canBuy && !isOnline}
                onPress={() => (needsRecipient ? openRecipientPicker() : buyPass(pass))}
              />
            ))}
          </FlexBox>
        )}
      </QueryContent>
      {ussdSheet}
    </ScreenLayout>
  );
}
