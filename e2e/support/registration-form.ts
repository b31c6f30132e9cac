import type { Page } from '@playwright/test';

export async function fillBasics(page: Page, name: string, packageId: string): Promise<void> {
  await page.getByRole('textbox', { name: 'App name' }).fill(name);
  await page.getByRole('textbox', { name: 'Package id' }).fill(packageId);
}

/** Leaves the current step of Register App, and resolves once the next one shows. */
export async function showNextStep(page: Page, label: 'Details' | 'Tester group'): Promise<void> {
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('img', { name: `of 3: ${label}` }).waitFor();
}

export async function confirmGroupAndSubmit(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I added the group to my closed track' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
}
