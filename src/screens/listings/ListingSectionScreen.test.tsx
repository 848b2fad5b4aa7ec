import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';

import { ListingSectionScreen } from './ListingSectionScreen';

async function scrollToSecondPage(secondPage: object) {
  const firstPage = { items: [buildEvent({ title: 'First' })], nextCursor: 'next' };
  await renderScreen(ListingSectionScreen, {
    params: { section: 'sites' },
    routes: { 'GET /events': ({ query }) => (query.cursor === 'next' ? secondPage : firstPage) },
  });
  fireEvent(await screen.findByText('First'), 'endReached');
}

test('loads the next page at the end of the list', async () => {
  await scrollToSecondPage({ items: [buildEvent({ title: 'Second' })] });

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('keeps the loaded events when the next page fails', async () => {
  await scrollToSecondPage(createProblem(503, 'unavailable'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});
