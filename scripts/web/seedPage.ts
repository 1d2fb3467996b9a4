import type { Page } from '@playwright/test';
import { createStorageEntries, type SeedData } from '../../dev/samples/storageEntries';

/** Fills storage before the app's first load in this tab. A reload keeps what the app stored. */
export async function seedPage(page: Page, seedData: SeedData): Promise<void> {
  await page.addInitScript((entries) => {
    if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, createStorageEntries(seedData));
}
