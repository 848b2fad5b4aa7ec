import { screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/factories';
import { createProblem, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';

import { EventListScreen } from './EventListScreen';

const BATCH = 'POST /editor/event-batches';
const DRAFT_IDS = 'GET /editor/draft-ids';

const draft = buildEvent({ title: 'Draft talk', status: 'draft' });
const published = buildEvent({ title: 'Published tour' });
const unloadedIds = Array.from({ length: 2000 }, (_, index) => `unloaded-${index}`);

async function renderList({ routes, params }: { routes?: Routes; params?: object } = {}) {
  const view = await renderScreen(EventListScreen, {
    params,
    routes: {
      'GET /editor/events': { items: [draft, published] },
      'GET /editor/venues': { items: [draft.venue] },
      [DRAFT_IDS]: { ids: [draft.id, ...unloadedIds] },
      [BATCH]: null,
      ...routes,
    },
  });
  await screen.findByText(draft.title);
  /** A dialog's button is the last one with its name. */
  const pressButton = (name: string) =>
    view.user.press(screen.getAllByRole('button', { name }).at(-1)!);
  const toggleDraft = () => view.user.press(screen.getByRole('checkbox'));

  async function selectAll() {
    await toggleDraft();
    await pressButton('Select all');
    await screen.findByText('2,001 selected');
  }

  async function confirmAction(name: 'Publish' | 'Delete') {
    await pressButton(name);
    await pressButton(name);
  }

  return { ...view, pressButton, toggleDraft, selectAll, confirmAction };
}

test('filters by a chosen venue', async () => {
  const { user, server, pressButton } = await renderList();

  await pressButton('Filter by venue');
  await user.press(await screen.findByText(draft.venue.name));

  await waitFor(() =>
    expect(server.getRequests('GET /editor/events').at(-1)?.query.venueId).toBe(draft.venueId),
  );
});

describe('selecting', () => {
  test('only a draft has a checkbox', async () => {
    await renderList();

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Select Draft talk');
  });

  test('pressing a draft during a selection toggles it', async () => {
    const { user, toggleDraft } = await renderList();
    await toggleDraft();

    await user.press(screen.getByText(draft.title));

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('Back clears the selection and stays on the list', async () => {
    const { pressButton, toggleDraft } = await renderList();
    await toggleDraft();

    await pressButton('Back');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('another filter has no selection', async () => {
    const { user, toggleDraft } = await renderList();
    await toggleDraft();

    await user.press(screen.getByRole('radio', { name: 'Past' }));

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  test('Select all keeps to the list’s filter', async () => {
    const { server, selectAll } = await renderList({ params: { venue: draft.venue } });

    await selectAll();

    expect(server.getRequests(DRAFT_IDS)).toMatchObject([
      { query: { venueId: draft.venueId, period: 'current' } },
    ]);
  });

  test('a failed Select all is reported', async () => {
    const routes = { [DRAFT_IDS]: createProblem(503, 'unavailable') };
    const { pressButton, toggleDraft } = await renderList({ routes });
    await toggleDraft();

    await pressButton('Select all');

    expect(await screen.findByText(/isn’t available just now/)).toBeOnTheScreen();
  });
});

describe('acting on a selection', () => {
  test.each(['Publish', 'Delete'])('%s first asks, with the count', async (name) => {
    const { server, pressButton, selectAll } = await renderList();
    await selectAll();

    await pressButton(name);

    expect(await screen.findByText(`${name} 2,001 drafts?`)).toBeOnTheScreen();
    expect(server.getRequests(BATCH)).toEqual([]);
  });

  test('publishes the drafts on pages that were never loaded', async () => {
    const { server, selectAll, confirmAction } = await renderList();
    await selectAll();

    await confirmAction('Publish');

    await screen.findByText('2,001 events published');
    expect(server.getRequests(BATCH)[0]?.body).toEqual({
      action: 'publish',
      eventIds: [draft.id, ...unloadedIds],
    });
  });

  test('does not delete a draft that was unticked after Select all', async () => {
    const { server, selectAll, toggleDraft, confirmAction } = await renderList();
    await selectAll();
    await toggleDraft();

    await confirmAction('Delete');

    await screen.findByText('2,000 drafts deleted');
    expect(server.getRequests(BATCH)[0]?.body).toEqual({ action: 'delete', eventIds: unloadedIds });
  });

  test('a failure keeps the selection', async () => {
    const routes = { [BATCH]: createProblem(503, 'unavailable') };
    const { toggleDraft, confirmAction } = await renderList({ routes });
    await toggleDraft();

    await confirmAction('Publish');

    await screen.findByText(/isn’t available just now/);
    expect(await screen.findByText('1 selected')).toBeVisible();
  });

  test('a conflict deselects only the events that are no longer drafts', async () => {
    const routes = { [BATCH]: createProblem(409, 'conflict') };
    const { server, selectAll, confirmAction } = await renderList({ routes });
    await selectAll();
    server.setRoutes({ [DRAFT_IDS]: { ids: [draft.id, 'added-since'] } });

    await confirmAction('Publish');

    expect(await screen.findByText('1 selected')).toBeVisible();
  });
});
