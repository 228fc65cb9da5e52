import { DECIMAL_MARKS, formatKg, type Locale } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';

export interface Format {
  locale: Locale;
  decimalMark: string;
  /** `12.40`, with no unit. */
  kg: (grams: number) => string;
  /** The same with no decimals where they are zero, for targets and capacities. */
  roundKg: (grams: number) => string;
  /** `Wed 6 Jan` */
  date: (isoDate: string) => string;
  /** `January 2027` */
  month: (isoDate: string) => string;
  /** From Sunday. */
  weekdays: string[];
}

/** Numbers and dates in the app's language. Not every phone has Afrikaans in its own date data. */
export function useFormat(): Format {
  const { t, i18n } = useLingui();
  const locale = i18n.locale === 'af' ? 'af' : 'en';
  const weekdays = t`Sun Mon Tue Wed Thu Fri Sat`.split(' ');
  const shortMonths = t`Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec`.split(' ');
  const months =
    t`January February March April May June July August September October November December`.split(
      ' ',
    );
  return {
    locale,
    weekdays,
    decimalMark: DECIMAL_MARKS[locale],
    kg: (grams) => formatKg(grams, locale),
    roundKg: (grams) => formatKg(grams, locale).replace(/[.,]00$/, ''),
    date(isoDate) {
      const day = new Date(isoDate);
      return [weekdays[day.getUTCDay()], day.getUTCDate(), shortMonths[day.getUTCMonth()]].join(
        ' ',
      );
    },
    month(isoDate) {
      const day = new Date(isoDate);
      return [months[day.getUTCMonth()], day.getUTCFullYear()].join(' ');
    },
  };
}
