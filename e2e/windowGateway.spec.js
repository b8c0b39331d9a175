import { seoulTime } from '../core/rules/index.js';
import { confirmAndPay, slideToPay } from './testing/account.js';
import { button } from './testing/cardScreens.js';
import {
  expect,
  openAsPayer,
  press,
  test,
  title,
} from './testing/payerPage.js';
import {
  atCheckout,
  chooseMethod,
  expectLoads,
  moneyBanner,
  repeatOffer,
  startRecharge,
} from './testing/recharging.js';
import { goHome } from './testing/requestScreens.js';

test.use({ gateway: 'window' });

/** Confirms on Checkout, and resolves to the gateway's window. */
async function openWindow(phone, open = confirmAndPay) {
  const opened = phone.page.context().waitForEvent('page');
  await open(phone);
  const page = await opened;
  await expect(page.getByText('Test payment window')).toBeVisible();
  return page;
}

async function answerAndReturn(phone, page, answer) {
  await press(page, answer);
  await expect(
    page.getByRole('link', { name: 'Back to the app' }),
  ).toBeVisible();
  await page.close();
  await phone.openLink('transitcard://payment-return');
}

test('every method pays in the window, with no form in the app', async ({
  phone,
  sandbox,
}) => {
  test.slow();
  // Banks close around midnight.
  const time = seoulTime((await sandbox.advance(1)).now);
  await sandbox.advance(time > '23:00' || time < '01:00' ? 2 * 3600 : 1);
  const { card, charges } = await startRecharge(phone, sandbox, { balance: 0 });
  const methods = [
    'Credit card',
    'Account transfer',
    'Phone billing',
    'Mobile payment',
    'OK Cashbag',
    'Cultureland',
    'Book&Life',
    'Smart Munsang',
  ];

  for (const [paid, method] of methods.entries()) {
    await button(phone, 'Continue').click();
    await chooseMethod(phone, method);
    await expect(phone.app.getByRole('textbox')).toHaveCount(0);
    await answerAndReturn(phone, await openWindow(phone), 'Pay');
    await expectLoads(phone, card, (paid + 1) * 10000);
    await goHome(phone);
    await button(phone, 'Recharge').click();
  }

  expect(await charges()).toEqual(methods.map(() => 'PAID 10000'));
});

test('a cancelled or closed window charges nothing, and a card saved there repeats without it', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await atCheckout(phone, sandbox);
  await answerAndReturn(phone, await openWindow(phone), 'Cancel');
  await expect(phone.app.getByTestId('refusal')).toContainText(
    'Nothing was charged',
  );

  await phone.app.getByTestId('save-method').click();
  await (await openWindow(phone)).close();
  await phone.foreground();
  expect(await charges()).toEqual(['DECLINED 5000']);
  const reopened = await openWindow(phone, () =>
    button(phone, 'Open the provider’s page').click(),
  );
  await answerAndReturn(phone, reopened, 'Save and pay');
  await expectLoads(phone, card, 8000);

  await goHome(phone);
  await repeatOffer(phone).click();
  await slideToPay(phone);
  await expectLoads(phone, card, 13000);
});

test('a payment whose return is lost is found after a restart, and charged once', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await atCheckout(phone, sandbox);
  const page = await openWindow(phone);
  await page.route('**/window?*', async route => {
    await route.fetch({ maxRedirects: 0 });
    await route.fulfill({ body: 'No connection' });
  });
  await press(page, 'Pay');
  await expect(page.getByText('No connection')).toBeVisible();
  await phone.close();
  await page.close();

  await phone.restart();
  await moneyBanner(phone).filter({ hasText: 'Load now' }).click();

  await expectLoads(phone, card, 8000);
  expect(await charges()).toEqual(['PAID 5000']);
});

test("the payer's page shows no form, and goes to the window and back", async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const charges = await sandbox.watchCharges();
  const page = await newBrowser();
  await openAsPayer(page, sandbox, await newRequest());
  await press(page, 'Credit card');
  await expect(title(page)).toHaveText('Credit card');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await press(page, 'Pay ₩10,000');
  await press(page, 'Pay');

  await expect(title(page)).toHaveText('Paid');
  expect(await charges()).toEqual(['PAID 10000']);
});
