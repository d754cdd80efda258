import { t } from '@lingui/core/macro';
import { getDayStart } from '@tama/functions/domain/time';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import ConnectionNotice from '../../../components/connection-notice';
import ErrorNotice from '../../../components/error-notice';
import ActionButton from '../../../components/ui/action-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import StateMessage from '../../../components/ui/state-message';
import { useAction } from '../../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatDate } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import AmountCard from '../amount-card';
import { createInvoiceIntent, getInvoiceTitle } from './invoice-intent';
import InvoiceSummary from './invoice-summary';

function InvoiceStatus({ invoice: { dueXof, pendingXof, dueAt } }) {
  const { clock } = useRuntime();
  if (dueXof > 0) {
    const isOverdue = Boolean(dueAt) && dueAt < getDayStart(clock.now());
    return (
      <AmountCard
        label={t`Amount due`}
        amountXof={dueXof}
        status={
          isOverdue ? { tone: 'error', label: t`Overdue` } : { tone: 'warning', label: t`Unpaid` }
        }
        note={dueAt && t`Due date`}
        emphasis={dueAt && formatDate(dueAt)}
      />
    );
  }
  return pendingXof > 0 ? (
    <StateMessage
      isCompact
      icon={Clock}
      tone="warning"
      title={t`Payment in progress`}
      message={t`This invoice is being paid. There is no need to pay it again.`}
    />
  ) : (
    <StateMessage
      isCompact
      icon={Check}
      tone="success"
      title={t`Nothing due`}
      message={t`This invoice is paid in full.`}
    />
  );
}

/** Route params: `invoice`, the reply of lookUpInvoice. */
export default function InvoiceDetailScreen({ navigation, route }) {
  const { api, payments } = useRuntime();
  const isOnline = useIsOnline();
  const { invoice } = route.params;
  const { invoiceId, dueXof } = invoice;
  const amount = formatXof(dueXof);

  const refresh = useAction(async () => {
    navigation.setParams({ invoice: await api.callFunction('lookUpInvoice', { invoiceId }) });
  });

  const footer =
    dueXof > 0 ? (
      <>
        <ActionButton
          variant="secondary"
          label={t`Pay part of it`}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('InvoiceAmount', { invoice })}
        />
        <ActionButton
          label={t`Pay ${amount}`}
          isDisabled={!isOnline}
          onPress={() => payments.requestPayment(createInvoiceIntent(invoice, dueXof))}
        />
      </>
    ) : (
      <ActionButton label={t`Back to home`} onPress={navigation.popToTop} />
    );
  return (
    <ScreenLayout title={getInvoiceTitle(invoice)} footer={footer} onRefresh={refresh.run}>
      {isOnline ? <ErrorNotice error={refresh.error} /> : <ConnectionNotice />}
      <InvoiceStatus invoice={invoice} />
      <InvoiceSummary invoice={invoice} />
    </ScreenLayout>
  );
}
