import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createContext } from '../../functions/src/create-context.js';
import { createFunctions } from '../../functions/src/create-functions.js';
import { createFileClock } from '../backend/clocks.mjs';
import { REGION } from '../backend/settings.mjs';

const app = initializeApp();

function loadContext() {
  const stateDirectory = process.env.TAMA_STATE_DIRECTORY;
  return createContext({
    db: getFirestore(app),
    auth: getAuth(app),
    clock: createFileClock(stateDirectory),
    logger,
    settings: JSON.parse(readFileSync(join(stateDirectory, 'settings.json'), 'utf8')),
  });
}

export default createFunctions(loadContext, { region: REGION });
