import type { Page } from '@playwright/test';
import { SAMPLE_ANSWER } from '../../dev/api/sampleChat';
import { buildPrivateTrip, PRIVATE_TRIP_SUMMARY } from '../support/askFixtures';
import { expect, getButton, getVisibleText, openApp, openSection, test } from './support/app';

const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Your question' });

function openChat(page: Page) {
  return openApp(page, {
    path: '/trips/trip-1/ask',
    trips: [buildPrivateTrip()],
    profile: { name: 'Zoë Müller' },
    settings: { askEnabled: true },
  });
}

async function sendQuestion(page: Page, question: string) {
  await getComposer(page).fill(question);
  // Chromium reports itself offline on a machine that has only a loopback interface.
  await getButton(page, 'Try anyway').or(getButton(page, 'Send question')).first().click();
}

test('acceptance 9: while Ask is off, opening it shows consent and makes no request', async ({
  page,
}) => {
  await openApp(page, { path: '/trips/trip-1', trips: [buildPrivateTrip()] });
  await expect(getButton(page, 'Edit trip')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openSection(page, 'Ask');

  await expect(getButton(page, 'Turn on Ask')).toBeVisible();
  await expect(getVisibleText(page, 'Tokyo (HND)')).toBeVisible();
  // Past the 60-second interval of NetInfo's reachability probe.
  await page.clock.fastForward('02:00');
  await getButton(page, 'Not now').click();
  expect(requestedUrls).toEqual([]);
});

test('acceptance 10: the request holds no notes, confirmation numbers or name', async ({
  page,
}) => {
  await openChat(page);
  const askRequest = page.waitForRequest((request) => request.method() === 'POST');

  await sendQuestion(page, 'I am Zoe Mueller on k7qx2p. Do I need a visa?');

  expect((await askRequest).postDataJSON()).toStrictEqual({
    question: 'I am [removed] on [removed]. Do I need a visa?',
    summary: PRIVATE_TRIP_SUMMARY,
  });
  await expect(getVisibleText(page, SAMPLE_ANSWER)).toBeVisible();
  await expect(getVisibleText(page, 'your name and a confirmation number')).toBeVisible();
});

test('a sample answer and its source link survive a reload', async ({ page }) => {
  await openChat(page);
  await sendQuestion(page, 'Any tips?');
  await expect(getVisibleText(page, SAMPLE_ANSWER)).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'Sample answer')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Source: .+Reviewed/ })).toHaveCount(1);
});

for (const [marker, expectedTitle] of [
  ['#500', 'Ask could not answer'],
  ['#timeout', 'That took too long'],
]) {
  test(`a ${marker} failure shows a retry line and keeps the question`, async ({ page }) => {
    await openChat(page);

    await sendQuestion(page, `Any tips? ${marker}`);

    await expect(getVisibleText(page, expectedTitle)).toBeVisible({ timeout: 30_000 });
    await expect(getButton(page, 'Try again')).toBeVisible();
    await expect(getComposer(page)).toHaveValue(`Any tips? ${marker}`);
  });
}

test('going offline shows "Needs a connection"', async ({ page, context }) => {
  await openChat(page);
  await getComposer(page).fill('Any tips?');

  await context.setOffline(true);

  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();
  await expect(getButton(page, 'Try anyway')).toBeVisible();
});
