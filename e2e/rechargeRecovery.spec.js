import { payByTestCard } from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  amountField,
  atCheckout,
  enterAmount,
  expectLoads,
  moneyBanner,
  paidRecharge,
  paidUnanswered,
  receipt,
  tapWhenAsked,
  text,
} from './testing/recharging.js';

test('a load is not shown as done until the server has its proof', async ({
  phone,
  sandbox,
}) => {
  const { card } = await paidRecharge(phone, sandbox);
  await phone.page.route('**/loaded', route => route.abort());

  await tapWhenAsked(phone, card);
  await expect(text(phone, 'Confirming the load')).toBeVisible();
  await expect(receipt(phone)).toHaveCount(0);
  await phone.page.unroute('**/loaded');

  await expect(receipt(phone)).toContainText('New balance₩8,000');
});

test('a payment with no reply is checked, and never made twice', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await paidUnanswered(phone, sandbox);
  await phone.expectAccessible();
  await phone.setNetwork(true);

  await expectLoads(phone, card, 8000);
  expect(await charges()).toEqual(['PAID 5000']);
});

test('an app killed while paying finds the payment at its next start', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await paidUnanswered(phone, sandbox);

  await phone.close();
  await phone.setNetwork(true);
  await phone.restart();

  await expect(moneyBanner(phone)).toHaveText([
    /₩5,000 is waiting to be loaded.+Refunded if not loaded by .+\d\d:\d\d/,
  ]);
  await phone.expectAccessible();
  await moneyBanner(phone).click();
  await expectLoads(phone, card, 8000);
  expect(await charges()).toEqual(['PAID 5000']);
});

test('Home tells of a refusal whose reply was lost', async ({
  phone,
  sandbox,
}) => {
  await paidUnanswered(phone, sandbox, { number: '4000000000009995' });
  await button(phone, 'Go to Home').click();
  await expect(moneyBanner(phone)).toContainText('Checking your payment');

  await phone.setNetwork(true);

  await expect(moneyBanner(phone)).toHaveText([
    /did not go through.*over its limit/,
  ]);
  await moneyBanner(phone).click();
  await expect(moneyBanner(phone)).toHaveCount(0);
});

test('nothing new is paid while an earlier payment is open', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await atCheckout(phone, sandbox);
  await payByTestCard(phone, { number: '4000000000000077' });
  await button(phone, 'Go to Home').click();
  await button(phone, 'Recharge').click();
  await enterAmount(phone, 5000);

  await payByTestCard(phone);

  await expect(phone.app.getByTestId('refusal')).toContainText(
    /earlier payment/,
  );
  await sandbox.advance(30);
  expect(await charges()).toEqual(['PAID 5000']);
});

test('a paid recharge is refunded on cancelling, or after 24 hours', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await paidRecharge(phone, sandbox);
  await button(phone, 'Load later').click();
  await button(phone, 'Recharge').click();
  await expect(amountField(phone)).toHaveValue('5,000');
  await expect(phone.app.getByTestId('new-balance')).toContainText('₩13,000');
  await enterAmount(phone, 1000);
  await payByTestCard(phone);
  await button(phone, 'Load later').click();
  await button(phone, 'History').click();
  const rows = phone.app.getByTestId('recharge-row');
  await expect(rows).toHaveText([
    /₩1,000.+Ready to load/s,
    /₩5,000.+Ready to load/s,
  ]);
  await phone.expectAccessible();

  await rows.first().click();
  await button(phone, 'Cancel and refund').click();
  await answerDialog(phone, 'Cancel and refund');
  await expect(receipt(phone)).toContainText('the money went back');
  expect(await charges()).toEqual(['PAID 5000', 'REFUNDED 1000']);
  await button(phone, 'Done').click();

  await sandbox.advance(24 * 3600 + 1);
  await phone.back();
  await expect(moneyBanner(phone)).toHaveCount(0);
  expect(await charges()).toEqual(['REFUNDED 1000', 'REFUNDED 5000']);
});

test('a refund that the gateway refuses is never called done, and goes to our staff', async ({
  phone,
  sandbox,
}) => {
  await atCheckout(phone, sandbox, { rewardCash: 3000 });
  await button(phone, 'Use all').click();
  await payByTestCard(phone, { number: '4000000000005126' });
  await button(phone, 'Load later').click();
  await sandbox.advance(24 * 3600 + 1);
  await button(phone, 'History').click();
  await phone.app.getByTestId('recharge-row').click();
  await expect(receipt(phone)).toContainText(
    /Being refunded.+₩3,000 of it returns as reward cash/,
  );

  for (let retry = 0; retry < 9; retry++) {
    await sandbox.advance(5 * 3600);
  }

  await expect(receipt(phone)).toContainText('We are looking into this');
  await expect(button(phone, 'Contact support')).toBeVisible();
  await phone.expectAccessible();
});
