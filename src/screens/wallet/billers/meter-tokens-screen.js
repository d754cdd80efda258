import { t } from '@lingui/core/macro';
import Zap from 'lucide-react-native/icons/zap';

import ConnectionNotice from '../../../components/connection-notice';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { TOUCH_TARGET } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatDay } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import { formatReference } from './format-reference';
import MeterTokens from './meter-tokens';
import { useMeterPayments } from './use-meter-payments';

/** The tokens that are saved on this phone. It reads nothing from the server. */
export default function MeterTokensScreen({ navigation }) {
  const { clock } = useRuntime();
  const meterPayments = useMeterPayments();

  function renderPayment(transaction) {
    const { id, amountXof, createdAt, details } = transaction;
    return (
      <SurfaceCard key={id}>
        <ListRow
          leading={<IconBadge icon={Zap} />}
          title={formatReference(details.customerReference)}
          subtitle={`${formatXof(amountXof)} · ${formatDay(createdAt, clock.now())}`}
          onPress={() => navigation.navigate('Receipt', { transaction })}
          style={{ minHeight: TOUCH_TARGET, paddingVertical: 0 }}
        />
        <MeterTokens transaction={transaction} />
      </SurfaceCard>
    );
  }

  return (
    <ScreenLayout title={t`My meter codes`}>
      <ConnectionNotice />
      <StyledText variant="small" color="textSecondary">
        {t`Your latest codes stay here, even offline. Older ones are on their receipts.`}
      </StyledText>
      {meterPayments.map(renderPayment)}
    </ScreenLayout>
  );
}
