import { randomUUID } from 'node:crypto';
import { signIn } from './testing/account.js';
import { expect, test } from './testing/fixtures.js';
import { requestsTile } from './testing/requestScreens.js';

const DAYS = 12;
const MOST_A_DAY = 5;

test('older requests load as the list is scrolled, down to the very first', async ({
  phone,
  sandbox,
  request: api,
}) => {
  const payerPhone = await signIn(phone, sandbox);
  const post = (path, data, headers) =>
    api.post(sandbox.url + path, { data, headers, failOnStatusCode: true });
  const asker = { phone: sandbox.newPhoneNumber() };
  await post('/auth/otp', asker);
  const code = await sandbox.lastCode(asker.phone);
  const session = await (await post('/auth/verify', { ...asker, code })).json();
  for (let sent = 0; sent < DAYS * MOST_A_DAY; sent++) {
    if (sent % MOST_A_DAY === 0) {
      await sandbox.advance(24 * 3600);
    }
    const card = {
      number: `999900000000${1000 + sent}`,
      type: 'TMONEY',
      balance: 0,
    };
    await post(
      '/requests',
      { payerPhone, card, amount: 1000, message: `Number ${sent + 1}` },
      {
        authorization: `Bearer ${session.accessToken}`,
        'idempotency-key': randomUUID(),
      },
    );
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
