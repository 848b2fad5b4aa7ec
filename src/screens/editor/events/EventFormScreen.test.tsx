import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmPicker } from '../../../../test/TestViews';
import { buildEvent } from '../../../../test/factories';
import { createProblem, neverRespond, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';
import type { Event } from '../../../api/types';

import { EventFormScreen } from './EventFormScreen';

interface FormOptions {
  params?: object;
  routes?: Routes;
  photoSizeBytes?: number;
}

async function renderForm(event: Event, { params, routes, photoSizeBytes = 3 }: FormOptions = {}) {
  const photo = {
    name: 'photo.jpg',
    uri: 'file:///photo.jpg',
    sizeBytes: photoSizeBytes,
    readBytes: async () => new Uint8Array(3),
  };
  const view = await renderScreen(EventFormScreen, {
    params: params ?? { eventId: event.id },
    services: { filePicker: { pickPhoto: async () => photo, pickDocument: async () => null } },
    routes: {
      'GET /editor/events/{id}': event,
      'GET /editor/events/{id}/impact': { eventCount: 1, memberCount: 1 },
      'POST /editor/events': event,
      'PATCH /editor/events/{id}': event,
      'DELETE /editor/events/{id}': null,
      'POST /editor/photos': { id: 'uploaded' },
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return {
    ...view,
    pressButton: (name: string | RegExp) => view.user.press(screen.getByRole('button', { name })),
    readUpdateBody: () => view.server.getRequests('PATCH /editor/events/{id}')[0]?.body,
  };
}

const waitUntilClosed = () => waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());

test('sends only the changed field to the later dates of a series', async () => {
  const event = buildEvent({ seriesId: 'series' });
  const { user, pressButton, readUpdateBody } = await renderForm(event);
  fireEvent.changeText(screen.getByLabelText('Price note'), '£5');

  await pressButton('Save changes');
  await user.press(await screen.findByRole('radio', { name: 'This and all later dates' }));

  await waitUntilClosed();
  expect(readUpdateBody()).toEqual({
    priceNote: '£5',
    scope: 'following',
    updatedAt: event.updatedAt,
  });
});

test('cancels only after saying how many members are affected', async () => {
  const { user, pressButton, readUpdateBody } = await renderForm(buildEvent());

  await pressButton(/^Cancel event/);
  await screen.findByText(/^1 member is affected/);
  expect(readUpdateBody()).toBeUndefined();
  await user.press(screen.getByLabelText('Cancel event'));

  await waitUntilClosed();
  expect(readUpdateBody()).toMatchObject({ status: 'cancelled' });
});

test('reinstates a cancelled event', async () => {
  const { pressButton, readUpdateBody } = await renderForm(buildEvent({ status: 'cancelled' }));

  await pressButton(/^Reinstate/);

  await waitUntilClosed();
  expect(readUpdateBody()).toMatchObject({ status: 'published' });
});

test('sends one request when an action is pressed twice', async () => {
  const { server } = await renderForm(buildEvent({ status: 'cancelled' }));
  const row = screen.getByRole('button', { name: /^Reinstate/ });

  fireEvent.press(row);
  fireEvent.press(row);

  await waitUntilClosed();
  expect(server.getRequests('PATCH /editor/events/{id}')).toHaveLength(1);
});

test('asks before leaving while a save may still fail', async () => {
  const { pressButton } = await renderForm(buildEvent(), {
    routes: { 'PATCH /editor/events/{id}': neverRespond },
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'New title');
  await pressButton('Save changes');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('deletes a draft even while its form is invalid', async () => {
  const { user, pressButton, server } = await renderForm(buildEvent({ status: 'draft' }));
  fireEvent.changeText(screen.getByLabelText('Title'), '');

  await pressButton('Delete draft');
  await user.press(screen.getByLabelText('Delete'));

  await waitUntilClosed();
  expect(server.getRequests('DELETE /editor/events/{id}')).toHaveLength(1);
});

test('saves a duplicate as a new draft', async () => {
  const original = buildEvent({ priceType: 'free' });
  const { pressButton, server } = await renderForm(original, { params: { original } });

  await pressButton('Save draft');

  await waitUntilClosed();
  const body = server.getRequests('POST /editor/events')[0]?.body;
  expect(body).toMatchObject({
    title: original.title,
    venueId: original.venueId,
    priceType: 'free',
  });
  expect(body).not.toHaveProperty('status');
});

describe('after a create whose outcome is unknown', () => {
  const original = buildEvent({ startDate: '2027-03-01', endDate: '2027-03-01' });

  /** The server has stored the event as `created`, and refuses a second, different create. */
  async function renderFailedCreate(created = original) {
    const view = await renderForm(created, {
      params: { original },
      routes: { 'POST /editor/events': createProblem(504, 'unavailable') },
    });
    await view.pressButton('Save draft');
    await screen.findByText(/isn’t available just now/);
    view.server.setRoutes({ 'POST /editor/events': createProblem(409, 'conflict') });
    return view;
  }

  test('retries with the same id', async () => {
    const { pressButton, server } = await renderFailedCreate();
    server.setRoutes({ 'POST /editor/events': original });

    await pressButton('Save draft');

    await waitUntilClosed();
    const [first, second] = server.getRequests('POST /editor/events');
    expect(first?.body).toHaveProperty('id');
    expect(second?.body).toEqual(first?.body);
  });

  test('updates the stored event with only what was typed since', async () => {
    const created = { ...original, description: 'Added by another editor' };
    const { pressButton, readUpdateBody } = await renderFailedCreate(created);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Typed since');
    await pressButton('Save draft');
    await screen.findByText('Your earlier save went through');

    await pressButton('Save changes');

    await waitUntilClosed();
    expect(readUpdateBody()).toEqual({
      title: 'Typed since',
      scope: 'occurrence',
      updatedAt: created.updatedAt,
    });
  });

  test('says that a repeat rule added since cannot be saved', async () => {
    const { pressButton } = await renderFailedCreate();
    fireEvent(screen.getByLabelText('Repeat'), 'valueChange', true);
    await pressButton(/^Repeat until/);
    confirmPicker('2027-04-01');

    await pressButton('Save draft');

    expect(await screen.findByText(/“Repeat” can’t be changed now/)).toBeVisible();
  });
});

test('keeps the venue when the search for another is left open', async () => {
  const event = buildEvent();
  const { pressButton, readUpdateBody } = await renderForm(event, {
    routes: { 'GET /editor/venues': { items: [] } },
  });
  await pressButton(`Venue: ${event.venue.name}`);

  await pressButton('Save changes');

  await waitUntilClosed();
  expect(readUpdateBody()).not.toHaveProperty('venueId');
});

test('previews unsaved changes as published', async () => {
  const { pressButton, navigations } = await renderForm(buildEvent({ status: 'draft' }));
  fireEvent.changeText(screen.getByLabelText('Title'), 'New title');

  await pressButton('Preview');

  await waitFor(() =>
    expect(navigations).toMatchObject([
      {
        name: 'EditorEventPreview',
        params: { event: { title: 'New title', status: 'published' } },
      },
    ]),
  );
});

test('marks public data as stale after a save', async () => {
  const { pressButton, queryClient } = await renderForm(buildEvent());
  queryClient.setQueryData(['pins'], []);

  await pressButton('Save changes');

  await waitUntilClosed();
  expect(queryClient.getQueryState(['pins'])?.isInvalidated).toBe(true);
});

test('asks for alt text once a photo is uploaded', async () => {
  const { pressButton, readUpdateBody } = await renderForm(buildEvent());
  await pressButton('Add a photo');
  await screen.findByLabelText('What the photo shows');

  await pressButton('Save changes');

  expect(await screen.findByText('Check these fields: Photo.')).toBeVisible();
  expect(readUpdateBody()).toBeUndefined();
});

test('keeps the alt text typed while a replacement photo uploads', async () => {
  const photo = { id: 'first', credit: '', altText: 'The entrance' };
  let finishUpload = () => {};
  const upload = new Promise<object>((resolve) => (finishUpload = () => resolve({ id: 'second' })));
  const { pressButton, readUpdateBody } = await renderForm(buildEvent({ photo }), {
    routes: { 'POST /editor/photos': () => upload },
  });
  await pressButton('Replace the photo');
  fireEvent.changeText(screen.getByLabelText('What the photo shows'), 'The garden');
  finishUpload();
  await screen.findByRole('button', { name: 'Replace the photo', busy: false });
  await screen.findByRole('button', { name: 'Save changes', disabled: false });

  await pressButton('Save changes');

  await waitUntilClosed();
  expect(readUpdateBody()).toMatchObject({ photo: { id: 'second', altText: 'The garden' } });
});

test('refuses a photo over 20 MB without uploading it', async () => {
  const { pressButton, server } = await renderForm(buildEvent(), { photoSizeBytes: 21_000_000 });

  await pressButton('Add a photo');

  expect(await screen.findByText(/up to 20 MB/)).toBeVisible();
  expect(server.getRequests('POST /editor/photos')).toEqual([]);
});

test('says why the server could not read a photo', async () => {
  const detail = 'The photo is damaged or incomplete.';
  const { pressButton } = await renderForm(buildEvent(), {
    routes: { 'POST /editor/photos': createProblem(400, 'unreadable_file', { detail }) },
  });

  await pressButton('Add a photo');

  expect(await screen.findByText(detail)).toBeVisible();
});
