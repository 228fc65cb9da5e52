import { readFileSync } from 'node:fs';

/** An app's own translations, as `[English, Afrikaans]` pairs. */
export function translationsOf(app) {
  const catalogue = new URL(`../../../apps/${app}/src/locales/af.po`, import.meta.url);
  return Array.from(
    readFileSync(catalogue, 'utf8').matchAll(/^msgid "(.+)"\nmsgstr "(.+)"$/gm),
    ([, english, afrikaans]) => [english, afrikaans],
  );
}

/** What an app calls something in a language, given its English message and values. */
export function wordsIn(locale, app = 'mobile') {
  const afrikaans = new Map(translationsOf(app));
  return (english, values = {}) => {
    if (!afrikaans.has(english)) throw new Error(`The app has no message "${english}".`);
    const message = locale === 'af' ? afrikaans.get(english) : english;
    return message.replace(/\{(\w+)\}/g, (_match, name) => values[name]);
  };
}
