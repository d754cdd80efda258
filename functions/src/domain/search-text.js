/** Returns `text` in lower case, without accents, and with single spaces in place of punctuation. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Reports whether `text` contains every word of `query`, ignoring accents, case and punctuation. */
export function matchesSearchQuery(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
