// Well-formed payloads of each callable and endpoint that has input fields.
import { TEST_PIN as PIN } from '../../dev/backend/test-logins.mjs';

export const UUID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

export const PAYEE_MSISDN = '+2250730000001';

function createPayment(expectedTotalXof, fields) {
  return {
    requestId: UUID,
    expectedTotalXof,
    deviceCredential: 'credential',
    pin: PIN,
    ...fields,
  };
}

const ITEMS = [{ productId: 'chargeur-33w', qty: 1 }];
const ADDRESS = {
  commune: 'Cocody',
  neighborhood: 'Riviera',
  landmark: 'Portail bleu',
  phone: '0700000001',
};
const BILLER_ACCOUNT = { billerId: 'eaux-lagunes', reference: '310045872' };
const INVOICE = { invoiceId: 'FB20481735' };
const MONEY_REQUEST = { moneyRequestId: UUID };
const RECIPIENT = { recipientMsisdn: PAYEE_MSISDN };

export const CALLABLE_PAYLOADS = {
  requestCode: [{ msisdn: PAYEE_MSISDN, language: 'fr' }],
  verifyCode: [{ msisdn: PAYEE_MSISDN, language: 'fr', code: '123456' }],
  setPin: [{ pin: PIN }],
  verifyPin: [{ pin: PIN }],
  changePin: [{ oldPin: PIN, newPin: '1397' }],
  requestPinReset: [
    { requestId: UUID, code: '123456', identityNumber: 'CI000000001', newPin: PIN },
  ],
  cancelPinReset: [{ pin: PIN }],
  enableBiometrics: [{ pin: PIN }],
  getPaymentStatus: [{ requestId: UUID }, { transactionId: UUID }],
  refreshLine: [{ offersVersion: 'abc' }],
  buyPass: [createPayment(200, { passId: 'internet-day', fundingSource: 'wallet', ...RECIPIENT })],
  topUpLine: [
    createPayment(500, { amountXof: 500, ...RECIPIENT }),
    createPayment(150, { volumeId: 'data-100' }),
  ],
  transferLineBalance: [
    createPayment(500, { amountXof: 500, ...RECIPIENT }),
    createPayment(0, { dataMb: 100, ...RECIPIENT }),
  ],
  lookUpRecipient: [{ msisdn: PAYEE_MSISDN }, { alias: UUID }],
  transfer: [
    createPayment(1010, { amountXof: 1000, deviceCredential: 'credential', ...RECIPIENT }),
  ],
  lookUpMerchant: [{ shortCode: '100201' }, { qrPayload: '000201' }],
  payMerchant: [
    createPayment(500, { shortCode: '100201', amountXof: 500 }),
    createPayment(500, { qrPayload: '000201', amountXof: 500 }),
  ],
  applyLoan: [createPayment(5000, { principalXof: 5000, acceptedTermsVersion: 1 })],
  repayLoan: [createPayment(5250, { loanId: UUID })],
  lookUpBillerAccount: [BILLER_ACCOUNT],
  lookUpInvoice: [INVOICE],
  payBill: [
    createPayment(500, { billType: 'biller', amountXof: 500, ...BILLER_ACCOUNT }),
    createPayment(500, { billType: 'invoice', amountXof: 500, ...INVOICE }),
  ],
  bankTopup: [createPayment(1000, { bankId: 'banque-des-lagunes', amountXof: 1000 })],
  closeCheckout: [{ transactionId: UUID }],
  buyTicket: [
    createPayment(5000, {
      eventId: 'festival-des-lagunes',
      tierId: 'standard',
      quantity: 1,
      fundingSource: 'wallet',
    }),
  ],
  quoteOrder: [{ items: ITEMS, commune: 'Cocody' }],
  placeOrder: [createPayment(8000, { items: ITEMS, address: ADDRESS, fundingSource: 'wallet' })],
  cancelOrder: [{ orderId: UUID }],
  buyEcard: [createPayment(500, { productId: 'savane-legends', denominationXof: 500 })],
  subscribeTv: [createPayment(3000, { planId: 'tv-essential' })],
  requestMoney: [{ requestId: UUID, payerMsisdn: PAYEE_MSISDN, amountXof: 500 }],
  declineMoneyRequest: [MONEY_REQUEST],
  cancelMoneyRequest: [MONEY_REQUEST],
  payMoneyRequest: [createPayment(505, MONEY_REQUEST)],
  requestReturn: [{ transactionId: UUID }],
  returnPayment: [createPayment(500, MONEY_REQUEST)],
  getStatement: [{ month: '2027-01', cursor: { postedAt: 0, postingId: UUID } }],
};

const OPERATOR_FIELDS = { id: UUID, failureCode: 'unknownLine' };
const DATE_TIME = '2027-01-10T18:00:00Z';

export const ENDPOINT_PAYLOADS = {
  moneyCallback: [
    {
      transactionReference: UUID,
      transactionStatus: 'completed',
      metadata: [{ key: 'token1', value: '1' }],
    },
    { errorCategory: 'businessRule', errorCode: 'genericError' },
  ],
  operatorCallback: [
    {
      event: {
        productOrder: {
          ...OPERATOR_FIELDS,
          state: 'completed',
          completionDate: DATE_TIME,
          productOrderItem: [{ product: { productCharacteristic: [] } }],
        },
      },
    },
    {
      event: {
        topupBalance: { ...OPERATOR_FIELDS, status: 'completed', confirmationDate: DATE_TIME },
      },
    },
  ],
  checkoutCallback: [{ id: UUID, status: 'paid', amount: 1000, currency: 'XOF' }],
  cashDeposit: [
    {
      transactionReference: UUID,
      transactionStatus: 'completed',
      amount: '1000',
      currency: 'XOF',
      creditParty: [{ key: 'msisdn', value: PAYEE_MSISDN }],
      senderKyc: { subjectName: { fullName: 'Point Tama' } },
    },
  ],
  validateTicket: [{ eventId: 'festival-des-lagunes', qrPayload: 'TAMA-TICKET:00' }],
  refundTickets: [{ eventId: 'festival-des-lagunes', reference: 'TM-2222-2222' }],
  listPaidOrders: [{ afterOrderId: UUID, limit: 10 }],
  advanceOrder: [{ orderId: UUID, state: 'shipped' }],
  scoresFeed: [
    {
      matches: [
        {
          id: 'lagune-savane',
          sequence: 1,
          leagueId: 'national',
          league: { fr: 'Championnat', en: 'League' },
          home: 'Lagune FC',
          away: 'AS Savane',
          startsAt: DATE_TIME,
          state: 'live',
          scoreHome: 2,
          scoreAway: 1,
          minute: 67,
          isHalfTime: false,
        },
      ],
    },
  ],
};
