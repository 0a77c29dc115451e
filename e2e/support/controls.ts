import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: 'Trips' | 'Messages' | 'Reports' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export async function sendMessage(page: Page, body: string) {
  await getField(page, 'Message dispatch').fill(body);
  await getButton(page, 'Send').click();
}

/** Fills in the open incident form without submitting it. */
export async function fillReport(page: Page, photoCount: number) {
  await page.getByRole('radio', { name: 'Road hazard' }).click();
  await getField(page, 'Description').fill(
    'Fallen branch blocks the curb lane just past the stop.',
  );
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
    await getButton(page, 'Gallery').click();
    await expect(getButton(page, `View photo ${photoNumber}`)).toBeVisible();
  }
}

/** From any tab, files a report and ends on the Reports tab. */
export async function fileReport(page: Page, photoCount: number) {
  await openTab(page, 'Reports');
  await getButton(page, 'New report').click();
  await fillReport(page, photoCount);
  await getButton(page, 'Submit report').click();
  await expect(getButton(page, 'New report')).toBeVisible();
}

/** A browser always reports a screen reader, for which the swipe control acts as a button. */
export async function swipeToEndShift(page: Page) {
  await getButton(page, 'Swipe to end shift').click();
  await expect(page.getByRole('heading', { name: 'Start shift' })).toBeVisible();
}
