import { signIn } from './testing/account.js';
import { expect, test } from './testing/fixtures.js';
import { requestsTile } from './testing/requestScreens.js';

const DAYS = 12;
const MOST_A_DAY = 5;

test('older requests load as the list is scrolled, down to the very first', async ({
  phone,
  sandbox,
}) => {
  const payerPhone = await signIn(phone, sandbox);
  const asker = await sandbox.newUser();
  for (let sent = 0; sent < DAYS * MOST_A_DAY; sent++) {
    if (sent % MOST_A_DAY === 0) {
      await sandbox.advance(24 * 3600);
    }
    const card = {
      number: `999900000000${1000 + sent}`,
      type: 'TMONEY',
      balance: 0,
    };
    await asker.post('/requests', {
      payerPhone,
      card,
      amount: 1000,
      message: `Number ${sent + 1}`,
    });
  }

  await requestsTile(phone).click();
  const list = phone.app.getByTestId('received-list');
  const rows = list.getByTestId('request-card');
  await expect(rows.first()).toContainText(/Waiting.+Number 60/);

  await expect(async () => {
    await list.evaluate(element => element.scroll(0, element.scrollHeight));
    expect(await rows.last().textContent()).toMatch(/Expired.+“Number 1”/);
  }).toPass({ intervals: [200], timeout: 45000 });
});
