import type { Page } from 'playwright-core';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

interface Credentials {
  contact: string;
  password: string;
}

/** Signs in through the form, in the page's language, and waits until the app leaves the form. */
export async function signIn(page: Page, { contact, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  const locale = await page.evaluate<string>('navigator.language');
  const labels = (locale.startsWith('fr') ? fr : en).auth.signIn;

  await page.getByLabel(labels.contactLabel, { exact: true }).fill(contact);
  await page.getByLabel(labels.passwordLabel, { exact: true }).fill(password);
  await page.getByRole('button', { name: labels.submit, exact: true }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
}

/** Makes the app ask for the password before a guarded action, from the next page load on. */
export async function expirePasswordEntry(page: Page): Promise<void> {
  await page.addInitScript(`{
    const saved = JSON.parse(localStorage['sunup.session']);
    if (saved.state.session) saved.state.session.passwordEnteredAtMs = 0;
    localStorage['sunup.session'] = JSON.stringify(saved);
  }`);
}
