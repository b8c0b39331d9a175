import { signIn } from './testing/account.js';
import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  manyContacts,
  openNewRequest,
  payerField,
  readyToAsk,
  requestPage,
  reviewAndSend,
  sendRequest,
} from './testing/requestScreens.js';

const picker = ({ app }) => app.getByTestId('contact-picker');
const rows = phone => picker(phone).getByTestId('contact');
const search = (phone, text) => picker(phone).getByRole('textbox').fill(text);
const openPicker = phone => button(phone, 'Choose from contacts').click();

test('contacts are found by name, initials or number, and only mobiles can be chosen', async ({
  phone,
  sandbox,
}) => {
  await signIn(phone, sandbox);
  await openNewRequest(phone);
  await openPicker(phone);
  await expect(rows(phone)).toHaveCount(5);
  await phone.expectAccessible();

  await search(phone, 'ㅎㅁ');
  await expect(rows(phone)).toHaveText([/할머니/]);
  await expect(button(phone, /02-555-0104 · Not a mobile/)).toBeDisabled();
  await search(phone, '+82 10-5550-0006');
  await expect(rows(phone)).toHaveText([/Roommate/]);
  await search(phone, 'nobody');
  await expect(picker(phone).getByText('No one matches')).toBeVisible();
  await search(phone, '01098765432');
  await expect(button(phone, '010-9876-5432')).toBeEnabled();

  await search(phone, '아ㅃ');
  await button(phone, '아빠, 010-5550-0013 · Work').click();
  await expect(payerField(phone)).toHaveValue('010-5550-0013');
  await expect(phone.app.getByText('In your contacts: 아빠')).toBeVisible();
});

test('recent payers come first, and only the chosen number leaves the phone', async ({
  phone,
  sandbox,
}) => {
  await readyToAsk(phone, sandbox);
  const calls = [];
  phone.page.on('request', call => calls.push(call.url() + call.postData()));

  await sendRequest(phone, { payerPhone: '010 5550 0006' });
  await openNewRequest(phone);
  await phone.app.getByRole('radio', { name: 'Roommate' }).click();
  await expect(payerField(phone)).toHaveValue('010-5550-0006');
  await openPicker(phone);

  await expect(rows(phone).first()).toHaveText(/Roommate010-5550-0006/);
  const sent = decodeURIComponent(calls.join());
  expect(sent.match(/5550.?00\d\d/g)).toEqual(['55500006']);
  expect(sent).not.toMatch(/Roommate|엄마/);
});

test('with contacts denied the number is typed, and names return once they are allowed', async ({
  newPhone,
  sandbox,
}) => {
  const phone = await newPhone({ permissions: { contacts: 'denied' } });
  await readyToAsk(phone, sandbox);
  await openNewRequest(phone);
  await expect(phone.app.getByText(/so type the number/)).toBeVisible();
  await expect(button(phone, 'Choose from contacts')).toHaveCount(0);

  await payerField(phone).fill('＋８２ 10.5550.0002');
  await reviewAndSend(phone);

  await expect(requestPage(phone)).toContainText('010-5550-0002');
  await expect(requestPage(phone)).not.toContainText('엄마');
  await phone.setPermission('contacts', 'granted');
  await expect(requestPage(phone)).toContainText('엄마');
  await phone.setPermission('contacts', 'denied');
  await expect(requestPage(phone)).not.toContainText('엄마');
});

test('of 5,000 contacts only a few screenfuls are drawn, and the last can be found', async ({
  newPhone,
  sandbox,
}) => {
  const contacts = manyContacts(5000);
  const phone = await newPhone({ contacts });
  await signIn(phone, sandbox);
  await openNewRequest(phone);
  await openPicker(phone);
  await expect(rows(phone).nth(12)).toBeAttached();
  expect(await rows(phone).count()).toBeLessThan(60);

  await search(phone, contacts[4999].name);
  await rows(phone).first().getByRole('button').click();

  await expect(payerField(phone)).toHaveValue('010-4000-5999');
});
