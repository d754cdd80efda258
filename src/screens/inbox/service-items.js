import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';

import { formatInstant, formatTime } from '../../utils/format-dates';
import { formatXof, localizeText } from '../../utils/format-values';

const formatDayAndMonth = (timeMs) => formatInstant(timeMs, 'd MMMM');
const getOrderRoute = ({ subjectId }) => ['Order', { orderId: subjectId }];

// The text gives the date, because an item can be read days after it was written.
function createLoanItem({ icon, tone, getTitle }) {
  return {
    getRoute: () => ['Loan'],
    describeParams({ amountXof, dueAt }) {
      const amount = formatXof(amountXof);
      const date = formatDayAndMonth(dueAt);
      return { icon, tone, title: getTitle(), text: t`${amount} to repay by ${date}.` };
    },
  };
}

/** The notification types about loans, passes, orders and TV. */
export const SERVICE_ITEMS = {
  loan_due_soon: createLoanItem({
    icon: CalendarClock,
    tone: 'warning',
    getTitle: () => t`Your loan is due soon`,
  }),
  loan_due_today: createLoanItem({
    icon: CalendarClock,
    tone: 'warning',
    getTitle: () => t`Last day to repay your loan`,
  }),
  loan_overdue: createLoanItem({
    icon: TriangleAlert,
    tone: 'error',
    getTitle: () => t`Your loan is overdue`,
  }),
  pass_expiring: {
    getRoute: ({ params }) => ['Passes', { passId: params.passId }],
    describeParams(params) {
      const name = localizeText(params.name);
      const date = formatDayAndMonth(params.endAt);
      const time = formatTime(params.endAt);
      const text = t`${name} ends on ${date} at ${time}.`;
      return { icon: Wifi, tone: 'warning', title: t`Your pass ends soon`, text };
    },
  },
  order_shipped: {
    getRoute: getOrderRoute,
    describeParams({ reference, expectedDeliveryAt }) {
      const date = formatDayAndMonth(expectedDeliveryAt);
      const text = t`Order ${reference} should arrive by ${date}.`;
      return { icon: Truck, tone: 'primary', title: t`Order on its way`, text };
    },
  },
  order_delivered: {
    getRoute: getOrderRoute,
    describeParams({ reference }) {
      const text = t`Order ${reference} has been delivered.`;
      return { icon: PackageCheck, tone: 'success', title: t`Order delivered`, text };
    },
  },
  tv_subscription_lapsed: {
    getRoute: () => ['Tv'],
    describeParams({ planName, renewsAt }) {
      const name = localizeText(planName);
      const date = formatDayAndMonth(renewsAt);
      const text = t`${name} ended on ${date}. Renew it to keep watching.`;
      return { icon: Tv, tone: 'warning', title: t`TV subscription ended`, text };
    },
  },
};
