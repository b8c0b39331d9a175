import { DAY } from '../../core/rules/dates.js';
import { checkPack } from '../../core/stops/pack.js';

// The pack is a copy of the server's, so whatever cannot be read is fetched again.
const VERSION = 1;
const CHECK_EVERY = 7 * DAY;
const CHECKED_KEY = 'stops:checked';
const INDEX_KEY = 'stops:index';
const blockKey = (slot, position) => `stops:${slot}:${position}`;

const readRecord = (storage, key) =>
  storage
    .getItem(key)
    .then(JSON.parse)
    .then(record => (record?.version === VERSION ? record : null))
    .catch(() => null);
const writeRecord = (storage, key, record) =>
  storage.setItem(key, JSON.stringify({ version: VERSION, ...record }));

/** The stored StopPack without any names, or null. */
export const readIndex = storage => readRecord(storage, INDEX_KEY);

/** One block's names, or '' if they are damaged. */
export async function readBlock(storage, index, position) {
  const names = await storage.getItem(blockKey(index.slot, position));
  return names?.length === index.blocks[position].length ? names : '';
}

/** Makes the next `updatePack` download the pack, whatever its edition. */
export const forgetCheck = storage => storage.removeItem(CHECKED_KEY);

async function removeBlocks(storage, { slot, blocks }) {
  for (const position of blocks.keys()) {
    await storage.removeItem(blockKey(slot, position));
  }
}

// Two slots take turns and the index is written last, so a failure leaves the old pack whole.
async function storePack(storage, pack) {
  const old = await readIndex(storage);
  const index = {
    edition: pack.edition,
    slot: old?.slot === 'a' ? 'b' : 'a',
    blocks: pack.blocks.map(({ region, first, names }) => ({
      region,
      first,
      length: names.length,
    })),
  };
  try {
    for (const [position, { names }] of pack.blocks.entries()) {
      await storage.setItem(blockKey(index.slot, position), names);
    }
    await writeRecord(storage, INDEX_KEY, index);
  } catch (error) {
    await removeBlocks(storage, index);
    throw error;
  }
  if (old) {
    await removeBlocks(storage, old);
  }
  return index;
}

/** Asks the server at most weekly. Resolves to the new index, or null if nothing changed. */
export async function updatePack({ client, storage, now }) {
  const checked = await readRecord(storage, CHECKED_KEY);
  const age = checked && now() - new Date(checked.at);
  if (checked && age >= 0 && age < CHECK_EVERY) {
    return null;
  }
  const { edition } = await client.getStopsEdition();
  if (!edition) {
    return null;
  }
  const index =
    edition === checked?.edition
      ? null
      : await storePack(storage, checkPack(await client.getStops({ edition })));
  await writeRecord(storage, CHECKED_KEY, {
    edition: index?.edition ?? edition,
    at: now(),
  });
  return index;
}
