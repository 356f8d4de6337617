afterEach(() => jest.restoreAllMocks());

test('selects English plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.replaceProperty(globalThis, 'Intl', {
    NumberFormat: Intl.NumberFormat,
    getCanonicalLocales: Intl.getCanonicalLocales,
  });
  const {t} = require('../../src/locales/i18n.js');

  const texts = [0, 1, 2].map(count => t('albums.photoCount', {count}));

  expect(texts).toEqual(['No photos', '1 photo', '2 photos']);
});
