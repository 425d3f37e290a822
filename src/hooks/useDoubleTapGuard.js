import { useCallback, useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns a function that calls `action`, unless the call is the second tap of a double tap. */
export function useDoubleTapGuard() {
  const lastTapTimeRef = useRef(-Infinity);
  return useCallback((action) => {
    const now = performance.now();
    if (now - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = now;
    action();
  }, []);
}
