import { getButton, openHome } from './homeActions';

export const getPackButton = (page, minutes) =>
  page.getByRole('button', { name: `Buy ${minutes} minutes for` });

export const getNotice = (page, title) => page.getByRole('status').filter({ hasText: title });

/** Opens a fresh install, agrees on the Consent screen and opens Buy time. */
export async function openBuyTime(phone, homeOptions) {
  await openHome(phone, homeOptions);
  await getButton(phone.page, 'Buy time').click();
}

/** @param {'Test card 4242'|'Test card 0002'|'Slow test card'|'Ask to Buy'} [paymentMethod] */
export async function confirmPayment(page, paymentMethod = 'Test card 4242') {
  await page.getByRole('radio', { name: paymentMethod }).click();
  await getButton(page, 'Pay').click();
}

export async function buyPack(page, minutes, paymentMethod) {
  await getPackButton(page, minutes).click();
  await confirmPayment(page, paymentMethod);
}

/** Opens one of the screens that Settings lists, starting from Home. */
export async function openSettingsScreen(page, rowLabel) {
  await getButton(page, 'Settings').click();
  await getButton(page, rowLabel).click();
}

/** @param {import('../../dev/billing/fakeBilling').Storefront} storefront */
export function setStorefront(page, storefront) {
  return page.evaluate(
    (records) => localStorage.setItem('fakeBilling', records),
    JSON.stringify({ storefront }),
  );
}

/** Resolves with the body of the app's next `POST /purchases`. */
export async function waitForSubmission(page) {
  const submission = await page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/purchases'),
  );
  return submission.postDataJSON();
}
