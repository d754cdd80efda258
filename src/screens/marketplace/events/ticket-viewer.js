import { t } from '@lingui/core/macro';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import IconButton from '../../../components/ui/icon-button';
import NoticeBanner from '../../../components/ui/notice-banner';
import ScreenLayout from '../../../components/ui/screen-layout';
import SoundRings from '../../../components/ui/sound-rings';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { useAction } from '../../../hooks/use-action';
import { useRuntime } from '../../../hooks/use-runtime';
import TicketCard from './ticket-card';
import TicketPager from './ticket-pager';
import { useScheduleUpdate } from './use-saved-tickets';

/** Shows the `tickets` of one purchase, one at a time, starting with the first valid one. */
export default function TicketViewer({ tickets }) {
  const { device } = useRuntime();
  const cardRef = useRef(null);
  const sharing = useAction(() => device.sharing.shareView(cardRef, t`My ticket`));
  const [ticketId, setTicketId] = useState(
    (tickets.find(({ state }) => state === 'valid') ?? tickets[0]).id,
  );
  const ticket = tickets.find(({ id }) => id === ticketId);
  const isValid = ticket.state === 'valid';
  useScheduleUpdate(tickets);

  const pager = tickets.length > 1 && (
    <TicketPager tickets={tickets} ticket={ticket} onSelect={setTicketId} />
  );
  const shareButton = isValid && (
    <IconButton icon={Share2} color="onHeader" label={t`Share the ticket`} onPress={sharing.run} />
  );
  return (
    <ScreenLayout
      background="header"
      title={t`My ticket`}
      headerAction={shareButton}
      footer={pager}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <SoundRings style={styles.rings} />
      </View>
      {sharing.error && (
        <NoticeBanner tone="error">{t`The ticket could not be shared. Try again.`}</NoticeBanner>
      )}
      {isValid && ticket.isRescheduled && (
        <NoticeBanner tone="warning" title={t`The date or venue has changed.`}>
          {t`Your ticket is still valid.`}
        </NoticeBanner>
      )}
      <TicketCard ref={cardRef} ticket={ticket} />
      {isValid && (
        <FlexBox isRow gap="sm" justify="center">
          <ThemedIcon icon={WifiOff} color="onHeaderSecondary" size={16} />
          <StyledText variant="small" color="onHeaderSecondary">
            {t`Works without a connection`}
          </StyledText>
        </FlexBox>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  rings: { right: -110, bottom: 0 },
});
