import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePickerService, PickedFile } from '../types';

/** Longer than the server's largest rendition, and a fraction of a camera original to upload. */
const MAX_PHOTO_EDGE = 1920;
const JPEG_QUALITY = 0.9;

function createPickedFile(name: string, uri: string): PickedFile {
  const file = new File(uri);
  return { name, uri, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const filePicker: FilePickerService = {
  async pickDocument() {
    // No MIME filter: Android providers label CSV and ICS files inconsistently.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? createPickedFile(asset.name, asset.uri) : null;
  },

  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) {
      return null;
    }
    const context = ImageManipulator.manipulate(asset.uri);
    const longerEdge = asset.width >= asset.height ? 'width' : 'height';
    if (asset[longerEdge] > MAX_PHOTO_EDGE) {
      context.resize({ [longerEdge]: MAX_PHOTO_EDGE });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return createPickedFile('photo.jpg', uri);
  },
};
