import {
  DECIMAL_MARKS,
  farmDate,
  farmTime,
  formatDecimal,
  formatRand,
  type Locale,
} from '@harvest/domain';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import dayjs from 'dayjs';

import { useWho } from '../api/hooks.ts';

export interface Format {
  locale: Locale;
  decimalMark: string;
  /** Two decimals, and no unit. */
  decimal: (value: number) => string;
  /** The same, but with no decimals where they are zero. */
  round: (value: number) => string;
  /** With its unit: tons to one decimal, or under a ton whole kilograms. */
  weight: (kg: number) => string;
  /** How many bags these weights are, and their sum: `2 bags, 19.00 kg`. */
  load: (weightsKg: number[]) => string;
  /** With its unit: `R 241.84`. */
  rand: (cents: number) => string;
  date: (isoDate: string, pattern?: string) => string;
  time: (moment: string) => string;
  dateAndTime: (moment: string) => string;
}

/** The console's language. */
export function useLocale(): Locale {
  const { i18n } = useLingui();
  return i18n.locale === 'af' ? 'af' : 'en';
}

/** Numbers and dates in the console's language, and times on the farm's clock. */
export function useFormat(): Format {
  const { t } = useLingui();
  const locale = useLocale();
  const { timeZone } = useWho().organisation;
  const decimal: Format['decimal'] = (value) => formatDecimal(value, locale);
  const round: Format['round'] = (value) => decimal(value).replace(/[.,]00$/, '');
  const date: Format['date'] = (isoDate, pattern = 'ddd D MMM YYYY') =>
    dayjs(isoDate).locale(locale).format(pattern);
  const time: Format['time'] = (moment) => farmTime(Date.parse(moment), timeZone);
  return {
    locale,
    decimalMark: DECIMAL_MARKS[locale],
    decimal,
    round,
    load: (weightsKg) => {
      const [count, kg] = [
        weightsKg.length,
        decimal(weightsKg.reduce((sum, each) => sum + each, 0)),
      ];
      return t`${plural(count, { one: '# bag', other: '# bags' })}, ${kg} kg`;
    },
    rand: (cents) => formatRand(cents, locale),
    weight: (kg) =>
      kg < 1000
        ? `${round(Math.floor(kg))} kg`
        : `${decimal(Math.floor(kg / 100) / 10).slice(0, -1)} t`,
    date,
    time,
    dateAndTime: (moment) => `${date(farmDate(Date.parse(moment), timeZone))} ${time(moment)}`,
  };
}
