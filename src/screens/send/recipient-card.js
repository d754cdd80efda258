import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import ErrorNotice from '../../components/error-notice';
import PayeeCard from '../../components/payee-card';

/** The state of a `lookUpRecipient` `lookup`. `msisdn` is absent when the lookup is by alias. */
export default function RecipientCard({ lookup, msisdn, trailing }) {
  const { data: recipient, error, refresh } = lookup;
  if (recipient) {
    const number = formatMobileNumber(recipient.msisdn);
    return <PayeeCard name={recipient.name} subtitle={number} trailing={trailing} />;
  }
  return (
    <>
      <PayeeCard
        name={msisdn ? formatMobileNumber(msisdn) : t`Scanned code`}
        subtitle={error ? t`Name not checked` : t`Checking the name…`}
      />
      <ErrorNotice error={error} action={{ label: t`Try again`, onPress: refresh }} />
    </>
  );
}
