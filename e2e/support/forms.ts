import type { Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function fillForm(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

/** Fills in and submits the Sign in screen, which must be open. */
export async function submitSignIn(page: Page, login: { email: string; password: string }) {
  await fillForm(page, { 'E-mail': login.email, Password: login.password });
  await getField(page, 'Password').press('Enter');
}

/** Opens, fills in and submits the Sign up screen. */
export async function signUp(page: Page, displayName: string, email: string) {
  await pressButton(page, 'Create account');
  await fillForm(page, { 'Your name': displayName, 'E-mail': email, Password: 'a long password' });
  await pressButton(page, 'Create account');
}
