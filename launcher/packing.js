import { EVERYTHING } from './builds.js';
import { Stop } from './processes.js';
import { adoptPackages, setUp } from './set-up.js';

/** What the npm that is packing tells its scripts, and which would misdirect the npm that they run. */
const OUTER_SETTINGS =
  /^npm_(package_resolved|config_(dry_run|global|json|location|omit|prefix|workspaces?))$/i;

/** npm would report success, and leave the command as a link into a clone that it then deletes. */
function refuseGlobalLink() {
  const { npm_config_global: isGlobal, npm_config_install_links: isCopied } = process.env;
  if (isGlobal === 'true' && isCopied !== 'true')
    throw new Stop('To install Field Harvest globally from git, add --install-links.');
}

function buildPackage() {
  for (const name of Object.keys(process.env))
    if (OUTER_SETTINGS.test(name)) Reflect.deleteProperty(process.env, name);
  return setUp(EVERYTHING);
}

/**
 * Builds what the package holds, if npm is packing it. `prepare` is the only script that both
 * `npm pack` and an install from git run, but npm also runs it after installing in a checkout.
 * @returns {Promise<number>} the exit code
 */
export async function prepare() {
  const isPacking = process.env.npm_package_resolved !== undefined;
  // From git, npm first installs every package in a clone of its own, and then packs that.
  const isInNpmsClone = process.env._PACOTE_NO_PREPARE_ !== undefined;
  if (isInNpmsClone) refuseGlobalLink();
  if (isPacking) await buildPackage();
  else if (isInNpmsClone) await adoptPackages();
  return 0;
}
