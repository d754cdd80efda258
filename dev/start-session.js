import { createRuntime } from '../src/stores/create-runtime';

/** Leaves `services` signed in with `{ token, user }`, as after the sign-in screens. */
export async function startSession(services, { token, user }) {
  const durations = { ...services.durations, cacheWriteDelayMs: 0 };
  const { session, sessionStore } = createRuntime({ ...services, durations });
  sessionStore.setState({ language: user.language });
  await session.startVerifiedSession({ token, user });
}
