import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const DIRECTORY = new Directory(Paths.cache, 'documents');
// A4, in points. `margins` applies on iOS only; Android reads the @page rule of the HTML.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};

async function deleteAll() {
  if (DIRECTORY.exists) DIRECTORY.delete();
}

/** The receiving app can read a file after the share sheet closes, so it stays until the next one. */
async function prepareFile(fileName) {
  await deleteAll();
  DIRECTORY.create();
  return new File(DIRECTORY, fileName);
}

/** Writes a document to the cache directory and opens the system's share sheet for it. */
export const documents = {
  deleteAll,

  async sharePdf({ html, fileName, title }) {
    const file = await prepareFile(fileName);
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    new File(uri).moveSync(file);
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },

  async shareCsv({ text, fileName, title }) {
    const file = await prepareFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
