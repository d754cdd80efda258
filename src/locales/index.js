import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/fr';

import { i18n } from '@lingui/core';

import { messages as en } from './compiled/en.mjs';
import { messages as fr } from './compiled/fr.mjs';

i18n.load({ en, fr });

/** Activates the stored language now and on each change. */
export function followLanguage(sessionStore) {
  function activateLanguage({ language }) {
    if (i18n.locale !== language) i18n.activate(language);
  }
  activateLanguage(sessionStore.getState());
  sessionStore.subscribe(activateLanguage);
}
