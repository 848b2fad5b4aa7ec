import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 3, bytes: async () => Uint8Array.of(1, 2, 3) })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///output.${format}` }),
      }),
    }),
  },
}));

function setPickedPhoto(width: number, height: number) {
  const assets = [{ uri: 'file:///original.heic', width, height }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => mockResize.mockClear());

test('returns a document’s name, size and bytes', async () => {
  const assets = [{ name: 'venues.csv', uri: 'file:///cache/1', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const file = await filePicker.pickDocument();

  expect(file).toMatchObject({ name: 'venues.csv', sizeBytes: 3 });
  expect(await file?.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('converts a HEIC photo to JPEG', async () => {
  setPickedPhoto(1000, 750);

  expect(await filePicker.pickPhoto()).toMatchObject({ uri: 'file:///output.jpeg' });
});

test.each([
  [4000, 3000, [[{ width: 1920 }]]],
  [1000, 8000, [[{ height: 1920 }]]],
  [1000, 1920, []],
])('limits the longer edge of a %i by %i photo', async (width, height, expected) => {
  setPickedPhoto(width, height);

  await filePicker.pickPhoto();

  expect(mockResize.mock.calls).toEqual(expected);
});

test('returns null when either picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect([await filePicker.pickDocument(), await filePicker.pickPhoto()]).toEqual([null, null]);
});
