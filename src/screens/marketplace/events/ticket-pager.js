import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import FlexBox from '../../../components/ui/flex-box';
import IconButton from '../../../components/ui/icon-button';
import StyledText from '../../../components/ui/styled-text';

/** Moves between `tickets`, of which `ticket` is on screen. `onSelect` gets a ticket's id. */
export default function TicketPager({ tickets, ticket, onSelect }) {
  const index = tickets.indexOf(ticket);
  const { sequenceNumber, quantity } = ticket;
  const renderButton = (icon, label, targetTicket) => (
    <IconButton
      icon={icon}
      label={label}
      color="onHeader"
      background="headerControl"
      isDisabled={!targetTicket}
      onPress={() => onSelect(targetTicket.id)}
    />
  );
  return (
    <FlexBox isRow gap="lg" justify="center">
      {renderButton(ChevronLeft, t`Previous ticket`, tickets[index - 1])}
      <StyledText variant="bodyStrong" color="onHeader" aria-live="polite">
        {t`Ticket ${sequenceNumber} of ${quantity}`}
      </StyledText>
      {renderButton(ChevronRight, t`Next ticket`, tickets[index + 1])}
    </FlexBox>
  );
}
