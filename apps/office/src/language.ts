import 'dayjs/locale/af';

import type { Locale } from '@harvest/domain';
import { i18n } from '@lingui/core';

import { messages as af } from './locales/af.po';
import { messages as en } from './locales/en.po';

const KEY = 'harvest-office-language';

/** Puts the console in the language that was chosen on this computer, or else in the browser's. */
export function speak(chosen?: Locale): void {
  if (chosen !== undefined) localStorage.setItem(KEY, chosen);
  const preferred =
    localStorage.getItem(KEY) ?? navigator.languages.find((each) => /^(en|af)\b/.test(each));
  const locale = preferred?.startsWith('af') ? 'af' : 'en';
  i18n.loadAndActivate({ locale, locales: `${locale}-ZA`, messages: { en, af }[locale] });
  document.documentElement.lang = locale;
}
