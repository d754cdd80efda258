// CLDR's rules for whole counts. French "many" is left out: Lingui would fall back to "other".
const SINGULAR_COUNTS = { en: [1], fr: [0, 1] };

/** The part of Intl.PluralRules that Lingui calls: cardinal rules, for the first of `locales`. */
export class CardinalPluralRules {
  constructor(locales) {
    this.singularCounts = SINGULAR_COUNTS[locales[0]];
  }

  select(count) {
    return this.singularCounts.includes(Math.abs(count)) ? 'one' : 'other';
  }
}
