import { isWriteCommand } from '../core/simulator';
import { createCardBox } from './cards/cardBox';
import { createPhone } from './phone/createPhone';
import { createSavedState } from './savedState';

const phones = { A: createPhone('A'), B: createPhone('B') };
const cards = createCardBox();
const saved = createSavedState(
  'workbench',
  { inHand: 'A' },
  { pull: null, lastTap: null },
);

/** Everything on the page: two phones, one of them in hand, and the cards. */
export const workbench = {
  phones,
  cards,
  saved,

  get phone() {
    return phones[saved.get().inHand];
  },

  pickUp(name) {
    workbench.phone.background();
    saved.set({ inHand: name });
    workbench.phone.foreground();
  },

  /** `leaveBefore` and `leaveAfter` take a command's number, or 'write'. */
  async tap(id, pull = saved.get().pull) {
    saved.set({ pull: null, lastTap: null });
    const commands = await workbench.phone.holdCard(cards.get(id), {
      pull: toLeavingRule(pull),
      onCommand: () => cards.save(id),
    });
    saved.set({ lastTap: { commands } });
    return commands;
  },
};

const toLeavingRule = pull =>
  Object.fromEntries(
    Object.entries(pull ?? {}).map(([when, command]) => [
      when,
      command === 'write' ? isWriteCommand : command,
    ]),
  );
