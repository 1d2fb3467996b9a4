import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RateSourceChoice } from '../../model/moneyPlan';
import type { Trip } from '../../model/trip';
import { findPairRate, upsertPairRate } from '../../planning/money/rates';
import { useServices } from '../../services/services';
import { useSettings } from '../../store/hooks';
import { useUpdateMoneyPlan } from './useUpdateMoneyPlan';

/** Reference rates are published once a day. */
const STALE_TIME_MS = 60 * 60 * 1000;

export interface CurrencyPair {
  home: string;
  local: string;
}

export interface RateFetch {
  /** The trip's choice or, until it has one, the one that the `fetchRates` setting implies. */
  rateSource: RateSourceChoice;
  status: 'idle' | 'unavailable' | 'disabled' | 'fetching' | 'failed';
  error: Error | null;
  retry: () => void;
}

/** Fetches the pair's reference rate when allowed, and stores it in the trip for offline use. */
export function useRateFetch(trip: Trip, { home, local }: CurrencyPair): RateFetch {
  const rates = useServices().remote?.rates;
  const { fetchRates } = useSettings();
  const updatePlan = useUpdateMoneyPlan(trip.id);
  const rateSource = trip.money.rateSource ?? (fetchRates ? 'fetched' : 'manual');
  const isRequested = rateSource === 'fetched' && local !== '' && local !== home;

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['rate', home, local],
    queryFn: rates && fetchRates && isRequested ? () => rates.getRate(home, local) : skipToken,
    staleTime: STALE_TIME_MS,
  });

  const storedRate = findPairRate(trip.money.fetchedRates, home, local);
  const isStored = storedRate && data && storedRate.date >= data.date;
  useEffect(() => {
    if (!data || !isRequested || isStored) return;
    const { rate, date, isSample, credit } = data;
    updatePlan(({ fetchedRates }) => ({
      rateSource: 'fetched',
      fetchedRates: upsertPairRate(fetchedRates, {
        base: home,
        quote: local,
        rate,
        date,
        isSample,
        credit,
      }),
    }));
  }, [data, isRequested, isStored, home, local, updatePlan]);

  function getStatus(): RateFetch['status'] {
    if (!isRequested) return 'idle';
    if (!rates) return 'unavailable';
    if (!fetchRates) return 'disabled';
    if (isFetching) return 'fetching';
    return error ? 'failed' : 'idle';
  }

  return { rateSource, status: getStatus(), error, retry: () => void refetch() };
}
