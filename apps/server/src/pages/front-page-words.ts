import type { Locale, Role } from '@harvest/domain';

export interface FrontPageWords extends Record<Role | 'disabled', string> {
  lead: string;
  openApp: string;
  openConsole: string;
  otherLanguage: string;
  accounts: string;
  passwordIs: string;
  passwordPrinted: string;
  tags: string;
  tagsHelp: string;
  inactive: string;
}

export const FRONT_PAGE_WORDS: Record<Locale, FrontPageWords> = {
  en: {
    lead: 'Scan the tag, weigh the bag, save. With signal or without.',
    openApp: 'Open the phone app',
    openConsole: 'Open the office console',
    otherLanguage: 'Afrikaans',
    accounts: 'Demo accounts',
    passwordIs: 'The password for each is',
    passwordPrinted: 'The password is the one that the server printed when it started.',
    tags: 'Tags to scan',
    tagsHelp: 'Show one to the camera, or type its number under Enter number.',
    inactive: 'inactive',
    supervisor: 'Supervisor',
    manager: 'Manager',
    office: 'Office',
    administrator: 'Administrator',
    disabled: 'Disabled',
  },
  af: {
    lead: 'Skandeer die kaartjie, weeg die sak, stoor. Met sein of daarsonder.',
    openApp: 'Maak die foontoep oop',
    openConsole: 'Maak die kantoorblad oop',
    otherLanguage: 'English',
    accounts: 'Demorekeninge',
    passwordIs: 'Elkeen se wagwoord is',
    passwordPrinted: 'Die wagwoord is die een wat die bediener gewys het toe dit begin het.',
    tags: 'Kaartjies om te skandeer',
    tagsHelp: 'Wys een vir die kamera, of tik sy nommer by Tik nommer.',
    inactive: 'onaktief',
    supervisor: 'Toesighouer',
    manager: 'Bestuurder',
    office: 'Kantoor',
    administrator: 'Administrateur',
    disabled: 'Gesluit',
  },
};
