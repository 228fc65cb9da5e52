/** Starts the app afresh at its first screen, since the present one may be what failed. */
export function restartApp(): void {
  window.location.replace('/app/');
}
