import { useEffect, useState } from 'react';

import { useRuntime, useStatus } from '../../../hooks/use-runtime';

/** Asks for the camera once. Returns whether it is allowed, or null until the user has answered. */
export function useCameraPermission() {
  const { camera } = useRuntime().device;
  const isForeground = useStatus((status) => status.isForeground);
  const [isGranted, setIsGranted] = useState(null);

  // On Android a request pauses the app even if it shows no prompt, so it is made only if needed.
  useEffect(() => {
    camera
      .hasPermission()
      .then((hasPermission) => hasPermission || camera.requestPermission())
      .then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // The user can grant the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground && isGranted === false) camera.hasPermission().then(setIsGranted);
  }, [camera, isForeground, isGranted]);

  return isGranted;
}
