import { t } from '@lingui/core/macro';
import { EVENT_CATEGORIES, isPastEvent } from '@tama/functions/domain/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';

import { getEventsQuery } from '../../../api/queries/shop';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useRuntime } from '../../../hooks/use-runtime';
import CardSkeleton from '../card-skeleton';
import HeaderLink from '../header-link';
import EventCard from './event-card';
import { EVENT_CATEGORY_LABELS } from './event-labels';

export default function EventsScreen({ navigation }) {
  const nowMs = useRuntime().clock.now();
  const [category, setCategory] = useState(null);
  const query = usePagedQuery(getEventsQuery(nowMs, category));

  const options = [
    { value: null, label: t`All` },
    ...EVENT_CATEGORIES.map((value) => ({ value, label: EVENT_CATEGORY_LABELS[value]() })),
  ];
  const empty = {
    icon: CalendarDays,
    title: t`No upcoming events`,
    message: t`New dates appear here as soon as tickets go on sale.`,
    action: category
      ? { label: t`See all events`, onPress: () => setCategory(null) }
      : { label: t`Back to the marketplace`, onPress: navigation.goBack },
  };
  const ticketsLink = <HeaderLink icon={Ticket} label={t`My tickets`} routeName="MyTickets" />;

  return (
    <ScreenLayout variant="list" title={t`Events`} headerAction={ticketsLink}>
      <QueryList
        query={query}
        items={query.data?.filter((event) => !isPastEvent(event, nowMs))}
        header={<ChoicePills options={options} value={category} onChange={setCategory} />}
        skeleton={<CardSkeleton rowCount={3} imageHeight={164} />}
        empty={empty}
        renderItem={({ item }) => <EventCard event={item} />}
      />
    </ScreenLayout>
  );
}
