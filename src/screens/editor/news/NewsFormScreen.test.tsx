import { fireEvent, screen } from '@testing-library/react-native';

import { confirmPicker } from '../../../../test/TestViews';
import { buildNewsItem } from '../../../../test/factories';
import { renderScreen } from '../../../../test/renderScreen';

import { NewsFormScreen } from './NewsFormScreen';

const item = buildNewsItem();
const routes = {
  'GET /editor/news/{id}': item,
  'POST /editor/news': item,
  'PATCH /editor/news/{id}': item,
};

test('sends a window of a week from now, in London time', async () => {
  const { user, server } = await renderScreen(NewsFormScreen, {
    routes,
    now: '2027-06-19T23:30:00Z',
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Open House');

  await user.press(screen.getByRole('button', { name: 'Add news item' }));

  await screen.findByText('News item added');
  expect(server.getRequests('POST /editor/news')[0]?.body).toMatchObject({
    activeFrom: '2027-06-20T00:30',
    activeTo: '2027-06-27T00:30',
  });
});

test('refuses an end before the start', async () => {
  const { user } = await renderScreen(NewsFormScreen, { routes, params: { newsItemId: item.id } });
  await user.press(await screen.findByRole('button', { name: /^End date:/ }));
  confirmPicker('2027-01-07');

  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText('The end can’t be before the start.')).toBeVisible();
});

test('ends an item after a confirmation', async () => {
  const { user, server } = await renderScreen(NewsFormScreen, {
    routes,
    params: { newsItemId: item.id },
  });

  await user.press(await screen.findByRole('button', { name: 'End now' }));
  await user.press(screen.getByLabelText('End now'));

  await screen.findByText('News item ended');
  expect(server.getRequests('PATCH /editor/news/{id}')[0]?.body).toEqual({
    endNow: true,
    updatedAt: item.updatedAt,
  });
});
