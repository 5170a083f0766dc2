import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope: Scope, name: string) => scope.getByRole('tab', { name });
export const group = (scope: Scope, name: string) =>
  scope.getByRole('group', { name, exact: true });
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });
export const taskRow = (scope: Scope, title: string) =>
  scope.getByRole('checkbox', { name: title });

/** Taps a task or "Geri al" as a parent who means it: after the moment in which a tap is a slip. */
export async function tapAgain(target: Locator) {
  await target.page().waitForTimeout(800);
  await target.click();
}

export const showClaims = (phone: Page) => tab(phone, 'Onay bekleyenler').click();

async function fillCredentials(phone: Page, { email, password }) {
  await field(phone, 'E-posta').fill(email);
  await field(phone, 'Şifre').fill(password);
}

export async function signUpAs(phone: Page, credentials) {
  await fillCredentials(phone, credentials);
  await button(phone, 'Kayıt ol').click();
}

export async function signInAs(phone: Page, credentials) {
  await tab(phone, 'Hesabım var').click();
  await fillCredentials(phone, credentials);
  await button(phone, 'Giriş yap').click();
}

export async function expectBalance(phone: Page, name: string, points: number | string) {
  await expect(button(phone, `${name}: ${points} puan`)).toBeVisible();
}

export async function expectAccessible(phone: Page) {
  const { violations } = await new AxeBuilder({ page: phone }).analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(found).toEqual([]);
}

/** The service worker has stored the app, and serves this page. */
export const waitForOfflineCopy = (phone: Page) =>
  expect
    .poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
