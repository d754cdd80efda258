import { LANGUAGE_NAMES } from '../../src/constants/languages';
import { CardinalPluralRules } from '../../src/locales/plural-rules';

const COUNTS = Array.from({ length: 1000 }, (_, count) => count);

test.each(Object.keys(LANGUAGE_NAMES))('the plural rules of %s agree with ICU', (language) => {
  const selectAll = (rules) => COUNTS.map((count) => rules.select(count));

  expect(selectAll(new CardinalPluralRules([language]))).toEqual(
    selectAll(new Intl.PluralRules(language)),
  );
});
