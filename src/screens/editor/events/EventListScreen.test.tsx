import { screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/factories';
import { createProblem, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';

import { EventListScreen } from './EventListScreen';

const draft = buildEvent({ title: 'Draft talk', status: 'draft' });
const published = buildEvent({ title: 'Published tour' });

async function renderListWithSelection(routes?: Routes) {
  const view = await renderScreen(EventListScreen, {
    routes: {
      'GET /editor/events': ({ query }) => ({
        items: query.status ? [published] : [draft, published],
      }),
      'GET /editor/venues': { items: [draft.venue] },
      'POST /editor/event-batches': null,
      ...routes,
    },
  });
  await view.user.press(await screen.findByRole('checkbox', { name: 'Select Draft talk' }));
  return view;
}

test('deletes the selected drafts after a confirmation, and never a published event', async () => {
  const { user, server } = await renderListWithSelection();
  await user.press(screen.getByRole('button', { name: 'Select all' }));

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  expect(server.getRequests('POST /editor/event-batches')).toEqual([]);
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);

  await screen.findByText('Draft deleted');
  expect(server.getRequests('POST /editor/event-batches')[0]?.body).toEqual({
    action: 'delete',
    eventIds: [draft.id],
  });
});

test('keeps the selection when publishing fails', async () => {
  const { user } = await renderListWithSelection({
    'POST /editor/event-batches': createProblem(409, 'conflict'),
  });

  await user.press(screen.getByRole('button', { name: 'Publish' }));

  await screen.findByText(/^Someone has just changed one of these/);
  expect(screen.getByText('1 selected')).toBeVisible();
});

test('Back clears the selection and stays on the list', async () => {
  const { user } = await renderListWithSelection();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('checkbox', { name: 'Select Draft talk' })).not.toBeChecked();
});

test('drops a selected draft that a filter hides', async () => {
  const { user } = await renderListWithSelection();

  await user.press(screen.getByRole('radio', { name: 'Published' }));

  await waitFor(() => expect(screen.queryByText('1 selected')).toBeNull());
});

test('filters by a chosen venue', async () => {
  const { user, server } = await renderListWithSelection();

  await user.press(screen.getByRole('button', { name: 'Filter by venue' }));
  await user.press(await screen.findByText(draft.venue.name));

  await waitFor(() =>
    expect(server.getRequests('GET /editor/events').at(-1)?.query.venueId).toBe(draft.venueId),
  );
});
