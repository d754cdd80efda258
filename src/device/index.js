import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import { biometrics } from './biometrics';
import { camera } from './camera';
import { contacts } from './contacts';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import WebView from './web-view';

/** The phone's capabilities. Only an entry imports this module. */
export const nativeDevice = {
  biometrics,
  camera,
  contacts,
  documents,
  files,
  haptics,
  links,
  location,
  network,
  secureStorage,
  sharing,
  WebView,
  copyText: setStringAsync,
  createUuid: randomUUID,
};
