import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, buildVenue } from '../../../../test/factories';
import {
  createProblem,
  neverRespond,
  type RecordedRequest,
  type Routes,
} from '../../../../test/fakeServer';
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
  it('shows the counts, the first rows and each problem with its line and column', async () => {
    const problem = {
      line: 7,
      column: 'Postcode',
      severity: 'error',
      message: 'No position.',
    } as const;
    await renderUpload({
      [PREVIEW]: buildReport({ refused: 1 }, { problems: [problem], problemCount: 1 }),
    });

    expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refused: 1')).toBeOnTheScreen();
    for (const text of ['CSV · 3 rows', 'Café Hall', 'Line 7 · Postcode', 'No position.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('reloads with a corrected column', async () => {
    const { pressControl, expectPreviewOptions } = await renderUpload();
    await pressControl('button', '1 column not imported');
    await pressControl('button', /Notes/);
    await pressControl('radio', 'Description');

    await expectPreviewOptions({ columns: [{ index: 1, field: 'description' }] });
  });

  it('reloads with the chosen venue and the publish option', async () => {
    const venue = buildVenue({ name: 'Assembly Hall' });
    const { pressControl, expectPreviewOptions } = await renderUpload(
      { 'GET /editor/venues': { items: [venue] } },
      'events',
    );
    await pressControl('button', /Choose a venue/);
    await pressControl('button', /Assembly Hall/);
    fireEvent(screen.getByLabelText('Publish new events'), 'valueChange', true);

    await expectPreviewOptions({ venue: venue.id, publish: true });
  });

  it('asks for the encoding, then shows the text and offers the other encoding', async () => {
    const { pressControl, expectPreviewOptions } = await renderUpload({
      [PREVIEW]: ({ body }: RecordedRequest) =>
        (body as ImportOptions).encoding
          ? buildReport()
          : createProblem(400, 'encoding_required', { detail: 'Line 9 is not UTF-8.' }),
    });
    expect(await screen.findByText('Line 9 is not UTF-8.')).toBeOnTheScreen();
    await pressControl('button', 'Excel on Windows');
    expect(await screen.findByText('Café Hall')).toBeOnTheScreen();
    await pressControl('button', 'Try Excel on Mac');

    await expectPreviewOptions({ encoding: 'macintosh' });
  });

  it('names the cause when the file cannot be read', async () => {
    await renderUpload({
      [PREVIEW]: createProblem(400, 'unreadable_file', { detail: 'The file is damaged.' }),
    });

    expect(await screen.findByText('The file is damaged.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  it('cannot be applied when nothing would change', async () => {
    await renderUpload({ [PREVIEW]: buildReport({ created: 0, unchanged: 2 }) });

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('cannot be applied until it reflects the changed options', async () => {
    const { server, pressControl } = await renderUpload();
    const siteListingsSwitch = await screen.findByLabelText('Publish site listings');
    server.setRoutes({ [PREVIEW]: neverRespond });
    fireEvent(siteListingsSwitch, 'valueChange', true);
    await pressControl('button', 'Updating the preview');

    expect(server.getRequests(APPLY)).toHaveLength(0);
  });
});

describe('applying', () => {
  it('sends the previewed options and summarises the result', async () => {
    const { server, pressControl } = await renderUpload({
      [APPLY]: buildReport({ unlistedVenues: 2 }),
    });
    await pressControl('button', /Category for new venues/);
    await pressControl('radio', 'Museum');
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('2 venues have nothing listed')).toBeOnTheScreen();
    expect(server.getRequests(APPLY)).toMatchObject([{ body: { category: 'museum' } }]);
  });

  it('shows the progress', async () => {
    const progress = { state: 'applying', processedRowCount: 1000, totalRowCount: 4000 };
    const { pressControl } = await renderUpload({ [APPLY]: neverRespond, [PROGRESS]: progress });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('1,000 of 4,000 rows')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it.each([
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

  it('does not report a failure while the connection is lost', async () => {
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

  it('returns to the preview after a failure, and can be tried again', async () => {
    const { server, pressControl } = await renderUpload({
      [APPLY]: createProblem(503, 'unavailable'),
      [PROGRESS]: { state: 'failed', processedRowCount: 0, totalRowCount: 2 },
    });
    await pressControl('button', 'Import 2 venues');
    expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
    server.setRoutes({ [APPLY]: buildReport() });
    await pressControl('button', 'Import 2 venues');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  });
});
