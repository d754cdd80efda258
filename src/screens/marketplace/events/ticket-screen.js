import { t } from '@lingui/core/macro';
import TicketX from 'lucide-react-native/icons/ticket-x';

import { getPurchaseTicketsQuery } from '../../../api/queries/shop';
import QueryContent from '../../../components/query-content';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useQuery } from '../../../hooks/use-query';
import { useUserId } from '../../../hooks/use-runtime';
import CardSkeleton from '../card-skeleton';
import TicketViewer from './ticket-viewer';
import { useSavedTickets } from './use-saved-tickets';

/** Route params: `transactionId`, the purchase. Online, a scan at the gate shows at once. */
export default function TicketScreen({ navigation, route }) {
  const { transactionId } = route.params;
  const query = useQuery(getPurchaseTicketsQuery(useUserId(), transactionId), { isLive: true });
  const tickets = useSavedTickets(query.data)
    .filter((ticket) => ticket.transactionId === transactionId)
    .sort((a, b) => a.sequenceNumber - b.sequenceNumber);

  if (tickets.length > 0) return <TicketViewer tickets={tickets} />;
  const empty = {
    icon: TicketX,
    title: t`Ticket not found`,
    action: { label: t`My tickets`, onPress: () => navigation.replace('MyTickets') },
  };
  return (
    <ScreenLayout title={t`My ticket`}>
      <QueryContent query={query} skeleton={<CardSkeleton imageHeight={420} />} empty={empty} />
    </ScreenLayout>
  );
}
