import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

/** Writes release bundles into the folder, with its progress on standard error. Throws if it fails. */
export function exportApp(folder: string, options: string[]): void {
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  execFileSync(process.execPath, [expo, 'export', '--output-dir', folder, ...options], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
