import { SECOND_MS } from '@tama/functions/domain/time';

import { createApi } from '../api/create-api';
import { createCacheStore } from './cache-store';
import { monitorConnectivity } from './connectivity';
import { createPaymentActions } from './payment-actions';
import { createSessionActions } from './session-actions';
import { createSessionStore } from './session-store';
import { createStatusStore } from './status-store';

// A smaller difference is network delay, and storing it would rewrite the session on every reply.
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/**
 * Creates the stores and actions of one running app from the entry's `services`:
 * `{ config, crashReporter, createBilling, device, durations, firebase }`.
 * Nothing reaches the network before `startMonitors()`.
 */
export function createRuntime(services) {
  const { crashReporter, device, durations, firebase } = services;
  const sessionStore = createSessionStore(device.files);
  const statusStore = createStatusStore();
  crashReporter.setUserId(sessionStore.getState().userId);
  sessionStore.subscribe(({ userId }) => crashReporter.setUserId(userId));

  // Phone clocks are often wrong, so promotions and countdowns use the server's time.
  const clock = { now: () => Date.now() + sessionStore.getState().clockOffsetMs };
  const cache = createCacheStore({
    files: device.files,
    clock,
    writeDelayMs: durations.cacheWriteDelayMs,
  });
  cache.assignOwner(sessionStore.getState().userId);

  const api = createApi({
    firebase,
    durations,
    onReachability: (isReachable) => statusStore.setState({ isReachable }),
    onServerTime(serverTimeMs) {
      if (Math.abs(serverTimeMs - clock.now()) < CLOCK_TOLERANCE_MS) return;
      sessionStore.setState({ clockOffsetMs: serverTimeMs - Date.now() });
    },
  });
  const base = { ...services, api, cache, clock, sessionStore, statusStore };
  const session = createSessionActions(base);
  const payments = createPaymentActions({ ...base, session });
  const billing = services.createBilling({ ...base, payments });

  /** Starts the monitors. Returns a function that stops them. */
  function startMonitors() {
    const stopFunctions = [monitorConnectivity(base), session.monitorSession()];
    return () => stopFunctions.forEach((stopMonitor) => stopMonitor());
  }
  return { ...base, billing, session, payments, startMonitors };
}
