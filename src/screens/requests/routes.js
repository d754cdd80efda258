import { requireWallet } from '../wallet/require-wallet';
import ReceiveScreen from './receive-screen';
import RequestAmountScreen from './request-amount-screen';
import RequestListScreen from './request-list-screen';
import RequestPayerScreen from './request-payer-screen';
import RequestScreen from './request-screen';

export default {
  Receive: requireWallet(ReceiveScreen),
  RequestPayer: requireWallet(RequestPayerScreen),
  RequestAmount: RequestAmountScreen,
  MoneyRequests: requireWallet(RequestListScreen),
  MoneyRequest: RequestScreen,
};
