import type { ReactElement } from 'react';
import { Grid } from '../../../components/Grid';
import { Tile } from '../../../components/Tile';
import { NOT_IN_DATA_MESSAGE } from '../../../model/finding';
import type { Trip } from '../../../model/trip';
import { listLocalCurrencies } from '../../../planning/money/currencies';
import { PAYMENT_LABELS } from '../../../planning/money/customs';
import { findCurrency } from '../../../reference/money/currencies';
import { findPayment } from '../../../reference/money/customs';

export function CurrencyTiles({
  trip,
  homeCurrency,
}: {
  trip: Trip;
  homeCurrency: string;
}): ReactElement {
  const currencies = listLocalCurrencies(trip).flatMap((code) => findCurrency(code) ?? []);
  const payment = findPayment(trip.destCountry);
  return (
    <Grid>
      {currencies.map(({ code, name, symbol }) => (
        <Tile
          key={code}
          variant="navy"
          icon="cash-outline"
          eyebrow="Currency"
          figure={`${code} ${symbol}`.trim()}
          caption={code === homeCurrency ? `${name}, as at home` : name}
        />
      ))}
      {currencies.length <= 1 && (
        <Tile
          icon="card-outline"
          eyebrow="Paying"
          figure={payment ? PAYMENT_LABELS[payment.habit] : 'Unknown'}
          caption={payment ? 'General guidance' : NOT_IN_DATA_MESSAGE}
        />
      )}
    </Grid>
  );
}
