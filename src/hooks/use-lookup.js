import { useEffect, useState } from 'react';

import { useRuntime } from './use-runtime';

/**
 * Calls the callable `name` once for each distinct `payload`, without caching. Returns
 * `{ data, error, refresh }`. A reply to an earlier payload is discarded.
 */
export function useLookup(name, payload) {
  const { api } = useRuntime();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);
  const payloadJson = JSON.stringify(payload);
  const requestKey = `${name}:${payloadJson}:${attempt}`;

  useEffect(() => {
    let isCurrent = true;
    api.callFunction(name, JSON.parse(payloadJson)).then(
      (data) => isCurrent && setResult({ requestKey, data }),
      (error) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, name, payloadJson, requestKey]);

  const { data, error } = result?.requestKey === requestKey ? result : {};
  return { data, error, refresh: () => setAttempt(attempt + 1) };
}
