// An intent is a payment as its payer understands it. Its prices come from the published tariff and
// never from the server's code. Each creator takes `(simulation, operation, user)` and returns:
// - `data`: the callable's own fields; `callable` if its name is not the payment kind's;
// - `user`, if the payer is not the given one;
// - `source`, `amountXof`, `feeXof`: what leaves the funding source;
// - `payee`: the user whose wallet receives the amount; `airtimePayee`: whose line does;
// - `recipient`: the other user who gets a record of it;
// - `exclusiveKey`: at most one intent with this key may succeed.
// It returns nothing if the run has no suitable subject yet.
import { randomUUID } from 'node:crypto';

import { invokeCallable } from './invocations.mjs';
import { drawRecentItem } from './create-simulation.mjs';

const PASS_PRICES_XOF = { 'internet-day': 200, 'internet-3-days': 500, 'mix-day': 300 };
const WATER_ACCOUNT = { billerId: 'eaux-lagunes', reference: '310045872' };
const PREPAID_METER = { billerId: 'eburnie-prepaid', reference: '24000000033' };
const ADDRESS = {
  commune: 'Cocody',
  neighborhood: 'Riviera',
  landmark: 'Portail bleu',
  phone: '0700000001',
};

/** Returns `percent` of `amountXof`, rounded half up, in integer arithmetic. */
function computePercentage(amountXof, percent) {
  return Number((BigInt(amountXof * percent) + 50n) / 100n);
}

function drawOtherUser({ users }, random, user) {
  return random.drawItem(users.filter((candidate) => candidate !== user));
}

function createSendFields(payee, amountXof) {
  return { amountXof, feeXof: computePercentage(amountXof, 1), payee, recipient: payee };
}

function createSend(payee, amountXof) {
  const data = { recipientMsisdn: payee.msisdn, amountXof };
  return { data, ...createSendFields(payee, amountXof) };
}

/** Returns a send between two of the four first rich users, who therefore reach the daily cap. */
function createLargeSend(simulation, random) {
  const users = simulation.users.filter(({ opening }) => opening.walletXof > 2_000_000).slice(0, 4);
  const user = random.drawItem(users);
  const payee = drawOtherUser({ users }, random, user);
  return { user, ...createSend(payee, random.drawInteger(500_000, 900_000)) };
}

/** Makes a call that a payment needs first. Resolves to its money request, unless it is refused. */
async function createMoneyRequest(simulation, operation, call) {
  const { result } = await invokeCallable(simulation, { ...operation, hasFaults: false }, call);
  return result?.moneyRequest;
}

function hasPaidIntent(simulation, exclusiveKey) {
  return simulation.intents.some(
    (intent) => intent.exclusiveKey === exclusiveKey && simulation.isPaidAtPartner(intent),
  );
}

export const INTENT_CREATORS = {
  transfer(simulation, { random }, user) {
    if (random.drawBoolean(0.3)) return createLargeSend(simulation, random);
    return createSend(drawOtherUser(simulation, random, user), random.drawInteger(100, 20_000));
  },

  async payMoneyRequest(simulation, operation, user) {
    const payee = drawOtherUser(simulation, operation.random, user);
    const amountXof = operation.random.drawInteger(100, 20_000);
    const data = { requestId: randomUUID(), payerMsisdn: user.msisdn, amountXof };
    const call = { name: 'requestMoney', user: payee, data };
    const moneyRequestId = (await createMoneyRequest(simulation, operation, call))?.id;
    if (!moneyRequestId) return null;
    const fields = createSendFields(payee, amountXof);
    return { data: { moneyRequestId }, ...fields, exclusiveKey: moneyRequestId };
  },

  async returnPayment(simulation, operation) {
    const sends = simulation.intents.filter(
      (intent) => intent.kind === 'transfer' && simulation.isPaidAtPartner(intent),
    );
    const send = operation.random.drawItem(sends.slice(-4));
    if (!send) return null;
    const data = { transactionId: send.correlationId };
    const call = { name: 'requestReturn', user: send.user, data };
    const moneyRequestId = (await createMoneyRequest(simulation, operation, call))?.id;
    if (!moneyRequestId) return null;
    const { amountXof, payee: user } = send;
    // The reversal of the send moves the money, so the return itself has no source.
    return {
      data: { moneyRequestId },
      user,
      source: null,
      amountXof,
      send,
      exclusiveKey: moneyRequestId,
    };
  },

  async payMerchant({ backend }, { random }) {
    const amountXof = random.drawInteger(1, 15_000);
    if (random.drawBoolean(0.5)) return { data: { shortCode: '100201', amountXof }, amountXof };
    const reference = `SALE-${random.drawInteger(1e9, 9e9)}`;
    const sale = { amountXof, isDynamic: true, reference };
    const qrPayload = await backend.actions.createMerchantQr(sale);
    return { data: { qrPayload, amountXof }, amountXof, exclusiveKey: reference };
  },

  payBiller(simulation, { random }) {
    const amountXof = random.drawInteger(1000, 15_000);
    const account = random.drawItem([WATER_ACCOUNT, PREPAID_METER]);
    const data = { billType: 'biller', ...account, amountXof };
    return { callable: 'payBill', data, amountXof, isMeter: account === PREPAID_METER };
  },

  async payInvoice({ backend, invoices }, { random }) {
    if (invoices.length === 0 || random.drawBoolean(0.35)) {
      const fields = {
        invoiceId: `SIM${random.drawInteger(1e9, 9e9)}`,
        isLagging: random.drawBoolean(0.5),
      };
      invoices.push(await backend.actions.createInvoice({ ...fields, totalXof: 10_000 }));
    }
    const { invoiceId } = random.drawItem(invoices.slice(-2));
    if (random.drawBoolean(0.3)) await backend.actions.applyInvoicePayments({ invoiceId });
    const amountXof = random.drawItem([2500, 4000, 5000, 10_000]);
    return { callable: 'payBill', data: { billType: 'invoice', invoiceId, amountXof }, amountXof };
  },

  applyLoan(simulation, { random }, user) {
    const amountXof = random.drawInteger(5000, 10_000);
    const data = { principalXof: amountXof, acceptedTermsVersion: 1 };
    return { data, source: 'lender', amountXof, payee: user };
  },

  repayLoan(simulation, { random }) {
    const loans = simulation.intents.filter(
      (intent) => intent.kind === 'applyLoan' && simulation.isPaidAtPartner(intent),
    );
    const isUnpaid = ({ correlationId }) => !hasPaidIntent(simulation, correlationId);
    const loan = drawRecentItem(random, loans.slice(-60), isUnpaid);
    if (!loan) return null;
    const { user, correlationId: loanId } = loan;
    const amountXof = loan.amountXof + computePercentage(loan.amountXof, 5);
    return { data: { loanId }, user, amountXof, exclusiveKey: loanId };
  },

  buyPass(simulation, { random }, user) {
    const [passId, amountXof] = random.drawItem(Object.entries(PASS_PRICES_XOF));
    const source = random.drawItem(['wallet', 'airtime']);
    const recipient = random.drawBoolean(0.3) ? drawOtherUser(simulation, random, user) : undefined;
    const data = { passId, fundingSource: source, recipientMsisdn: recipient?.msisdn };
    return { data, source, amountXof, recipient };
  },

  topUpLine(simulation, { random }, user) {
    const recipient = random.drawBoolean(0.5) ? drawOtherUser(simulation, random, user) : undefined;
    const recipientMsisdn = recipient?.msisdn;
    if (random.drawBoolean(0.3)) {
      return { data: { recipientMsisdn, volumeId: 'data-100' }, amountXof: 150, recipient };
    }
    const amountXof = random.drawInteger(100, 5000);
    const airtimePayee = recipient ?? user;
    return { data: { recipientMsisdn, amountXof }, amountXof, recipient, airtimePayee };
  },

  transferLineBalance(simulation, { random }, user) {
    const recipient = drawOtherUser(simulation, random, user);
    const recipientMsisdn = recipient.msisdn;
    const quantity = random.drawInteger(100, 2000);
    if (random.drawBoolean(0.4)) {
      const data = { recipientMsisdn, dataMb: quantity };
      return { data, source: 'data', amountXof: 0, recipient };
    }
    const data = { recipientMsisdn, amountXof: quantity };
    return { data, source: 'airtime', amountXof: quantity, recipient, airtimePayee: recipient };
  },

  bankTopup(simulation, { random }, user) {
    const amountXof = random.drawInteger(1000, 400_000);
    const data = { bankId: 'banque-des-lagunes', amountXof };
    return { data, source: 'bank', amountXof, payee: user };
  },

  cashDeposit(simulation, { random }, user) {
    return { source: 'cash', amountXof: random.drawInteger(500, 100_000), payee: user };
  },

  buyTicket({ inventory }, { random }) {
    const event = random.drawItem(inventory.events);
    const tier = random.drawItem(event.tiers);
    const quantity = random.drawInteger(1, 3);
    const source = random.drawItem(['wallet', 'card']);
    const data = { eventId: event.id, tierId: tier.id, quantity, fundingSource: source };
    return { data, source, amountXof: tier.priceXof * quantity };
  },

  placeOrder({ inventory }, { random }) {
    const products = new Set([1, 2].map(() => random.drawItem(inventory.products)));
    const items = [];
    let subtotalXof = 0;
    for (const { id: productId, offerPriceXof, priceXof } of products) {
      const qty = random.drawInteger(1, 2);
      items.push({ productId, qty });
      subtotalXof += (offerPriceXof ?? priceXof) * qty;
    }
    const source = random.drawItem(['wallet', 'card']);
    const amountXof = subtotalXof < 100_000 ? subtotalXof + 1500 : subtotalXof;
    return { data: { items, address: ADDRESS, fundingSource: source }, source, amountXof };
  },

  buyEcard(simulation, { random }) {
    const amountXof = random.drawItem([500, 2000, 5000]);
    return { data: { productId: 'savane-legends', denominationXof: amountXof }, amountXof };
  },

  subscribeTv: () => ({ data: { planId: 'tv-essential' }, amountXof: 3000 }),
};
