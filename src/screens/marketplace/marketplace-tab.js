import { t } from '@lingui/core/macro';
import { isPastEvent } from '@tama/functions/domain/events';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';

import { getEventsQuery, getFeaturedEventQuery, getOffersQuery } from '../../api/queries/shop';
import ScreenLayout from '../../components/ui/screen-layout';
import SkeletonBlock from '../../components/ui/skeleton-block';
import TileGrid from '../../components/ui/tile-grid';
import { RADIUS } from '../../constants/design-tokens';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import AccountNotices from '../home/account-notices';
import HomeHeader from '../home/home-header';
import CardCarousel from './card-carousel';
import CardSkeleton from './card-skeleton';
import EventTile from './events/event-tile';
import FeaturedEvent, { FEATURED_EVENT_HEIGHT } from './events/featured-event';
import { isUsableTicket } from './events/ticket-records';
import { useSavedTickets, useTicketDownload } from './events/use-saved-tickets';
import PurchaseShortcuts from './purchase-shortcuts';
import LiveScoresSection from './scores/live-scores-section';
import ProductCard from './store/product-card';

const OFFER_CARD_STYLE = { width: 148 };

export default function MarketplaceTab({ navigation }) {
  const nowMs = useRuntime().clock.now();
  const isOnline = useIsOnline();
  const featuredEvents = useQuery(getFeaturedEventQuery(nowMs));
  const events = useQuery(getEventsQuery(nowMs));
  const offers = useQuery(getOffersQuery());
  const ticketDownload = useTicketDownload();
  const ticketCount = useSavedTickets().filter((ticket) => isUsableTicket(ticket, nowMs)).length;

  const queries = [offers, featuredEvents, events, ticketDownload];
  const isLoading = (query) => isOnline && !query.data && !query.error;
  const listUpcoming = ({ data = [] }) => data.filter((event) => !isPastEvent(event, nowMs));
  const featuredEvent = listUpcoming(featuredEvents)[0] ?? listUpcoming(events)[0];
  const otherEvents = listUpcoming(events).filter(({ id }) => id !== featuredEvent.id);

  const openScreen = (name, params) => () => navigation.navigate(name, params);
  const tiles = [
    { icon: Ticket, label: t`Events`, onPress: openScreen('Events') },
    { icon: Gamepad2, label: t`Games & e-cards`, onPress: openScreen('Ecards') },
    { icon: Trophy, label: t`Scores`, onPress: openScreen('Scores') },
    { icon: ShoppingBag, label: t`Store`, onPress: openScreen('Store') },
    { icon: Newspaper, label: t`Lifestyle`, onPress: openScreen('Lifestyle') },
    { icon: Tv, label: t`TV & VOD`, onPress: openScreen('Tv') },
  ];

  return (
    <ScreenLayout
      isTab
      hero={<HomeHeader />}
      onRefresh={() => Promise.all(queries.map((query) => query.refresh()))}
    >
      <AccountNotices queries={queries} />
      {isLoading(featuredEvents) ? (
        <SkeletonBlock height={FEATURED_EVENT_HEIGHT} radius={RADIUS.card} />
      ) : (
        featuredEvent && <FeaturedEvent event={featuredEvent} />
      )}
      <TileGrid tiles={tiles} columnCount={3} />
      <PurchaseShortcuts ticketCount={ticketCount} />
      <LiveScoresSection />
      {isLoading(offers) && <CardSkeleton columnCount={2} imageHeight={148} />}
      <CardCarousel
        title={t`Current offers`}
        action={{ label: t`See all`, onPress: openScreen('Store', { filter: 'offers' }) }}
        items={offers.data}
        renderCard={(product) => (
          <ProductCard key={product.id} product={product} style={OFFER_CARD_STYLE} />
        )}
      />
      <CardCarousel
        title={t`Going out`}
        action={{ label: t`See all`, onPress: openScreen('Events') }}
        items={otherEvents}
        renderCard={(event) => <EventTile key={event.id} event={event} />}
      />
    </ScreenLayout>
  );
}
