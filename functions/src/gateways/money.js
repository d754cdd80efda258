import { deriveUuid } from '../runtime/hashes.js';
import { createHttpClient, createUnavailableError } from './http-client.js';
import { parseMoneyOutcome } from './money-outcome.js';

const RESPONSE_LINK_PATTERN = /^\/(?:transactions|requeststates)\/[\w-]+$/;

function isUnknownIdentifier({ status, body }) {
  return status === 404 && body.errorCode === 'identifierError';
}

function toParty(identifiers) {
  return Object.entries(identifiers).map(([key, value]) => ({ key, value }));
}

/** Creates the GSMA Mobile Money API 1.2 client. See docs/partners/money.md for the contract. */
export function createMoneyGateway({ money, gatewayTimeoutMs, functionsBaseUrl }) {
  const sendRequest = createHttpClient('money', money, gatewayTimeoutMs);

  async function fetchOutcome(link) {
    const { status, body } = await sendRequest('GET', link);
    if (status !== 200) throw createUnavailableError('money', `lookup returned status ${status}`);
    if (body.status === 'completed' && body.objectReference) {
      return fetchOutcome(`/transactions/${encodeURIComponent(body.objectReference)}`);
    }
    return parseMoneyOutcome(body);
  }

  async function queryRequest(correlationId) {
    const reply = await sendRequest('GET', `/responses/${correlationId}`);
    if (isUnknownIdentifier(reply)) return { state: 'not_found' };
    if (!RESPONSE_LINK_PATTERN.test(reply.body.link)) {
      throw createUnavailableError('money', `/responses returned no link, status ${reply.status}`);
    }
    return fetchOutcome(reply.body.link);
  }

  async function postRequest(path, correlationId, body, headers) {
    const reply = await sendRequest('POST', path, {
      headers: { 'X-CorrelationID': correlationId, ...headers },
      body,
    });
    if (reply.body.errorCode === 'duplicateRequest') return queryRequest(correlationId);
    return parseMoneyOutcome(reply.body);
  }

  return {
    /** `request` is `{ type, debitParty, creditParty, metadata? }`; the last three map keys to values. */
    submitPayment(transaction, { type, debitParty, creditParty, metadata }) {
      const body = {
        amount: String(transaction.amountXof),
        currency: 'XOF',
        debitParty: toParty(debitParty),
        creditParty: toParty(creditParty),
        metadata: metadata && toParty(metadata),
        requestingOrganisationTransactionReference: transaction.reference,
      };
      const headers = { 'X-Callback-URL': `${functionsBaseUrl}/moneyCallback` };
      return postRequest(`/transactions/type/${type}`, transaction.id, body, headers);
    },

    queryPayment: (transaction) => queryRequest(transaction.id),

    refundPayment({ id, partnerReference }) {
      const path = `/transactions/${encodeURIComponent(partnerReference)}/reversals`;
      return postRequest(path, deriveUuid(`refund:${id}`), { type: 'reversal' });
    },

    /** Returns the identity document numbers of the holder of `msisdn`; none if it is unknown. */
    async fetchIdentityNumbers(msisdn) {
      const reply = await sendRequest('GET', `/accounts/msisdn@${encodeURIComponent(msisdn)}`);
      if (isUnknownIdentifier(reply)) return [];
      if (!Array.isArray(reply.body.identity)) {
        throw createUnavailableError('money', `account has no identity, status ${reply.status}`);
      }
      return reply.body.identity
        .filter(({ accountRelationship }) => accountRelationship === 'accountholder')
        .flatMap(({ identityKyc }) => identityKyc?.idDocument ?? [])
        .map(({ idNumber }) => idNumber)
        .filter((idNumber) => typeof idNumber === 'string');
    },

    /** Returns the holder's name of the account with these `identifiers`, or null if it is unknown. */
    async fetchAccountName(identifiers) {
      const accountId = toParty(identifiers)
        .map(({ key, value }) => `${key}@${encodeURIComponent(value)}`)
        .join('$');
      const reply = await sendRequest('GET', `/accounts/${accountId}/accountname`);
      if (isUnknownIdentifier(reply)) return null;
      const fullName = reply.body.name?.fullName;
      if (typeof fullName !== 'string') {
        throw createUnavailableError('money', `accountname has no name, status ${reply.status}`);
      }
      return fullName;
    },
  };
}
