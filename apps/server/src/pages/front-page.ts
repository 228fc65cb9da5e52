import { LOCALES, type Locale } from '@harvest/domain';
import type { FastifyRequest } from 'fastify';
import { renderSVG } from 'uqr';
import { z } from 'zod';

import type { Context } from '../context.ts';
import type { WorkerRow } from '../database/tables.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, isFromThisMachine } from '../demo/accounts.ts';
import { DEMO_FARM_NAME } from '../demo/demo-farm.ts';
import { FRONT_PAGE_WORDS, type FrontPageWords } from './front-page-words.ts';

const TAG_NUMBERS = ['1', '2', '3', '21', '22'];

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; background: #f6f8f4; color: #14201a; font: 17px/1.45 Inter, system-ui, sans-serif }
  main { max-width: 760px; margin: auto; padding: 16px 16px 48px }
  header { display: flex; justify-content: space-between; align-items: center }
  h1 { font-size: 32px; margin: 12px 0 0 } h2 { margin: 32px 0 0 } p { margin: 4px 0 16px; color: #4a5850 }
  a { color: #14632f; font-weight: 700; padding: 12px 0 } code { color: #14201a; font-weight: 700 }
  nav { display: grid; gap: 12px; grid-template-columns: repeat(auto-fit, minmax(260px, 1fr)) }
  nav a { padding: 20px; border: 2px solid; border-radius: 14px; text-align: center; text-decoration: none; background: #fff }
  nav a:first-child { background: #14632f; border-color: #14632f; color: #fff }
  ul { list-style: none; margin: 0; padding: 0 }
  .card { background: #fff; border: 1px solid #d5dcd4; border-radius: 14px }
  .accounts li { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; padding: 10px 16px }
  .accounts li + li { border-top: 1px solid #d5dcd4 }
  .tags { display: grid; gap: 12px; grid-template-columns: repeat(auto-fill, minmax(200px, 1fr)) }
  .tags li { padding: 28px 28px 16px; text-align: center } .tags b { display: block; margin-top: 16px }
  span { color: #4a5850 }`;

function escaped(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${String(character.charCodeAt(0))};`);
}

function localeOf({ query, headers }: FastifyRequest): Locale {
  const chosen = z.object({ lang: z.enum(LOCALES) }).safeParse(query).data?.lang;
  return (
    chosen ?? (/\b(en|af)\b/.exec(headers['accept-language'] ?? '')?.[1] === 'af' ? 'af' : 'en')
  );
}

/** Some of the demo farm's workers, and none of any other farm's. */
function sampleWorkers({ db }: Context): Promise<WorkerRow[]> {
  return db
    .selectFrom('workers')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .where('demo', '=', 1)
    .where('organisations.name', '=', DEMO_FARM_NAME)
    .where((where) => where.or([where('numberKey', 'in', TAG_NUMBERS), where('active', '=', 0)]))
    .selectAll('workers')
    .orderBy('workerNumber')
    .limit(TAG_NUMBERS.length + 1)
    .execute();
}

function demoPart(request: FastifyRequest, words: FrontPageWords, workers: WorkerRow[]): string {
  const password = isFromThisMachine(request)
    ? `${words.passwordIs} <code>${DEMO_PASSWORD}</code>`
    : words.passwordPrinted;
  const accounts = DEMO_ACCOUNTS.map(
    ({ email, role, disabled }) =>
      `<li>${email} <span>${words[disabled ? 'disabled' : role]}</span></li>`,
  );
  const tags = workers.map(({ tagCode, name, workerNumber, active }) => {
    const note = escaped(workerNumber) + (active === 1 ? '' : ` · ${words.inactive}`);
    return `<li class="card">${renderSVG(tagCode, { border: 0 })}<b>${escaped(name)}</b><span>${note}</span></li>`;
  });
  return `<h2>${words.accounts}</h2><p>${password}</p><ul class="card accounts">${accounts.join('')}</ul>
    <h2>${words.tags}</h2><p>${words.tagsHelp}</p><ul class="tags">${tags.join('')}</ul>`;
}

/** The page at `/`, which on the demo farm also shows what is needed to try it. */
export async function frontPage(context: Context, request: FastifyRequest): Promise<string> {
  const locale = localeOf(request);
  const words = FRONT_PAGE_WORDS[locale];
  const other = locale === 'en' ? 'af' : 'en';
  const workers = await sampleWorkers(context);
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Field Harvest</title><link rel="icon" href="/app/icon-192.png"><style>${STYLE}</style>
    <main><header><h1>Field Harvest</h1><a href="/?lang=${other}" lang="${other}">${words.otherLanguage}</a></header>
    <p>${words.lead}</p>
    <nav><a href="/app/">${words.openApp}</a><a href="/office/">${words.openConsole}</a></nav>
    ${workers.length > 0 ? demoPart(request, words, workers) : ''}</main></html>`;
}
