import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '../types';

export const share: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache directory: on Android the receiver reads it after this returns.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
