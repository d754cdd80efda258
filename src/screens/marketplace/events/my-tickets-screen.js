import { t } from '@lingui/core/macro';
import Ticket from 'lucide-react-native/icons/ticket';

import { getTicketsQuery } from '../../../api/queries/shop';
import QueryList from '../../../components/query-list';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonCards from '../../../components/ui/skeleton-cards';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useRuntime, useUserId } from '../../../hooks/use-runtime';
import PurchaseCard from './purchase-card';
import { groupPurchases } from './ticket-records';
import { useSavedTickets, useScheduleUpdate, useTicketDownload } from './use-saved-tickets';

function createSection(heading, purchases) {
  return purchases.length > 0 ? [{ id: heading, heading }, ...purchases] : [];
}

function renderRow({ item }) {
  if (!item.heading) return <PurchaseCard purchase={item} />;
  return (
    <StyledText
      variant="smallStrong"
      color="textSecondary"
      role="heading"
      style={{ marginBottom: SPACE.sm }}
    >
      {item.heading}
    </StyledText>
  );
}

/** Lists the tickets saved on this phone. Each page that the server returns updates them. */
export default function MyTicketsScreen({ navigation }) {
  const { clock } = useRuntime();
  const query = usePagedQuery(getTicketsQuery(useUserId()));
  const tickets = useSavedTickets(query.data);
  useTicketDownload();
  useScheduleUpdate(tickets);

  const { upcoming, past } = groupPurchases(tickets, clock.now());
  const rows = [
    ...createSection(t`Upcoming`, upcoming),
    ...createSection(t`Past or refunded`, past),
  ];
  const empty = {
    icon: Ticket,
    title: t`No tickets yet`,
    message: t`The tickets that you buy appear here, and open without a connection.`,
    action: {
      label: t`See the events`,
      onPress: () => navigation.navigate('Events', {}, { pop: true }),
    },
  };
  return (
    <ScreenLayout variant="list" title={t`My tickets`}>
      <QueryList
        query={{ ...query, data: rows.length > 0 ? rows : query.data }}
        skeleton={<SkeletonCards />}
        empty={empty}
        getItemType={(item) => (item.heading ? 'heading' : 'purchase')}
        renderItem={renderRow}
      />
    </ScreenLayout>
  );
}
