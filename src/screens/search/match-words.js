import { normalizeSearchText } from '@tama/functions/domain/search-text';

// The words around the subject of a query, as in "payer ma facture de courant".
const STOP_WORDS = new Set(
  `a achat acheter au d de des du en faire l la le les ma mes mon payer pour un une
   an buy for my of pay the to`.split(/\s+/),
);

function splitWords(text) {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** Returns the words of `query` that a result must have, without stop words and plural endings. */
export function extractSearchTerms(query) {
  const words = splitWords(query);
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  const terms = subjectWords.length > 0 ? subjectWords : words;
  return terms.map((term) => (term.length > 4 ? term.replace(/[sx]$/, '') : term));
}

// A term matches the start of a word only, so that "eau" does not find "Plateau" or "cadeau".
function hasEveryTerm(text, terms) {
  const words = splitWords(text);
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

/** Returns the `entries` whose `title` and `keywords` have all `terms`, matches of `title` first. */
export function filterEntries(entries, terms) {
  if (terms.length === 0) return [];
  const matches = entries.filter(({ title, keywords }) =>
    hasEveryTerm(`${title} ${keywords}`, terms),
  );
  const titleMatches = matches.filter(({ title }) => hasEveryTerm(title, terms));
  return [...new Set([...titleMatches, ...matches])];
}
