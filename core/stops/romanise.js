import { romanize } from 'es-hangul';

// A sign runs its words together. These common ones are set apart, to be readable.
const WORDS =
  /아파트|사거리|삼거리|오거리|입구|초등학교|중학교|고등학교|주민센터|차고지|정문|후문|앞/g;

// The library adds a spoken ㄴ before these, which would spell 한양 as Hannyang.
const BEFORE_Y_OR_I = /(?=[야-얳여-옣요-욯유-윻이-잏])/;

function spell(word) {
  const letters = word
    .split(BEFORE_Y_OR_I)
    .map(piece => romanize(piece))
    .join('');
  return letters[0].toUpperCase() + letters.slice(1);
}

/** '신용산역3번출구' → 'Sinyongsanyeok Exit 3'. */
export const romanise = name =>
  name
    .replace(/(\d+(?:[-.,]\d+)*)번출구/g, ' Exit $1 ')
    .replace(WORDS, ' $& ')
    .replace(/[가-힣]+/g, word => ` ${spell(word)} `)
    .replace(/\s*\.(?!\d)|\s+\./g, ' · ')
    .replace(/\s+/g, ' ')
    .replace(/(\() | (\)|,)/g, '$1$2')
    .trim();
