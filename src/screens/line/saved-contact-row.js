import { t } from '@lingui/core/macro';

import DetailRow from '../../components/ui/detail-row';
import { useSavedContactName } from '../../hooks/use-contacts';

/** Names the receiving line of an outgoing `transaction`, if it is a saved Contact. */
export default function SavedContactRow({ transaction }) {
  const name = useSavedContactName(transaction.counterpartyMsisdn);
  if (!name || transaction.direction === 'in') return null;
  return <DetailRow label={t`Recipient`} value={name} />;
}
