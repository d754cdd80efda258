import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the Firebase clients. `persistence` is where Firebase Auth keeps the session token. */
export function createFirebase({ options, region, persistence, name }) {
  const app = initializeApp(options, name);
  // The LRU cache keeps resume tokens, so a repeated query downloads only what changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, region),
  };
}
