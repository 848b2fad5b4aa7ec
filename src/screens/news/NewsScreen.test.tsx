import { act, screen } from '@testing-library/react-native';

import { buildNewsItem, NOW } from '../../../test/factories';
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

it('hides a cached item that has ended while offline', async () => {
  const item = buildNewsItem({ activeTo: NOW });
  const routes = { 'GET /news/active': { items: [item] } };
  const { device } = await renderScreen(NewsScreen, { routes });
  await screen.findByText(item.title);

  act(() => device.updateSettings({ isConnected: false }));

  expect(screen.queryByText(item.title)).toBeNull();
});
