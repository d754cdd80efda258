import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import * as fc from 'fast-check';

import { callables, endpoints } from '../../functions/src/features.js';
import { serveCallable } from '../../functions/src/runtime/callable.js';
import { actions, context, payAs, setGatewayMode, simulator } from '../support/backend.mjs';
import {
  createGarbledArbitrary,
  createMistypedArbitrary,
  listBoundaryPayloads,
  listOversizedPayloads,
} from '../support/payload-mutations.mjs';
import {
  CALLABLE_PAYLOADS,
  ENDPOINT_PAYLOADS,
  PAYEE_MSISDN,
  UUID,
} from '../support/sample-payloads.mjs';

const SEED = 8;
const RAW_REQUEST = { headers: {}, socket: { remoteAddress: '127.0.0.1' } };

await actions.seedCatalog();
await actions.createUser({ msisdn: PAYEE_MSISDN });
const payer = await actions.createUser({ walletXof: 1_000_000 });

// A callback reaches its handler only with the correlation id of one of its gateway's payments.
const CALLBACK_SUBJECTS = {
  moneyCallback: ['transfer', CALLABLE_PAYLOADS.transfer[0]],
  operatorCallback: ['buyEcard', CALLABLE_PAYLOADS.buyEcard[0]],
  checkoutCallback: ['bankTopup', CALLABLE_PAYLOADS.bankTopup[0]],
};

/** Returns `payload` with a new request id, so that deduplication does not hide the handler. */
function renewRequestId(payload) {
  return payload.requestId === UUID ? { ...payload, requestId: randomUUID() } : payload;
}

/** Returns `send(payload)`, which resolves to `{ reason, field }`, or to `{}` if it is accepted. */
function createCallableSender(name) {
  const auth = { uid: payer.id, token: { pinVerified: true } };
  return (payload) => {
    const request = { auth, data: renewRequestId(payload), rawRequest: RAW_REQUEST };
    return serveCallable(context, callables[name], request).then(
      () => ({}),
      (error) => error.details,
    );
  };
}

async function createPendingPayment([name, payload]) {
  setGatewayMode('money', 'defer');
  setGatewayMode('operator', 'defer');
  return payAs(payer, name, renewRequestId(payload));
}

/** Resolves to the same as createCallableSender, for a signed request to an endpoint. */
async function createEndpointSender(name) {
  const subject = CALLBACK_SUBJECTS[name] && (await createPendingPayment(CALLBACK_SUBJECTS[name]));
  return async (body) => {
    const reply = await simulator.callEndpoint(name, { correlationId: subject?.id, body });
    return reply.status < 300 ? {} : reply.body;
  };
}

async function readMoneyState() {
  const [balances, postings, transactions] = await Promise.all([
    context.db.collection('balances').get(),
    context.db.collection('ledger').count().get(),
    context.db.collection('transactions').count().get(),
  ]);
  return {
    walletsXof: balances.docs.map((balance) => balance.get('walletXof')),
    postingCount: postings.data().count,
    transactionCount: transactions.data().count,
    partnerPaymentCount: simulator.book.payments.size,
  };
}

function assertInputRefusal({ reason, field }) {
  assert.match(reason ?? 'accepted', /^[A-Z_]+$/);
  assert.ok(field !== undefined || reason === 'BODY_TOO_LARGE', `${reason} names no field`);
}

function assertNoServerError({ reason }) {
  assert.notEqual(reason, 'SERVER_ERROR');
}

/** Checks the reply to each of `examples`, and then to `runCount` payloads from `arbitrary`. */
function checkReplies(send, assertReply, { examples, arbitrary, runCount }) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (payload) => assertReply(await send(payload))),
    {
      seed: SEED,
      examples: examples.map((payload) => [payload]),
      numRuns: examples.length + runCount,
    },
  );
}

// Rate limits would hide the handlers.
beforeEach(() => context.db.recursiveDelete(context.db.collection('rateLimits')));

for (const [registry, payloadsByName, createSender] of [
  [callables, CALLABLE_PAYLOADS, createCallableSender],
  [endpoints, ENDPOINT_PAYLOADS, createEndpointSender],
]) {
  for (const [name, { schema }] of Object.entries(registry)) {
    // A function that has input fields fails the first test until sample-payloads.mjs lists it.
    const payloads = payloadsByName[name] ?? [{}];

    describe(name, () => {
      test('has well-formed sample payloads', () => {
        for (const payload of payloads) assert.equal(schema.safeParse(payload).error, undefined);
      });

      test('refuses each mistyped or oversized payload by name, and changes no money', async () => {
        const send = await createSender(name);
        const initialState = await readMoneyState();

        await checkReplies(send, assertInputRefusal, {
          examples: listOversizedPayloads(payloads),
          arbitrary: createMistypedArbitrary(payloads),
          runCount: 60,
        });

        assert.deepEqual(await readMoneyState(), initialState);
      });

      test('answers boundary and random values without a server error', async () => {
        const send = await createSender(name);

        await checkReplies(send, assertNoServerError, {
          examples: listBoundaryPayloads(payloads),
          arbitrary: createGarbledArbitrary(payloads),
          runCount: 15,
        });
      });
    });
  }
}

test('operatorCallback accepts a deeply nested characteristic without a server error', async () => {
  const send = await createEndpointSender('operatorCallback');
  const value = JSON.parse('['.repeat(3000) + ']'.repeat(3000));
  const productOrderItem = [{ product: { productCharacteristic: [{ name: 'terms', value }] } }];

  const reply = await send({
    event: { productOrder: { id: UUID, state: 'inProgress', productOrderItem } },
  });

  assert.deepEqual(reply, {});
});
