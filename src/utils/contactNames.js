import { canBeChoseong, canBeJungseong, disassemble } from 'es-hangul';

// Accents, and the dots that a Cheonjiin keypad shows while a vowel is half typed.
const IGNORED = /[\s\u0300-\u036f\u318d\u119e\u11a2]/g;
const REST_OF_SYLLABLE = '(?:[ㅏ-ㅣ]\\S*(?= |$))?';

const fold = text =>
  text.normalize('NFD').replace(IGNORED, '').normalize('NFC').toLowerCase();

// Thousands of names share a few hundred syllables.
const spellings = new Map();
function spell(character) {
  if (!spellings.has(character)) {
    const folded = fold(character);
    spellings.set(character, folded && ` ${disassemble(folded)}`);
  }
  return spellings.get(character);
}

/** A composed name letter by letter, with a space before each syllable: " ㄱㅣㅁ ㅁㅣㄴ". */
export const spellOut = name => [...name].map(spell).join('');

/**
 * Matches `spellOut(name)`. A keyboard attaches a consonant to whichever syllable
 * takes it, so each may end one syllable or begin the next: 임 finds 이민수. One
 * with no vowel after it stands for its whole syllable: 김ㅁㅅ finds 김민수.
 */
export function namePattern(query) {
  const letters = [...disassemble(fold(query))];
  const patterns = letters.map((letter, index) => {
    const next = letters[index + 1];
    const standsAlone =
      canBeChoseong(letter) && !(next && canBeJungseong(next));
    const literal = letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
    return standsAlone ? literal + REST_OF_SYLLABLE : literal;
  });
  return new RegExp(` ${patterns.join(' ?')}`);
}
