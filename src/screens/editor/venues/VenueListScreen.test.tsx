import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildVenue } from '../../../../test/factories';
import { createProblem } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';

import { VenueListScreen } from './VenueListScreen';

const barbican = buildVenue({ name: 'Barbican' });
const tate = buildVenue({ name: 'Tate Modern' });

test('loads the next page at the end of the list, without repeating a venue', async () => {
  await renderScreen(VenueListScreen, {
    routes: {
      'GET /editor/venues': ({ query }) =>
        query.cursor === 'next'
          ? { items: [barbican, tate] }
          : { items: [barbican], nextCursor: 'next' },
    },
  });
  await screen.findByText('Barbican');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Tate Modern')).toBeVisible();
  expect(screen.getAllByText('Barbican')).toHaveLength(1);
});

test('loads the next page when the end is reached during a refetch', async () => {
  const firstPage = { items: [barbican], nextCursor: 'next' };
  const { server, queryClient } = await renderScreen(VenueListScreen, {
    routes: { 'GET /editor/venues': firstPage },
  });
  await screen.findByText('Barbican');
  let finishRefetch = () => {};
  const refetchedPage = new Promise<object>(
    (resolve) => (finishRefetch = () => resolve(firstPage)),
  );
  server.setRoutes({
    'GET /editor/venues': ({ query }) => (query.cursor ? { items: [tate] } : refetchedPage),
  });
  await act(async () => void queryClient.invalidateQueries());

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  finishRefetch();

  expect(await screen.findByText('Tate Modern')).toBeVisible();
});

test('searches within the state that the screen opened on', async () => {
  const { server } = await renderScreen(VenueListScreen, {
    params: { state: 'unlisted' },
    routes: { 'GET /editor/venues': ({ query }) => ({ items: query.q ? [] : [barbican] }) },
  });
  await screen.findByText('Barbican');

  fireEvent.changeText(screen.getByLabelText('Name or postcode'), 'tate ');

  await screen.findByText('Nothing matches');
  expect(server.getRequests('GET /editor/venues').at(-1)?.query).toMatchObject({
    q: 'tate',
    state: 'unlisted',
  });
});

test('says Not allowed to a member who is not an editor', async () => {
  await renderScreen(VenueListScreen, {
    routes: { 'GET /editor/venues': createProblem(403, 'forbidden') },
  });

  expect(await screen.findByText('Not allowed')).toBeVisible();
});
