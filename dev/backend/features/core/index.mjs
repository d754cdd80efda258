import { MINUTE_MS } from '../../../../functions/src/domain/time.js';
import { getRecord, toRecord } from '../../../../functions/src/runtime/documents.js';
import { DENY_ALL_RULES, listMissingIndexes, uploadRules } from '../../firestore-emulator.mjs';
import { DEFAULT_MODES } from '../../simulator/create-simulator.mjs';
import { callFunction, makePayment, runJobs } from './calls.mjs';
import { seedSendsAndContacts, sendMoney } from './seed.mjs';
import {
  createMsisdn,
  createSessionToken,
  createTestLogins,
  createUser,
  fundWallet,
} from './users.mjs';

const actions = {
  callFunction,
  createMsisdn,
  createSessionToken,
  createTestLogins,
  createUser,
  fundWallet,
  makePayment,
  runJobs,
  sendMoney,

  getConnection: (backend) => backend.connection,
  getCallLog: (backend) => backend.callLog,
  getDocument: ({ context }, { path }) => getRecord(context.db, path),

  async setDocument({ context }, { path, data }) {
    await context.db.doc(path).set(data, { merge: true });
  },

  async listUserDocuments({ context }, { collection, userId }) {
    const { docs } = await context.db.collection(collection).where('userId', '==', userId).get();
    return docs.map(toRecord);
  },

  listSms: ({ simulator }, { msisdn }) => simulator.smsInbox.filter((sms) => sms.msisdn === msisdn),

  listMissingIndexes: ({ connection }) => listMissingIndexes(connection.projectId),

  setReadsDenied: ({ connection }, { isDenied }) =>
    uploadRules(connection.projectId, isDenied ? DENY_ALL_RULES : undefined),

  setGatewayMode({ simulator }, { gateway, mode }) {
    simulator.modes[gateway] = mode;
  },

  resolvePayment: ({ simulator }, params) => simulator.book.resolvePayment(params),
  refundPayment: ({ simulator }, params) => simulator.book.refundPayment(params),

  advanceClock({ context }, { minutes }) {
    context.clock.advance(minutes * MINUTE_MS);
  },

  resetClockAndModes({ context, simulator }) {
    context.clock.reset();
    Object.assign(simulator.modes, DEFAULT_MODES);
  },
};

export default {
  actions,
  seed: seedSendsAndContacts,
  consoleForms: [
    {
      title: 'Advance the server clock',
      action: 'advanceClock',
      fields: [{ name: 'minutes', label: 'Minutes (1440 a day)', type: 'number', value: 30 }],
    },
    { title: 'Run the scheduled jobs now', action: 'runJobs', fields: [] },
  ],
};
