import AxeBuilder from '@axe-core/playwright';
import { createSimulatedCard, imageOf } from '../core/simulator/index.js';
import { signIn } from './testing/account.js';
import { expect, test } from './testing/fixtures.js';
import { describeViolations } from './testing/phoneDriver.js';

const COMMUTER = 'T-money commuter';

const cardRow = (page, name) => page.getByRole('listitem', { name });
const press = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();
const choose = (page, group, option) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name: option })
    .check();
const detailOf = app => app.getByTestId('card-detail');
const loadFile = (page, text) =>
  page.getByLabel('Load a card image').setInputFiles({
    name: 'card.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

test('a tapped card shows in the app, and a ride lowers its balance', async ({
  phone: { page, app },
}) => {
  const row = cardRow(page, COMMUTER);
  await expect(row).toContainText('₩24,300');
  await press(row, 'Tap');
  await expect(detailOf(app)).toContainText('₩24,300');
  await app.getByRole('tab', { name: 'Rides' }).click();
  await expect(detailOf(app)).toContainText(/Gangnam.*Hapjeong/s);

  await press(row, 'Take a ride');
  await expect(row).toContainText('₩22,750');
  await press(row, 'Tap');
  await expect(detailOf(app)).toContainText('₩22,750');
});

test('a gate refuses the nearly empty card', async ({ phone: { page } }) => {
  const row = cardRow(page, 'nearly empty');
  await press(row, 'Take a ride');
  await expect(row.getByRole('alert')).toContainText('refused');
  await expect(row).toContainText('₩450');
});

test('a card is pulled away at the chosen command, on one tap only', async ({
  phone: { page, app },
}) => {
  await page.getByLabel('Next tap').selectOption('Pull it away at command 2');
  await press(cardRow(page, COMMUTER), 'Tap');
  await expect(app.getByText('Card moved, try again')).toBeVisible();
  await expect(page.getByText('Commands in the last tap: 2')).toBeVisible();

  await press(app, 'Try again');
  await press(cardRow(page, COMMUTER), 'Tap');
  await expect(detailOf(app)).toContainText('₩24,300');
});

test('a card image is loaded, and a bad file is refused with its cause', async ({
  phone: { page, app },
}) => {
  const image = imageOf(createSimulatedCard({ balance: 17650 }));
  await loadFile(page, JSON.stringify({ ...image, fci: '6FZZ' }));
  await expect(
    page.getByText(/card\.json was not loaded.*"fci" holds "Z"/),
  ).toBeVisible();

  await loadFile(page, JSON.stringify(image));
  await press(cardRow(page, 'card.json'), 'Tap');
  await expect(detailOf(app)).toContainText('₩17,650');
});

test('a card opens the app when it is closed', async ({
  phone: { page, app },
}) => {
  await press(page, 'Close app');
  await expect(page.getByText('The app is closed.')).toBeVisible();
  await press(cardRow(page, 'Cashbee'), 'Tap');
  await expect(detailOf(app)).toContainText('₩18,300');
});

test('the back key goes back, then leaves the app', async ({
  phone: { page, app },
}) => {
  await press(app, 'Check card');
  await expect(app.getByTestId('scan')).toBeVisible();
  await press(page, 'Back');
  await expect(app.getByTestId('scan')).toBeHidden();
  await press(page, 'Back');
  await expect(page.getByText('The app is in the background.')).toBeVisible();
  await press(page, 'Open the app');
  await expect(app.getByTestId('home')).toBeVisible();
});

test('the back key closes a dialog, and leaves the screen under it', async ({
  phone,
}) => {
  const { app } = phone;
  await phone.tap(await phone.addCard({ balance: 5000, rides: 2 }));
  await expect(detailOf(app)).toContainText('₩5,000');
  await phone.back();
  await app.getByText('Cards', { exact: true }).click();
  await app.getByRole('button', { name: /^Forget/ }).click();
  await phone.back();
  await expect(app.getByTestId('dialog')).toBeHidden();
  await expect(app.getByTestId('saved-card')).toBeVisible();
});

test('the NFC switch reaches the running app', async ({
  phone: { page, app },
}) => {
  await choose(page, 'NFC', 'Off');
  await app.getByText('Open NFC settings').click();
  await expect(
    page.getByRole('region', { name: 'The app asked' }),
  ).toContainText('Open NFC settings');
  await choose(page, 'NFC', 'None');
  await expect(app.getByText('This phone cannot read cards')).toBeVisible();
});

test('with the network off, HTTP calls from the app fail', async ({
  phone: { page, app },
}) => {
  const statusOfCall = () =>
    app.locator('body').evaluate(
      () =>
        new Promise(resolve => {
          const call = new XMLHttpRequest();
          call.onloadend = () => resolve(call.status);
          call.open('GET', '/health');
          call.send();
        }),
    );
  await choose(page, 'Network', 'Off');
  expect(await statusOfCall()).toBe(0);
  await choose(page, 'Network', 'On');
  expect(await statusOfCall()).toBe(200);
});

test('a permission gets the chosen answer, and can be changed later', async ({
  newPhone,
}) => {
  const { page, app } = await newPhone({ onboarded: false });
  await choose(page, 'Contacts permission', 'Deny');
  await app.getByTestId('onboarding-continue').click();
  await expect(app.getByTestId('permission-gate')).toBeVisible();
  await choose(page, 'Contacts permission', 'Allow');
  await expect(app.getByTestId('permission-gate')).toBeHidden();
});

test('text size, width and language change what the app draws', async ({
  phone: { page, app },
}) => {
  const label = app.getByText('Check card', { exact: true }).first();
  const sizes = () =>
    label.evaluate(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map(parseFloat);
    });
  const usual = await sizes();
  await choose(page, 'Text size', '200%');
  await expect.poll(sizes).toEqual(usual.map(size => size * 2));

  await choose(page, 'Screen width', '412');
  await expect(app.getByTestId('home')).toHaveCSS('width', '412px');
  await choose(page, 'Language', '한국어');
  await expect(app.getByTestId('home')).toContainText('충전');
});

test('a reload keeps cards and the app’s data; a reinstall wipes the app’s', async ({
  phone: { page, app },
}) => {
  await press(cardRow(page, COMMUTER), 'Tap');
  await expect(detailOf(app)).toContainText('₩24,300');
  await press(cardRow(page, COMMUTER), 'Take a ride');
  await page.reload();
  await expect(cardRow(page, COMMUTER)).toContainText('₩22,750');
  await expect(app.getByTestId('home')).toContainText('₩24,300');

  await press(page, 'Reinstall');
  await app.getByTestId('onboarding-continue').click();
  await expect(app.getByText('No card yet')).toBeVisible();
});

test('the second phone has its own data, and the first keeps its place', async ({
  phone: { page, app },
}) => {
  await press(cardRow(page, COMMUTER), 'Tap');
  await expect(detailOf(app)).toBeVisible();

  await choose(page, 'In your hand', 'Phone B');
  const other = page.frameLocator('iframe[title="Phone B"]');
  await other.getByTestId('onboarding-continue').click();
  await expect(other.getByText('No card yet')).toBeVisible();

  await choose(page, 'In your hand', 'Phone A');
  await expect(detailOf(app)).toBeVisible();
});

test('on a laptop the phone stays in view, and the page passes axe', async ({
  phone: { page, app },
}) => {
  await page.setViewportSize({ width: 1280, height: 650 });
  await page
    .getByRole('button', { name: 'Open link' })
    .scrollIntoViewIfNeeded();
  await expect(page.getByTestId('phone-screen')).toBeInViewport({
    ratio: 0.99,
  });
  await press(app, 'Check card');
  await expect(page.getByText('The phone is waiting for a card')).toBeVisible();

  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    .analyze();
  expect(describeViolations(violations)).toEqual([]);
});

test.describe('the sandbox', () => {
  const copied = page => page.evaluate(() => navigator.clipboard.readText());

  test.beforeEach(({ phone }) =>
    phone.page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']),
  );

  test('a texted code can be copied, and its account given reward cash', async ({
    phone: { page },
    sandbox,
    request,
  }) => {
    const phone = sandbox.newPhoneNumber();
    await page.getByLabel('Reward cash for').fill(phone);
    await press(page, 'Give ₩3,000');
    await expect(page.getByRole('alert')).toContainText('No account');

    await request.post(`${sandbox.url}/auth/otp`, { data: { phone } });
    await press(page, `Copy code ${await sandbox.lastCode(phone)}`);
    const verified = await request.post(`${sandbox.url}/auth/verify`, {
      data: { phone, code: await copied(page) },
    });
    const { accessToken } = await verified.json();

    await press(page, 'Give ₩3,000');
    await expect(page.getByText('₩3,000 more reward cash')).toBeVisible();
    const rewards = await request.get(`${sandbox.url}/rewards`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    expect(await rewards.json()).toMatchObject({ rewardCash: 3000 });
  });

  test('reward cash that is given shows in the open app', async ({
    phone,
    sandbox,
  }) => {
    const number = await signIn(phone, sandbox);
    await phone.page.getByLabel('Reward cash for').fill(number);
    await press(phone.page, 'Give ₩3,000');
    await expect(phone.app.getByTestId('reward-cash')).toContainText('₩3,000');
  });

  test('test payment details can be chosen and copied', async ({
    phone: { page },
  }) => {
    await page
      .getByLabel('Test payment')
      .selectOption({ label: 'Cultureland: approved' });
    await page.getByRole('button', { name: /^Copy .*PIN/ }).click();
    await expect.poll(() => copied(page)).toMatch(/^4180\d{12}$/);
  });

  test('the clock moves by the hours pressed', async ({ phone: { page } }) => {
    const clock = page.getByRole('region', { name: 'Sandbox' }).locator('time');
    const now = async () => Date.parse(await clock.getAttribute('datetime'));
    const before = await now();
    await press(page, '+73 h');
    await expect
      .poll(async () => Math.round(((await now()) - before) / 3600000))
      .toBe(73);
  });
});
