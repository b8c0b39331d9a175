import { maskCardNumber } from '../../core/rules/index.js';
import { won } from '../i18n';
import i18n from '../i18n';

// Less than two adult base fares in Seoul.
const LOW_BALANCE = 3100;

export const isLow = card =>
  card.lastBalance !== null && card.lastBalance < LOW_BALANCE;

export const cardTypeName = type =>
  i18n.t([`rules.cardTypes.${type}`, 'rules.cardTypes.OTHER']);

/** The nickname, or else the kind of card. */
export const cardName = card => card.nickname ?? cardTypeName(card.type);

/** "Commute •••• 1234": enough to tell two cards apart. */
export const cardLabel = card =>
  `${cardName(card)} ${maskCardNumber(card.number)}`;

/** The balance, or why the card has none. Never a false zero. */
export const balanceText = ({ lastBalance, purse }) =>
  lastBalance === null
    ? i18n.t(`cards.noBalance.${purse ?? 'PREPAID'}`)
    : won(lastBalance);
