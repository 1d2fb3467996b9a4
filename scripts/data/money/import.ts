import { importCurrencies } from './importCurrencies';
import { importPayments, importRoamingArea, importTipping } from './importCustoms';

export function importData(): void {
  importCurrencies();
  importTipping();
  importPayments();
  importRoamingArea();
}
