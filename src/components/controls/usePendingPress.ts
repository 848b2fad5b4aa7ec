import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored until the promise that it returned has settled. */
export function usePendingPress(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
