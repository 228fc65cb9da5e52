// Bundles the command. Node does not strip types under node_modules, and a bundle starts in half the time.
import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { defineConfig, type Plugin, type Rolldown } from 'vite';

/** As deep as src/pages, from where the browser builds are found. */
const CHUNKS = 'chunks';
const RESOLVED_FILE = /(?<=import\.meta\.resolve\(['"])[^'"]+/g;

/** The font's licence, and a table that pdfkit's text layout reads from beside its own code. */
const COMPANIONS = ['@expo-google-fonts/inter/LICENSE_FONT', 'unicode-properties/data.trie'];

/** Copies a package's file beside the chunks, and gives its path from there. */
function carry(context: Rolldown.PluginContext, specifier: string): string {
  const name = basename(specifier);
  const source = readFileSync(new URL(import.meta.resolve(specifier)));
  context.emitFile({ type: 'asset', fileName: `${CHUNKS}/${name}`, source });
  return `./${name}`;
}

/** pdfkit loads a standard font's measures from beside its own code, when the font is first used. */
function carryHelvetica(context: Rolldown.PluginContext): void {
  const folder = new URL('.', import.meta.resolve('pdfkit/standard-fonts/Helvetica'));
  for (const name of globSync(['Helvetica.cjs', 'chunks/*.cjs'], { cwd: folder })) {
    const source = readFileSync(new URL(name, folder));
    context.emitFile({ type: 'asset', fileName: `${CHUNKS}/standard-fonts/${name}`, source });
  }
}

/** A bundler follows only imports, and not the `import.meta.resolve` that finds the PDFs' font. */
const carryFiles: Plugin = {
  name: 'carry-files',
  buildStart() {
    for (const specifier of COMPANIONS) carry(this, specifier);
    carryHelvetica(this);
  },
  transform: {
    order: 'pre',
    filter: { id: { exclude: /node_modules/ }, code: 'import.meta.resolve' },
    handler(code) {
      return code.replace(RESOLVED_FILE, (specifier) => carry(this, specifier));
    },
  },
};

/** The package takes only this build's chunks, and not the earlier ones that lie beside them. */
const packOwnChunks: Plugin = {
  name: 'pack-own-chunks',
  generateBundle(_options, bundle) {
    const source = [`${CHUNKS}/*.js`, ...Object.keys(bundle).map((name) => `!${name}`)].join('\n');
    this.emitFile({ type: 'asset', fileName: '.npmignore', source });
  },
};

export default defineConfig({
  logLevel: 'warn',
  plugins: [carryFiles, packOwnChunks],
  ssr: { noExternal: true },
  build: {
    ssr: 'src/main.ts',
    ssrEmitAssets: true,
    // A server that is running loads some chunks of its own build only when they are first needed.
    emptyOutDir: false,
    target: 'node24',
    license: { fileName: 'LICENSES.md' },
    rolldownOptions: { output: { chunkFileNames: `${CHUNKS}/[name]-[hash].js` } },
  },
});
