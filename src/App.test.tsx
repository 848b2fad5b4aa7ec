import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

test('opens the map when there is no news', async () => {
  const { server } = await renderApp();

  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(server.getRequests('GET /news/active')).toHaveLength(1);
});
