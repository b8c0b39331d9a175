import { button, cardDetail, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';

const isScanning = async phone => (await phone.state()).isScanning;

test('a torn read shows the balance it got, and keeps the last good read', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 10000, rides: 1 });
  await checkCard(phone, card);
  await phone.ride(card);

  await button(phone, 'Read the card again').click();
  await phone.tap(card, { leaveBefore: 4 });

  await expect(phone.app.getByText('Card moved, try again')).toBeVisible();
  await expect(phone.app.getByTestId('scanned-balance')).toContainText(
    '₩8,450',
  );
  await phone.expectAccessible();
  await phone.back();
  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩10,000');
  await expect(cardDetail(phone).getByTestId('transaction')).toHaveCount(2);
});

test('after an unsupported tag, holding another card is enough', async ({
  phone,
}) => {
  await button(phone, 'Check card').click();
  await phone.tap(await phone.addCard({ type: 'NOT_TRANSIT' }));
  await expect(phone.app.getByText('Card type not supported')).toBeVisible();

  await phone.tap(await phone.addCard({ balance: 4000 }));

  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩4,000');
});

test('the scan gives up after 30 seconds, and can be tried again', async ({
  phone,
}) => {
  await phone.page.clock.install();
  await phone.restart();
  await button(phone, 'Check card').click();
  await expect.poll(() => isScanning(phone)).toBe(true);

  await phone.page.clock.fastForward(30000);
  await expect(phone.app.getByText('No card found')).toBeVisible();
  await button(phone, 'Try again').click();

  await expect.poll(() => isScanning(phone)).toBe(true);
  await expect(phone.app.getByRole('timer')).toBeVisible();
});

test('leaving the screen cancels the scan', async ({ phone }) => {
  await button(phone, 'Check card').click();
  await expect.poll(() => isScanning(phone)).toBe(true);
  await phone.expectAccessible();

  await button(phone, 'Back').click();

  await expect.poll(() => isScanning(phone)).toBe(false);
});

test('a card held to the phone opens the closed app on that card, above Home', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 6000 });
  await phone.close();

  await phone.tap(card);

  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩6,000');
  await phone.back();
  await expect(phone.app.getByTestId('last-card')).toContainText('₩6,000');
  await phone.expectAccessible();
});
