import { hide } from 'expo-splash-screen';

/** Takes the splash screen down. Calling it again does nothing. */
export function hideSplash(): void {
  hide();
}
