import { useState, type ReactElement } from 'react';
import { RadioChips } from '../../components/Chips';
import { AfterFirstFrame } from '../../components/layout/AfterFirstFrame';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { TaskGroup } from '../../components/TaskGroup';
import { removeDuplicates } from '../../model/collections';
import type { Trip } from '../../model/trip';
import { listForeignCountries, listLocalCurrencies } from '../../planning/money/currencies';
import { findPairRate, getHomeCurrency, removePairRate } from '../../planning/money/rates';
import { listPaymentTasks } from '../../planning/money/tasks';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { CashCard } from './components/CashCard';
import { Converter } from './components/Converter';
import { CurrencyPairCard } from './components/CurrencyPairCard';
import { CurrencyTiles } from './components/CurrencyTiles';
import { SimPlanner } from './components/SimPlanner';
import { TippingCard } from './components/TippingCard';
import { useRateFetch, type CurrencyPair } from './useRateFetch';

/** Includes the currencies of the Compare options, which need a rate to be ranked by price. */
function listConvertibleCurrencies(trip: Trip, home: string, selected: string): string[] {
  const codes = [
    ...listLocalCurrencies(trip),
    ...trip.options.map(({ currency }) => currency),
    selected,
  ];
  return removeDuplicates(codes).filter((code) => code !== '' && code !== home);
}

/** For display only. Hides the pair's stored fetched rate when there is a manual rate to use. */
function fallBackToManualRate(trip: Trip, { home, local }: CurrencyPair): Trip {
  const { manualRates, fetchedRates } = trip.money;
  if (!findPairRate(manualRates, home, local)) return trip;
  return {
    ...trip,
    money: { ...trip.money, fetchedRates: removePairRate(fetchedRates, home, local) },
  };
}

function PlanSections({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const foreignCountries = listForeignCountries(trip, context.profile);
  const paymentTasks = listPaymentTasks(trip, context);
  return (
    <>
      <SectionHeading title="Cards and cash" />
      {foreignCountries.length === 0 && (
        <Notice
          status="info"
          icon="home-outline"
          title="You stay in your home country"
          reason="Your cards and phone plan should work as usual. If you live elsewhere, set your home country in Settings."
        />
      )}
      {paymentTasks.length > 0 && (
        <TaskGroup title="Before you go" trip={trip} tasks={paymentTasks} />
      )}
      <CashCard trip={trip} />
      {foreignCountries.map((code) => (
        <TippingCard key={code} countryCode={code} />
      ))}
      <SimPlanner trip={trip} />
    </>
  );
}

export function MoneyScreen({ trip: storedTrip }: TripScreenProps): ReactElement {
  const home = getHomeCurrency(storedTrip, usePlanContext().profile);
  const [selectedCurrency, setSelectedCurrency] = useState('');
  const currencies = listConvertibleCurrencies(storedTrip, home, selectedCurrency);
  const local = selectedCurrency || (currencies[0] ?? '');
  const pair = { home, local };
  const rateFetch = useRateFetch(storedTrip, pair);
  const trip = rateFetch.status === 'failed' ? fallBackToManualRate(storedTrip, pair) : storedTrip;

  return (
    <Screen title="Money" overline={trip.name}>
      <CurrencyTiles trip={trip} homeCurrency={home} />
      <SectionHeading title="Converter" />
      {currencies.length > 1 && (
        <RadioChips
          label="Currency"
          choices={currencies.map((code) => ({ value: code, label: code }))}
          value={local}
          onChange={setSelectedCurrency}
        />
      )}
      {currencies.includes(local) && (
        <Converter key={`${home}/${local}`} trip={trip} pair={pair} rateFetch={rateFetch} />
      )}
      <CurrencyPairCard pair={pair} onChangeLocal={setSelectedCurrency} />
      <AfterFirstFrame>
        <PlanSections trip={trip} />
      </AfterFirstFrame>
    </Screen>
  );
}
