import type { SectionSummary } from '../../model/section';
import { formatList } from '../../model/text';
import type { Trip } from '../../model/trip';
import { findCurrency } from '../../reference/money/currencies';
import type { PlanContext } from '../context';
import { getTaskState } from '../timeline/taskState';
import { listForeignCurrencies } from './currencies';
import { getHomeCurrency } from './rates';
import { listMoneyTasks } from './tasks';

function describeCurrencies(
  trip: Trip,
  { profile }: PlanContext,
): Pick<SectionSummary, 'figure' | 'caption'> {
  const currencies = listForeignCurrencies(trip, profile);
  const [currency] = currencies;
  if (!currency) return { figure: getHomeCurrency(trip, profile), caption: 'Nothing to exchange' };
  if (currencies.length === 1)
    return { figure: currency, caption: findCurrency(currency)?.name ?? '' };
  return { figure: String(currencies.length), caption: `Currencies: ${formatList(currencies)}` };
}

export function summarizeMoney(trip: Trip, context: PlanContext): SectionSummary {
  const content = describeCurrencies(trip, context);
  const tasks = listMoneyTasks(trip, context);
  const openCount = tasks.filter((task) => !getTaskState(trip, task).done).length;
  if (tasks.length === 0) return { ...content, status: 'neutral', badge: 'Nothing to do' };
  return openCount > 0
    ? { ...content, status: 'neutral', badge: `${openCount} to do` }
    : { ...content, status: 'pass', badge: 'Ready' };
}
