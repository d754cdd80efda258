import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

// Intl separates French thousands with U+202F, which Figtree lacks.
const NO_BREAK_SPACE = '\u00a0';
const MB_PER_GB = 1000;

function getGroupSeparator() {
  return i18n.locale === 'fr' ? NO_BREAK_SPACE : ',';
}

export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, getGroupSeparator());
}

/** Formats `value` with at most one decimal. */
export function formatDecimal(value) {
  const text = String(Math.round(value * 10) / 10);
  return i18n.locale === 'fr' ? text.replace('.', ',') : text;
}

/** Formats whole francs as `2 000 F` or `2,000 F`. */
export function formatXof(amountXof) {
  return `${formatInteger(amountXof)}${NO_BREAK_SPACE}F`;
}

export function formatDataVolume(volumeMb) {
  const isGigabytes = volumeMb >= MB_PER_GB;
  const value = isGigabytes ? formatDecimal(volumeMb / MB_PER_GB) : formatInteger(volumeMb);
  return `${value}${NO_BREAK_SPACE}${isGigabytes ? t`GB` : t`MB`}`;
}

/** Returns catalog text, `{ fr, en }` or a plain name, in the active language. */
export function localizeText(text) {
  return typeof text === 'string' ? text : text[i18n.locale];
}

export function getGivenName(fullName) {
  return fullName.trim().split(/\s+/)[0];
}
