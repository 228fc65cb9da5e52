import { findChromium } from '../../launcher/programs.js';

/** How to start the machine's own Chromium, with none of its calls home. */
export function chromiumLaunchOptions(): { executablePath: string | undefined; args: string[] } {
  return { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] };
}
