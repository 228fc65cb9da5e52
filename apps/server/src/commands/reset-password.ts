import { setPassword } from '../accounts/accounts.ts';
import { askPassword } from './ask-password.ts';
import { withStorage, type StorageFlags } from './storage.ts';

/** For an administrator who has forgotten theirs. The account's sessions end. */
export function resetPassword(typed: string, flags: StorageFlags): Promise<void> {
  return withStorage(flags, async (context) => {
    const email = typed.trim().toLowerCase();
    const user = await context.db
      .selectFrom('users')
      .where('email', '=', email)
      .select(['orgId', 'id'])
      .executeTakeFirst();
    if (user === undefined) throw new Error(`No account has the address ${email}.`);
    await setPassword(context, user, await askPassword('HARVEST_NEW_PASSWORD'));
    console.log(`${email} has a new password.`);
  });
}
