import { t } from '@lingui/core/macro';

import { getContactsQuery } from '../../api/queries/account';
import DetailRow from '../../components/ui/detail-row';
import { useCacheEntry } from '../../hooks/use-query';

/** Names the receiving line of an outgoing `transaction`, if it is a saved Contact. */
export default function SavedContactRow({ transaction }) {
  const contacts = useCacheEntry(getContactsQuery(transaction.userId)).data;
  const contact = contacts?.find(({ msisdn }) => msisdn === transaction.counterpartyMsisdn);
  if (!contact || transaction.direction === 'in') return null;
  return <DetailRow label={t`Recipient`} value={contact.name} />;
}
