export const LOCALES = ['en', 'af'] as const;
export type Locale = (typeof LOCALES)[number];

/** Each language in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', af: 'Afrikaans' };

/** Intl's en-ZA has a decimal comma, which farms that write English do not use. */
export const DECIMAL_MARKS: Record<Locale, string> = { en: '.', af: ',' };
const GROUP_MARK = '\u00a0';
const MINUS = '\u2212';

/** Writes a whole number with its thousands apart: `4 586`. */
export function formatCount(count: number): string {
  const digits = String(Math.abs(count)).replace(/\B(?=(\d{3})+$)/g, GROUP_MARK);
  return count < 0 ? MINUS + digits : digits;
}

/** Writes grams as kilograms with two decimals: `12.40` in English, `12,40` in Afrikaans. */
export function formatKg(grams: number, locale: Locale): string {
  const hundredths = Math.round(Math.abs(grams) / 10);
  const sign = grams < 0 && hundredths > 0 ? MINUS : '';
  const decimals = String(hundredths % 100).padStart(2, '0');
  return sign + formatCount(Math.floor(hundredths / 100)) + DECIMAL_MARKS[locale] + decimals;
}

/** Writes any number in the same way, with two decimals. */
export function formatDecimal(value: number, locale: Locale): string {
  return formatKg(Math.round(value * 1000), locale);
}

/** Writes cents as rand, with their sign: `R 241.84`. */
export function formatRand(cents: number, locale: Locale): string {
  return `R${GROUP_MARK}${formatDecimal(cents / 100, locale)}`;
}

/** Writes grams as whole kilograms, rounded down so that nothing looks reached before it is. */
export function formatWholeKg(grams: number): string {
  return formatCount(Math.floor(grams / 1000));
}
