import { i18n } from '@lingui/core';

import { messages as en } from './compiled/en.mjs';
import { messages as fr } from './compiled/fr.mjs';
import { CardinalPluralRules } from './plural-rules';

// Hermes has no Intl.PluralRules, and a complete polyfill brings a decimal library and locale tables.
Intl.PluralRules = CardinalPluralRules;

i18n.load({ en, fr });

/** Activates the stored language now and on each change. */
export function followLanguage(sessionStore) {
  function activateLanguage({ language }) {
    if (i18n.locale !== language) i18n.activate(language);
  }
  activateLanguage(sessionStore.getState());
  sessionStore.subscribe(activateLanguage);
}
