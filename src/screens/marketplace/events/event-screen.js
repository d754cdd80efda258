import { t } from '@lingui/core/macro';
import { isPastEvent } from '@tama/functions/domain/events';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getEventQuery } from '../../../api/queries/shop';
import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import NoticeBanner from '../../../components/ui/notice-banner';
import ScreenHeader from '../../../components/ui/screen-header';
import ScreenLayout from '../../../components/ui/screen-layout';
import SectionTitle from '../../../components/ui/section-title';
import StyledText from '../../../components/ui/styled-text';
import { useQuery } from '../../../hooks/use-query';
import { useRuntime } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatTime } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import PriceOption from '../price-option';
import { describeAvailability, formatEventDay } from './event-labels';
import EventPoster from './event-poster';
import TicketPurchaseBar from './ticket-purchase-bar';

/** Returns the reason why no tier of `event` can be bought, or null. */
function getClosureReason({ event, isDeleted, nowMs }) {
  if (isDeleted) return 'EVENT_NOT_FOUND';
  return isPastEvent(event, nowMs) ? 'EVENT_PAST' : null;
}

/** Route params: `event`, the list's copy, which shows until the live document arrives. */
export default function EventScreen({ route }) {
  const nowMs = useRuntime().clock.now();
  const query = useQuery(getEventQuery(route.params.event.id), { isLive: true });
  const event = query.data ?? route.params.event;
  const closureReason = getClosureReason({ event, isDeleted: query.data === null, nowMs });

  const availableTiers = closureReason ? [] : event.tiers.filter(({ remaining }) => remaining > 0);
  const [tierId, setTierId] = useState(availableTiers[0]?.id);
  const selectedTier = availableTiers.find(({ id }) => id === tierId);

  function renderFooter() {
    if (selectedTier) return <TicketPurchaseBar event={event} tier={selectedTier} />;
    if (closureReason) return <ActionButton isDisabled label={t`Sales closed`} />;
    const label = availableTiers.length > 0 ? t`Choose a ticket` : t`Sold out`;
    return <ActionButton isDisabled label={label} />;
  }

  const hero = (
    <EventPoster event={event} titleVariant="display" style={styles.poster}>
      <ScreenHeader color="onHeader" />
    </EventPoster>
  );
  return (
    <ScreenLayout title={localizeText(event.title)} hero={hero} footer={renderFooter()}>
      <ConnectionNotice queries={[query]} />
      {closureReason && (
        <NoticeBanner tone="warning">{getErrorMessage({ reason: closureReason })}</NoticeBanner>
      )}
      <FlexBox gap="sm">
        <ListRow
          leading={<IconBadge icon={Calendar} />}
          title={formatEventDay(event.startsAt, { isLong: true })}
          subtitle={formatTime(event.startsAt)}
          style={styles.factRow}
        />
        <ListRow
          leading={<IconBadge icon={MapPin} />}
          title={event.venue}
          subtitle={event.locality}
          style={styles.factRow}
        />
      </FlexBox>
      <SectionTitle title={t`Tickets`} />
      <FlexBox gap="sm" role="radiogroup">
        {event.tiers.map((tier) => (
          <PriceOption
            key={tier.id}
            name={localizeText(tier.name)}
            priceXof={tier.priceXof}
            availability={closureReason ? null : describeAvailability(tier)}
            isSelected={tier === selectedTier}
            isDisabled={!availableTiers.includes(tier)}
            onSelect={() => setTierId(tier.id)}
          />
        ))}
      </FlexBox>
      <SectionTitle title={t`About the event`} />
      <StyledText color="textSecondary">{localizeText(event.description)}</StyledText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  poster: { minHeight: 250 },
  factRow: { minHeight: 0, paddingVertical: 0 },
});
