import { maskCardNumber } from '../../core/rules/index.js';
import i18n, { won } from '../i18n';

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
