import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { createTicketRecords } from '@tama/functions/domain/events';
import Ticket from 'lucide-react-native/icons/ticket';

import PurchaseLink from '../purchase-link';
import { useSavedTickets, useTicketDownload } from './use-saved-tickets';

/** Links a receipt to its tickets. New ones are saved from the Transaction, without waiting for a read. */
export default function TicketsHighlight({ transaction, isNew }) {
  const navigation = useNavigation();
  const { imageUrl, quantity, qrPayloads } = transaction.details;
  // The tickets of an older purchase may have been used since, which only the server knows.
  useSavedTickets(isNew ? createTicketRecords(transaction, qrPayloads) : []);
  useTicketDownload();
  return (
    <PurchaseLink
      imageUrl={imageUrl}
      icon={Ticket}
      title={plural(quantity, { one: 'See my ticket', other: 'See my tickets' })}
      subtitle={t`Works without a connection`}
      onPress={() => navigation.navigate('Ticket', { transactionId: transaction.id })}
    />
  );
}
