import { beforeAll, expect, test } from '@jest/globals';
import { setupI18n } from '@lingui/core';

beforeAll(async () => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  await import('./polyfills');
});

test.each(['en', 'af'])('plurals work in %s on an engine without them', (locale) => {
  const bags = [['n', 'plural', { one: ['one'], other: ['many'] }]];
  const i18n = setupI18n({ locale, locales: `${locale}-ZA`, messages: { [locale]: { bags } } });
  expect([0, 1, 2].map((n) => i18n._('bags', { n }))).toEqual(['many', 'one', 'many']);
});
