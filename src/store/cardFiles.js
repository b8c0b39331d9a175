import { readBackup, writeBackup } from '../../core/card/backup.js';
import { cardImageOf } from '../../core/card/cardImage.js';
import { failure } from '../../core/card/errors.js';
import { mergeHistories } from '../../core/card/history/merge.js';
import { declaredTypeOf } from '../../core/card/index.js';
import { seoulDay } from '../../core/rules/dates.js';
import {
  CARDS_KEY,
  cardSaved,
  changingHistories,
  digestOf,
  NO_DIGEST,
  selectCard,
  selectCards,
} from './cards';
import { loadWholeHistory, saveHistory } from './histories';
import { selectService } from './server/session';

const unreadable = () =>
  failure('HISTORY_UNREADABLE', 'Saved cards could not be read');

const wholeHistory = number => dispatch =>
  dispatch(loadWholeHistory(number)).catch(() => {
    throw unreadable();
  });

/** Resolves to the `name` and `text` of a file that holds every saved card. */
export const makeBackup =
  () =>
  (dispatch, getState, { disk, now }) =>
    changingHistories(async () => {
      if (disk.isUnreadable(CARDS_KEY)) {
        throw unreadable();
      }
      const cards = await Promise.all(
        selectCards(getState()).map(async card => ({
          ...card,
          history: await dispatch(wholeHistory(card.number)),
        })),
      );
      return {
        name: `transit-cards-${seoulDay(now())}.json`,
        text: writeBackup(cards),
      };
    });

/** The later read gives the balance. A nickname given on this phone stands. */
const cardRestored =
  ({ history, ...restored }) =>
  async (dispatch, getState, { newKey }) => {
    const { number, lastBalance: balance, lastReadAt: readAt } = restored;
    const here = selectCard(getState(), number);
    const card =
      here?.lastReadAt >= readAt
        ? here
        : {
            // No shortcut: an iPhone may not select a purse that another phone could.
            ...(here ?? { id: newKey(), shortcut: null, ...NO_DIGEST }),
            ...restored,
            snapshot: {
              id: newKey(),
              balance,
              readAt,
              rawHash: history?.rawHash ?? null,
            },
          };
    dispatch(
      cardSaved({
        ...card,
        ...declaredTypeOf(card, selectService(getState()).cardTypes),
        ...(history && digestOf(history, here)),
        nickname: here?.nickname ?? restored.nickname,
      }),
    );
    await (history && dispatch(saveHistory(history)));
  };

/** Merges a backup into the saved cards. Whatever can refuse it does so before anything changes. */
export const restoreBackup = text => (dispatch, getState) =>
  changingHistories(async () => {
    const merged = await Promise.all(
      readBackup(text).map(async card => {
        const histories = [
          await dispatch(wholeHistory(card.number)),
          card.history,
        ];
        return { ...card, history: mergeHistories(histories.filter(Boolean)) };
      }),
    );
    const added = merged.filter(
      ({ number }) => !selectCard(getState(), number),
    );
    for (const card of merged) {
      await dispatch(cardRestored(card));
    }
    return { cards: merged.length, added: added.length };
  });

// Random, so that two shared cards are not taken for one. No real card begins 0000.
const standInNumber = () =>
  String(1 + Math.floor(Math.random() * 1e11)).padStart(16, '0');

/** Resolves to the `name` and `text` of the card's image, which holds its rides but not its number. */
export const makeCardImage = number => async dispatch => {
  const history = await dispatch(wholeHistory(number));
  const image = cardImageOf(history ?? {}, standInNumber());
  return {
    name: `card-image-${seoulDay(image.readAt)}.json`,
    text: JSON.stringify(image, null, 2),
  };
};
