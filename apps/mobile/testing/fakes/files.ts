import { jest } from '@jest/globals';
import { Platform, Share } from 'react-native';

const written = new Map<string, string>();

export const shareSheet = {
  /** The user closes the sheet without choosing. Only iOS tells the app. */
  isDismissed: false,
  /** The text or the file's content, for each time that something was chosen. */
  shared: [] as (string | undefined)[],
  reset(): void {
    written.clear();
    Object.assign(shareSheet, { isDismissed: false, shared: [] });
    jest.spyOn(Share, 'share').mockImplementation(async ({ url, message }) => {
      // Android's Share takes only text.
      offer(url !== undefined && Platform.OS === 'ios' ? written.get(url) : message);
      const isTold = shareSheet.isDismissed && Platform.OS === 'ios';
      return { action: isTold ? 'dismissedAction' : 'sharedAction', activityType: null };
    });
  },
};

function offer(content: string | undefined): void {
  if (!shareSheet.isDismissed) shareSheet.shared.push(content);
}

class File {
  readonly uri: string;

  constructor(folder: string, name: string) {
    this.uri = `${folder}/${name}`;
  }

  create({ overwrite = false } = {}): void {
    if (written.has(this.uri) && !overwrite) throw new Error('The file already exists.');
    written.set(this.uri, '');
  }

  async write(text: string): Promise<void> {
    await Promise.resolve();
    written.set(this.uri, text);
  }
}

export const expoFileSystem = { File, Paths: { cache: 'file:///cache' } };
export const expoSharing = { shareAsync: async (uri: string) => offer(written.get(uri)) };
