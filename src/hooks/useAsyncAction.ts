import { useRef, useState } from 'react';

/** Wraps `action` for a button: calls made while it is pending, such as a double tap, are ignored. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [runAction: (...args: Arguments) => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    void action(...args).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
