import AxeBuilder from '@axe-core/playwright';
import { createSimulatedCard } from '../../core/simulator/index.js';
import { ask } from '../../server/testing/steps.js';
import { test as base, expect } from './fixtures.js';
import { describeViolations } from './phoneDriver.js';

export const test = base.extend({
  /** A phone's browser, with no app. Anything that its content policy blocks fails the test. */
  async newBrowser({ browser }, provide) {
    const contexts = [];
    const problems = [];
    await provide(async ({ width = 360, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width, height: 740 },
        locale: 'en-US',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', event => problems.push(event.error().stack));
      context.on('console', line => {
        if (line.text().includes('Content Security Policy')) {
          problems.push(line.text());
        }
      });
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },

  /** Sends a ₩10,000 request over HTTP, from a new account to a new number. */
  async newRequest({ sandbox }, provide) {
    await provide(async ({ message, displayName = null } = {}) => {
      const user = await sandbox.newUser();
      await user.send('PATCH', '/account', { displayName });
      const payer = { phone: sandbox.newPhoneNumber() };
      return ask(user, payer, createSimulatedCard({ seed: 1 }), { message });
    });
  },
});

export const title = page => page.getByRole('heading', { level: 1 });

export const press = (page, name) =>
  page
    .getByRole('button', { name, exact: true })
    .or(page.getByRole('link', { name, exact: true }))
    .click();

/** Fills in a form by its fields' names, and sends it with the Enter key. */
export async function send(page, typed) {
  for (const [name, value] of Object.entries(typed)) {
    await page.locator(`input#${name}`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

export async function openAsPayer(page, sandbox, { link, payerPhone }) {
  // Delivers the request's own text first, so that the code is the newest.
  await sandbox.messages(payerPhone);
  await page.goto(link);
  await send(page, { phone: payerPhone });
  await send(page, { code: await sandbox.lastCode(payerPhone) });
}

export async function expectAccessible(page) {
  await page.waitForLoadState();
  // axe would otherwise fetch the stylesheet again, only to look for orientation locks.
  const axe = new AxeBuilder({ page }).options({
    preload: false,
    rules: { 'target-size': { enabled: true } },
  });
  expect(describeViolations((await axe.analyze()).violations)).toEqual([]);

  // Reflow: at twice the text size, nothing scrolls sideways.
  const overflow = await page.evaluate(() => {
    const root = document.documentElement;
    root.style.fontSize = '200%';
    const extra = root.scrollWidth - root.clientWidth;
    root.style.fontSize = '';
    return extra;
  });
  expect(overflow).toBe(0);
}

export { expect };
