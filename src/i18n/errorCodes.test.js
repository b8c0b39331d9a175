import { readdirSync, readFileSync } from 'node:fs';
import errors from './en/errors';

// Where the phone makes errors of its own. The server words its refusals itself.
const FOLDERS = ['src/api', 'src/device', 'src/flows', 'src/store/money'];
const MAKES_A_CODE =
  /(?<=(?:flowError|codedError|failingAs|failure|unanswered)\(\s*'|\(code = ')[A-Z_]+|(?<=')NFC_[A-Z_]+/g;

const files = [
  'core/card/errors.js',
  ...FOLDERS.flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(name => name.endsWith('.js') && !name.includes('test'))
      .map(name => `${folder}/${name}`),
  ),
];

test('every error code that the phone makes has a text', () => {
  const codes = files.flatMap(
    file => readFileSync(file, 'utf8').match(MAKES_A_CODE) ?? [],
  );

  expect(codes).toEqual(
    expect.arrayContaining(['NO_REPLY', 'WRONG_CARD', 'CARD_MOVED', 'NFC_OFF']),
  );
  expect(codes.filter(code => !errors[code])).toEqual([]);
});
