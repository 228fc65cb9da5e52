import { reloadAppAsync } from 'expo';

import { reportError } from './report-error.ts';

/** Starts the app afresh, from what is stored. */
export function restartApp(): void {
  reloadAppAsync().catch(reportError);
}
