import InboxScreen from '../inbox/inbox-screen';
import ReceiveScreen from '../requests/receive-screen';
import RequestAmountScreen from '../requests/request-amount-screen';
import RequestListScreen from '../requests/request-list-screen';
import RequestPayerScreen from '../requests/request-payer-screen';
import RequestScreen from '../requests/request-screen';
import SearchScreen from '../search/search-screen';
import { requireWallet } from '../wallet/require-wallet';
import RecipientScreen from './recipient-screen';
import SendAmountScreen from './send-amount-screen';

export default {
  Send: requireWallet(RecipientScreen),
  SendAmount: requireWallet(SendAmountScreen),
  Receive: requireWallet(ReceiveScreen),
  RequestPayer: requireWallet(RequestPayerScreen),
  RequestAmount: RequestAmountScreen,
  MoneyRequests: requireWallet(RequestListScreen),
  MoneyRequest: RequestScreen,
  Inbox: InboxScreen,
  Search: SearchScreen,
};
