import {
  completeSignIn,
  confirmAndPay,
  detail,
  fillDetails,
  outliveToken,
  payByTestCard,
  signIn,
  TEST_CARD,
  textbox,
} from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  amountField,
  atCheckout,
  chooseMethod,
  enterAmount,
  expectLoads,
  moneyBanner,
  paidRecharge,
  receipt,
  startRecharge,
  tapWhenAsked,
  text,
} from './testing/recharging.js';
import {
  fillRequest,
  openNewRequest,
  payerField,
  readyToAsk,
  reviewAndSend,
  sharedLink,
} from './testing/requestScreens.js';
import { signInToWallet, tile } from './testing/wallet.js';

/** The server refuses the phone's next call, with no request or payment lapsing. */
const spoilNextCall = ({ page }, url) =>
  page.route(
    url,
    route =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer old' },
      }),
    { times: 1 },
  );

async function signInAgain(phone, sandbox, number) {
  await expect(text(phone, 'You were signed out')).toBeVisible();
  // A number is sent one code a minute.
  await sandbox.advance(61);
  await completeSignIn(phone, sandbox, number);
}

test('a 401 on paying keeps the amount, the method and its details, in memory only', async ({
  phone,
  sandbox,
}) => {
  const { card, number, charges } = await startRecharge(phone, sandbox);
  await enterAmount(phone, 7000);
  await chooseMethod(phone, 'OK Cashbag');
  await fillDetails(phone, {
    number: '2100000000000001',
    password: 'cashbag1',
  });
  await outliveToken(sandbox);

  await confirmAndPay(phone);
  await signInAgain(phone, sandbox, number);

  await expect(detail(phone, 'number')).toHaveValue('2100 0000 0000 0001');
  expect(
    await phone.page.evaluate(() => JSON.stringify({ ...localStorage })),
  ).not.toMatch(/cashbag1|2100 0000 0000 0001|2100000000000001/);
  await confirmAndPay(phone);
  await expectLoads(phone, card, 10000);
  expect(await charges()).toEqual(['PAID 7000']);
});

test('details that were kept are gone once discarded, and for another account', async ({
  phone,
  sandbox,
}) => {
  const { number } = await startRecharge(phone, sandbox);
  async function payIntoA401() {
    await spoilNextCall(phone, '**/recharges');
    await payByTestCard(phone);
  }
  await enterAmount(phone, 7000);
  await payIntoA401();
  await signInAgain(phone, sandbox, number);
  await expect(detail(phone, 'number')).toHaveValue(TEST_CARD.number);

  await phone.back();
  await answerDialog(phone, 'Discard');
  await expect(amountField(phone)).toHaveValue('7,000');
  await button(phone, 'Continue').click();
  await expect(detail(phone, 'number')).toHaveValue('');

  await payIntoA401();
  await signInAgain(phone, sandbox, sandbox.newPhoneNumber());
  await button(phone, 'Continue').click();
  await expect(detail(phone, 'number')).toHaveValue('');
});

test('a payment that goes through during sign-in leads to the card, not to the form', async ({
  phone,
  sandbox,
}) => {
  const { card, number, charges } = await atCheckout(phone, sandbox);
  await payByTestCard(phone, { number: '4000000000000077' });
  await expect(phone.app.getByTestId('payment-pending')).toBeVisible();

  await spoilNextCall(phone, '**/recharges/*');
  await signInAgain(phone, sandbox, number);

  await expectLoads(phone, card, 8000);
  expect(await charges()).toEqual(['PAID 5000']);
});

test('a 401 keeps a new request, and then the payer’s details', async ({
  phone: a,
  newPhone,
  sandbox,
}) => {
  const b = await newPhone();
  const payerPhone = await signIn(b, sandbox);
  const { number } = await readyToAsk(a, sandbox);
  await openNewRequest(a);
  await fillRequest(a, {
    payerPhone,
    amount: 7000,
    message: 'Bus',
    name: 'Jiwoo',
  });

  await spoilNextCall(a, '**/account');
  await a.background();
  await a.foreground();
  await signInAgain(a, sandbox, number);

  await expect(payerField(a)).toHaveValue(new RegExp(payerPhone.slice(-4)));
  await expect(textbox(a, /^Your name/)).toHaveValue('Jiwoo');
  await a.back();
  await answerDialog(a, 'Keep editing');
  await reviewAndSend(a);
  await expect(a.app.getByTestId('request-message')).toHaveText('Bus');

  await b.openLink(await sharedLink(a));
  await button(b, 'Pay ₩7,000').click();
  await spoilNextCall(b, '**/pay');
  await payByTestCard(b);
  await signInAgain(b, sandbox, payerPhone);
  await confirmAndPay(b);

  await expect(receipt(b)).toContainText('₩7,000');
});

test('a 401 at the start opens sign-in, and deletes nothing', async ({
  phone,
  sandbox,
}) => {
  const { card, number } = await paidRecharge(phone, sandbox);
  await tapWhenAsked(phone, card, { leaveAfter: 'write' });
  await phone.close();
  await outliveToken(sandbox);

  await phone.restart();
  await expect(text(phone, 'You were signed out')).toBeVisible();
  await completeSignIn(phone, sandbox, number);

  await expect(phone.app.getByTestId('last-card')).toContainText('₩3,000');
  await expect(moneyBanner(phone)).toContainText('In review · ₩5,000');
});

test('a 401 keeps a half-typed wallet item', async ({ phone, sandbox }) => {
  const number = await signInToWallet(phone, sandbox);
  await button(phone, 'Add to wallet').click();
  await textbox(phone, 'Name').fill('Bakery');
  await textbox(phone, 'Barcode number').fill('12345678');
  await outliveToken(sandbox);

  await phone.background();
  await phone.foreground();
  await signInAgain(phone, sandbox, number);
  await button(phone, 'Save').click();

  await expect(tile(phone, 'Bakery')).toBeVisible();
});
