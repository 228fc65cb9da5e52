/** Takes down the splash screen in index.html. Calling it again does nothing. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
