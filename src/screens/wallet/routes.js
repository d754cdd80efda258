import BillerAmountScreen from './billers/biller-amount-screen';
import BillerCategoryScreen from './billers/biller-category-screen';
import BillerPaymentScreen from './billers/biller-payment-screen';
import BillersScreen from './billers/billers-screen';
import MeterTokensScreen from './billers/meter-tokens-screen';
import InvoiceAmountScreen from './invoices/invoice-amount-screen';
import InvoiceDetailScreen from './invoices/invoice-detail-screen';
import InvoiceScreen from './invoices/invoice-screen';
import LoanAmountScreen from './loan/loan-amount-screen';
import LoanScreen from './loan/loan-screen';
import LoanTermsScreen from './loan/loan-terms-screen';
import { requireWallet } from './require-wallet';
import MerchantAmountScreen from './scan/merchant-amount-screen';
import MerchantCodeScreen from './scan/merchant-code-screen';
import ScanScreen from './scan/scan-screen';

export default {
  Scan: requireWallet(ScanScreen),
  MerchantCode: MerchantCodeScreen,
  MerchantAmount: MerchantAmountScreen,
  Billers: requireWallet(BillersScreen),
  BillerCategory: BillerCategoryScreen,
  BillerPayment: requireWallet(BillerPaymentScreen),
  BillerAmount: BillerAmountScreen,
  MeterTokens: MeterTokensScreen,
  Invoice: requireWallet(InvoiceScreen),
  InvoiceDetail: InvoiceDetailScreen,
  InvoiceAmount: InvoiceAmountScreen,
  Loan: requireWallet(LoanScreen),
  LoanAmount: LoanAmountScreen,
  LoanTerms: LoanTermsScreen,
};
