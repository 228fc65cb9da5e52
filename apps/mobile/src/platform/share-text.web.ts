import { download } from './download.web.ts';

/** Offers the text to other apps, or downloads it where the browser cannot. Backing out is no error. */
export async function shareText(title: string, text: string): Promise<void> {
  try {
    await navigator.share({ title, text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) download(`${title}.txt`, text, 'text/plain');
  }
}
