import { seoulMonth } from '../core/rules/index.js';
import { createSimulatedCard } from '../core/simulator/index.js';
import { ask } from '../server/testing/steps.js';
import {
  confirmAndPay,
  detail,
  signIn,
  slideToPay,
} from './testing/account.js';
import { answerDialog, button, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  expectHoldAgain,
  expectLoads,
  receipt,
  repeatOffer,
  startRecharge,
  text,
  withSavedCard,
} from './testing/recharging.js';
import { goHome } from './testing/requestScreens.js';

const methodSheet = ({ app }) => app.getByTestId('methods');
const saveBox = ({ app }) => app.getByTestId('save-method');
const unlocks = async phone =>
  (await phone.events())
    .filter(({ type }) => type === 'unlock')
    .map(({ value }) => value);

test('a card typed and saved once repeats in one tap, from Home and from a fresh scan', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await startRecharge(phone, sandbox);
  await goHome(phone);
  await expect(repeatOffer(phone)).toHaveCount(0);

  const first = await phone.effortOf(async () => {
    await button(phone, 'Recharge').click();
    await button(phone, 'Continue').click();
    await detail(phone, 'number').click();
    await phone.page.keyboard.type('4242424242424242123512900101');
    await expect(saveBox(phone)).not.toBeChecked();
    await saveBox(phone).click();
    await confirmAndPay(phone);
    await expectHoldAgain(phone);
  });
  expect(first).toEqual({ taps: 5, keys: 28, slides: 1 });
  await expectLoads(phone, card, 13000);
  expect(await unlocks(phone)).toEqual([]);

  const repeat = async () => {
    await repeatOffer(phone).click();
    await slideToPay(phone);
    await expectHoldAgain(phone);
  };
  await phone.restart();
  await expect(repeatOffer(phone)).toContainText(/₩10,000 again.*•••• 4242/);
  expect(await phone.effortOf(repeat)).toEqual({ taps: 1, keys: 0, slides: 1 });
  await expectLoads(phone, card, 23000);

  await goHome(phone);
  await checkCard(phone, card);
  expect(await phone.effortOf(repeat)).toEqual({ taps: 1, keys: 0, slides: 1 });
  await goHome(phone);
  await expect(repeatOffer(phone), 'money is waiting').toHaveCount(0);

  expect(await unlocks(phone)).toEqual(['Pay ₩10,000', 'Pay ₩10,000']);
  expect(await charges()).toEqual(Array(3).fill('PAID 10000'));
});

test('a request is paid the same way', async ({ phone, sandbox }) => {
  const { number, charges } = await withSavedCard(phone, sandbox);
  const card = createSimulatedCard({ seed: 3 });
  const { link } = await ask(await sandbox.newUser(), { phone: number }, card);
  await phone.openLink(link);

  const effort = await phone.effortOf(async () => {
    await button(phone, 'Pay ₩10,000').click();
    await slideToPay(phone);
    await expect(receipt(phone)).toContainText('•••• 4242');
  });

  expect(effort).toEqual({ taps: 1, keys: 0, slides: 1 });
  expect(await unlocks(phone)).toEqual(['Pay ₩10,000']);
  expect(await charges()).toEqual(['PAID 10000', 'PAID 5000']);
});

test('a saved card pays nothing without the unlock, and none is saved without a lock', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await withSavedCard(phone, sandbox);

  await phone.setUnlock('cancel');
  await repeatOffer(phone).click();
  await slideToPay(phone);
  await expect(text(phone, 'Unlock the phone to use')).toBeVisible();
  await expect(phone.app.getByTestId('slide-to-pay')).toBeEnabled();

  await phone.setUnlock('none');
  await phone.restart();
  await repeatOffer(phone).click();
  await expect(methodSheet(phone).getByRole('alert')).toContainText(
    'Set a screen lock',
  );
  await phone.app.getByRole('radio', { name: /^Credit card/ }).click();
  await expect(saveBox(phone)).toBeDisabled();
  expect(await charges()).toEqual(['PAID 5000']);
});

test('a saved card that is declined leads straight to the other methods', async ({
  phone,
  sandbox,
}) => {
  const { card } = await withSavedCard(phone, sandbox, {
    number: '4000000000000341',
  });

  await repeatOffer(phone).click();
  await slideToPay(phone);

  await expect(methodSheet(phone).getByRole('alert')).toContainText(
    '•••• 0341',
  );
  await phone.expectAccessible();
  await phone.app.getByRole('radio', { name: 'Cultureland' }).click();
  await detail(phone, 'pin').fill('4180 0000 0000 0341');
  await confirmAndPay(phone);
  await expectLoads(phone, card, 13000);
});

test('a saved card that has expired leads there before anything is tried', async ({
  phone,
  sandbox,
}) => {
  const [year, month] = seoulMonth((await sandbox.advance(1)).now).split('-');
  const { charges } = await withSavedCard(phone, sandbox, {
    expiry: `${month}/${year}`,
  });
  await sandbox.advance(32 * 24 * 3600);
  await phone.restart();

  await repeatOffer(phone).click();

  await expect(methodSheet(phone).getByRole('alert')).toContainText('expired');
  await expect(phone.app.getByRole('radio', { name: /4242/ })).toBeDisabled();
  expect(await charges()).toEqual(['PAID 5000']);
});

test('another sign-in cannot pay with a saved card, and can remove it', async ({
  phone,
  newPhone,
  sandbox,
}) => {
  const { number } = await withSavedCard(phone, sandbox);
  await sandbox.advance(61);
  const other = await newPhone();
  await signIn(other, sandbox, number);
  await checkCard(other, await other.addCard());
  await button(other, 'Recharge').click();
  await button(other, 'Continue').click();
  await other.app.getByTestId('method').click();
  await expect(methodSheet(other).getByRole('radio').first()).toContainText(
    'Mobile payment',
  );

  await goHome(other);
  await button(other, 'Settings').click();
  await button(other, /^Saved payment methods/).click();
  await expect(text(other, 'Here it can only be removed')).toBeVisible();
  await other.expectAccessible();
  await button(other, /^Remove, .*4242/).click();
  await answerDialog(other, 'Remove');
  await expect(text(other, 'Nothing is saved yet')).toBeVisible();

  await repeatOffer(phone).click();
  await expect(detail(phone, 'number')).toBeVisible();
  await expect(phone.app.getByTestId('slide-to-pay')).toHaveCount(0);
});
