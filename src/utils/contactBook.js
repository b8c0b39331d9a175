import { namePattern, spellOut } from './contactNames';

const LOOKS_DIALLED = /^[\d\s()+./\u2010-\u2015\u200e-\u202e\u2066-\u2069-]+$/;

// Normalising is slow, and changes nothing in plain ASCII and whole syllables.
const normalized = (text, form) =>
  /[^ -~가-힣]/.test(text) ? text.normalize(form) : text;

const digitsOf = text => normalized(text, 'NFKC').replace(/[^\d+]/g, '');

// One spelling of a number. Parsing thousands properly would hold the picker up,
// so only the rows on show are parsed.
const keyOf = number =>
  digitsOf(number)
    .replace(/^\+820?|^(?:00\d?)?820?(?=1)/, '0')
    .replace('+', '');

// Hangul, then Latin, then the rest, as a Korean phone lists them. Within each,
// code order is dictionary order, and much quicker than a collator on Hermes.
const groupOf = name =>
  /^[ㄱ-ㅎ가-힣]/.test(name) ? 0 : /^[a-z]/i.test(name) ? 1 : 2;
const orderOf = name => `${groupOf(name)}${name.toLowerCase()}`;

function toEntry({ id, name, numbers }) {
  // Android lists a number again for each account that holds it.
  const byKey = new Map(numbers.map(each => [keyOf(each.number), each]));
  const whole = normalized(name, 'NFC').trim();
  return {
    id,
    name: whole,
    order: orderOf(whole),
    keys: [...byKey.keys()],
    numbers: [...byKey.values()],
  };
}

function numberTest(query) {
  if (!LOOKS_DIALLED.test(query.normalize('NFKC')) || !keyOf(query)) {
    return () => false;
  }
  const typed = digitsOf(query);
  // On its own, 8210 is the end of a number rather than a country code.
  const digits = /^\d{1,4}$/.test(typed) ? typed : keyOf(query);
  return key => key.includes(digits);
}

/** `contacts` as the device gives them: [{id, name, numbers: [{label, number}]}]. */
export function createContactBook(contacts) {
  const entries = contacts
    .map(toEntry)
    .sort((a, b) => (a.order < b.order ? -1 : Number(a.order > b.order)));
  const names = new Map();
  for (const { name, keys } of entries) {
    // A contact saved without a name is called by its number.
    if (!LOOKS_DIALLED.test(name)) {
      keys.forEach(key => names.has(key) || names.set(key, name));
    }
  }

  return {
    entries,
    nameOf: number => names.get(keyOf(number)),

    /** By name or number. Names that begin with the query come first. */
    search(query) {
      if (!query.trim()) {
        return entries;
      }
      const pattern = namePattern(query);
      const hasDigits = numberTest(query);
      const [first, later] = [[], []];
      for (const entry of entries) {
        const at = (entry.spelling ??= spellOut(entry.name)).search(pattern);
        if (at >= 0) {
          (at === 0 ? first : later).push(entry);
        } else if (entry.keys.some(hasDigits)) {
          const matches = (_, index) => hasDigits(entry.keys[index]);
          later.push({ ...entry, numbers: entry.numbers.filter(matches) });
        }
      }
      return first.concat(later);
    },
  };
}
