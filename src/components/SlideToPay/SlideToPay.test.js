import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import SlideToPay from '.';

jest.mock('../../utils/useBackStep', () => ({ useNoBackSwipe() {} }));

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])("%s's double tap pays, unless it is disabled", (_reader, event) => {
  const onConfirm = jest.fn();
  render(<SlideToPay disabled label="Pay" onConfirm={onConfirm} />);
  fireEvent(screen.getByRole('button'), event);
  expect(onConfirm).not.toHaveBeenCalled();

  screen.rerender(<SlideToPay label="Pay" onConfirm={onConfirm} />);
  fireEvent(screen.getByRole('button'), event);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
