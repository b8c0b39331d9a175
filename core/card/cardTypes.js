import { MAX_CARD_BALANCE } from '../rules/amounts.js';

export const CONFIG_AID = 'A0000004520001';

export const AIDS = {
  TMONEY: 'D4100000030001',
  CASHBEE: 'D4100000140001',
  RAILPLUS: 'D410000029000001',
  MOIBA: 'D4100000300001',
  KCASH: 'D4106509900020',
};

const FULL_TYPES = ['TMONEY', 'CASHBEE', 'HANPAY', 'YUPAY'];

export const capabilityOf = type =>
  FULL_TYPES.includes(type) ? 'FULL' : 'READ_ONLY';

/** A card that gives no balance cannot be written to, whatever its type. */
export const capabilityWith = (type, balance) =>
  balance === null ? 'READ_ONLY' : capabilityOf(type);

// Where a card keeps its logs, unless its row says otherwise.
const USUAL_FILES = { moneySfis: [4], loadSfi: 5 };
const RAILPLUS_FILES = { moneySfis: [14, 4], loadSfi: null };

/** A row whose `aid` is null is known by its issuer byte alone. */
const CARD_TYPES = [
  {
    type: 'TMONEY',
    aid: AIDS.TMONEY,
    issuer: '08',
    evidence: 'Published dumps of real cards',
  },
  {
    type: 'CASHBEE',
    aid: AIDS.CASHBEE,
    issuer: '0B',
    balanceCommand: '905C000004',
    loadSfi: null,
    evidence: 'A published dump of a real card, whose SFI 5 is no load log',
  },
  {
    type: 'RAILPLUS',
    aid: null,
    issuer: '21',
    ...RAILPLUS_FILES,
    evidence: 'One report of a real card',
  },
  {
    type: 'RAILPLUS',
    aid: null,
    issuer: '09',
    ...RAILPLUS_FILES,
    evidence: 'The issuer code list: KORAIL Networks',
  },
  {
    type: 'HIPASS',
    aid: null,
    issuer: '07',
    evidence: 'The issuer code list: Korea Expressway',
  },
  {
    type: 'UPASS',
    aid: null,
    issuer: '0C',
    evidence: 'Inferred: the Seoul bus association ran Upass',
  },
  {
    type: 'YUPAY',
    aid: null,
    issuer: '0D',
    evidence: 'Inferred: Cardnet came before Yupay in Daegu',
  },
];

/** `declared` rows come from the server's issuer and rank below our exact ones. */
export function identify({ aid, issuer }, declared = []) {
  const rows = [...CARD_TYPES, ...declared].filter(
    row => row.issuer.toUpperCase() === issuer,
  );
  const row =
    rows.find(candidate => candidate.aid?.toUpperCase() === aid) ??
    rows.find(candidate => !candidate.aid);
  return { type: 'OTHER', ...USUAL_FILES, ...row };
}

/**
 * The `type` and `capability` of a card that was read as OTHER before its issuer
 * had declared it; null for any other card. Version 1 did not keep the issuer byte.
 */
export function declaredTypeOf({ type, aid, issuer, lastBalance }, declared) {
  const byAid = declared.find(row => row.aid?.toUpperCase() === aid);
  const isSharedAid = Object.values(AIDS).includes(aid);
  const assumed = isSharedAid ? null : byAid?.issuer.toUpperCase();
  const row = identify({ aid, issuer: issuer ?? assumed }, declared);
  return type === 'OTHER' && row.type !== type
    ? { type: row.type, capability: capabilityWith(row.type, lastBalance) }
    : null;
}

/** The most won that a prepaid instrument may hold, even a registered one. */
export const LEGAL_MAX_BALANCE = 2_000_000;

/** Any sum above this is a misread, or a layout that we do not know. */
export const ceilingOf = ({ maxBalance }) =>
  Math.max(maxBalance ?? LEGAL_MAX_BALANCE, MAX_CARD_BALANCE);

const FOREIGN_ISSUERS = ['01', '02'];

/**
 * Cards abroad reuse T-money's application id and count another currency.
 * Wellington's Snapper has issuer 01 or 02. Bogotá's TuLlave has T-money's own
 * issuer byte, but a maximum of 10,000,000. Neither has a Korean user code, so
 * one of those together with the national config DF clears a card.
 */
export function isForeign(info, hasConfig) {
  const looksForeign =
    FOREIGN_ISSUERS.includes(info.issuer) ||
    (info.purse === 'PREPAID' && info.statedMax > LEGAL_MAX_BALANCE);
  const isPlainlyKorean = hasConfig && info.fareClass !== null;
  return info.aid === AIDS.TMONEY && looksForeign && !isPlainlyKorean;
}
