/*
 * import { test, expect } from './testing/fixtures.js';
 *
 * test('shows the balance', async ({ phone, newPhone, sandbox }) => {
 *   const card = await phone.addCard({ balance: 12000, rides: 3 });
 *   await phone.app.getByRole('button', { name: 'Check card' }).click();
 *   await phone.tap(card);
 *   await expect(phone.app.getByText('₩12,000')).toBeVisible();
 * });
 *
 * newPhone({ language: 'en'|'ko', width: 360|412, textScale: 1|2,
 *            nfc: 'on'|'off'|'none', network, contacts, onboarded,
 *            permissions: { contacts: 'granted'|'denied'|'blocked', … } })
 *   A phone in a browser context of its own. `phone` is newPhone().
 *
 * phone.app                   the app, as a FrameLocator; phone.page is the tray
 * phone.addCard(options)      createSimulatedCard's options, and `rides: n`, after
 *                             which it holds `balance` → { id, number, type, balance }
 * phone.loadImage(json)       the same from a card image
 * phone.tap(card, pull)       resolves, once the card has left, with the commands
 *                             sent (hex). pull: { leaveBefore | leaveAfter: n | 'write' }
 * phone.waitForScan()         a card that the app ignores leaves after 3 s, so wait
 *                             for this, or for the prompt, before a tap
 * phone.ride(card, options), topUp(card, amount), cardBalance(card),
 *   lastCommands(), copyCardFrom(otherPhone, card) → the card, as it is now
 * phone.setNetwork(bool), setNfc(state), setPermission(name, answer),
 *   setUnlock('pass'|'cancel'|'none'), reconfigure({ language, textScale })
 * phone.restart(), close(), reinstall(), background(), foreground(), back()
 * phone.openShortcut(), openLink(url)   a cold start if you close() first
 * phone.events()              [{ type, value }], oldest first: dial, share, copy,
 *                             openUrl, openSettings, openNfcSettings, brightness
 *                             openUrl opens a page in phone.page.context() and
 *                             leaves the app in the background
 * phone.screenshot(path), expectAccessible(), effortOf(job) → { taps, keys, slides }
 *
 * sandbox.url, messages(number), lastCode(number), watchCharges(), testDetails(),
 *   advance(seconds), giveRewardCash(number, won), redeem(code),
 *   newPhoneNumber(), newUser(), log()
 *   One server, with one clock, serves all the tests of a worker, so a test
 *   that reads a number's texts needs a number of its own.
 *   test.use({ gateway: 'window' }) runs it on the gateway that has its own window.
 *
 * An uncaught error in any page fails the test. To run beside another run:
 *   PREVIEW_DIR=/tmp/mine/dist npx playwright test --output /tmp/mine/results
 */
import { test as base, expect } from '@playwright/test';
import { drivePhone } from './phoneDriver.js';
import { startSandbox } from './sandbox.js';

// Tall enough for the phone to be drawn at its true size.
const VIEWPORT = { width: 1400, height: 1000 };

export const test = base.extend({
  gateway: ['typed', { scope: 'worker', option: true }],

  sandbox: [
    async ({ gateway }, provide) => {
      const sandbox = await startSandbox({
        SANDBOX_GATEWAY: gateway,
        STOPS_FILE: process.env.STOPS_FILE,
      });
      await provide(sandbox);
      await sandbox.stop();
    },
    { scope: 'worker', timeout: 120000 },
  ],

  async newPhone({ browser, sandbox }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async ({ onboarded = true, ...settings } = {}) => {
      const context = await browser.newContext({
        viewport: VIEWPORT,
        locale: 'en-US',
        timezoneId: 'Asia/Seoul',
      });
      contexts.push(context);
      context.on('weberror', event => pageErrors.push(event.error().stack));
      const page = await context.newPage();
      await page.goto(`${sandbox.url}/?off`);
      await page.evaluate(switchOn, settings);
      const phone = drivePhone(page);
      if (onboarded) {
        await passOnboarding(phone);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

function switchOn({ permissions, ...settings }) {
  const phone = window.workbench.phones.A;
  window.history.replaceState(null, '', '/');
  phone.reconfigure({
    ...settings,
    permissions: { ...phone.state.permissions, ...permissions },
  });
}

async function passOnboarding({ app }) {
  const home = app.getByTestId('home');
  const goOnWithout = app.getByTestId('onboarding-skip');
  await app.getByTestId('onboarding-continue').click();
  await expect(home.or(goOnWithout)).toBeVisible();
  if (await goOnWithout.isVisible()) {
    await goOnWithout.click();
  }
  await expect(home).toBeVisible();
}

export { expect };
