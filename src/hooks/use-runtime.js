import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { selectIsOnline } from '../stores/status-store';

export const RuntimeContext = createContext(null);

/** Returns the result of createRuntime. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useSession(selector) {
  return useStore(useRuntime().sessionStore, selector);
}

export function useStatus(selector) {
  return useStore(useRuntime().statusStore, selector);
}

export function useUserId() {
  return useSession((session) => session.userId);
}

export function useIsOnline() {
  return useStatus(selectIsOnline);
}
