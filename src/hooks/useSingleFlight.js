import { useRef } from 'react';

/** Wraps an async action so that calls made while it is under way are dropped. */
export default function useSingleFlight(action) {
  const isUnderWay = useRef(false);

  return async (...args) => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    try {
      await action(...args);
    } finally {
      isUnderWay.current = false;
    }
  };
}
