import { t } from '@lingui/core/macro';

import InboxScreen from '../inbox/inbox-screen';
import ReceiveScreen from '../requests/receive-screen';
import RequestAmountScreen from '../requests/request-amount-screen';
import RequestListScreen from '../requests/request-list-screen';
import RequestPayerScreen from '../requests/request-payer-screen';
import RequestScreen from '../requests/request-screen';
import SearchScreen from '../search/search-screen';
import RecipientScreen from './recipient-screen';
import { requireWallet } from './require-wallet';
import SendAmountScreen from './send-amount-screen';

export default {
  Send: requireWallet(RecipientScreen, () => t`Send money`),
  SendAmount: requireWallet(SendAmountScreen, () => t`Send money`),
  Receive: requireWallet(ReceiveScreen, () => t`Receive`),
  RequestPayer: requireWallet(RequestPayerScreen, () => t`Request money`),
  RequestAmount: RequestAmountScreen,
  MoneyRequests: requireWallet(RequestListScreen, () => t`My requests`),
  MoneyRequest: RequestScreen,
  Inbox: InboxScreen,
  Search: SearchScreen,
};
