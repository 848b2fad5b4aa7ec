import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { PickedFile } from '../services/types';

import { useApi } from './ApiContext';
import { createUploadOptions, readData } from './client';
import { EDITOR_KEY } from './queryClient';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

const PHOTO_UPLOAD_KEY = [...EDITOR_KEY, 'photoUpload'];

export function usePhotoUpload() {
  const api = useApi();
  return useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    mutationFn: async (file: PickedFile) =>
      readData(api.POST('/editor/photos', createUploadOptions(await file.readBytes()))),
  });
}

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
}
