import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, buildVenue } from '../../../../test/factories';
import { createProblem, neverRespond, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';
import type { ImportOptions, ImportReport } from '../../../api/imports';

import { ImportUploadScreen } from './ImportUploadScreen';

const PREVIEW = 'POST /editor/imports/{id}/preview';
const APPLY = 'POST /editor/imports/{id}/apply';
const PROGRESS = 'GET /editor/imports/{id}';

function buildReport(
  counts?: Partial<ImportReport['counts']>,
  overrides?: Partial<ImportReport>,
): ImportReport {
  return {
    format: 'csv',
    fields: ['name', 'postcode', 'description'],
    columns: [
      { index: 0, header: 'Museum name', field: 'name', example: 'Clock Museum' },
      { index: 1, header: 'Notes', field: '', example: 'Old clocks' },
    ],
    counts: {
      created: 2,
      updated: 0,
      unchanged: 0,
      duplicate: 0,
      refused: 0,
      createdVenues: 0,
      siteListings: 0,
      unlistedVenues: 0,
      ...counts,
    },
    rows: [{ line: 2, outcome: 'created', name: 'Café Hall', summary: 'SW7 2DD' }],
    problems: [],
    problemCount: 0,
    ...overrides,
  };
}

async function renderUpload(routes: Routes = {}, subject = 'venues') {
  const rendered = await renderScreen(ImportUploadScreen, {
    user: buildUser({ isEditor: true }),
    params: { uploadId: 'upload-1', subject, fileName: 'museums.csv' },
    routes: {
      [PREVIEW]: buildReport(),
      [APPLY]: buildReport(),
      [PROGRESS]: neverRespond,
      ...routes,
    },
  });
  return {
    ...rendered,
    pressControl: async (role: 'button' | 'radio', name: string | RegExp) =>
      rendered.user.press(await screen.findByRole(role, { name })),
    expectPreviewOptions: (expected: ImportOptions) =>
      waitFor(() => expect(rendered.server.getRequests(PREVIEW).at(-1)?.body).toEqual(expected)),
  };
}

const dropConnection = () => Promise.reject(new TypeError('Network request failed'));

describe('the preview', () => {
  test('shows the number of rows with each outcome', async () => {
    await renderUpload({ [PREVIEW]: buildReport({ refused: 1 }) });

    expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refused: 1')).toBeOnTheScreen();
    expect(screen.getByText('CSV · 3 rows')).toBeOnTheScreen();
  });

  test('shows the first rows', async () => {
    await renderUpload();

    expect(await screen.findByText('Café Hall')).toBeOnTheScreen();
  });

  test('shows a problem with its line and column', async () => {
    const problems: ImportReport['problems'] = [
      { line: 7, column: 'Postcode', severity: 'error', message: 'No position.' },
    ];
    await renderUpload({ [PREVIEW]: buildReport({ refused: 1 }, { problems, problemCount: 1 }) });

    expect(await screen.findByText('Line 7 · Postcode')).toBeOnTheScreen();
    expect(screen.getByText('No position.')).toBeOnTheScreen();
  });

  test('reloads with a corrected column', async () => {
    const { pressControl, expectPreviewOptions } = await renderUpload();
    await pressControl('button', '1 column not imported');
    await pressControl('button', /Notes/);
    await pressControl('radio', 'Description');

    await expectPreviewOptions({ columns: [{ index: 1, field: 'description' }] });
  });

  test('reloads with the chosen venue', async () => {
    const venue = buildVenue({ name: 'Assembly Hall' });
    const { pressControl, expectPreviewOptions } = await renderUpload(
      { 'GET /editor/venues': { items: [venue] } },
      'events',
    );
    await pressControl('button', /Choose a venue/);
    await pressControl('button', /Assembly Hall/);

    await expectPreviewOptions({ venue: venue.id });
  });

  test('reloads with the publish option', async () => {
    const { expectPreviewOptions } = await renderUpload({}, 'events');
    fireEvent(await screen.findByLabelText('Publish new events'), 'valueChange', true);

    await expectPreviewOptions({ publish: true });
  });

  test('names the cause when the file cannot be read', async () => {
    await renderUpload({
      [PREVIEW]: createProblem(400, 'unreadable_file', { detail: 'The file is damaged.' }),
    });

    expect(await screen.findByText('The file is damaged.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  test('offers another file when there are no rows', async () => {
    await renderUpload({ [PREVIEW]: buildReport({ created: 0 }, { rows: [] }) });

    expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  test('cannot be applied when nothing would change', async () => {
    await renderUpload({ [PREVIEW]: buildReport({ created: 0, unchanged: 2 }) });

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  test('cannot be applied until it reflects the changed options', async () => {
    const { server, pressControl } = await renderUpload();
    const siteListingsSwitch = await screen.findByLabelText('Publish site listings');
    server.setRoutes({ [PREVIEW]: neverRespond });
    fireEvent(siteListingsSwitch, 'valueChange', true);
    await pressControl('button', 'Updating the preview');

    expect(server.getRequests(APPLY)).toHaveLength(0);
  });
});

describe('a file that is not Unicode', () => {
  const routes: Routes = {
    [PREVIEW]: ({ body }) =>
      (body as ImportOptions).encoding
        ? buildReport()
        : createProblem(400, 'encoding_required', { detail: 'Line 9 is not UTF-8.' }),
  };

  test('has its line and cause named', async () => {
    await renderUpload(routes);

    expect(await screen.findByText('Line 9 is not UTF-8.')).toBeOnTheScreen();
  });

  test('is previewed in the chosen encoding', async () => {
    const { pressControl, expectPreviewOptions } = await renderUpload(routes);
    await pressControl('button', 'Excel on Windows');

    await expectPreviewOptions({ encoding: 'windows-1252' });
  });

  test('can be switched to the other encoding', async () => {
    const { pressControl, expectPreviewOptions } = await renderUpload(routes);
    await pressControl('button', 'Excel on Windows');
    await pressControl('button', 'Try Excel on Mac');

    await expectPreviewOptions({ encoding: 'macintosh' });
  });
});

describe('applying', () => {
  test('sends the previewed options', async () => {
    const { server, pressControl } = await renderUpload();
    await pressControl('button', /Category for new venues/);
    await pressControl('radio', 'Museum');
    await pressControl('button', 'Import 2 venues');

    await screen.findByText('Import finished');
    expect(server.getRequests(APPLY)).toMatchObject([{ body: { category: 'museum' } }]);
  });

  test('ends by saying how many venues have nothing listed', async () => {
    const { pressControl } = await renderUpload({ [APPLY]: buildReport({ unlistedVenues: 2 }) });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('2 venues have nothing listed')).toBeOnTheScreen();
  });

  test('shows the progress', async () => {
    const progress = { state: 'applying', processedRowCount: 1000, totalRowCount: 4000 };
    const { pressControl } = await renderUpload({ [APPLY]: neverRespond, [PROGRESS]: progress });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('1,000 of 4,000 rows')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  test.each([
    ['a gateway timeout', () => createProblem(504, 'unavailable')],
    ['a conflict with an earlier attempt', () => createProblem(409, 'conflict')],
  ])('recovers the outcome after %s', async (_cause, failRequest) => {
    const { server, pressControl } = await renderUpload({
      [PROGRESS]: { state: 'uploaded', processedRowCount: 0, totalRowCount: 0 },
      [APPLY]: () => {
        server.setRoutes({
          [PROGRESS]: {
            state: 'applied',
            processedRowCount: 2,
            totalRowCount: 2,
            report: buildReport(),
          },
        });
        return failRequest();
      },
    });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  });

  test('does not report a failure while the connection is lost', async () => {
    const { pressControl } = await renderUpload({
      [APPLY]: dropConnection,
      [PROGRESS]: dropConnection,
      'GET /healthz': dropConnection,
    });
    await pressControl('button', 'Import 2 venues');

    expect(
      await screen.findByText(/The result will show when you’re back online/),
    ).toBeOnTheScreen();
  });

  test('can be tried again after a failure', async () => {
    const { server, pressControl } = await renderUpload({
      [APPLY]: createProblem(503, 'unavailable'),
      [PROGRESS]: { state: 'failed', processedRowCount: 0, totalRowCount: 2 },
    });
    await pressControl('button', 'Import 2 venues');
    await screen.findByText('Nothing was imported');
    server.setRoutes({ [APPLY]: buildReport() });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  });
});
