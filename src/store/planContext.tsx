import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE, toIsoDate, type Instant, type IsoDate } from '../model/dates';
import type { PlanContext } from '../planning/context';
import { useServices } from '../services/services';
import { useProfile, useTrips } from './hooks';

const SharedPlanContext = createContext<PlanContext | undefined>(undefined);

/** The current time, refreshed each minute and whenever the app returns to the foreground. */
export function useNow(): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const refreshNow = (): void => setNow(clock.now());
    const interval = setInterval(refreshNow, MS_PER_MINUTE);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);
  return now;
}

/** Provides one context object to all screens, which is what makes `memoizePlan` effective. */
export function PlanContextProvider({ children }: PropsWithChildren): ReactElement {
  const today = toIsoDate(new Date(useNow()));
  const profile = useProfile();
  const savedTrips = useTrips();
  const context = useMemo(() => ({ today, profile, savedTrips }), [today, profile, savedTrips]);
  return <SharedPlanContext value={context}>{children}</SharedPlanContext>;
}

export function usePlanContext(): PlanContext {
  const context = use(SharedPlanContext);
  if (!context) throw new Error('usePlanContext requires a PlanContextProvider');
  return context;
}

export function useToday(): IsoDate {
  return usePlanContext().today;
}

/** Holds the last context while paused, so that an edit does not re-render covered screens. */
export function PausablePlanContext({
  isPaused,
  children,
}: PropsWithChildren<{ isPaused: boolean }>): ReactElement {
  const liveContext = usePlanContext();
  const [heldContext, setHeldContext] = useState(liveContext);
  if (!isPaused && heldContext !== liveContext) setHeldContext(liveContext);
  return <SharedPlanContext value={heldContext}>{children}</SharedPlanContext>;
}
