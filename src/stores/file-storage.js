function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** On a full disk the previous file stays valid, and the app continues with the state in memory. */
function writeJson(files, name, value) {
  try {
    files.writeText(name, JSON.stringify(value));
  } catch (error) {
    console.warn(`writing ${name} failed`, error);
  }
}

/**
 * Returns a synchronous storage for zustand's persist middleware, so that the first render has the
 * stored state. With `writeDelayMs`, changes are written together after that delay.
 */
export function createFileStorage(files, writeDelayMs = 0) {
  let timer;
  return {
    getItem: (name) => parseJson(files.readText(name)),

    setItem(name, value) {
      clearTimeout(timer);
      if (writeDelayMs === 0) writeJson(files, name, value);
      else timer = setTimeout(() => writeJson(files, name, value), writeDelayMs);
    },

    removeItem(name) {
      clearTimeout(timer);
      files.deleteFile(name);
    },
  };
}
