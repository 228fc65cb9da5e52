// Builds the installable browser app into dist, or into the folder given.
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { checkRelease } from './check-release.mts';
import { APP_FOLDER, exportApp } from './export-app.mts';

const SERVICE_WORKER = 'sw.js';

async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, SERVICE_WORKER),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/app\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // The first visit is served from the cache at once. An update waits for every tab to close.
    clientsClaim: true,
    skipWaiting: false,
  });
  // A warning means a file left out, and an app that would not open without signal.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function refuseToReplaceOtherFiles(folder: string): Promise<void> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  if (names.length > 0 && !names.includes(SERVICE_WORKER)) {
    throw new Error(`${folder} holds something other than an earlier build. Name another folder.`);
  }
}

const target = path.resolve(process.argv[2] ?? path.join(APP_FOLDER, 'dist'));
await refuseToReplaceOtherFiles(target);

// Beside the target, because a rename cannot cross file systems.
const staging = `${target}.${String(process.pid)}.tmp`;
const built = path.join(staging, 'new');
await mkdir(staging, { recursive: true });
try {
  exportApp(built, ['--platform', 'web']);
  checkRelease(built, 'web');
  await rm(path.join(built, 'metadata.json'));
  await addServiceWorker(built);
  if (existsSync(target)) await rename(target, path.join(staging, 'old'));
  await rename(built, target);
} finally {
  await rm(staging, { recursive: true });
}
