import { useNavigation } from '@react-navigation/native';

import ContactAvatar from '../../components/ui/contact-avatar';
import FlexBox from '../../components/ui/flex-box';
import ListRow from '../../components/ui/list-row';
import StatusPill from '../../components/ui/status-pill';
import StyledText from '../../components/ui/styled-text';
import { useRuntime, useUserId } from '../../hooks/use-runtime';
import { formatXof } from '../../utils/format-values';
import { describeMoneyRequest } from './request-labels';

/** A money request with its state. It opens the request. */
export default function RequestRow({ moneyRequest }) {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const { name, typeLabel, status } = describeMoneyRequest(moneyRequest, useUserId(), clock.now());
  const amount = formatXof(moneyRequest.amountXof);
  const openRequest = () =>
    navigation.navigate('MoneyRequest', { moneyRequestId: moneyRequest.id, moneyRequest });
  return (
    <ListRow
      leading={<ContactAvatar name={name} />}
      title={name}
      subtitle={typeLabel}
      label={[name, typeLabel, amount, status.label].join(', ')}
      onPress={openRequest}
      trailing={
        <FlexBox align="flex-end">
          <StyledText variant="bodyStrong">{amount}</StyledText>
          <StatusPill {...status} />
        </FlexBox>
      }
    />
  );
}
