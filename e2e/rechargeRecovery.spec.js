import { confirmAndPay, payByTestCard } from './testing/account.js';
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
  paidUnanswered,
  receipt,
  tapWhenAsked,
} from './testing/recharging.js';

test('a load whose proof is cut off is on the card, being confirmed', async ({
  phone,
  sandbox,
}) => {
  const { card } = await paidRecharge(phone, sandbox);
  await phone.page.route(
    '**/loaded',
    route => phone.setNetwork(false).then(() => route.abort()),
    { times: 1 },
  );

  await tapWhenAsked(phone, card);
  await expect(receipt(phone)).toContainText(
    /On the card, being confirmed.+New balance₩8,000/,
  );
  await phone.restart();
  await expect(moneyBanner(phone)).toHaveText([/On the card, being confirmed/]);
  await expect(phone.app.getByTestId('last-card')).toContainText('₩8,000');

  await phone.setNetwork(true);
  await expect(moneyBanner(phone)).toHaveText([/Recharge complete · ₩5,000/]);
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

  await phone.restart();
  await expect(moneyBanner(phone)).toHaveText([
    /Checking your payment · ₩5,000.+Credit card · Today, \d\d:\d\d/s,
  ]);
  await phone.setNetwork(true);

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
  await phone.background();
  await sandbox.advance(30);
  await phone.foreground();
  await expect(phone.app.getByTestId('refusal')).toContainText(
    'Your earlier payment went through',
  );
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
  const month = phone.app.getByTestId('month');
  await expect(month).toContainText('Spent ₩6,000');
  await phone.expectAccessible();

  await rows.first().click();
  await button(phone, 'Cancel and refund').click();
  await answerDialog(phone, 'Cancel and refund');
  await expect(receipt(phone)).toContainText(
    'You cancelled it. The money went back',
  );
  expect(await charges()).toEqual(['PAID 5000', 'REFUNDED 1000']);
  await button(phone, 'Done').click();
  await expect(month).toContainText('Spent ₩5,000');

  await sandbox.advance(24 * 3600 + 1);
  await phone.back();
  await expect(moneyBanner(phone)).toHaveText([
    /Refunded · ₩5,000.*not loaded in time/,
  ]);
  await moneyBanner(phone).click();
  await button(phone, 'Done').click();
  await phone.back();
  await expect(moneyBanner(phone)).toHaveCount(0);
  expect(await charges()).toEqual(['REFUNDED 1000', 'REFUNDED 5000']);
});

test('a refund that the gateway refuses is never called done, and can be taken as reward cash', async ({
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
    /Being refunded.+could not go back the way you paid/,
  );

  await sandbox.advance(5 * 3600);

  await expect(receipt(phone)).toContainText('In review');
  await expect(button(phone, 'Contact support')).toBeVisible();
  await phone.expectAccessible();

  await button(phone, 'Take as reward cash').click();
  await answerDialog(phone, 'Take as reward cash');
  await expect(receipt(phone)).toContainText('came back as reward cash');
  await button(phone, 'Done').click();
  await phone.back();
  await expect(button(phone, /Reward cash/)).toContainText('₩5,000');
});

test('an approval left waiting is taken up from Home after a restart', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await atCheckout(phone, sandbox);
  await chooseMethod(phone, /Mobile payment/);
  await confirmAndPay(phone);
  await expect(phone.app.getByTestId('payment-pending')).toBeAttached();
  await phone.restart();

  await expect(moneyBanner(phone)).toHaveText([
    /Waiting for your approval · ₩5,000.+Mobile payment/s,
  ]);
  await moneyBanner(phone).click();
  await phone.back();
  await moneyBanner(phone).click();
  await expect(button(phone, 'Open the provider’s page')).toBeVisible();
  await button(phone, 'Cancel payment').click();
  await answerDialog(phone, 'Cancel payment');

  await expect(receipt(phone)).toContainText('did not go through');
  expect(await charges()).not.toContain('PAID 5000');
});

test('a card filled elsewhere after paying offers a refund', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await paidRecharge(phone, sandbox);
  await phone.topUp(card, 495000);

  await tapWhenAsked(phone, card);
  await button(phone, 'Cancel and refund').click();
  await answerDialog(phone, 'Cancel and refund');

  await expect(receipt(phone)).toContainText('The money went back');
  expect(await charges()).toEqual(['REFUNDED 5000']);
});

test('a damaged journal is told on Home, and payments work again', async ({
  phone,
  sandbox,
}) => {
  const { card } = await paidUnanswered(phone, sandbox);
  await phone.close();
  await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find(name => /journal:/.test(name));
    localStorage[key] = localStorage[key].slice(0, 30);
  });
  await phone.setNetwork(true);
  await phone.restart();

  const notice = phone.app.getByTestId('storage-notice');
  await expect(notice).toContainText('Some saved data is damaged');
  await expect(moneyBanner(phone)).toContainText('₩5,000 is waiting');
  await notice.click();
  await button(phone, 'Recharge').click();
  await enterAmount(phone, 1000);
  await payByTestCard(phone);

  await expectLoads(phone, card, 9000);
});
