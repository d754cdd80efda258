import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { useSavedContactName } from '../hooks/use-contacts';
import { useRuntime } from '../hooks/use-runtime';
import { formatTime, formatTimeOrDay } from '../utils/format-dates';
import {
  formatTransactionTotal,
  getCounterpartyName,
  getTransactionIcon,
  TRANSACTION_KINDS,
  TRANSACTION_STATES,
} from '../utils/transaction-labels';
import ContactAvatar from './ui/contact-avatar';
import FlexBox from './ui/flex-box';
import IconBadge from './ui/icon-badge';
import ListRow from './ui/list-row';
import StatusPill from './ui/status-pill';
import StyledText from './ui/styled-text';

/** A debit that the wallet did not fund is labelled by its funding source instead of its kind. */
function getRowLabel({ kind, direction, operation, fundingSource }) {
  if (direction === 'out' && fundingSource === 'card') return t`By card`;
  if (direction === 'out' && fundingSource === 'airtime') return t`With airtime`;
  if (operation === 'cashDeposit') return t`Cash deposit`;
  if (operation === 'buyPass') return direction === 'in' ? t`Pass received` : t`Pass`;
  if (kind === 'send') return direction === 'in' ? t`Received` : t`Sent`;
  return TRANSACTION_KINDS[kind].getLabel();
}

/** The counterparty of outgoing airtime or data is a number, so the title names its line if it can. */
function useRowTitle(transaction) {
  const { kind, direction, counterpartyMsisdn, userMsisdn } = transaction;
  const contactName = useSavedContactName(counterpartyMsisdn);
  const isSentToLine = direction === 'out' && (kind === 'airtime' || kind === 'data');
  if (!isSentToLine) return getCounterpartyName(transaction);
  if (counterpartyMsisdn === userMsisdn) return t`My line`;
  return contactName ?? getCounterpartyName(transaction);
}

/** A history row that opens its receipt. Under a day heading, `isDayShown` leaves only the time. */
export default function TransactionRow({ transaction, isDayShown }) {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const { kind, direction, state, createdAt } = transaction;
  const isCredit = direction === 'in';
  const isVoid = state === 'failed' || state === 'reversed';
  const name = useRowTitle(transaction);
  const time = isDayShown ? formatTime(createdAt) : formatTimeOrDay(createdAt, clock.now());
  const subtitle = `${getRowLabel(transaction)} · ${time}`;
  const total = `${isCredit ? '+' : '−'}${formatTransactionTotal(transaction)}`;
  const totalColor = isCredit && state === 'succeeded' ? 'success' : 'text';
  const { tone, getLabel } = TRANSACTION_STATES[state];

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      label={[name, subtitle, total, getLabel()].join(', ')}
      onPress={() => navigation.navigate('Receipt', { transaction })}
      leading={
        kind === 'send' && !isCredit ? (
          <ContactAvatar name={name} />
        ) : (
          <IconBadge
            icon={getTransactionIcon(transaction)}
            tone={isCredit ? 'success' : 'primary'}
          />
        )
      }
      trailing={
        <FlexBox align="flex-end">
          <StyledText
            variant="bodyStrong"
            color={isVoid ? 'textSecondary' : totalColor}
            style={isVoid && { textDecorationLine: 'line-through' }}
          >
            {total}
          </StyledText>
          {state !== 'succeeded' && <StatusPill tone={tone} label={getLabel()} />}
        </FlexBox>
      }
    />
  );
}
