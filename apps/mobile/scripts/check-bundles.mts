// Exports every release bundle, and fails if one holds the local services or their accounts.
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_FOLDER, exportApp } from './export-app.mts';

const PLATFORMS = ['android', 'ios', 'web'];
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

function faultsOf(exported: string, platform: string): string[] {
  const folder = path.join(exported, '_expo/static/js', platform);
  if (!holds(folder, ALWAYS_BUNDLED)) return [`The ${platform} bundle is missing or unreadable.`];
  if (holds(folder, LOCAL_ACCOUNTS)) return [`The ${platform} bundle holds the local services.`];
  return [];
}

if (!holds(LOCAL_SOURCE, LOCAL_ACCOUNTS)) {
  throw new Error(`The local accounts no longer end in ${LOCAL_ACCOUNTS}. Update this check.`);
}

const exported = mkdtempSync(path.join(tmpdir(), 'harvest-bundles-'));
try {
  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  exportApp(exported, hasCompiler ? platforms : [...platforms, '--no-bytecode']);
  const faults = PLATFORMS.flatMap((platform) => faultsOf(exported, platform));
  if (faults.length > 0) throw new Error(faults.join('\n'));
  console.log('The Android, iOS and web bundles export, and none holds the local services.');
} finally {
  rmSync(exported, { recursive: true });
}
