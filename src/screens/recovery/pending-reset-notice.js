import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';

import CountdownText from '../../components/countdown-text';
import NoticeBanner from '../../components/ui/notice-banner';
import { usePendingReset } from './use-pending-reset';

/** The countdown of a requested PIN reset, or nothing if there is none. */
export default function PendingResetNotice() {
  const navigation = useNavigation();
  const reset = usePendingReset();
  if (!reset) return null;
  if (reset.isEffective) {
    return <NoticeBanner tone="success">{t`Your new PIN works now.`}</NoticeBanner>;
  }

  const cancelAction = {
    label: t({ message: 'Cancel it', context: 'PIN reset' }),
    onPress: () => navigation.navigate('CancelPinReset'),
  };
  return (
    <NoticeBanner tone="warning" icon={Hourglass} action={reset.isCancellable && cancelAction}>
      <CountdownText
        variant="smallStrong"
        color="warning"
        deadlineMs={reset.effectiveAt}
        formatText={(time) => t`New PIN active in ${time}.`}
      />{' '}
      {reset.isCancellable ? t`Didn’t ask for it?` : t`Entering your old PIN cancels the reset.`}
    </NoticeBanner>
  );
}
