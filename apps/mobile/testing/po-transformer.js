// Compiles a catalogue for jest. Lingui's own compiler is asynchronous, and a transformer cannot be.
const { execFileSync } = require('node:child_process');

const COMPILE = `
  import { createCompiledCatalog } from '@lingui/cli/api';
  import { formatter } from '@lingui/format-po';
  import { readFileSync } from 'node:fs';
  import { basename } from 'node:path';

  const locale = basename(process.argv[1], '.po');
  const entries = Object.entries(await formatter().parse(readFileSync(0, 'utf8'), { locale }));
  const texts = entries.map(([id, { translation, message }]) => [id, translation || message]);
  const compiled = await createCompiledCatalog(locale, Object.fromEntries(texts), { namespace: 'cjs' });
  process.stdout.write(compiled.source);`;

exports.process = (source, file) => ({
  code: execFileSync(process.execPath, ['--input-type=module', '--eval', COMPILE, file], {
    input: source,
    encoding: 'utf8',
  }),
});
