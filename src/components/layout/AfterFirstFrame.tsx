import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts its children one frame later, so that what surrounds them appears at once.
 * `useDeferredValue` would do this in time slices, which doubles the wait for the children.
 */
export function AfterFirstFrame({
  children,
  fallback,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameRequest = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameRequest);
  }, []);
  return hasPainted ? children : fallback;
}
