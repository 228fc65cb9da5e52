import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_FOLDER } from './export-app.mts';

/** The local AuthService cannot be bundled without its accounts, which all end in this. */
const LOCAL_ACCOUNTS = '@local.example';
const LOCAL_SOURCE = path.join(APP_FOLDER, '../../packages/field/src/local');
/** Every build has this text, so finding it shows that the search can read the bundle. */
const ALWAYS_BUNDLED = 'begin immediate';

/** Hermes bytecode keeps a string whole: as ASCII, or as UTF-16 if any letter needs it. */
function holds(folder: string, text: string): boolean {
  return globSync('**/*.{js,hbc,ts}', { cwd: folder })
    .map((file) => readFileSync(path.join(folder, file)))
    .some((bytes) => bytes.includes(text) || bytes.includes(text, 0, 'utf16le'));
}

/** Throws if an exported bundle holds the local services or their accounts. */
export function checkRelease(exported: string, platform: string): void {
  const folder = path.join(exported, '_expo/static/js', platform);
  if (!holds(LOCAL_SOURCE, LOCAL_ACCOUNTS))
    throw new Error(`The local accounts no longer end in ${LOCAL_ACCOUNTS}. Update this check.`);
  if (!holds(folder, ALWAYS_BUNDLED))
    throw new Error(`The ${platform} bundle is missing or unreadable.`);
  if (holds(folder, LOCAL_ACCOUNTS))
    throw new Error(`The ${platform} bundle holds the local services.`);
}
