import { requireWallet } from '../wallet/require-wallet';
import BankTopupScreen from './bank-topup-screen';
import CashDepositScreen from './cash-deposit-screen';
import CheckoutScreen from './checkout-screen';
import FinancialServicesScreen from './financial-services-screen';

export default {
  FinancialServices: requireWallet(FinancialServicesScreen),
  BankTopup: BankTopupScreen,
  CashDeposit: CashDepositScreen,
  Checkout: CheckoutScreen,
};
