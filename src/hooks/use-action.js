import { useRef, useState } from 'react';

/**
 * Tracks an asynchronous `action`. `run(...args)` never rejects: a failure becomes `error`.
 * A call made while one is running is ignored, so a double tap runs the action once.
 */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    let error = null;
    try {
      await action(...args);
    } catch (thrownError) {
      error = thrownError;
    }
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));
  return { ...state, run: runAction, clearError };
}
