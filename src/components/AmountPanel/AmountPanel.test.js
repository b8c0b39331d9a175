import { render, screen } from '@testing-library/react-native';
import AmountPanel from '.';
import i18n from '../../i18n';

test.each([
  ['ko', '원', /₩/],
  ['en', '₩', /원/],
])('in %s, the only unit is %s', async (language, unit, other) => {
  await i18n.changeLanguage(language);
  render(<AmountPanel value="10,000" onChange={() => {}} />);

  const alsoHidden = { includeHiddenElements: true };
  expect(screen.getAllByText(unit, alsoHidden)).toHaveLength(1);
  expect(screen.queryAllByText(other, alsoHidden)).toHaveLength(0);
});
