import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmPicker, getMapProps, tapMap } from '../../../../test/TestViews';
import { buildVenue } from '../../../../test/factories';
import { createProblem, type Routes } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';
import type { Venue } from '../../../api/types';

import { VenueFormScreen } from './VenueFormScreen';

const POSTCODE = { postcode: 'SW7 2DD', lat: 51.4973, lon: -0.1766 };
const GREENWICH = { lat: 51.481, lon: -0.0053 };
const LATER = '2027-01-10T12:05:00Z';

async function renderForm(venue?: Venue, routes?: Routes) {
  const view = await renderScreen(VenueFormScreen, {
    params: venue ? { venueId: venue.id } : { name: 'Science Museum' },
    routes: {
      'GET /postcodes/{code}': ({ params }) =>
        params.code === POSTCODE.postcode ? POSTCODE : createProblem(404, 'not_found'),
      'GET /editor/similar-venues': { items: [] },
      'GET /editor/venues/{id}': venue,
      'POST /editor/venues': buildVenue(),
      'PATCH /editor/venues/{id}': buildVenue(),
      ...routes,
    },
  });
  await screen.findByLabelText('Name');
  const pressButton = (name: string) => view.user.press(screen.getByRole('button', { name }));

  /** Waits for the form to close, and returns the body of the last save. */
  async function readSavedBody() {
    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
    return view.server
      .getRequests(venue ? 'PATCH /editor/venues/{id}' : 'POST /editor/venues')
      .at(-1)?.body;
  }
  return { ...view, pressButton, readSavedBody };
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

const getPinPosition = () => getMapProps().markers?.[0]?.position;

test('shows a typed postcode on the map and saves that position', async () => {
  const { pressButton, readSavedBody } = await renderForm();

  fillField('Postcode', 'sw72dd');
  await waitFor(() => expect(getPinPosition()).toEqual({ lat: POSTCODE.lat, lon: POSTCODE.lon }));
  await pressButton('Add venue');

  expect(await readSavedBody()).toMatchObject({ ...POSTCODE, publishSiteListing: false });
});

describe('a pin placed by hand, far from the typed postcode', () => {
  async function renderDistantPin() {
    const view = await renderForm();
    tapMap(GREENWICH);
    fillField('Postcode', 'SW7 2DD');
    await screen.findByText('The pin is 12 km from SW7 2DD.');
    return view;
  }

  test('keeps its position', async () => {
    await renderDistantPin();

    expect(getPinPosition()).toEqual(GREENWICH);
  });

  test('moves to the postcode on request', async () => {
    const { pressButton } = await renderDistantPin();

    await pressButton('Move the pin there');

    expect(getPinPosition()).toEqual({ lat: POSTCODE.lat, lon: POSTCODE.lon });
  });
});

test('does not keep a postcode’s pin once it is corrected to an unknown postcode', async () => {
  await renderForm();
  fillField('Postcode', 'SW7 2DD');
  await waitFor(() => expect(getPinPosition()).toBeDefined());

  fillField('Postcode', 'E1 9ZZ');

  await screen.findByText(/^Postcode not found/);
  expect(getPinPosition()).toBeUndefined();
});

test('asks for a position when the postcode is unknown', async () => {
  const { pressButton, server } = await renderForm();
  fillField('Postcode', 'M1 1AE');
  await screen.findByText(/^Postcode not found/);

  await pressButton('Add venue');

  expect(
    await screen.findByText('Enter a postcode, or tap the map to place the pin.'),
  ).toBeVisible();
  expect(server.getRequests('POST /editor/venues')).toEqual([]);
});

test('shows the server’s refusal of a position beside the map', async () => {
  const errors = [{ field: 'lat', message: 'must be a position inside Greater London' }];
  const { pressButton } = await renderForm(undefined, {
    'POST /editor/venues': createProblem(400, 'invalid_request', { errors }),
  });
  tapMap({ lat: 51.6565, lon: -0.3903 });

  await pressButton('Add venue');

  expect(await screen.findByText(/Must be a position inside Greater London/)).toBeVisible();
});

test('warns of a similar name nearby without blocking the save', async () => {
  const items = [{ id: 'other', name: 'The Science Museum', address: '', distanceMeters: 120 }];
  const { pressButton, readSavedBody } = await renderForm(undefined, {
    'GET /editor/similar-venues': { items },
  });
  tapMap(GREENWICH);

  await screen.findByText('The Science Museum is 120 m away.');
  await pressButton('Add venue');

  expect(await readSavedBody()).toMatchObject({ name: 'Science Museum' });
});

test('publishes the listing of a new site by default', async () => {
  const { user, pressButton, readSavedBody } = await renderForm();
  tapMap(GREENWICH);

  await user.press(screen.getByRole('radio', { name: 'Site' }));
  await pressButton('Add venue');

  expect(await readSavedBody()).toMatchObject({ category: 'site', publishSiteListing: true });
});

test('offers to add an event at the new venue', async () => {
  const { pressButton, readSavedBody, navigations } = await renderForm();
  tapMap(GREENWICH);
  await pressButton('Add venue');
  await readSavedBody();

  await pressButton('Add an event');

  expect(navigations).toMatchObject([
    { name: 'EditorEvent', params: { venue: { id: expect.any(String) } } },
  ]);
});

test('adds hours for the remaining days', async () => {
  const weekly = [1, 2, 3, 4, 6, 0].map((weekday) => ({
    weekday,
    opens: '10:00',
    closes: '17:45',
  }));
  const { user, pressButton, readSavedBody } = await renderForm(
    buildVenue({ openingHours: { weekly, exceptions: [] } }),
  );

  await pressButton('Add different hours');
  await user.press(screen.getAllByRole('button', { name: 'Closes: 17:45' })[1]!);
  confirmPicker('22:00');
  await pressButton('Save changes');

  expect(await readSavedBody()).toMatchObject({
    openingHours: {
      weekly: [...weekly, { weekday: 5, opens: '10:00', closes: '22:00' }],
    },
  });
});

test('adds a closed date', async () => {
  const weekly = [{ weekday: 1, opens: '10:00', closes: '17:45' }];
  const { pressButton, readSavedBody } = await renderForm(
    buildVenue({ openingHours: { weekly, exceptions: [] } }),
  );

  await pressButton('Add a special date');
  await pressButton('Special date: Choose a date');
  confirmPicker('2027-12-25');
  await pressButton('Save changes');

  expect(await readSavedBody()).toMatchObject({
    openingHours: { exceptions: [{ date: '2027-12-25' }] },
  });
});

test('removes the photo', async () => {
  const photo = { id: 'photo', credit: 'V&A', altText: 'The entrance' };
  const { pressButton, readSavedBody } = await renderForm(buildVenue({ photo }));

  await pressButton('Remove the photo');
  await pressButton('Save changes');

  expect(await readSavedBody()).toMatchObject({ photo: null });
});

test('says how many members are affected before archiving', async () => {
  const { user, pressButton, readSavedBody } = await renderForm(buildVenue(), {
    'GET /editor/venues/{id}/impact': { eventCount: 3, memberCount: 12 },
  });

  await pressButton('Archive venue');
  await screen.findByText(/with its 3 events\. 12 members are affected/);
  await user.press(screen.getByLabelText('Archive venue'));

  expect(await readSavedBody()).toMatchObject({ archived: true });
});

test('restores an archived venue', async () => {
  const { pressButton, readSavedBody } = await renderForm(buildVenue({ archived: true }));

  await pressButton('Restore venue');

  expect(await readSavedBody()).toMatchObject({ archived: false });
});

test('keeps what was typed when the save fails', async () => {
  const { pressButton } = await renderForm(buildVenue(), {
    'PATCH /editor/venues/{id}': createProblem(503, 'unavailable'),
  });
  fillField('Description', 'Typed');

  await pressButton('Save changes');

  await screen.findByText(/isn’t available just now/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed');
});

describe('after a conflict', () => {
  async function renderConflict() {
    const venue = buildVenue();
    const view = await renderForm(venue);
    view.server.setRoutes({
      'GET /editor/venues/{id}': {
        ...venue,
        name: 'Their name',
        address: 'Their address',
        updatedAt: LATER,
      },
      'PATCH /editor/venues/{id}': ({ body }) =>
        (body as Venue).updatedAt === LATER ? venue : createProblem(409, 'conflict'),
    });
    fillField('Name', 'My name');
    fillField('Description', 'My description');
    await view.pressButton('Save changes');
    await screen.findByText(/^You both changed: Name\./);
    return view;
  }

  test('saves both editors’ changes on the second try', async () => {
    const { pressButton, readSavedBody } = await renderConflict();

    await pressButton('Save changes');

    expect(await readSavedBody()).toMatchObject({
      name: 'My name',
      description: 'My description',
      address: 'Their address',
    });
  });

  test('takes the other editor’s value only where both changed it', async () => {
    const { pressButton } = await renderConflict();

    await pressButton('Use theirs instead');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Their name');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('My description');
  });

  test('still asks before discarding the changes', async () => {
    const { pressButton } = await renderConflict();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
