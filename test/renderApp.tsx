import { render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';

import { createTestEnvironment, type EnvironmentOptions } from './environment';

/** Launches the whole app, for tests that cross screens. Prefer `renderScreen`, which is faster. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = createTestEnvironment(options);
  const onReady = jest.fn();
  const { unmount } = render(<App services={environment.services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return { ...environment, unmount, user: userEvent.setup() };
}
