import { TEST_LOGINS } from '../../test-logins.mjs';
import { sendCashDeposit } from './cash-deposits.mjs';
import { applyLoan, createBorrower, repayLoan } from './loans.mjs';
import {
  createMerchantQr,
  getSampleQrPayloads,
  MERCHANTS,
  payMerchant,
  renderSampleQrCodes,
} from './merchants.mjs';
import { seedMerchantPaymentsAndLoans } from './seed.mjs';

export default {
  actions: {
    applyLoan,
    createBorrower,
    createMerchantQr,
    getSampleQrPayloads,
    payMerchant,
    renderSampleQrCodes,
    repayLoan,
    sendCashDeposit,
  },
  createCatalog: () => ({ merchants: Object.values(MERCHANTS) }),
  seed: seedMerchantPaymentsAndLoans,
  consoleForms: [
    { title: 'Show sample QR codes to scan', action: 'renderSampleQrCodes', fields: [] },
    {
      title: 'Deposit cash at an agent',
      action: 'sendCashDeposit',
      fields: [
        { name: 'msisdn', label: 'Mobile number', value: TEST_LOGINS.awa.msisdn },
        { name: 'amountXof', label: 'Amount (F)', type: 'number', value: 10_000 },
      ],
    },
  ],
};
