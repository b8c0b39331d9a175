import fc from 'fast-check';
import { assemble, disassemble, getChoseong } from 'es-hangul';
import { createContactBook } from './contactBook';

const bookOf = people =>
  createContactBook(
    Object.entries(people).map(([name, numbers]) => ({
      id: name,
      name,
      numbers: [numbers].flat().map(number => ({ label: 'mobile', number })),
    })),
  );

const book = bookOf({
  '(주)한빛': '02-555-0100',
  José: '+1 213 373 4253',
  김민수: ['010-2345-6789', '01023456789', '010-7777-8210'],
  '김 서연': '+82 10 3456 7890',
  이민수: '82-10-4567-8901',
  곽기민: '+82 (0)10 5678 9012',
  ['박지우'.normalize('NFD')]: '０１０-６７８９-０１２３',
  '010-9000-1000': '010-9000-1000',
});
const find = query => book.search(query).map(entry => entry.name);

test.each([
  ['ㄱㅁㅅ', ['김민수']],
  ['김ㅁ', ['김민수']],
  ['ㄱ민ㅅ', ['김민수']],
  ['김미', ['김민수']],
  ['김민ㅅㆍ', ['김민수']],
  ['임', ['이민수']],
  ['ㄳ', ['김 서연']],
  ['고', ['곽기민']],
  ['김', ['김 서연', '김민수', '곽기민']],
  ['ㄱㅁ', ['김민수', '곽기민']],
  ['민수', ['김민수', '이민수']],
  ['김서 연', ['김 서연']],
  ['지우', ['박지우']],
  ['JOSE', ['José']],
  ['(주', ['(주)한빛']],
  ['.*', []],
  ['김만', []],
])('the name search %s finds %j', (query, names) => {
  expect(find(query)).toEqual(names);
});

test.each([
  ['010 3456', '김 서연'],
  ['+82-10-2345', '김민수'],
  ['+82 010 4567', '이민수'],
  ['0082 10 5678 9012', '곽기민'],
  ['\u202d010\u20116789\u202c', '박지우'],
  ['２１３ ３７３', 'José'],
])('the number search %s finds %s', (query, name) => {
  expect(find(query)).toEqual([name]);
});

test('a search by number keeps only the numbers that match', () => {
  const [found] = book.search('8210').filter(({ name }) => name === '김민수');
  expect(found.numbers).toMatchObject([{ number: '010-7777-8210' }]);
});

test('Hangul comes before Latin, and a number saved twice is listed once', () => {
  expect(find('').slice(0, 6)).toEqual([
    '곽기민',
    '김 서연',
    '김민수',
    '박지우',
    '이민수',
    'José',
  ]);
  expect(book.search('김민수')[0].numbers).toHaveLength(2);
});

test('a number is named however it was saved', () => {
  const numbers = ['+821045678901', '+12133734253', '+821090001000'];
  expect(numbers.map(book.nameOf)).toEqual(['이민수', 'José', undefined]);
});

test('any name stays found at every keystroke, in full or by its initials', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 1 }), name => {
      const one = bookOf({ [name]: '010-2345-6789' });
      const keys = [...disassemble(name)];
      const typed = keys.map((_, at) => assemble(keys.slice(0, at + 1)));
      for (const query of [...typed, getChoseong(name)]) {
        expect(one.search(query)).toHaveLength(1);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
