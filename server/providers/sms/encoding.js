import { disassemble } from 'es-hangul';
import iconv from 'iconv-lite';

const SMS_BYTES = 90;

const LOOK_ALIKES = [
  [/₩ ?/g, 'KRW '],
  [/[\u2010-\u2014\u2212]/g, '-'],
  [/•/g, '*'],
];
const DECORATION = /[\p{Emoji}\p{Mark}\p{Other}]/u;

// iconv-lite's EUC-KR is Windows' larger code page 949, whose additions have a byte below A1.
function isInEucKr(character) {
  const bytes = iconv.encode(character, 'euc-kr');
  return /[\n -~]/.test(character) || bytes.every(byte => byte >= 0xa1);
}

function fitCharacter(character) {
  if (isInEucKr(character)) {
    return character;
  }
  // 똠 is spelt out as ㄸㅗㅁ, and é loses its accent.
  const simpler = /[가-힣]/.test(character)
    ? disassemble(character)
    : character.normalize('NFKD');
  if (simpler !== character) {
    return [...simpler].map(fitCharacter).join('');
  }
  return DECORATION.test(character) ? '' : '?';
}

/** Korean carriers take only EUC-KR, and a text over 90 bytes only as an LMS. */
export function fitForCarriers(original) {
  const plain = LOOK_ALIKES.reduce(
    (text, [pattern, standIn]) => text.replace(pattern, standIn),
    original.normalize('NFC'),
  );
  const text = [...plain].map(fitCharacter).join('');
  const bytes = iconv.encode(text, 'euc-kr').length;
  return { text, type: bytes > SMS_BYTES ? 'LMS' : 'SMS' };
}
