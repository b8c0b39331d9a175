import {
  completeSignIn,
  confirmAndPay,
  payByTestCard,
} from './testing/account.js';
import { answerDialog, button, closeReceipt } from './testing/cardScreens.js';
import { expect, test as base } from './testing/fixtures.js';
import { tapWhenAsked } from './testing/recharging.js';
import {
  askSomeone,
  payerField,
  requestPage,
  reviewAndSend,
} from './testing/requestScreens.js';

// A has asked B for ₩10,000, and both have the request on their screens.
const test = base.extend({
  async asked({ phone: a, newPhone, sandbox }, provide) {
    const sent = await askSomeone(a, sandbox, { message: 'For the bus' });
    const b = await newPhone();
    await Promise.all([a.openLink(sent.link), b.openLink(sent.link)]);
    await completeSignIn(b, sandbox, sent.payerPhone);
    await expect(requestPage(b)).toContainText('For the bus');
    await provide({ a, b, ...sent });
  },
});

async function act(phone, label, answer = label) {
  await button(phone, label).click();
  await answerDialog(phone, answer);
}

const expectBothToSee = ({ a, b }, asker, payer = asker) =>
  Promise.all([
    expect(requestPage(a)).toContainText(asker),
    expect(requestPage(b)).toContainText(payer),
  ]);

test('a declined request tells both why, and can be asked again', async ({
  asked,
}) => {
  const { a, b, payerPhone } = asked;

  await act(b, 'Decline');

  await expectBothToSee(asked, 'The payer declined', 'You declined');
  await expect(button(b, 'Pay ₩10,000')).toBeDisabled();
  await button(a, 'Ask again').click();
  await expect(payerField(a)).toHaveValue(new RegExp(payerPhone.slice(-4)));
  await reviewAndSend(a);
  await expect(requestPage(a)).toContainText(/Waiting.+For the bus/);
});

test('the requester reminds once, then withdraws', async ({
  asked,
  sandbox,
}) => {
  const { a, b, payerPhone } = asked;
  await a.expectAccessible();

  await act(a, 'Remind');
  await expectBothToSee(asked, 'Reminder sent');
  await expect(button(a, 'Remind')).toHaveCount(0);
  expect((await sandbox.messages(payerPhone))[0].text).toMatch(/still waiting/);

  await act(a, 'Withdraw request', 'Withdraw');
  await expectBothToSee(
    asked,
    /ToWithdrawn.+You withdrew/,
    /FromWithdrawn.+The requester withdrew/,
  );
  await expect(button(b, 'Pay ₩10,000')).toBeDisabled();
});

test('a blocked requester is refused until the payer unblocks them', async ({
  asked: { a, b },
}) => {
  await act(b, 'Block this number', 'Block');
  await expect(requestPage(b)).toContainText('You blocked this number');

  await button(a, 'Ask again').click();
  await reviewAndSend(a);
  await expect(a.app.getByText(/cannot take requests from you/)).toBeVisible();

  await button(b, 'Unblock this number').click();
  await expect(button(b, 'Block this number')).toBeVisible();
  await button(a, 'Send request').click();
  await expect(requestPage(a)).toContainText('We texted them the link');
});

test('the payer spends their own reward cash, and the requester loads from the request', async ({
  asked: { a, b, card, payerPhone },
  sandbox,
}) => {
  await sandbox.giveRewardCash(payerPhone, 3000);
  await b.background();
  await b.foreground();

  await button(b, 'Pay ₩10,000').click();
  await button(b, 'Use all').click();
  await payByTestCard(b);
  await expect(b.app.getByTestId('receipt')).toContainText(/₩3,000/);
  await expect(b.app.getByTestId('receipt')).toContainText(/₩7,000/);

  await button(a, 'Load now').click();
  await tapWhenAsked(a, card);
  await button(a, 'Done').click();
  await expect(requestPage(a)).toContainText('The money is on your card');
  expect(await a.cardBalance(card)).toBe(card.balance + 10000);
});

test('a paid request that is not loaded in 24 hours is refunded, and both see it', async ({
  asked,
  sandbox,
}) => {
  const { a, b } = asked;
  const charges = await sandbox.watchCharges();
  await button(b, 'Pay ₩10,000').click();
  await payByTestCard(b);
  await closeReceipt(b);
  await expect(button(a, 'Load now')).toBeEnabled();

  await sandbox.advance(24 * 3600 + 60);

  await expectBothToSee(
    asked,
    /ToRefunded.+The payer was refunded.*not loaded in time/,
    /FromRefunded.+You were refunded/,
  );
  await expect(button(a, 'Ask again')).toBeEnabled();
  expect(await charges()).toEqual(['REFUNDED 10000']);
  await button(b, 'View receipt').click();
  await expect(b.app.getByTestId('receipt')).toContainText('the way you paid');
  await button(a, 'View receipt').click();
  await expect(a.app.getByTestId('receipt')).toContainText('person who paid');
});

test('while a payment is in progress the request cannot be withdrawn or paid twice', async ({
  asked: { a, b, link },
}) => {
  await button(b, 'Pay ₩10,000').click();
  await b.app.getByTestId('method').click();
  await b.app.getByRole('radio', { name: /Mobile payment/ }).click();
  await confirmAndPay(b);

  await expect(requestPage(a)).toContainText('They are paying now');
  await expect(button(a, 'Withdraw request')).toHaveCount(0);
  await b.close();
  await b.openLink(link);
  await expect(requestPage(b)).toContainText('You have a payment under way');
  await expect(button(b, 'Pay ₩10,000')).toHaveCount(0);

  await button(b, 'Finish paying').click();
  await act(b, 'Cancel payment');
  await button(b, 'Close').click();
  await expect(button(b, 'Pay ₩10,000')).toBeEnabled();
  await expect(button(a, 'Withdraw request')).toBeEnabled();
});

test('offline, a request can be read but not answered, also after a restart', async ({
  asked: { b, link },
}) => {
  await b.setNetwork(false);
  await expect(requestPage(b).getByTestId('offline-banner')).toBeVisible();
  await expect(requestPage(b)).toContainText('For the bus');
  await expect(button(b, 'Pay ₩10,000')).toBeDisabled();
  await expect(button(b, 'Decline')).toBeDisabled();

  await b.close();
  await b.openLink(link);
  await expect(requestPage(b)).toContainText('For the bus');
  await expect(button(b, 'Pay ₩10,000')).toBeDisabled();
  await b.setNetwork(true);
  await expect(button(b, 'Pay ₩10,000')).toBeEnabled();
});
