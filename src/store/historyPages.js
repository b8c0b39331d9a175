import {
  HISTORY_VERSION,
  openHistory,
  withoutRows,
} from '../../core/card/history/history.js';
import { splitHistory } from '../../core/card/history/parts.js';

// A card's recent reads are under one key, which each scan rewrites. Older ones
// are in numbered pages, which are written once and read only when asked for.

export const HISTORY_PREFIX = 'history:';
export const NO_PAGES = { first: 0, count: 0 };

export const recentKey = number => HISTORY_PREFIX + number;

export const pageKeys = (number, { first, count }) =>
  Array.from({ length: count }, (_, i) => `${recentKey(number)}:${first + i}`);

export const recentText = (recent, pages) =>
  JSON.stringify({
    version: HISTORY_VERSION,
    history: withoutRows(recent),
    pages,
  });

/** `card` dates the last read of a version 1 history. */
export function openRecent(text, card, now) {
  const { version, history, pages = NO_PAGES } = JSON.parse(text);
  const readAt =
    card?.lastBalance === history?.balance ? card?.lastReadAt : null;
  const recent = openHistory({ readAt, ...history, version }, now);
  if (!history.cursor || !(history.reads ?? history.rides)) {
    throw new Error('Stored data is incomplete');
  }
  return { recent, pages };
}

export function openPage(text) {
  const reads = JSON.parse(text);
  if (!reads.every(read => read.money && read.taps && read.loads && read.own)) {
    throw new Error('Stored data is incomplete');
  }
  return reads;
}

/** Sets a history's older reads aside after `stored` pages. `items` are the new pages' keys and texts. */
export function turnPages(history, stored) {
  const { recent, pages: added } = splitHistory(history);
  const range = { first: stored.first + stored.count, count: added.length };
  return {
    recent,
    pages: { ...stored, count: stored.count + added.length },
    items: pageKeys(history.number, range).map((key, i) => [
      key,
      JSON.stringify(added[i]),
    ]),
  };
}

/** Every key and text that holds a whole history. */
export function storedItems(history) {
  const { recent, pages, items } = turnPages(history, NO_PAGES);
  return [...items, [recentKey(history.number), recentText(recent, pages)]];
}
