import { act, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { useSearchStore } from '../../stores/searchState';

import { ListingsScreen } from './ListingsScreen';

const NO_LISTINGS = {
  endingSoonEvents: { items: [] },
  tonightEvents: { items: [] },
  openingEvents: { items: [] },
  siteEvents: { items: [] },
  allEvents: { items: [] },
};

function renderListings() {
  const tonightEvents = { items: [buildEvent({ title: 'Jazz Night' })] };
  return renderScreen(ListingsScreen, {
    routes: {
      'GET /listings': ({ query }) =>
        query.free === 'true' ? NO_LISTINGS : { ...NO_LISTINGS, tonightEvents },
    },
  });
}

test('shows only the sections that have events', async () => {
  await renderListings();

  expect(await screen.findByText('Tonight')).toBeOnTheScreen();
  expect(screen.queryByText('Last chance')).toBeNull();
});

test('does not call another day’s evening tonight', async () => {
  const { user } = await renderListings();

  await user.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  expect(await screen.findByText('In the evening')).toBeOnTheScreen();
});

test('opens a section from See all', async () => {
  const { user, navigations } = await renderListings();

  await user.press(await screen.findByRole('button', { name: 'See all: Tonight' }));

  expect(navigations).toMatchObject([{ name: 'ListingSection', params: { section: 'tonight' } }]);
});

test('clears the filters from the empty state', async () => {
  const { user } = await renderListings();
  await user.press(screen.getByRole('checkbox', { name: 'Free' }));

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Jazz Night')).toBeOnTheScreen();
});

test('limits the listings to the radius around the search point', async () => {
  const { user, server } = await renderListings();
  act(() => useSearchStore.getState().searchAround({ lat: 51.5, lon: -0.1 }, 'pin'));

  await user.press(screen.getByRole('checkbox', { name: 'Near the pin' }));

  await screen.findByText('Jazz Night');
  const query = server.getRequests('GET /listings').at(-1)?.query;
  expect(query).toMatchObject({ lat: '51.5', lon: '-0.1', radius: '1' });
});

test('offers Retry when the listings fail to load', async () => {
  await renderScreen(ListingsScreen, {
    routes: { 'GET /listings': createProblem(503, 'unavailable') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
