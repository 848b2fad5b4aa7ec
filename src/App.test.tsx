import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../dev/fakeDevice';
import { TestMapView } from '../test/TestViews';
import { createTestEnvironment } from '../test/environment';
import { buildEvent, buildNewsItem, buildVenueDetail } from '../test/factories';
import { createProblem, neverRespond } from '../test/fakeServer';
import { renderApp } from '../test/renderApp';

import { App } from './App';
import { OFFLINE_COPY_KEY } from './api/offline/offlineCopySync';
import type { MapViewProps } from './services/mapTypes';

const ACTIVE_NEWS = { 'GET /news/active': { items: [buildNewsItem()] } };

function queryContinueButton() {
  return screen.queryByRole('button', { name: 'Continue to map' });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers().restoreAllMocks());

describe('the launch gate', () => {
  test('opens News when an item is active', async () => {
    await renderApp({ routes: ACTIVE_NEWS });

    expect(queryContinueButton()).toBeOnTheScreen();
  });

  test.each([
    ['no news is active', { routes: { 'GET /news/active': { items: [] } } }],
    [
      'the news request is refused',
      { routes: { 'GET /news/active': createProblem(503, 'unavailable') } },
    ],
    ['the news request takes over 3 seconds', { routes: { 'GET /news/active': neverRespond } }],
    ['the device is offline', { routes: ACTIVE_NEWS, device: { isConnected: false } }],
  ])('opens the Map when %s', async (_description, options) => {
    await renderApp(options);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
  });

  test('does not wait for a stored cache that never loads', async () => {
    const storage = createMemoryStorage();
    const getItem = (key: string) =>
      key === 'query-cache' ? neverRespond() : storage.getItem(key);

    await renderApp({ services: { storage: { ...storage, getItem } } });

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('requests the news before the stored state has loaded', async () => {
    const secureStorage = { ...createMemoryStorage(), getItem: neverRespond };
    const { server, services } = createTestEnvironment({
      routes: ACTIVE_NEWS,
      services: { secureStorage },
    });

    render(<App services={services} />);

    await waitFor(() => expect(server.getRequests('GET /news/active')).toHaveLength(1));
  });

  test('does not wait for an offline copy that never loads', async () => {
    const getItem = async (key: string) => (key === OFFLINE_COPY_KEY ? neverRespond() : null);

    await renderApp({ services: { fileStorage: { ...createMemoryStorage(), getItem } } });

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  const event = buildEvent();
  const venue = buildVenueDetail();
  const routes = { ...ACTIVE_NEWS, 'GET /events/{id}': event, 'GET /venues/{id}': venue };

  test.each([
    [`events/${event.id}`, event.title],
    [`venues/${venue.id}`, venue.name],
    [`venues/${venue.id}/directions`, 'Walking directions'],
  ])('to %s opens its screen from a cold start, ahead of News', async (path, heading) => {
    await renderApp({ routes, device: { initialUrl: `hereabouts://${path}` } });

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
  });

  test('opens its screen while the app is running', async () => {
    const { device } = await renderApp({ routes });

    act(() => device.receiveUrl(`hereabouts://events/${event.id}`));

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });

  test('to an unknown screen launches the app as usual', async () => {
    await renderApp({ routes, device: { initialUrl: 'hereabouts://unknown' } });

    expect(queryContinueButton()).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const error = new Error('render failed');

  async function launchBrokenApp(routes = {}) {
    jest.spyOn(console, 'error').mockImplementation();
    let shouldFail = true;
    function MapView(props: MapViewProps) {
      if (shouldFail) throw error;
      return <TestMapView {...props} />;
    }
    const app = await renderApp({ routes, services: { MapView } });
    shouldFail = false;
    return app;
  }

  test('is reported', async () => {
    const { device } = await launchBrokenApp();

    expect(device.log.reportedErrors).toEqual([error]);
  });

  test('is cleared by "Start again"', async () => {
    const { user } = await launchBrokenApp();

    await user.press(screen.getByRole('button', { name: 'Start again' }));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('is followed by a new request for the news, not by the previous news', async () => {
    const getNews = jest.fn(neverRespond as () => unknown);
    getNews.mockReturnValueOnce({ items: [buildNewsItem()] });
    const { user } = await launchBrokenApp({ 'GET /news/active': getNews });

    await user.press(screen.getByRole('button', { name: 'Start again' }));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
  });
});

test('holds the splash screen until the icon font has loaded', async () => {
  jest
    .spyOn(jest.requireMock('expo-font'), 'useFonts')
    .mockImplementation((fonts) => [!Object.hasOwn(fonts as object, 'ionicons'), null]);
  const onReady = jest.fn();

  render(<App services={createTestEnvironment().services} onReady={onReady} />);
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(onReady).not.toHaveBeenCalled();
});
