import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { share } from './share';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test('shares text as the message, which both platforms send', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share.shareText('Title – Venue');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Title – Venue' });
});

test('shares a file’s bytes under its name and type', async () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf);

  await share.shareFile({ name: 'venues.csv', mimeType: 'text/csv', bytes });

  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/venues.csv', { mimeType: 'text/csv' });
});
