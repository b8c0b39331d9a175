import { expect } from '@playwright/test';
import { createCallers, overHttp } from '../../server/testing/callers.js';
import { recharge } from '../../server/testing/steps.js';
import { button, checkCard } from './cardScreens.js';

export const textbox = ({ app }, name) =>
  app.getByRole('textbox', { name, exact: typeof name === 'string' });

export const codeField = phone =>
  textbox(phone, /^(6-digit code|인증번호 6자리)$/);

/** `age` is 'adult' or 'child'. */
export async function askForCode(phone, number, age = 'adult') {
  await textbox(phone, /^(Mobile number|휴대폰 번호)$/).fill(number);
  await button(phone, /^(Get code|인증번호 받기)$/).click();
  await phone.app.getByTestId(`agree-${age}`).click();
}

/** With the sign-in screen showing. Resolves to the number, once it has gone. */
export async function completeSignIn(
  phone,
  sandbox,
  number = sandbox.newPhoneNumber(),
) {
  await askForCode(phone, number);
  await expect(codeField(phone)).toBeVisible();
  await codeField(phone).fill(await sandbox.lastCode(number));
  await expect(phone.app.getByTestId('sign-in')).toHaveCount(0);
  return number;
}

/** From Home, and back to it. Resolves to the number. */
export async function signIn(phone, sandbox, number) {
  await button(phone, /^(Recharge|충전)$/).click();
  const used = await completeSignIn(phone, sandbox, number);
  await expect(phone.app.getByTestId('recharge')).toBeVisible();
  await phone.back();
  await expect(phone.app.getByTestId('home')).toBeVisible();
  return used;
}

/** From Home, and back to it. */
export async function scanCard(phone, card) {
  await checkCard(phone, card);
  await phone.back();
  await expect(phone.app.getByTestId('home')).toBeVisible();
}

/** Drags the thumb along `share` of its track. */
export async function slideToPay({ app, page }, share = 1) {
  const track = app.getByTestId('slide-to-pay');
  await expect(track).toBeEnabled();
  await track.hover({ position: { x: 30, y: 30 } });
  const { x, y, width } = await track.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 30 + (width - 60) * share, y + 30, { steps: 4 });
  await page.mouse.up();
}

export const TEST_CARD = {
  number: '4242 4242 4242 4242',
  expiry: '12/35',
  birthDate: '900101',
  pinPrefix: '12',
};

export const detail = ({ app }, name) => app.getByTestId(`detail-${name}`);

/** On Checkout: fills the method's typed fields, by their names in the table. */
export async function fillDetails(phone, details) {
  for (const [name, value] of Object.entries(details)) {
    await detail(phone, name).fill(value);
  }
}

/** On Checkout: opens the confirmation and slides. */
export async function confirmAndPay(phone) {
  await phone.app.getByTestId('checkout-continue').click();
  await slideToPay(phone);
}

/** On Checkout, with the credit card chosen, as it is at first. */
export async function payByTestCard(phone, changes) {
  await fillDetails(phone, { ...TEST_CARD, ...changes });
  await confirmAndPay(phone);
}

// The server ends a token that has gone unused for 90 days.
export const outliveToken = sandbox => sandbox.advance(91 * 24 * 3600);

/** All that the app keeps on the phone, as text. */
export const stored = ({ page }) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^preview\/(storage|keychain)-A/.test(key))
      .join('\n'),
  );

/** Calls the API with the phone's token, behind the app's back. */
export async function asThisAccount({ page }, sandbox) {
  const token = await page.evaluate(() =>
    window.workbench.phones.A.keychain.getItem('token'),
  );
  return createCallers(overHttp(sandbox.url)).holderOf(token);
}

export const payWithoutLoading = async (phone, sandbox, card, amount) =>
  recharge(await asThisAccount(phone, sandbox), card, { amount });
