// Lets the app open without signal, and asks the browser not to clear its bags when space is short.
import { reportError } from './report-error.ts';

async function settleIn(): Promise<void> {
  // Only build:web makes a service worker.
  if (!__DEV__) await navigator.serviceWorker.register('/app/sw.js', { scope: '/app/' });
  await navigator.storage.persist();
}

settleIn().catch(reportError);
