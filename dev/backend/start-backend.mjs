import './mute-request-log.mjs';

import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PIN_HASH_COST } from '../../functions/src/auth/pin-hash.js';
import { createContext } from '../../functions/src/create-context.js';
import { createFileClock, createMemoryClock } from './clocks.mjs';
import { createConsoleApp } from './console/create-console-app.mjs';
import { bindActions, FEATURES } from './features/index.mjs';
import { uploadRules } from './firestore-emulator.mjs';
import { createFunctionsHost } from './functions-host.mjs';
import { LOOPBACK_HOST, startListening } from './ports.mjs';
import { createDevSettings, PROJECT_ID, REGION } from './settings.mjs';
import { createSimulator } from './simulator/create-simulator.mjs';
import { createSmsServer } from './simulator/sms-inbox.mjs';

process.env.METADATA_SERVER_DETECTION = 'none';

// Warnings report gateway faults, which tests cause on purpose.
const ERROR_ONLY_LOGGER = { info() {}, warn() {}, error: console.error };

function getEmulatorPort(variableName) {
  return Number(process.env[variableName].split(':')[1]);
}

/**
 * Starts the partner simulator and the dev console against running Auth and Firestore emulators.
 * With `functionsEmulator`, the result of startEmulators, the functions run in that emulator.
 * Without it they run in this process, on a Firestore project that no other backend shares.
 */
export async function startBackend({
  functionsEmulator,
  gatewayTimeoutMs = 5000,
  pinHashCost = PIN_HASH_COST,
  consolePort = 0,
  publicAddress = { listenHost: LOOPBACK_HOST, host: LOOPBACK_HOST, port: 0 },
  logger = ERROR_ONLY_LOGGER,
  onSms = () => {},
} = {}) {
  const projectId = functionsEmulator ? PROJECT_ID : `demo-${randomUUID().slice(0, 13)}`;
  const clock = functionsEmulator
    ? createFileClock(functionsEmulator.stateDirectory)
    : createMemoryClock();
  const servers = {
    partner: createServer(),
    public: createServer(),
    console: createServer(),
    functions: createServer(),
  };
  // A client whose event loop is busy can reuse a connection that an idle timeout has just closed.
  for (const server of Object.values(servers)) server.keepAliveTimeout = 120_000;
  const smsServer = createSmsServer({
    isUnreachable: () => simulator.modes.sms !== 'approve',
    onSms(sms) {
      simulator.smsInbox.push({ ...sms, sentAt: clock.now() });
      onSms(sms);
    },
  });

  const functionsPort =
    functionsEmulator?.functionsPort ?? (await startListening(servers.functions));
  const settings = createDevSettings({
    partnerPort: await startListening(servers.partner),
    smtpPort: await startListening(smsServer),
    functionsBaseUrl: `http://${LOOPBACK_HOST}:${functionsPort}/${projectId}/${REGION}`,
    gatewayTimeoutMs,
    pinHashCost,
  });
  const { listenHost, host, port } = publicAddress;
  const publicOrigin = `http://${host}:${await startListening(servers.public, port, listenHost)}`;
  const simulator = createSimulator({ clock, settings, publicOrigin });
  for (const feature of FEATURES) feature.extendSimulator?.(simulator);

  // The Auth emulator issues client tokens for PROJECT_ID only, so all backends share its users.
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID });
  const firestoreApp = initializeApp({ projectId }, `firestore-${projectId}`);
  const db = getFirestore(firestoreApp);
  const context = createContext({ db, auth: getAuth(), clock, logger, settings });

  const backend = {
    context,
    simulator,
    callLog: [],
    consoleUrl: `http://${LOOPBACK_HOST}:${await startListening(servers.console, consolePort)}`,
    /** What the app needs to reach this backend. */
    connection: {
      projectId,
      region: REGION,
      authPort: getEmulatorPort('FIREBASE_AUTH_EMULATOR_HOST'),
      firestorePort: getEmulatorPort('FIRESTORE_EMULATOR_HOST'),
      functionsPort,
    },
    async stop() {
      smsServer.close();
      for (const server of Object.values(servers)) server.close().closeAllConnections();
      await db.terminate();
      await deleteApp(firestoreApp);
    },
  };
  backend.actions = bindActions(backend);

  servers.partner.on('request', simulator.partnerApp);
  servers.public.on('request', simulator.publicApp);
  servers.console.on('request', createConsoleApp(backend));
  if (functionsEmulator) {
    const settingsPath = join(functionsEmulator.stateDirectory, 'settings.json');
    writeFileSync(settingsPath, JSON.stringify(settings));
  } else {
    servers.functions.on('request', createFunctionsHost(context, backend.callLog));
    await uploadRules(projectId);
  }
  return backend;
}
