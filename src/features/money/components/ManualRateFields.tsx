import { useState, type ReactElement } from 'react';
import { AmountField } from '../../../components/fields/AmountField';
import {
  findAmountError,
  formatAmountInput,
  parseAmountInput,
} from '../../../components/fields/amountInput';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Text } from '../../../components/Text';
import type { Trip } from '../../../model/trip';
import { getUnitRate } from '../../../planning/money/rateFormat';
import { findPairRate, removePairRate, upsertPairRate } from '../../../planning/money/rates';
import { useToday } from '../../../store/planContext';
import type { CurrencyPair } from '../useRateFetch';
import { useUpdateMoneyPlan } from '../useUpdateMoneyPlan';

/** Exchange desks quote either direction, so either field sets the rate and the other follows. */
export function ManualRateFields({ trip, pair }: { trip: Trip; pair: CurrencyPair }): ReactElement {
  const updatePlan = useUpdateMoneyPlan(trip.id);
  const date = useToday();
  const storedRate = findPairRate(trip.money.manualRates, pair.home, pair.local);
  const [input, setInput] = useState(() => ({
    base: storedRate?.base ?? pair.home,
    text: formatAmountInput(storedRate?.rate ?? ''),
  }));

  function handleChange(base: string, quote: string, text: string): void {
    setInput({ base, text });
    if (findAmountError(text)) return;
    // Zero counts as no rate yet, not as an error, because "0.0052" is typed by way of "0".
    const rate = parseAmountInput(text) ?? '0';
    updatePlan(({ manualRates }) => ({
      manualRates:
        rate === '0'
          ? removePairRate(manualRates, base, quote)
          : upsertPairRate(manualRates, { base, quote, rate, date }),
    }));
  }

  function renderField(base: string, quote: string): ReactElement {
    const isComputed = base !== input.base;
    const computedText = formatAmountInput(storedRate ? getUnitRate(storedRate, base) : '');
    return (
      <AmountField
        label={`1 ${base} in ${quote}`}
        currencyCode={quote}
        isComputed={isComputed}
        value={isComputed ? computedText : input.text}
        error={isComputed ? undefined : findAmountError(input.text)}
        onChange={(text) => handleChange(base, quote, text)}
      />
    );
  }

  return (
    <>
      <Text variant="caption">
        Enter the rate from your bank or exchange desk, either way round.
      </Text>
      <FieldRow>
        {renderField(pair.home, pair.local)}
        {renderField(pair.local, pair.home)}
      </FieldRow>
    </>
  );
}
