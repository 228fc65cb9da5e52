import type { Files } from '@harvest/field';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const files: Files = {
  async save(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(json);
    if (Platform.OS === 'ios') {
      return (await Share.share({ url: file.uri })).action === Share.sharedAction;
    }
    // Android does not tell an app whether anything was chosen from its share sheet.
    await shareAsync(file.uri, { mimeType: 'application/json' });
    return true;
  },
};
