import type { Locale } from '@harvest/domain';

/** Each language in its own words, so that it can be found from the other. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- these are never translated
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', af: 'Afrikaans' };
