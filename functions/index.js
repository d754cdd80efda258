import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createContext } from './src/create-context.js';
import { createFunctions } from './src/create-functions.js';
import { loadSettings, regionParam, secretParams } from './src/settings.js';

const app = initializeApp();

function loadContext() {
  return createContext({
    settings: loadSettings(),
    db: getFirestore(app),
    auth: getAuth(app),
    clock: { now: () => Date.now() },
    logger,
  });
}

export default createFunctions(loadContext, { region: regionParam, secrets: secretParams });
