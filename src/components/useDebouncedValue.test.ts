import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a value only after typing pauses', () => {
  const { result, rerender } = renderHook(useDebouncedValue<string>, { initialProps: '' });

  for (const text of ['t', 'ta', 'tat']) {
    rerender(text);
    act(() => jest.advanceTimersByTime(200));
    expect(result.current).toBe('');
  }
  act(() => jest.advanceTimersByTime(100));

  expect(result.current).toBe('tat');
});
