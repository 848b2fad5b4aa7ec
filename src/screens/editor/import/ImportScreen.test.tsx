import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories';
import { createProblem, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';
import { MAX_IMPORT_BYTES } from '../../../api/imports';

import { ImportScreen } from './ImportScreen';

const CONTENT = new Uint8Array([0xef, 0xbb, 0xbf, 0x61, 0x0d, 0x0a, 0x62, 0x0d, 0x0a]);
const EXPORT_HEADERS = { 'X-Export-Bytes': String(CONTENT.length) };

function renderImport({
  sizeBytes = CONTENT.length,
  routes = {} as Routes,
  isConnected = true,
} = {}) {
  const file = { name: 'spring.csv', uri: '', sizeBytes, readBytes: async () => CONTENT };
  return renderScreen(ImportScreen, {
    user: buildUser({ isEditor: true }),
    device: { isConnected },
    services: { filePicker: { pickDocument: async () => file, pickPhoto: async () => null } },
    routes: { 'POST /editor/imports': { id: 'upload-1' }, ...routes },
  });
}

const getChooseButton = () => screen.getByRole('button', { name: 'Choose a file' });

test('opens the preview of an uploaded file', async () => {
  const { user, navigations } = await renderImport();
  await user.press(getChooseButton());

  const params = { uploadId: 'upload-1', subject: 'venues', fileName: 'spring.csv' };
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'ImportUpload', params }]));
});

test('uploads the picked file as the chosen subject', async () => {
  const { user, server, navigations } = await renderImport();
  await user.press(screen.getByRole('tab', { name: 'Events' }));
  await user.press(getChooseButton());

  await waitFor(() => expect(navigations).toHaveLength(1));
  expect(server.getRequests('POST /editor/imports')).toMatchObject([
    { query: { subject: 'events', fileName: 'spring.csv' }, body: CONTENT },
  ]);
});

test.each([
  [MAX_IMPORT_BYTES + 1, /“spring.csv” is larger than 20 MB/],
  [0, /“spring.csv” is empty/],
])('refuses a file of %d bytes without uploading it', async (sizeBytes, expectedMessage) => {
  const { user, server } = await renderImport({ sizeBytes });
  await user.press(getChooseButton());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('POST /editor/imports')).toHaveLength(0);
});

test('shows why an upload failed', async () => {
  const routes = { 'POST /editor/imports': createProblem(403, 'forbidden') };
  const { user } = await renderImport({ routes });
  await user.press(getChooseButton());

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('disables importing and exporting while offline', async () => {
  await renderImport({ isConnected: false });

  expect(getChooseButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: /Export venues/ })).toBeDisabled();
});

test('shares an export with its byte order mark', async () => {
  const routes = {
    'GET /editor/exports/{subject}': () => new Response(CONTENT, { headers: EXPORT_HEADERS }),
  };
  const { user, device } = await renderImport({ routes });
  await user.press(screen.getByRole('button', { name: /Export events/ }));

  await waitFor(() =>
    expect(device.log.sharedFiles).toEqual([
      { name: 'hereabouts-events-2027-01-10.csv', mimeType: 'text/csv', bytes: CONTENT },
    ]),
  );
});

test('does not share an export that was cut short at the end of a line', async () => {
  const firstLine = CONTENT.slice(0, -3);
  const routes = {
    'GET /editor/exports/{subject}': () => new Response(firstLine, { headers: EXPORT_HEADERS }),
  };
  const { user, device } = await renderImport({ routes });
  await user.press(screen.getByRole('button', { name: /Export events/ }));

  await screen.findByText(/Check your connection/);
  expect(device.log.sharedFiles).toEqual([]);
});

test('reports a failed export', async () => {
  const routes = { 'GET /editor/exports/{subject}': createProblem(503, 'unavailable') };
  const { user } = await renderImport({ routes });
  await user.press(screen.getByRole('button', { name: /Export venues/ }));

  expect(await screen.findByText(/isn’t available just now/)).toBeOnTheScreen();
});
