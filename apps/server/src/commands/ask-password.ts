import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@harvest/domain/office';

async function prompt(variable: string): Promise<string> {
  if (!process.stdin.isTTY)
    throw new Error(`There is no terminal to ask for a password. Set ${variable}.`);
  const { default: ask } = await import('@inquirer/password');
  const streams = { output: process.stderr };
  const password = await ask({ message: 'New password:' }, streams);
  if (password !== (await ask({ message: 'Once more:' }, streams)))
    throw new Error('The two passwords differ.');
  return password;
}

/** A new password, from the environment or else from the terminal, where it is not shown. */
export async function askPassword(variable: string): Promise<string> {
  const password = process.env[variable] ?? (await prompt(variable));
  if (newPasswordSchema.safeParse(password).success) return password;
  throw new Error(`A password has from ${String(MIN_PASSWORD_LENGTH)} to 1,000 characters.`);
}
