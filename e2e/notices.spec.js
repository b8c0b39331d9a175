import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';

test('Settings leads to each bundled library’s licence', async ({ phone }) => {
  await button(phone, 'Settings').click();
  await button(phone, /Open-source notices/).click();

  await button(phone, /@babel\/runtime/).click();

  await expect(
    phone.app.getByText(/Permission is hereby granted/),
  ).toBeVisible();
  await phone.expectAccessible();
});
