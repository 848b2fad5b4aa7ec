import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '../types';

/** The cache directory is left out of backups, and the system may empty it when space is short. */
function getFile(name: string): File {
  return new File(Paths.cache, name);
}

export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  // The value is moved into position whole, so that a killed process leaves no partial file.
  async setItem(key, value) {
    const temporaryFile = getFile(`${key}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(value);
    await temporaryFile.move(getFile(key), { overwrite: true });
  },

  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) {
      file.delete();
    }
  },
};
