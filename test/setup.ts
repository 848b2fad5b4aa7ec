import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import '../src/i18n';

// React Native loads its modules during the first render, which outlasts the default of a second.
configure({ asyncUtilTimeout: 15_000 });

// The library's own clean-up first yields to the event loop, where a list's or an animation's timer
// would update state outside `act`. The `pure` import above lets this hook register before it.
afterEach(cleanupAsync);

/** Marks a real timer as one that the process need not wait for. A fake timer may be a number. */
function unrefTimer(timer: NodeJS.Timeout) {
  timer.unref?.();
  return timer;
}

// A query's garbage collection timer would keep Jest running for days.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => unrefTimer(setTimeout(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => unrefTimer(setInterval(callback, delay)),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The icon font counts as loaded, so that an icon does not render again after its test has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Stores are module state, so each is returned to its initial state before every test.
const mockStoreResets: (() => void)[] = [];
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createStore(initializer: unknown) {
    const store = zustand.create(initializer);
    mockStoreResets.push(() => store.setState(store.getInitialState(), true));
    return store;
  }
  return {
    ...zustand,
    create: (initializer: unknown) => (initializer ? createStore(initializer) : createStore),
  };
});

beforeEach(() => mockStoreResets.forEach((resetStore) => resetStore()));
