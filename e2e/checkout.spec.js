import { seoulMonth } from '../core/rules/index.js';
import { createSimulatedCard } from '../core/simulator/index.js';
import { ask } from '../server/testing/steps.js';
import {
  codeField,
  confirmAndPay,
  detail,
  fillDetails,
  payByTestCard,
  signIn,
  slideToPay,
  TEST_CARD,
} from './testing/account.js';
import { button } from './testing/cardScreens.js';
import { expect, openAsPayer, press, send, test } from './testing/payerPage.js';
import {
  atCheckout,
  chooseMethod,
  expectHoldAgain,
  startRecharge,
  text,
} from './testing/recharging.js';

const payButton = ({ app }) => app.getByTestId('checkout-continue');

test('the whole card form shows above Pay, and reward cash is offered in the amount that works', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await atCheckout(phone, sandbox, { rewardCash: 4500 });
  await expect(button(phone, 'Use all')).toBeVisible();
  await expect(phone.app.getByTestId('save-method')).toBeInViewport({
    ratio: 1,
  });

  await button(phone, 'Use all').click();
  await expect(payButton(phone)).toBeDisabled();
  await button(phone, /takes ₩1,000 or more.*Use ₩4,000/).click();
  await fillDetails(phone, { ...TEST_CARD, birthDate: '999-81-00005' });
  await payButton(phone).dblclick();
  await slideToPay(phone);

  await expectHoldAgain(phone);
  expect(await charges()).toEqual(['PAID 1000']);
});

test('a card held to the phone on Recharge is read and chosen', async ({
  phone,
  sandbox,
}) => {
  await startRecharge(phone, sandbox);
  const chooser = phone.app.getByTestId('card-chooser');
  await expect(chooser).toContainText('₩3,000');

  await phone.tap(await phone.addCard({ type: 'CASHBEE', balance: 7700 }));
  await expect(chooser).toContainText(/Cashbee.*₩7,700/);
  await expect(chooser).toBeVisible();

  await phone.tap(await phone.addCard({ type: 'RAILPLUS' }));
  await expect(chooser).toContainText(/Cashbee.*balance check only/);
});

test("phone billing starts from the signed-in number, and tells its refund time on a month's last day", async ({
  phone,
  sandbox,
}) => {
  const now = new Date((await sandbox.advance(1)).now);
  const [year, month] = seoulMonth(now).split('-').map(Number);
  const noonOfALastDay = Date.UTC(year, month + 1, 0, 3);
  await sandbox.advance(Math.round((noonOfALastDay - now) / 1000));
  const { number } = await atCheckout(phone, sandbox);

  await chooseMethod(phone, 'Phone billing');
  await expect(detail(phone, 'phone')).toHaveValue(
    number.replace(/(...)(....)/, '$1-$2-'),
  );
  await detail(phone, 'residentPrefix').fill('9001011');
  await detail(phone, 'carrier').click();
  await phone.app.getByRole('radio', { name: 'KT', exact: true }).click();
  await payButton(phone).click();
  await expect(phone.app.getByTestId('early-refund')).toContainText(
    /by .*23:\d\d/,
  );
  await slideToPay(phone);

  await expect(codeField(phone)).toBeVisible();
  const code = await sandbox.lastCode(number);
  await codeField(phone).pressSequentially(code.slice(0, 2));
  await phone.page.keyboard.insertText(code);
  await expectHoldAgain(phone);
  // Later tests share this clock.
  await sandbox.advance(24 * 3600);
});

test('after five declines it says when to try again, and offers no other method', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await atCheckout(phone, sandbox);
  const refusal = phone.app.getByTestId('refusal');
  await payByTestCard(phone, { pinPrefix: '99' });
  for (let declines = 1; declines <= 5; declines++) {
    await expect.poll(charges).toHaveLength(declines);
    await expect(refusal).toContainText('Try another method');
    await confirmAndPay(phone);
  }

  await expect(refusal).toContainText(/Try again .*\d/);
  await expect(refusal).not.toContainText('another method');
  expect(await charges()).toHaveLength(5);
});

test('a request paid on the web while its checkout is open is already paid', async ({
  phone,
  sandbox,
  newBrowser,
}) => {
  const payerPhone = await signIn(phone, sandbox);
  const card = createSimulatedCard({ seed: 2 });
  const { link } = await ask(
    await sandbox.newUser(),
    { phone: payerPhone },
    card,
  );
  const charges = await sandbox.watchCharges();
  await sandbox.advance(61);
  const page = await newBrowser();
  await openAsPayer(page, sandbox, { link, payerPhone });
  await press(page, 'Credit card');
  await phone.openLink(link);
  await button(phone, 'Pay ₩10,000').click();
  await phone.page.route('**/pay', async route => {
    await send(page, TEST_CARD);
    await route.continue();
  });

  await payByTestCard(phone);

  await expect(text(phone, /already (been )?paid/i).first()).toBeVisible();
  await expect(text(phone, /did not go through|another method/)).toHaveCount(0);
  expect(await charges()).toEqual(['PAID 10000']);
});
