import { useUser } from '../../hooks/use-account';
import { useIsBefore } from '../../hooks/use-deadline';
import { useSession } from '../../hooks/use-runtime';

/**
 * Returns the requested PIN reset, `{ effectiveAt, isEffective, isCancellable }`, or null. Before the
 * PIN is verified it is not `isCancellable`, because the sign-in's own PIN check cancels it.
 */
export function usePendingReset() {
  const isPinVerified = useSession(({ stage }) => stage === 'ready');
  const sessionEffectiveAt = useSession((session) => session.pinResetEffectiveAt);
  const userEffectiveAt = useUser()?.pinResetEffectiveAt;
  const effectiveAt = isPinVerified ? userEffectiveAt : sessionEffectiveAt;
  const isEffective = !useIsBefore(effectiveAt ?? 0);
  if (!effectiveAt) return null;
  return { effectiveAt, isEffective, isCancellable: isPinVerified && !isEffective };
}
