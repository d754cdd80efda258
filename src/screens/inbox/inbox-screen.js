import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';

import DayGroupedList from '../../components/day-grouped-list';
import ErrorNotice from '../../components/error-notice';
import ActionButton from '../../components/ui/action-button';
import ChoicePills from '../../components/ui/choice-pills';
import ScreenLayout from '../../components/ui/screen-layout';
import { SPACE } from '../../constants/design-tokens';
import { useIsOnline } from '../../hooks/use-runtime';
import InboxRow from './inbox-row';
import { useInbox } from './use-inbox';

export default function InboxScreen({ navigation }) {
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState('all');
  const { query, hasUnread, markAll, markItemRead } = useInbox(filter);

  const options = [
    { value: 'all', label: t({ message: 'All', context: 'notifications' }) },
    { value: 'unread', label: t({ message: 'Unread', context: 'notifications' }) },
  ];
  const emptyStates = {
    all: {
      icon: Bell,
      title: t`No notifications yet`,
      message: t`Money received, requests and reminders will appear here.`,
      action: { label: t`Back to home`, variant: 'secondary', onPress: navigation.goBack },
    },
    unread: {
      icon: CheckCheck,
      title: t`You are up to date`,
      message: t`You have read all your notifications.`,
      action: { label: t`See all`, variant: 'secondary', onPress: () => setFilter('all') },
    },
  };
  const markAllButton = (hasUnread || markAll.isRunning) && (
    <ActionButton
      variant="link"
      icon={CheckCheck}
      label={t`Read all`}
      accessibilityLabel={t`Mark all as read`}
      isDisabled={!isOnline}
      isLoading={markAll.isRunning}
      onPress={markAll.run}
      style={{ paddingHorizontal: SPACE.sm }}
    />
  );
  const header = (
    <>
      <ErrorNotice error={markAll.error} />
      <ChoicePills options={options} value={filter} onChange={setFilter} />
    </>
  );
  return (
    <ScreenLayout variant="list" title={t`Notifications`} headerAction={markAllButton}>
      <DayGroupedList
        query={query}
        header={header}
        empty={emptyStates[filter]}
        renderRow={(item) => <InboxRow notification={item} onRead={markItemRead} />}
      />
    </ScreenLayout>
  );
}
