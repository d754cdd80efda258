import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Creates a clock that can be advanced, or stopped at an instant with `freeze(timeMs)`. */
export function createMemoryClock() {
  let offsetMs = 0;
  let frozenTimeMs = null;
  return {
    now: () => (frozenTimeMs ?? Date.now()) + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    freeze(timeMs) {
      frozenTimeMs = timeMs;
      offsetMs = 0;
    },
    reset() {
      frozenTimeMs = null;
      offsetMs = 0;
    },
  };
}

/** Creates a clock whose offset is in a file, because Functions emulator workers share no memory. */
export function createFileClock(stateDirectory) {
  const offsetPath = join(stateDirectory, 'clock-offset');
  const readOffset = () => (existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0);

  function writeOffset(offsetMs) {
    writeFileSync(`${offsetPath}.tmp`, String(offsetMs));
    renameSync(`${offsetPath}.tmp`, offsetPath);
  }
  return {
    now: () => Date.now() + readOffset(),
    advance: (durationMs) => writeOffset(readOffset() + durationMs),
    reset: () => writeOffset(0),
  };
}
