import { File } from 'expo-file-system';

import { fileStorage } from './fileStorage';

afterEach(() => jest.restoreAllMocks());

test('returns the last value written', async () => {
  await fileStorage.setItem('listings', 'first');
  await fileStorage.setItem('listings', 'Fauré');

  expect(await fileStorage.getItem('listings')).toBe('Fauré');
});

test('returns null for a removed key', async () => {
  await fileStorage.setItem('listings', 'first');

  await fileStorage.removeItem('listings');

  expect(await fileStorage.getItem('listings')).toBeNull();
});

test('keeps the previous value when a write fails', async () => {
  await fileStorage.setItem('listings', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('disk full');
  });

  await expect(fileStorage.setItem('listings', 'second')).rejects.toThrow('disk full');

  expect(await fileStorage.getItem('listings')).toBe('first');
});
