import { isIP } from 'node:net';

import { DEFAULT_TIME_ZONE } from '@harvest/domain';
import { Command, InvalidArgumentError, Option } from 'commander';

import manifest from '../package.json' with { type: 'json' };
import type { ImportFlags } from './commands/import-workers.ts';
import type { InitFlags } from './commands/init.ts';
import type { ServeFlags } from './commands/serve.ts';
import type { StorageFlags } from './commands/storage.ts';
import { messageOf } from './problem.ts';

const HIGHEST_PORT = 65_535;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= HIGHEST_PORT) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

function parseCount(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError('It takes a whole number.');
}

/** Fastify would take a count of proxies, such as 1, for the address 0.0.0.1. */
function parseProxies(text: string): string {
  const proxies = text.split(',').map((proxy) => proxy.trim().replace(/\/\d+$/, ''));
  if (proxies.every((proxy) => proxy === 'loopback' || isIP(proxy) !== 0)) return text;
  throw new InvalidArgumentError('It takes loopback, or addresses and ranges such as 10.0.0.0/8.');
}

const program = new Command('field-harvest')
  .description('The Field Harvest server.')
  .version(manifest.version);

/** Each command is loaded only when it is run, so that a small one starts quickly. */
function command(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .option(
      '--data <folder>',
      "the embedded database's folder, unless DATABASE_URL is set (default: .data/farm)",
    );
}

command('serve', 'Serve the API, the phone app and the office console.')
  .option('--port <number>', 'the port, or 0 for any free one', parsePort, 3000)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--demo', 'serve the demo farm, by default from .data/demo')
  .option(
    '--trust-proxy <addresses>',
    'believe the forwarding headers of these proxies, such as loopback',
    parseProxies,
  )
  .option('--map-tiles <url>', "tiles for the console's map, with {z}, {x} and {y}")
  .option('--keep-backups <count>', 'daily backups of the embedded database', parseCount, 7)
  .addOption(
    new Option('--log-level <level>', 'debug adds successful reads')
      .choices(['debug', 'info', 'error'])
      .default('info'),
  )
  .action(async (flags: ServeFlags) => (await import('./commands/serve.ts')).serve(flags));

command(
  'init',
  'Create an organisation and its administrator, whose password is asked for or taken from HARVEST_ADMIN_PASSWORD.',
)
  .requiredOption('--org <name>', "the farm's name")
  .requiredOption('--admin <email>', "the administrator's e-mail address")
  .option('--time-zone <zone>', "the farm's time zone", DEFAULT_TIME_ZONE)
  .action(async (flags: InitFlags) => (await import('./commands/init.ts')).init(flags));

command('import-workers', 'Import a CSV or XLSX worker list, all or nothing.')
  .argument('<file>')
  .option('--org <name>', 'the organisation, where there are several')
  .option('--dry-run', 'change nothing')
  .option('--json', 'print the workers as they were read')
  .action(async (file: string, flags: ImportFlags) =>
    (await import('./commands/import-workers.ts')).importFile(file, flags),
  );

command(
  'reset-password',
  "Set an account's password, which is asked for or taken from HARVEST_NEW_PASSWORD.",
)
  .argument('<email>')
  .action(async (email: string, flags: StorageFlags) =>
    (await import('./commands/reset-password.ts')).resetPassword(email, flags),
  );

command('backup', 'Copy the embedded database to one file, also while the server runs.')
  .argument('<file>')
  .action(async (file: string, flags: StorageFlags) =>
    (await import('./commands/backup.ts')).backUpTo(file, flags),
  );

command('restore', 'Go back to a backup, with the server stopped. The database is set aside.')
  .argument('<file>')
  .action(async (file: string, flags: StorageFlags) =>
    (await import('./commands/backup.ts')).restoreFrom(file, flags),
  );

command('note-restore', 'Have the console say that PostgreSQL was restored to a moment.')
  .argument('<moment>')
  .action(async (moment: string, flags: StorageFlags) =>
    (await import('./commands/backup.ts')).noteRestoreTo(moment, flags),
  );

await program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
