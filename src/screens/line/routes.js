import { requireWallet } from '../wallet/require-wallet';
import ConsumptionScreen from './consumption/consumption-screen';
import LineRecipientScreen from './line-recipient-screen';
import PassesScreen from './passes/passes-screen';
import TopUpScreen from './top-up/top-up-screen';
import TransferAmountScreen from './transfer/transfer-amount-screen';
import TransferRecipientScreen from './transfer/transfer-recipient-screen';

export default {
  Passes: PassesScreen,
  Consumption: ConsumptionScreen,
  TopUp: requireWallet(TopUpScreen),
  LineRecipient: LineRecipientScreen,
  LineTransfer: TransferRecipientScreen,
  LineTransferAmount: TransferAmountScreen,
};
