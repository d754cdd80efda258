import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent, useState } from 'react';

import { getLatestDepositQuery } from '../../api/queries/checkout';
import ConnectionNotice from '../../components/connection-notice';
import HeroCard from '../../components/ui/hero-card';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE } from '../../constants/design-tokens';
import { useQuery } from '../../hooks/use-query';
import { useRuntime, useSession, useUserId } from '../../hooks/use-runtime';
import { resetToScreen } from '../../navigation/reset-to-screen';

function listSteps() {
  return [
    { title: t`Go to a Telecom Money agent`, subtitle: t`Take your identity document with you.` },
    {
      title: t`Give your number and the cash`,
      subtitle: t`Check the name that the agent reads to you.`,
    },
    {
      title: t`Wait for your receipt`,
      subtitle: t`It opens here as soon as the money is in your wallet.`,
    },
  ];
}

/** Calls `onDeposit(transaction)` when a cash deposit arrives after the calling screen opened. */
function useNewCashDeposit(onDeposit) {
  const { clock } = useRuntime();
  const [openedAt] = useState(clock.now);
  const [deposit] = useQuery(getLatestDepositQuery(useUserId()), { isLive: true }).data ?? [];
  const hasArrived = deposit?.operation === 'cashDeposit' && deposit.createdAt >= openedAt;

  const reportDeposit = useEffectEvent(() => onDeposit(deposit));
  useEffect(() => {
    if (hasArrived) reportDeposit();
  }, [hasArrived]);
}

export default function CashDepositScreen({ navigation }) {
  const msisdn = useSession((session) => session.msisdn);
  useNewCashDeposit((transaction) =>
    resetToScreen(navigation, 'Receipt', { transaction, isNew: true }),
  );

  return (
    <ScreenLayout title={t`Deposit cash`}>
      <ConnectionNotice />
      <HeroCard gap="xs" style={{ paddingVertical: SPACE.xl }}>
        <StyledText variant="small" color="onHeaderSecondary">
          {t`Number to give the agent`}
        </StyledText>
        <StyledText variant="display" color="onHeader" selectable>
          {formatMobileNumber(msisdn)}
        </StyledText>
        <StyledText variant="smallStrong" color="accent">{t`Deposits are free`}</StyledText>
      </HeroCard>
      <SurfaceCard isList>
        {listSteps().map((step, index) => (
          <ListRow
            key={step.title}
            {...step}
            style={{ paddingVertical: SPACE.md }}
            leading={
              <IconBadge>
                <StyledText variant="title" color="primary" allowFontScaling={false}>
                  {index + 1}
                </StyledText>
              </IconBadge>
            }
          />
        ))}
      </SurfaceCard>
      <NoticeBanner tone="warning" icon={ShieldCheck} title={t`Keep your PIN to yourself.`}>
        {t`An agent never needs it, or an SMS code, to make a deposit.`}
      </NoticeBanner>
    </ScreenLayout>
  );
}
