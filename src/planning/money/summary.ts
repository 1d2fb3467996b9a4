import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import { findCurrency } from '../../reference/money/currencies';
import type { PlanContext } from '../context';
import { getTaskState } from '../timeline/taskState';
import { listForeignCurrencies } from './currencies';
import { getHomeCurrency } from './rates';
import { listMoneyTasks } from './tasks';

export function summarizeMoney(trip: Trip, context: PlanContext): SectionSummary {
  const [currency, ...otherCurrencies] = listForeignCurrencies(trip, context.profile);
  const content = currency
    ? {
        figure: otherCurrencies.length > 0 ? `${currency} +${otherCurrencies.length}` : currency,
        caption: findCurrency(currency)?.name ?? '',
      }
    : { figure: getHomeCurrency(trip, context.profile), caption: 'Nothing to exchange' };
  const tasks = listMoneyTasks(trip, context);
  const openCount = tasks.filter((task) => !getTaskState(trip, task).done).length;
  if (tasks.length === 0) return { ...content, status: 'neutral', badge: 'Nothing to do' };
  return openCount > 0
    ? { ...content, status: 'neutral', badge: `${openCount} to do` }
    : { ...content, status: 'pass', badge: 'Ready' };
}
