// Bundles the command for the package, since Node does not strip types under node_modules.
import { readFileSync } from 'node:fs';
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

/** A bundler follows only imports, and not the `import.meta.resolve` that finds the PDFs' font. */
const carryFiles: Plugin = {
  name: 'carry-files',
  buildStart() {
    for (const specifier of COMPANIONS) carry(this, specifier);
  },
  transform: {
    order: 'pre',
    filter: { id: { exclude: /node_modules/ }, code: 'import.meta.resolve' },
    handler(code) {
      return code.replace(RESOLVED_FILE, (specifier) => carry(this, specifier));
    },
  },
};

export default defineConfig({
  logLevel: 'warn',
  plugins: [carryFiles],
  ssr: { noExternal: true },
  build: {
    ssr: 'src/main.ts',
    ssrEmitAssets: true,
    target: 'node24',
    license: { fileName: 'LICENSES.md' },
    rolldownOptions: { output: { chunkFileNames: `${CHUNKS}/[name]-[hash].js` } },
  },
});
