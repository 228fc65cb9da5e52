import { Linking } from 'react-native';

import { reportError } from './report-error.ts';

/** Opens this app's page in the phone's settings. */
export const openSystemSettings: (() => void) | null = () => {
  Linking.openSettings().catch(reportError);
};
