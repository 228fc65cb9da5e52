import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

/**
 * @typedef {object} Build
 * @property {string} what
 * @property {string} app
 * @property {string} script
 * @property {string[]} uses the other folders whose change makes it stale
 * @property {(built: string) => Promise<unknown>} [finish]
 */

/** The two levels above it take many times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Puts a Brotli copy beside each large file, which the server then need not compress for every visitor.
 * @param {string} folder
 */
async function precompress(folder) {
  const files = (await readdir(folder, { recursive: true }))
    .filter((name) => /\.(js|css|wasm|ttf)$/.test(name))
    .map((name) => join(folder, name));
  return Promise.all(
    files.map(async (file) =>
      writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), BROTLI)),
    ),
  );
}

/** @type {Build} */
export const SERVER = {
  what: 'Bundling the server',
  app: 'apps/server',
  script: 'build',
  uses: ['packages/domain'],
};

/** @type {Build[]} */
export const EVERYTHING = [
  SERVER,
  {
    what: 'Building the phone app for browsers',
    app: 'apps/mobile',
    script: 'build:web',
    uses: ['packages'],
    finish: precompress,
  },
  {
    what: 'Building the office console',
    app: 'apps/office',
    script: 'build',
    uses: ['packages/domain'],
    finish: precompress,
  },
];
