import { t } from '@lingui/core/macro';
import Store from 'lucide-react-native/icons/store';

import AmountForm from '../../../components/amount-form';
import PayeeCard from '../../../components/payee-card';
import { useRuntime } from '../../../hooks/use-runtime';
import { createMerchantIntent } from './merchant-intent';

const PRESET_AMOUNTS = [500, 1000, 2000, 5000];

/** Route params: `merchant` and `code`, as createMerchantIntent takes them. */
export default function MerchantAmountScreen({ route }) {
  const { payments } = useRuntime();
  const { merchant, code } = route.params;
  return (
    <AmountForm
      minXof={1}
      presets={PRESET_AMOUNTS}
      getNote={() => t`No fee`}
      onSubmit={(amountXof) =>
        payments.requestPayment(createMerchantIntent({ merchant, code, amountXof }))
      }
    >
      <PayeeCard icon={Store} name={merchant.name} subtitle={merchant.address} />
    </AmountForm>
  );
}
