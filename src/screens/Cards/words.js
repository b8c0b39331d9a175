import { operatorName } from '../../../core/card/index.js';
import { seoulTime } from '../../../core/rules/index.js';
import i18n, { won } from '../../i18n';
import { formatShortDate } from '../../utils/dates';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** "₩8,750", or "At least ₩8,750". "At least ₩0" would read as a zero. */
export function sumText(amount, exact) {
  if (exact && amount !== null) {
    return won(amount);
  }
  return amount
    ? i18n.t('cards.atLeast', { amount })
    : i18n.t('cards.notKnown');
}

export const balanceAfterText = amount =>
  amount === null ? null : i18n.t('cards.balanceAfter', { amount });

/** "08:05–08:52", or the one time that is known. */
export function timesText(boardAt, alightAt) {
  if (boardAt && alightAt) {
    return `${seoulTime(boardAt)}–${seoulTime(alightAt)}`;
  }
  if (alightAt) {
    return i18n.t('cards.alighted', { time: seoulTime(alightAt) });
  }
  return boardAt && seoulTime(boardAt);
}

/** "Dec 30 to Jan 4", for ends that may be unknown. */
export function periodText({ from, to }) {
  const days = {
    from: from && formatShortDate(from),
    to: to && formatShortDate(to),
  };
  if (days.from === days.to) {
    return days.from ?? i18n.t('cards.noDate');
  }
  if (from && to) {
    return i18n.t('cards.period.between', days);
  }
  return i18n.t(from ? 'cards.period.from' : 'cards.period.upTo', days);
}

/** What a tap-off took on top of the fare. Where boarding is free, it is the fare itself. */
export const surchargeOf = ({ boardFare, alightFare, transfers }) =>
  boardFare !== 0 || transfers > 0 ? alightFare ?? 0 : 0;

/** The name of a ride's 'board' or 'alight' stop, or why there is none. */
export function stopText(ride, end, { name, number }) {
  if (name ?? number) {
    return name ?? i18n.t('cards.stop.unnamed');
  }
  const tapped = end === 'board' ? ride.boardAt : ride.alightAt;
  return i18n.t(tapped ? 'cards.stop.unrecorded' : `cards.stop.noTap.${end}`);
}

/** "Line 4 → Line 2", leaving out an end that is unknown or the same. */
export const fromTo = (from, to) =>
  [...new Set([from, to])].filter(Boolean).join(' → ');

/** "Subway · Korail" or "Seoul trunk bus": only a railway's name does not say what it runs. */
export const transportText = ({ mode, transportCode }) =>
  joined(
    mode === 'SUBWAY' && i18n.t('cards.modes.SUBWAY'),
    operatorName(transportCode, i18n.language),
  );
