// Exports the phones' release bundles, and checks each. The browser's is checked whenever it is built.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkRelease } from './check-release.mts';
import { exportApp } from './export-app.mts';

const PLATFORMS = ['android', 'ios'];

const exported = mkdtempSync(path.join(tmpdir(), 'harvest-bundles-'));
try {
  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  exportApp(exported, hasCompiler ? platforms : [...platforms, '--no-bytecode']);
  for (const platform of PLATFORMS) checkRelease(exported, platform);
  console.log('The Android and iOS bundles export, and neither holds the local services.');
} finally {
  rmSync(exported, { recursive: true });
}
