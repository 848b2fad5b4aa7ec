import { useApi } from './ApiContext';
import { readData } from './client';
import { ApiError } from './errors';
import type { ImportSubject } from './imports';

/** Returns a function that downloads every venue or event as CSV. */
export function useExportDownload() {
  const api = useApi();
  return async (subject: ImportSubject) => {
    // Decoding the body as text would drop the byte order mark that Excel needs.
    const call = api.GET('/editor/exports/{subject}', {
      params: { path: { subject } },
      parseAs: 'arrayBuffer',
    });
    const bytes = new Uint8Array(await readData(call));
    const expectedLength = Number((await call).response.headers.get('X-Export-Bytes'));
    // Android's fetch resolves with the bytes received when a connection drops during the body.
    if (bytes.length !== expectedLength) throw new ApiError(0);
    return bytes;
  };
}
