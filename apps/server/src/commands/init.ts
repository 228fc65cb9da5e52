import { emailSchema, nameSchema } from '@harvest/domain/office';

import { createFarm, listOrganisations } from '../accounts/organisations.ts';
import { askPassword } from './ask-password.ts';
import { withStorage, type StorageFlags } from './storage.ts';

export interface InitFlags extends StorageFlags {
  org: string;
  admin: string;
  timeZone: string;
}

/** Creates an organisation and its administrator. */
export async function init(flags: InitFlags): Promise<void> {
  const farmName = nameSchema.safeParse(flags.org).data;
  const email = emailSchema.safeParse(flags.admin).data;
  if (farmName === undefined) throw new Error('--org needs a name of up to 100 characters.');
  if (email === undefined) throw new Error(`"${flags.admin}" is not an e-mail address.`);
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: flags.timeZone,
  }).resolvedOptions();
  await withStorage(flags, async (context) => {
    const organisations = await listOrganisations(context);
    if (organisations.some(({ demo }) => demo === 1)) {
      throw new Error(
        'This database holds the demo farm. Give --data another folder for a real one.',
      );
    }
    if (organisations.some(({ name }) => name.toLowerCase() === farmName.toLowerCase())) {
      throw new Error(`There is already an organisation called ${farmName}.`);
    }
    const password = await askPassword('HARVEST_ADMIN_PASSWORD');
    await createFarm(context, { farmName, timeZone, name: email, email, password, locale: 'en' });
    console.log(`Created ${farmName}, with ${email} as its administrator.`);
  });
}
