import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import ConnectionNotice from '../../components/connection-notice';
import ActionButton from '../../components/ui/action-button';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SurfaceCard from '../../components/ui/surface-card';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import OutcomeHero from './outcome-hero';

/** A payment whose reply was lost. `isUnrecorded` means that the server has not received it. */
export default function UnconfirmedReceipt({ intent, isUnrecorded }) {
  const navigation = useNavigation();
  const { payments } = useRuntime();
  const isOnline = useIsOnline();

  function dismissPayment() {
    payments.dismissIntent(intent);
    navigation.popToTop();
  }

  const footer = isUnrecorded ? (
    <>
      <ActionButton variant="secondary" label={t`Give up`} onPress={dismissPayment} />
      <ActionButton
        label={t`Try again`}
        isDisabled={!isOnline}
        onPress={() => payments.requestPayment(intent)}
      />
    </>
  ) : (
    <ActionButton label={t`Back to home`} onPress={navigation.popToTop} />
  );
  const title = isUnrecorded ? t`Payment not received` : t`Processing`;
  return (
    <ScreenLayout
      hero={<OutcomeHero state="pending" title={title} payment={intent} />}
      footer={footer}
    >
      <SurfaceCard isList>
        <ListRow
          leading={<IconBadge icon={Clock} />}
          title={intent.review.name}
          subtitle={isUnrecorded ? t`The request did not reach Tama` : t`Checking this payment`}
        />
      </SurfaceCard>
      {isUnrecorded ? (
        <NoticeBanner icon={ShieldCheck} title={t`Nothing has been charged so far.`}>
          {t`You can try again safely: this payment cannot be charged twice.`}
        </NoticeBanner>
      ) : (
        <NoticeBanner tone="warning" icon={ShieldCheck} title={t`No need to start again.`}>
          {t`The reply was lost. The result will show here as soon as we reach Tama.`}
        </NoticeBanner>
      )}
      <ConnectionNotice />
    </ScreenLayout>
  );
}
