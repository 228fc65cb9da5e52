import { LOCALES, type Locale } from '@harvest/domain';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** The first of the phone's languages that the app speaks, or else English. */
export function phoneLocale(): Locale {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return spoken[0] ?? 'en';
}

/** Tells a browser's screen reader and translator which language the page is in. */
export function announceLocale(locale: Locale): void {
  if (Platform.OS === 'web') document.documentElement.lang = locale;
}
