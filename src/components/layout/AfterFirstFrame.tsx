import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children in an interruptible render, so that what surrounds them appears at once. */
export function AfterFirstFrame({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
