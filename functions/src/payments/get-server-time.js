import { z } from 'zod';

/** The app's reachability probe. It reads no document. */
export const getServerTime = {
  access: 'public',
  schema: z.object({}),
  handle: ({ clock }) => ({ serverTimeMs: clock.now() }),
};
