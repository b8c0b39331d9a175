import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Works the page's phone A and its cards, as the tray's controls do. */
export function drivePhone(page) {
  const frameSelector = 'iframe[title="Phone A"]';
  const app = page.frameLocator(frameSelector);
  const onPhone =
    method =>
    (...args) =>
      page.evaluate(
        ([name, values]) => window.workbench.phones.A[name](...values),
        [method, args],
      );
  const onCards =
    method =>
    (...args) =>
      page.evaluate(
        ([name, values]) => window.workbench.cards[name](...values),
        [method, args],
      );
  const state = () => page.evaluate(() => window.workbench.phones.A.state);
  const describeCard = card => onCards('describe')(card.id);

  // A Modal that is still fading in is faint and has no role.
  const settle = () =>
    app.locator('#root').evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const ending = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(ending.map(({ finished }) => finished));
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    });

  return {
    page,
    app,
    state,
    ...Object.fromEntries(
      [
        'setNetwork',
        'setNfc',
        'setPermission',
        'setUnlock',
        'reconfigure',
        'restart',
        'close',
        'reinstall',
        'back',
        'background',
        'foreground',
        'openShortcut',
        'openLink',
      ].map(method => [method, onPhone(method)]),
    ),
    events: async () => (await state()).events,

    addCard: (options = {}) => onCards('add')(options),
    loadImage: image =>
      onCards('addImage')(
        typeof image === 'string' ? image : JSON.stringify(image),
      ),
    ride: (card, ride) => onCards('ride')(card.id, ride),
    topUp: (card, amount) => onCards('topUp')(card.id, amount),
    cardBalance: async card => (await describeCard(card)).balance,
    copyCardFrom: async (otherPhone, card) =>
      onCards('copyIn')(
        await otherPhone.page.evaluate(
          id => window.workbench.cards.copyOut(id),
          card.id,
        ),
      ),
    tap: (card, pull = {}) =>
      page.evaluate(
        ([id, when]) => window.workbench.tap(id, when),
        [card.id, pull === 'write' ? { leaveAfter: 'write' } : pull],
      ),
    waitForScan: () =>
      page.waitForFunction(() => window.workbench.phones.A.state.isScanning),
    lastCommands: () =>
      page.evaluate(() => window.workbench.saved.get().lastTap.commands),

    /** Runs `job`, and resolves to the {taps, keys, slides} that reached the app. */
    async effortOf(job) {
      const effort = await app.locator('#root').evaluateHandle(() => {
        const counts = { taps: 0, keys: 0, slides: 0 };
        const count = ({ target }) =>
          counts[
            target.closest('[data-testid=slide-to-pay]') ? 'slides' : 'taps'
          ]++;
        window.addEventListener('pointerdown', count, true);
        window.addEventListener('keydown', () => counts.keys++, true);
        return counts;
      });
      await job();
      return effort.jsonValue();
    },

    async screenshot(path) {
      await settle();
      return page.getByTestId('phone-screen').screenshot({ path });
    },

    async expectAccessible() {
      await settle();
      const { violations } = await new AxeBuilder({ page })
        .include([frameSelector, 'body'])
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        // A phone scrolls by touch, so its lists need no keyboard focus.
        .disableRules('scrollable-region-focusable')
        .analyze();
      expect(describeViolations(violations)).toEqual([]);
    },
  };
}

export const describeViolations = violations =>
  violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
