const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'fr'],
  format: formatter({ origins: false }),
  catalogs: [{ path: 'src/locales/{locale}', include: ['src'], exclude: ['src/locales'] }],
  catalogsMergePath: 'src/locales/compiled/{locale}',
};
