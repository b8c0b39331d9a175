import { completeSignIn, textbox } from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  addItem,
  choose,
  scanScreen,
  signInToWallet,
  submitItem,
  tile,
  tiles,
} from './testing/wallet.js';

const isBright = async phone => (await phone.state()).isBright;

async function openForm(phone, name) {
  await tile(phone, name).click();
  await button(phone, 'Edit').click();
}

async function reconnect(phone) {
  const reply = phone.page.waitForResponse('**/wallet/sync');
  await phone.setNetwork(true);
  await reply;
}

test('Acceptance check 10: a QR coupon opens full-screen from the shortcut, offline', async ({
  phone,
  sandbox,
}) => {
  await signInToWallet(phone, sandbox);
  await expect(phone.app.getByText('Your wallet is empty')).toBeVisible();
  await phone.expectAccessible();
  const barcode = 'https://shop.example/c?id=7F3&x=<b>';
  await addItem(phone, {
    kind: 'Coupon',
    format: 'QR',
    name: 'Latte',
    barcode,
  });
  await phone.expectAccessible();

  await phone.setNetwork(false);
  await phone.close();
  await phone.openShortcut();
  await tile(phone, 'Latte').click();

  expect(await scanScreen(phone)).toEqual([['QRCode', barcode]]);
  const screen = phone.app.getByTestId('wallet-barcode');
  await expect(screen.getByText(barcode)).toBeVisible();
  await expect(screen.getByTestId('ad-banner')).toHaveCount(0);
  await phone.expectAccessible();
});

test('a scanner reads back what was typed, in every format', async ({
  phone,
  sandbox,
}) => {
  await signInToWallet(phone, sandbox);
  const codes = [
    ['Code 128', 'Code128', '0081234567890123'],
    ['Code 128', 'Code128', ' aB-1 2 ', 'aB-1 2'],
    ['Code 128', 'Code128', 'LONGEST-code_that~fits-ABCDEFGHI'],
    ['QR', 'QRCode', '007'],
    ['QR', 'QRCode', 'aZ0 {}/\\"~'.repeat(50)],
    ['EAN-13', 'EAN13', '4 006381 333931', '4006381333931'],
    ['EAN-13', 'EAN13', '０３６０００２９１４５２', '0036000291452'],
  ];
  for (const [n, [format, symbology, barcode, read]] of codes.entries()) {
    await addItem(phone, { name: `Item ${n}`, format, barcode });
    await tile(phone, `Item ${n}`).click();
    expect(await scanScreen(phone)).toEqual([[symbology, read ?? barcode]]);
    await phone.back();
  }
});

test('a barcode shrinks on a tap, still scans, and stays when a transit card comes near', async ({
  phone,
  sandbox,
}) => {
  await signInToWallet(phone, sandbox);
  await button(phone, 'Add to wallet').click();
  await textbox(phone, 'Name').fill('Gym');
  await textbox(phone, 'Barcode number').fill(' 1234 5678 ');
  await button(phone, 'Save').dblclick();
  await expect(tiles(phone)).toHaveCount(1);
  await expect(phone.app.getByTestId('wallet-form')).toHaveCount(0);

  await tile(phone, 'Gym').click();
  const barcode = phone.app.getByTestId('barcode');
  const width = async () =>
    (await barcode.locator('> div').boundingBox()).width;
  const fullWidth = await width();
  await barcode.click();
  await expect.poll(width).toBeLessThan(fullWidth * 0.7);

  expect(await phone.tap(await phone.addCard())).toEqual([]);
  expect(await scanScreen(phone)).toEqual([['Code128', '1234 5678']]);
  await button(phone, 'Back to full size').click();
  await expect.poll(width).toBe(fullWidth);
});

test('the form names each mistake, and keeps what was typed', async ({
  phone,
  sandbox,
}) => {
  const error = phone.app.getByTestId('wallet-form').getByRole('alert');
  await signInToWallet(phone, sandbox);
  await button(phone, 'Add to wallet').click();

  await submitItem(phone, {
    name: 'Bakery',
    barcode: 'A-쿠폰',
    expiry: '07/09/2031',
  });
  await expect(error).toHaveText([/“쿠” cannot go/, /Put the year first/]);
  await phone.expectAccessible();
  await submitItem(phone, { barcode: '4006381333932', expiry: '2031-02-29' });
  await choose(phone, 'EAN-13');
  await expect(error).toHaveText([/A digit is wrong/, /no such date/]);

  await phone.back();
  await button(phone, 'Keep editing').click();
  await expect(textbox(phone, 'Name')).toHaveValue('Bakery');
  await submitItem(phone, {
    barcode: '4006381333931',
    expiry: '2031년 7월 9일',
  });
  await expect(tile(phone, 'Bakery')).toContainText('Until Jul 9, 2031');

  for (const [expiry, shown] of [
    ['2031. 7. 10.', 'Until Jul 10, 2031'],
    ['20310711', 'Until Jul 11, 2031'],
    ['2020/1/2', 'Expired'],
    ['', 'No expiry'],
  ]) {
    await openForm(phone, 'Bakery');
    await submitItem(phone, { expiry });
    await expect(tiles(phone)).toContainText([shown]);
  }

  await openForm(phone, 'Bakery');
  await textbox(phone, 'Name').fill('Unwanted');
  await phone.back();
  await button(phone, 'Discard').click();
  await expect(
    phone.app.getByRole('heading', { name: 'Bakery' }),
  ).toBeVisible();
});

test('the screen is at full brightness only while a barcode is in front', async ({
  phone,
  sandbox,
}) => {
  await signInToWallet(phone, sandbox);
  await addItem(phone, { name: 'Gym' });
  expect(await isBright(phone)).toBe(false);

  for (const [act, bright] of [
    [() => tile(phone, 'Gym').click(), true],
    [phone.background, false],
    [phone.foreground, true],
    [() => button(phone, 'Edit').click(), false],
    [phone.back, true],
    [phone.back, false],
  ]) {
    await act();
    await expect.poll(() => isBright(phone)).toBe(bright);
  }
});

test('two phones keep every offline edit', async ({
  phone,
  newPhone,
  sandbox,
}) => {
  const number = await signInToWallet(phone, sandbox);
  for (const name of ['Gym', 'Cinema', 'Florist']) {
    await addItem(phone, { name });
  }
  await sandbox.advance(61);
  const other = await newPhone();
  await signInToWallet(other, sandbox, number);
  await expect(tiles(other)).toHaveCount(3);

  await phone.setNetwork(false);
  await other.setNetwork(false);
  for (const [which, from, name] of [
    [phone, 'Gym', 'Gym A'],
    [other, 'Gym', 'Gym B'],
    [other, 'Cinema', 'Cinema B'],
  ]) {
    await openForm(which, from);
    await submitItem(which, { name });
  }
  for (const name of ['Cinema', 'Florist']) {
    await openForm(phone, name);
    await button(phone, 'Delete').click();
    await answerDialog(phone, 'Delete');
  }
  await expect(phone.app.getByText('on this phone only')).toBeVisible();

  await reconnect(phone);
  await reconnect(other);
  await phone.background();
  await phone.foreground();
  for (const which of [phone, other]) {
    await expect(tiles(which)).toHaveText([/Cinema B/, /Gym A/, /Gym B/]);
  }
  await expect(phone.app.getByText('on this phone only')).toHaveCount(0);
});

test('the shortcut draws the wallet before any call, cold or warm', async ({
  phone,
  sandbox,
}) => {
  await phone.openShortcut();
  await completeSignIn(phone, sandbox);
  await addItem(phone, { name: 'Gym' });
  await phone.back();
  await phone.background();
  await phone.openShortcut();
  await expect(tile(phone, 'Gym')).toBeVisible();

  await phone.page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    window.drawnAtEachCall = [];
    XMLHttpRequest.prototype.send = function (body) {
      const item = document.querySelector('[data-testid="wallet-item"]');
      window.drawnAtEachCall.push(Boolean(item));
      send.call(this, body);
    };
  });
  await phone.close();
  await phone.openShortcut();
  await expect(tile(phone, 'Gym')).toBeVisible();
  const root = phone.app.locator('#root');
  await expect
    .poll(() => root.evaluate(() => window.drawnAtEachCall[0]))
    .toBe(true);
});
