import { useState } from 'react';

import { applyTimeout } from '../../../api/errors';
import { useActiveEffect } from '../../../hooks/use-active-effect';
import { useRuntime } from '../../../hooks/use-runtime';

/**
 * Reads the phone's position whenever the screen becomes active, if that is already allowed.
 * `requestPosition` asks for the permission. `status` is 'idle', 'locating', 'located', 'denied' or
 * 'unavailable'. The position stays in memory: it is neither stored nor sent.
 */
export function usePosition() {
  const { device, durations } = useRuntime();
  const [status, setStatus] = useState('idle');
  const [position, setPosition] = useState(null);

  async function readPosition() {
    setStatus('locating');
    try {
      setPosition(await applyTimeout(device.location.readPosition(), durations.requestTimeoutMs));
      setStatus('located');
    } catch {
      setStatus('unavailable');
    }
  }

  async function requestPosition() {
    if (await device.location.requestPermission()) await readPosition();
    else setStatus('denied');
  }

  useActiveEffect(() => {
    device.location.hasPermission().then((hasPermission) => hasPermission && readPosition());
  }, true);

  return { status, position, requestPosition };
}
