import { t } from '@lingui/core/macro';
import { parseBillerReference } from '@tama/functions/domain/bill-reference';
import SearchX from 'lucide-react-native/icons/search-x';

import { getBillerAccountsQuery, getBillersQuery } from '../../../api/queries/billers';
import PayeeCard from '../../../components/payee-card';
import QueryContent from '../../../components/query-content';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useQuery } from '../../../hooks/use-query';
import { useRuntime, useUserId } from '../../../hooks/use-runtime';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import { getErrorMessage } from '../../../utils/error-messages';
import { localizeText } from '../../../utils/format-values';
import ReferenceForm from '../reference-form';
import PaidAccounts from './paid-accounts';

function describeFormat({ isNumeric, minLength, maxLength }) {
  if (minLength === maxLength) {
    return isNumeric ? t`${maxLength} digits` : t`${maxLength} letters or digits`;
  }
  return isNumeric
    ? t`${minLength} to ${maxLength} digits`
    : t`${minLength} to ${maxLength} letters or digits`;
}

/** Asks for the customer's reference. Route params: `billerId`. */
export default function BillerPaymentScreen({ navigation, route }) {
  const { api } = useRuntime();
  const { billerId } = route.params;
  const catalog = useQuery(getBillersQuery());
  const accounts = useQuery(getBillerAccountsQuery(useUserId())).data;
  const biller = catalog.data?.find(({ id }) => id === billerId);

  if (!biller) {
    const missingBiller = {
      icon: SearchX,
      title: t`No biller found`,
      message: getErrorMessage({ reason: 'BILLER_NOT_FOUND' }),
      action: { label: t`See all billers`, onPress: () => navigation.popTo('Billers') },
    };
    return (
      <ScreenLayout title={t`Pay a bill`}>
        <QueryContent query={{ ...catalog, data: catalog.data && null }} empty={missingBiller} />
      </ScreenLayout>
    );
  }

  const { name, category, location, referenceLabel, referenceFormat, hasAccountLookup } = biller;
  const { icon, getLabel } = BILL_CATEGORIES[category];

  async function fetchAccount({ reference }) {
    if (!hasAccountLookup) return { reference, holderName: null };
    return api.callFunction('lookUpBillerAccount', { billerId, reference });
  }
  return (
    <ReferenceForm
      title={t`Pay a bill`}
      header={<PayeeCard icon={icon} name={name} subtitle={location?.address ?? getLabel()} />}
      field={{
        label: localizeText(referenceLabel),
        placeholder: describeFormat(referenceFormat),
        hint: hasAccountLookup
          ? t`You will see the account holder’s name before you pay.`
          : t`Check it carefully: this biller does not confirm it before you pay.`,
        keyboardType: referenceFormat.isNumeric ? 'number-pad' : 'default',
        autoFocus: !accounts?.some((account) => account.billerId === billerId),
      }}
      parseText={(text) => parseBillerReference(text, referenceFormat)}
      fetchRecord={fetchAccount}
      onFound={(account) => navigation.navigate('BillerAmount', { biller, account })}
    >
      <PaidAccounts accounts={accounts} billers={[biller]} />
    </ReferenceForm>
  );
}
