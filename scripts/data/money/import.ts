import { importCurrencies } from './importCurrencies';

export function importData(): void {
  importCurrencies();
}
