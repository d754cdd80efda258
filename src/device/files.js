import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Android backups are off in the app configuration. On iOS only the cache directory is not backed up.
const DIRECTORY = Platform.OS === 'ios' ? Paths.cache : Paths.document;

function getFiles(name) {
  return { file: new File(DIRECTORY, name), temporaryFile: new File(DIRECTORY, `${name}.tmp`) };
}

export const files = {
  /** Returns null for a missing file. A move deletes its target first, so the copy may be the only one. */
  readText(name) {
    const { file, temporaryFile } = getFiles(name);
    return [file, temporaryFile].find(({ exists }) => exists)?.textSync() ?? null;
  },

  writeText(name, text) {
    const { file, temporaryFile } = getFiles(name);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(file, { overwrite: true });
  },

  deleteFile(name) {
    for (const file of Object.values(getFiles(name))) if (file.exists) file.delete();
  },
};
