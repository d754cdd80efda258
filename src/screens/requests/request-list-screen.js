import { t } from '@lingui/core/macro';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';

import { getMoneyRequestsQuery } from '../../api/queries/money-requests';
import DayGroupedList from '../../components/day-grouped-list';
import ActionButton from '../../components/ui/action-button';
import ChoicePills from '../../components/ui/choice-pills';
import ScreenLayout from '../../components/ui/screen-layout';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useIsOnline, useUserId } from '../../hooks/use-runtime';
import RequestRow from './request-row';

const EMPTY_STATES = {
  payer: () => ({
    icon: Inbox,
    title: t`No requests received`,
    message: t`When someone asks you for money, you can pay or decline here.`,
  }),
  requester: () => ({
    icon: HandCoins,
    title: t`No requests sent`,
    message: t`Ask someone for money, and follow the answer here.`,
  }),
};

export default function RequestListScreen({ navigation }) {
  const isOnline = useIsOnline();
  const [role, setRole] = useState('payer');
  const query = usePagedQuery(getMoneyRequestsQuery(useUserId(), role), { isLive: true });
  const options = [
    { value: 'payer', label: t({ message: 'Received', context: 'requests' }) },
    { value: 'requester', label: t({ message: 'Sent', context: 'requests' }) },
  ];
  const footer = (
    <ActionButton
      icon={HandCoins}
      label={t`Request money`}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('RequestPayer')}
    />
  );
  return (
    <ScreenLayout variant="list" title={t`My requests`} footer={footer}>
      <DayGroupedList
        query={query}
        header={<ChoicePills options={options} value={role} onChange={setRole} />}
        empty={EMPTY_STATES[role]()}
        renderRow={(moneyRequest) => <RequestRow moneyRequest={moneyRequest} />}
      />
    </ScreenLayout>
  );
}
