function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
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
      const writeFile = () => files.writeText(name, JSON.stringify(value));
      clearTimeout(timer);
      if (writeDelayMs === 0) writeFile();
      else timer = setTimeout(() => writeIfPossible(writeFile), writeDelayMs);
    },

    removeItem(name) {
      clearTimeout(timer);
      files.deleteFile(name);
    },
  };
}

// A delayed write has no caller to report to. On a full disk the previous file stays valid.
function writeIfPossible(writeFile) {
  try {
    writeFile();
  } catch (error) {
    console.warn('delayed file write failed', error);
  }
}
