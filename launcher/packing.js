import { setUp } from './set-up.js';

/** What the npm that is packing tells its scripts, and which would misdirect the npm that they run. */
const OUTER_SETTINGS =
  /^npm_(package_resolved|config_(dry_run|global|json|location|omit|prefix|workspaces?))$/i;

/**
 * Builds what the package holds, if npm is packing it. `prepare` is the only script that both
 * `npm pack` and an install from git run. npm also runs it after `npm ci` and `npm install` in a
 * checkout, but then without `npm_package_resolved`.
 * @returns {Promise<number>} the exit code
 */
export async function prepare() {
  if (process.env.npm_package_resolved === undefined) return 0;
  for (const name of Object.keys(process.env))
    if (OUTER_SETTINGS.test(name)) Reflect.deleteProperty(process.env, name);
  await setUp({ build: true, bundle: true });
  return 0;
}
