import { screen } from '@testing-library/react-native';

import { buildNewsItem } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';

import { NewsScreen } from './NewsScreen';

it('shows an item’s title, body and London date', async () => {
  const item = buildNewsItem({ activeFrom: '2026-09-30T23:30:00Z' });
  await renderScreen(NewsScreen, { routes: { 'GET /news/active': { items: [item] } } });

  expect(await screen.findByRole('heading', { name: item.title })).toBeOnTheScreen();
  expect(screen.getByText(item.body)).toBeOnTheScreen();
  expect(screen.getByText('Thu 1 Oct 2026')).toBeOnTheScreen();
});

it('says when there is no news', async () => {
  await renderScreen(NewsScreen);

  expect(await screen.findByText('No news just now')).toBeOnTheScreen();
});

it('continues to the map', async () => {
  const { user, navigations } = await renderScreen(NewsScreen);

  await user.press(screen.getByRole('button', { name: 'Continue to map' }));

  expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Map' } }]);
});
