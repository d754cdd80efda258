import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import ActionButton from '../../components/ui/action-button';
import { formatDateTime } from '../../utils/format-dates';
import { localizeText } from '../../utils/format-values';
import { formatDayCount } from '../../utils/tv-labels';
import ReceiptCode from './ecards/receipt-code';
import { useTvSubscriptions } from './tv/use-billing';

function EcardActions({ transaction }) {
  const navigation = useNavigation();
  const [label, routeName] =
    transaction.state === 'succeeded'
      ? [t`See my codes`, 'MyCodes']
      : [t`Browse e-cards`, 'Ecards'];
  return (
    <ActionButton variant="link" label={label} onPress={() => navigation.navigate(routeName)} />
  );
}

function TvActions() {
  const navigation = useNavigation();
  // Reading now keeps the new end date readable if the connection ends before TV and VOD is opened.
  useTvSubscriptions();
  return (
    <ActionButton
      variant="link"
      label={t`See TV & VOD`}
      onPress={() => navigation.navigate('Tv')}
    />
  );
}

export default {
  buyEcard: {
    getTitle: () => t`Your code is ready`,
    getRows: ({ counterparty, details: { label } }) =>
      [
        { label: t`E-card`, value: counterparty },
        label && { label: t`Content`, value: localizeText(label) },
      ].filter(Boolean),
    PrivateHighlight: ReceiptCode,
    Actions: EcardActions,
  },

  subscribeTv: {
    getTitle: () => t`Subscription confirmed`,
    getRows: ({ state, details: { planName, periodDays, renewsAt } }) =>
      [
        { label: t`Subscription`, value: localizeText(planName) },
        { label: t`Duration`, value: formatDayCount(periodDays) },
        state === 'succeeded' && { label: t`Valid until`, value: formatDateTime(renewsAt) },
      ].filter(Boolean),
    Actions: TvActions,
  },
};
