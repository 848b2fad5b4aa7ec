import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, for a request that follows typing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, TYPING_DELAY_MS), []);
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
  return debouncedValue;
}
