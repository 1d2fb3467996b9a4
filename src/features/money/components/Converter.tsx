import type { ReactElement } from 'react';
import { RadioChips, type Choice } from '../../../components/Chips';
import type { RateSourceChoice } from '../../../model/moneyPlan';
import type { Trip } from '../../../model/trip';
import { findActiveRate } from '../../../planning/money/rates';
import type { CurrencyPair, RateFetch } from '../useRateFetch';
import { useUpdateMoneyPlan } from '../useUpdateMoneyPlan';
import { ConverterFields } from './ConverterFields';
import { ManualRateFields } from './ManualRateFields';
import { RateCard } from './RateCard';
import { RateFetchNotice } from './RateFetchNotice';

const RATE_SOURCE_CHOICES: Choice<RateSourceChoice>[] = [
  { value: 'manual', label: 'My rate' },
  { value: 'fetched', label: 'Reference rate' },
];

const STATUSES_WITHOUT_FETCH: RateFetch['status'][] = ['unavailable', 'failed'];

interface ConverterProps {
  trip: Trip;
  pair: CurrencyPair;
  rateFetch: RateFetch;
}

export function Converter({ trip, pair, rateFetch }: ConverterProps): ReactElement {
  const updatePlan = useUpdateMoneyPlan(trip.id);
  const rate = findActiveRate(trip.money, pair.home, pair.local);
  const showsManualRate =
    rateFetch.rateSource === 'manual' || STATUSES_WITHOUT_FETCH.includes(rateFetch.status);
  return (
    <>
      <ConverterFields pair={pair} rate={rate} />
      <RadioChips
        label="Rate to use"
        choices={RATE_SOURCE_CHOICES}
        value={rateFetch.rateSource}
        onChange={(rateSource) => updatePlan(() => ({ rateSource }))}
      />
      <RateFetchNotice rateFetch={rateFetch} rate={rate} />
      {showsManualRate && <ManualRateFields trip={trip} pair={pair} />}
      {rate && <RateCard pair={pair} rate={rate} />}
    </>
  );
}
