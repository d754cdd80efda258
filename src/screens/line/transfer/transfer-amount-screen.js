import { t } from '@lingui/core/macro';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import AmountForm from '../../../components/amount-form';
import PayeeCard from '../../../components/payee-card';
import ActionButton from '../../../components/ui/action-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import StateMessage from '../../../components/ui/state-message';
import { SPACE } from '../../../constants/design-tokens';
import { useBalanceQuery, useUser } from '../../../hooks/use-account';
import { useRuntime, useSession } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatXof } from '../../../utils/format-values';
import { findFundingError } from '../../../utils/funding-checks';
import BalanceKindPills from '../balance-kind-pills';
import { describeRecipient } from '../recipient-labels';
import DataTransferForm from './data-transfer-form';

const PRESET_AMOUNTS = [200, 500, 1000, 2000];

/** `quantity` is `{ amountXof }` for the kind 'airtime', and `{ dataMb }` for 'data'. */
function createTransferIntent(recipient, kind, quantity) {
  return {
    callable: 'transferLineBalance',
    payload: { recipientMsisdn: recipient.msisdn, ...quantity },
    kind,
    amountXof: 0,
    ...quantity,
    fundingSources: [kind],
    review: {
      title: t`Confirm the transfer`,
      ...describeRecipient(recipient),
      isPerson: true,
      totalLabel: kind === 'data' ? t`From your data` : t`From your airtime`,
    },
  };
}

function describeAirtime({ airtimeXof = null } = {}) {
  if (airtimeXof === null) return null;
  const airtime = formatXof(airtimeXof);
  return t`Your airtime: ${airtime}`;
}

/** Route params: `recipient`, `{ name, msisdn }`. */
export default function TransferAmountScreen({ navigation, route }) {
  const { recipient } = route.params;
  const { clock, payments } = useRuntime();
  const ownMsisdn = useSession((session) => session.msisdn);
  const hasWallet = useUser()?.hasWallet !== false;
  const balance = useBalanceQuery().data;
  const [kind, setKind] = useState('airtime');
  const title = t({ message: 'Transfer', context: 'verb' });

  const requestTransfer = (quantity) =>
    payments.requestPayment(createTransferIntent(recipient, kind, quantity));

  function findAirtimeError(amountXof) {
    const payment = { fundingSource: 'airtime', amountXof, feeXof: 0 };
    const fundingError = findFundingError(payment, balance, clock.now());
    return fundingError && getErrorMessage(fundingError);
  }

  if (recipient.msisdn === ownMsisdn) {
    return (
      <ScreenLayout variant="form" title={title}>
        <StateMessage
          icon={UserRoundX}
          tone="warning"
          title={describeRecipient(recipient).name}
          message={getErrorMessage({ reason: 'SELF_TRANSFER' })}
          action={{ label: t`Choose someone else`, onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }

  const walletButton = hasWallet && (
    <ActionButton
      variant="link"
      label={t`Pay by wallet`}
      onPress={() => navigation.navigate('TopUp', { recipient, kind })}
      style={{ marginRight: SPACE.sm }}
    />
  );
  const header = (
    <>
      <PayeeCard {...describeRecipient(recipient)} />
      <BalanceKindPills value={kind} onChange={setKind} />
    </>
  );
  if (kind === 'data') {
    return (
      <DataTransferForm
        title={title}
        headerAction={walletButton}
        availableMb={balance?.dataMb ?? null}
        onSubmit={(dataMb) => requestTransfer({ dataMb })}
      >
        {header}
      </DataTransferForm>
    );
  }
  return (
    <AmountForm
      title={title}
      headerAction={walletButton}
      presets={PRESET_AMOUNTS}
      findError={findAirtimeError}
      getNote={() => describeAirtime(balance)}
      onSubmit={(amountXof) => requestTransfer({ amountXof })}
    >
      {header}
    </AmountForm>
  );
}
