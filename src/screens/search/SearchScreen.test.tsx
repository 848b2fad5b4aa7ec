import { screen, waitFor } from '@testing-library/react-native';

import type { EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildVenue } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { useSearchStore } from '../../stores/searchState';

import { SearchScreen } from './SearchScreen';

const NO_RESULTS = { venues: [], events: [] };
const postcode = { postcode: 'SW7 2DD', lat: 51.4978, lon: -0.1745 };
const venue = buildVenue();

async function enterSearch(text: string, options: EnvironmentOptions = {}) {
  const view = await renderScreen(SearchScreen, {
    ...options,
    routes: { 'GET /search': NO_RESULTS, ...options.routes },
  });
  await view.user.paste(screen.getByRole('searchbox'), text);
  return view;
}

it('lists matching venues and events', async () => {
  await enterSearch('V&A', {
    routes: { 'GET /search': { venues: [venue], events: [buildEvent()] } },
  });

  expect(await screen.findByText('Museum · SW7 2RL')).toBeOnTheScreen();
  expect(screen.getByText('Patterns of the Silk Road')).toBeOnTheScreen();
});

it('mounts only the first rows of a long result', async () => {
  const venues = Array.from({ length: 20 }, () => buildVenue());
  await enterSearch('V&A', { routes: { 'GET /search': { venues, events: [] } } });

  expect((await screen.findAllByText(venue.name)).length).toBeLessThan(venues.length);
});

it('centres the map on a postcode when the keyboard’s Search key is pressed', async () => {
  const routes = { 'GET /postcodes/{code}': postcode };
  const { user, server, navigations } = await enterSearch('sw7', { routes });

  await user.type(screen.getByRole('searchbox'), '2dd', { submitEditing: true });

  await waitFor(() => expect(navigations).toMatchObject([{ params: { screen: 'Map' } }]));
  expect(server.getRequests('GET /postcodes/{code}').at(-1)?.params).toEqual({ code: 'SW7 2DD' });
  expect(useSearchStore.getState().center).toEqual({ lat: postcode.lat, lon: postcode.lon });
});

it('offers a matching district as a row', async () => {
  const routes = { 'GET /postcodes/{code}': { ...postcode, postcode: 'SW7' } };
  const { user } = await enterSearch('sw7', { routes });

  await user.press(await screen.findByRole('button', { name: /^SW7/ }));

  expect(useSearchStore.getState()).toMatchObject({ origin: 'postcode', postcode: 'SW7' });
});

it.each(['ZZ9 9ZZ', 'not a postcode'])('says that "%s" is not found', async (text) => {
  await enterSearch(text);

  expect(await screen.findByText('Postcode not found')).toBeOnTheScreen();
  expect(screen.getByText(`No venue or event matches “${text}” either.`)).toBeOnTheScreen();
});

it('finds a venue whose name looks like a district', async () => {
  const results = { venues: [buildVenue({ name: 'The O2' })], events: [] };
  await enterSearch('O2', { routes: { 'GET /search': results } });

  expect(await screen.findByText('The O2')).toBeOnTheScreen();
});

it('does not report a failed postcode lookup as not found', async () => {
  const routes = { 'GET /postcodes/{code}': createProblem(503, 'unavailable') };
  await enterSearch('SW7 2DD', { routes });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('does not report a postcode as not found while offline', async () => {
  await enterSearch('SW7 2DD', { device: { isConnected: false } });

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function relaunchAfterOpeningVenue() {
    const routes = { 'GET /search': { venues: [venue], events: [] } };
    const { user, services, unmount } = await enterSearch('V&A', { routes });
    await user.press(await screen.findByText(venue.name));
    unmount();
    return renderScreen(SearchScreen, { routes, services: { storage: services.storage } });
  }

  it('repeats a search from an earlier launch', async () => {
    const { user } = await relaunchAfterOpeningVenue();

    await user.press(await screen.findByRole('button', { name: 'V&A' }));

    expect(await screen.findByText(venue.name)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { user } = await relaunchAfterOpeningVenue();

    await user.press(await screen.findByRole('button', { name: 'Clear: Recent searches' }));

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
