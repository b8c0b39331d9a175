import { expect } from '@playwright/test';

export const button = ({ app }, name) =>
  app.getByRole('button', { name, exact: typeof name === 'string' });

export const answerDialog = ({ app }, name) =>
  app.getByTestId('dialog').getByRole('button', { name, exact: true }).click();

// The confirmation sheet has a Close too, and may still be fading out.
export const closeReceipt = ({ app }) =>
  app
    .getByTestId('receipt')
    .getByRole('button', { name: 'Close', exact: true })
    .click();

export const cardDetail = ({ app }) => app.getByTestId('card-detail');

/** From Home to the card's detail, through the Check card tile. */
export async function checkCard(phone, card) {
  await button(phone, /^(Check card|카드 조회)$/).click();
  await expect(phone.app.getByRole('timer')).toBeVisible();
  await phone.tap(card);
  await expect(cardDetail(phone)).toBeVisible();
}

/** Scrolls a virtualised list to its end, where it must have drawn `count` rows. */
export const scrollToRow = (list, rowId, count) =>
  expect
    .poll(async () => {
      await list.evaluate(element => element.scroll(0, element.scrollHeight));
      return list.getByTestId(rowId).count();
    })
    .toBe(count);

/** Puts a simulated card of the test's own in the tray, as it is now. */
export const copyToTray = ({ page }, card) =>
  page.evaluate(
    entry => window.workbench.cards.copyIn(entry),
    JSON.stringify({ name: 'Test card', card }),
  );

export const openRides = ({ app }) =>
  app.getByRole('tab', { name: /Rides|승하차/ }).click();
