import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Opens a fresh install and agrees on the Consent screen. */
export async function openHome(phone, { balanceSec, isSavingOn = false } = {}) {
  const { page } = phone;
  await phone.launchApp({ balanceSec });
  if (isSavingOn) await page.getByRole('switch', { name: 'Save conversations' }).click();
  await getButton(page, 'Agree').click();
  await expect(page.getByTestId('home-balance')).toBeVisible();
}

/** @param {'You speak'|'They speak'} fieldLabel */
export async function selectLanguage(page, fieldLabel, code) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByTestId(code).click();
}
