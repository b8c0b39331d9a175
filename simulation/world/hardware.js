import { isWriteCommand } from '../../core/simulator/index.js';
import { injected } from './world.js';

// `mayDie(fault)` resolves if the app lives on, and never if it is killed there.

/** The phone's storage. `onShrunk` hears when the journal lets go of an entry. */
export function createStorage(world, disk, mayDie, onShrunk) {
  const slowly =
    work =>
    async (...args) => {
      await world.wait(1, 20);
      await mayDie('app killed at storage');
      if (world.strikes('storage failed')) {
        throw injected('The disk is full');
      }
      const result = work(...args);
      await mayDie('app killed at storage');
      return result;
    };
  function store(key, text = '') {
    if (
      key.startsWith('journal:') &&
      text.length < (disk.get(key)?.length ?? 0)
    ) {
      onShrunk();
    }
    disk.set(key, text);
  }
  return {
    getItem: slowly(key => disk.get(key) || null),
    setItem: slowly(store),
    removeItem: slowly(store),
  };
}

/** Holds a card to the phone, and resolves to the result of `work(transceive)`. */
export async function holdCard(world, wanted, mayDie, work) {
  const { random } = world;
  await world.wait(100, 1500);
  const others = world.cards.filter(card => card !== wanted);
  const card = world.strikes('wrong card') ? random.pick(others) : wanted;

  const tornAt = random.int(1, random.pick([4, 40]));
  let sent = 0;
  const tears = when => command =>
    isWriteCommand(command)
      ? world.strikes(`tap torn ${when} the write`)
      : sent === tornAt && world.strikes('tap torn');
  const field = card.enterField({
    leaveBefore: tears('before'),
    leaveAfter: tears('after'),
  });

  async function transceive(command) {
    await world.wait(5, 30);
    await mayDie('app killed at the card');
    sent++;
    const reply = await field.transceive(command);
    await mayDie(
      isWriteCommand(command)
        ? 'app killed after the write'
        : 'app killed at the card',
    );
    return reply;
  }
  return work(transceive).finally(field.leave);
}
