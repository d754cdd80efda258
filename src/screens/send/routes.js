import { requireWallet } from '../wallet/require-wallet';
import RecipientScreen from './recipient-screen';
import SendAmountScreen from './send-amount-screen';

export default {
  Send: requireWallet(RecipientScreen),
  SendAmount: requireWallet(SendAmountScreen),
};
