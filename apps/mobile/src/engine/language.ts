import type { Locale } from '@harvest/domain';
import { i18n } from '@lingui/core';

import { messages as af } from '@/locales/af.po';
import { messages as en } from '@/locales/en.po';
import { announceLocale, phoneLocale } from '@/platform/language';

const CATALOGUES = { en, af };

/** Puts the whole app in the chosen language, or with none in the phone's. */
export function speak(chosen: Locale | null): void {
  const locale = chosen ?? phoneLocale();
  if (locale === i18n.locale) return;
  i18n.loadAndActivate({ locale, locales: `${locale}-ZA`, messages: CATALOGUES[locale] });
  announceLocale(locale);
}
