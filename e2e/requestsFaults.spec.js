import {
  confirmAndPay,
  fillDetails,
  signIn,
  TEST_CARD,
} from './testing/account.js';
import { answerDialog, button, closeReceipt } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  chooseMethod,
  receipt,
  tapWhenAsked,
  text,
} from './testing/recharging.js';
import {
  askedByStranger,
  goHome,
  readyToAsk,
  requestPage,
  reviewAndSend,
  sendRequest,
} from './testing/requestScreens.js';

const payElsewhere = (payer, id, changes) =>
  payer.post(`/requests/${id}/pay`, {
    method: 'CREDIT_CARD',
    details: { ...TEST_CARD, ...changes },
  });

/** The phone's request, on its screen, has been paid by someone with no phone. */
async function paidRequest(phone, sandbox, cardChanges) {
  const payer = await sandbox.newUser();
  const { card } = await readyToAsk(phone, sandbox);
  const link = await sendRequest(phone, { payerPhone: payer.phone });
  const paid = await payElsewhere(payer, link.split('/').at(-1), cardChanges);
  await phone.openLink(link);
  await expect(requestPage(phone)).toContainText('ready to load');
  return { payer, card, paid };
}

/** The phone has a stranger's request on its screen. */
async function receivedRequest(phone, sandbox, fields) {
  const number = await signIn(phone, sandbox);
  const asked = await askedByStranger(sandbox, number, fields);
  await phone.openLink(asked.request.link);
  await expect(button(phone, 'Pay ₩10,000')).toBeEnabled();
  return { number, ...asked };
}

async function block(phone) {
  await button(phone, 'Block this number').click();
  await answerDialog(phone, 'Block');
  await expect(requestPage(phone)).toContainText('You blocked this number');
}

test('a request whose refund stalls is Refunding, and its card takes a new one', async ({
  phone,
  sandbox,
}) => {
  await paidRequest(phone, sandbox, { number: '4000000000005126' });
  await sandbox.advance(25 * 3600);

  await expect(requestPage(phone)).toContainText(/Refunding.+being refunded/);
  await expect(button(phone, 'Load now')).toHaveCount(0);
  await button(phone, 'Ask again').click();
  await reviewAndSend(phone);
  await expect(requestPage(phone)).toContainText('Waiting for payment');
});

test('a request after a torn load is not confirmed yet, until the next tap', async ({
  phone,
  sandbox,
}) => {
  const { card } = await paidRequest(phone, sandbox);
  await button(phone, 'Load now').click();
  await tapWhenAsked(phone, card, 'write');
  await phone.back();

  await expect(requestPage(phone)).toContainText('Not confirmed yet');
  await expect(requestPage(phone)).not.toContainText('Refunded if');
  await button(phone, 'Hold card again').click();
  await tapWhenAsked(phone, card);
  await button(phone, 'Done').click();
  await expect(requestPage(phone)).toContainText('The money is on your card');
  expect(await phone.cardBalance(card)).toBe(card.balance + 10000);
});

test('a request that its payer cancelled says so', async ({
  phone,
  sandbox,
}) => {
  const { payer, paid } = await paidRequest(phone, sandbox);
  await payer.post(`/recharges/${paid.rechargeId}/cancel`);

  await expect(requestPage(phone)).toContainText('cancelled by the payer');
  await expect(requestPage(phone)).not.toContainText('not loaded');
});

test('a request paid elsewhere while its checkout is open is already paid', async ({
  phone,
  sandbox,
}) => {
  const { number, request } = await receivedRequest(phone, sandbox);
  const charges = await sandbox.watchCharges();
  await button(phone, 'Pay ₩10,000').click();
  await fillDetails(phone, TEST_CARD);
  await sandbox.advance(60);
  await payElsewhere(await sandbox.newUser(number), request.id);

  await confirmAndPay(phone);
  await expect(text(phone, /already paid/)).toBeVisible();
  await expect(text(phone, /another method|did not go through/)).toHaveCount(0);
  expect(await charges()).toEqual(['PAID 10000']);
});

test('with Contacts refused, a stranger’s chosen name still comes with the warning', async ({
  newPhone,
  sandbox,
}) => {
  const phone = await newPhone({ permissions: { contacts: 'denied' } });
  await receivedRequest(phone, sandbox, { displayName: '우리 딸' });

  await expect(requestPage(phone)).toContainText('Anyone can choose any name');
  await expect(requestPage(phone)).toContainText('Calls themselves “우리 딸”');
  await expect(requestPage(phone)).not.toContainText('Verified');
});

test('a block during an unfinished payment declines the request once that is cancelled', async ({
  phone,
  sandbox,
}) => {
  const { request } = await receivedRequest(phone, sandbox);
  await button(phone, 'Pay ₩10,000').click();
  await chooseMethod(phone, /Mobile payment/);
  await confirmAndPay(phone);
  await expect(phone.app.getByTestId('payment-pending')).toHaveCount(1);
  await phone.close();
  await phone.openLink(request.link);

  await block(phone);
  await button(phone, 'Finish paying').click();
  await button(phone, 'Cancel payment').click();
  await answerDialog(phone, 'Cancel payment');
  await button(phone, 'Close').click();
  await expect(requestPage(phone)).toContainText('You declined this request');
  await expect(button(phone, 'Pay ₩10,000')).toBeDisabled();
});

test('once its requester is deleted, a link shows the refund and Settings can unblock', async ({
  phone,
  sandbox,
}) => {
  const { asker, request } = await receivedRequest(phone, sandbox);
  await button(phone, 'Pay ₩10,000').click();
  await fillDetails(phone, TEST_CARD);
  await confirmAndPay(phone);
  await closeReceipt(phone);
  await block(phone);
  await phone.close();
  await asker.send('DELETE', '/account');
  await sandbox.advance(60);

  await phone.openLink(request.link);
  await expect(receipt(phone)).toContainText(/Refunded.*₩10,000/);
  await goHome(phone);
  await button(phone, 'Settings').click();
  await button(phone, /Blocked numbers/).click();
  await expect(phone.app.getByTestId('blocked-row')).toContainText(
    `Number ending ${asker.phone.slice(-4)}`,
  );
  await phone.expectAccessible();
  await button(phone, /^Unblock/).click();
  await expect(text(phone, 'No blocked numbers')).toBeVisible();
});
