import { MINUTE } from '@nightjar/domain/time/dates';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, renewed on each minute and on return to the app. */
export function useNow() {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextMinute = () => (timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE)));
    function tick() {
      clearTimeout(timer);
      setNow(Date.now());
      awaitNextMinute();
    }
    awaitNextMinute();
    const unsubscribe = focusManager.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);

  return now;
}
