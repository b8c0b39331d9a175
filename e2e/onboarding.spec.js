import { button, cardDetail, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';

test('onboarding explains the three permissions, and shows once', async ({
  newPhone,
}) => {
  const phone = await newPhone({ onboarded: false });
  await expect(phone.app.getByTestId('onboarding')).toContainText(
    /Phone \(required\).+Contacts \(optional\).+Storage \(optional\)/,
  );
  await phone.expectAccessible();

  await button(phone, 'Continue').click();
  await expect(phone.app.getByTestId('home')).toBeVisible();
  await phone.expectAccessible();

  await phone.restart();
  await expect(phone.app.getByTestId('home')).toBeVisible();
});

test('at 200% text, the standing notices leave Check card in view', async ({
  newPhone,
}) => {
  const phone = await newPhone({
    width: 360,
    textScale: 2,
    permissions: { phone: 'blocked' },
  });

  await expect(phone.app.getByText('Test mode')).toBeAttached();
  await expect(button(phone, 'Check card')).toBeInViewport({ ratio: 1 });
});

test('with the phone permission refused, only the card check works until it is granted', async ({
  newPhone,
}) => {
  const phone = await newPhone({
    onboarded: false,
    permissions: { phone: 'blocked' },
  });
  await button(phone, 'Continue').click();
  await button(phone, 'Open settings').click();
  expect((await phone.events()).pop().type).toBe('openSettings');
  await phone.expectAccessible();
  await button(phone, 'Continue without them').click();

  await checkCard(phone, await phone.addCard({ balance: 5000 }));
  await button(phone, 'Recharge').click();
  await expect(phone.app.getByTestId('dialog')).toContainText(
    'The phone permission is needed',
  );
  await phone.expectAccessible();
  await button(phone, 'Not now').click();
  await phone.back();

  const notice = button(phone, /Only the card check works/);
  await expect(notice).toBeVisible();
  await phone.setPermission('phone', 'granted');
  await expect(notice).toBeHidden();
});

test('a card tapped on the welcome screen is read, and granting from the refusal screen goes on to Home', async ({
  newPhone,
}) => {
  const phone = await newPhone({
    onboarded: false,
    permissions: { contacts: 'blocked' },
  });
  await expect(phone.app.getByTestId('onboarding')).toBeVisible();

  await phone.tap(await phone.addCard({ balance: 7000 }));
  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩7,000');
  await phone.back();
  await button(phone, 'Continue').click();
  await expect(phone.app.getByTestId('permission-gate')).toBeVisible();
  await phone.setPermission('contacts', 'granted');

  await expect(phone.app.getByTestId('last-card')).toContainText('₩7,000');
});

test('with no NFC and the phone permission refused, one notice tells of both', async ({
  newPhone,
}) => {
  const phone = await newPhone({
    nfc: 'none',
    permissions: { phone: 'blocked' },
  });

  await expect(phone.app.getByText('Only the card check works')).toBeHidden();
  await button(phone, /cannot read cards.+allow the phone permission/).click();
  expect((await phone.events()).pop().type).toBe('openSettings');

  await phone.setPermission('phone', 'granted');
  await expect(phone.app.getByTestId('nfc-notice')).toContainText(
    'You can still pay',
  );
});
