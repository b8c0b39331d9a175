import {
  cardFromImage,
  parseCardImage,
  restoreCard,
} from '../../core/simulator';
import { createDisk } from '../disk';
import { createSavedState } from '../savedState';
import { cardWithRides, sampleCards } from './samples';

// The tray's rides are over in seconds, so that none ends in the future.
const RIDE_MS = 1000;

/** The simulated cards in the tray. Each is saved whenever it may have changed. */
export function createCardBox() {
  const saved = createSavedState('cards', { ids: [] });
  const disk = createDisk('cards');
  const thaw = entry => ({ ...entry, card: restoreCard(entry.card) });
  const entries = new Map(
    saved.get().ids.map(id => [id, thaw(JSON.parse(disk.getItem(id)))]),
  );

  function save(id) {
    disk.setItem(id, JSON.stringify(entries.get(id)));
    // The tray draws the balance again.
    saved.set({});
  }

  function describe(id) {
    const { name, note, card } = entries.get(id);
    const { number, type, balance } = card;
    return { id, name, note, number, type, balance: number && balance };
  }

  function keep(entry) {
    const { ids } = saved.get();
    const id = ids.length + 1;
    entries.set(id, entry);
    save(id);
    saved.set({ ids: [id, ...ids] });
    return describe(id);
  }

  function atTerminal(id, act) {
    if (!act(entries.get(id))) {
      throw new Error('The terminal refused this card. Look at its balance.');
    }
    save(id);
  }

  if (entries.size === 0) {
    sampleCards().reverse().forEach(keep);
  }

  return {
    saved,
    save,
    describe,
    get: id => entries.get(id).card,

    add: options => keep({ name: 'Added card', card: cardWithRides(options) }),
    addImage: (text, name = 'Card image') =>
      keep({ name, note: 'image', card: cardFromImage(parseCardImage(text)) }),

    /** With `copyIn`, carries a card to another browser's tray. */
    copyOut: id => JSON.stringify(entries.get(id)),
    copyIn: text => keep(thaw(JSON.parse(text))),

    ride: (id, options) =>
      atTerminal(id, entry => {
        const at = Math.max(Date.now(), entry.freeAt ?? 0);
        entry.freeAt = at + 2 * RIDE_MS;
        const times = options?.at ? {} : { at, alightAt: at + RIDE_MS };
        return entry.card.ride({ ...times, ...options });
      }),
    topUp: (id, amount) =>
      atTerminal(id, ({ card }) => card.topUp(amount, Date.now())),
  };
}
