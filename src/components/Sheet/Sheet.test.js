import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Button, confirm, DialogHost, Sheet } from '..';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => ({
  useIsFocused: jest.fn(() => true),
}));

const modals = () => screen.UNSAFE_queryAllByType(Modal);

let clock = 0;
function tap(element, { after = 1000, pageY = 700 } = {}) {
  clock += after;
  const nativeEvent = { timestamp: clock, pageX: 100, pageY };
  fireEvent.press(element, { nativeEvent });
}

function ask() {
  const onAnswer = jest.fn();
  act(() => {
    confirm({ title: 'Sure?' }).then(onAnswer);
  });
  return onAnswer;
}

test('a double tap acts once, even when its second tap lands on another control', () => {
  const [save, add] = [jest.fn(), jest.fn()];
  render(
    <>
      <Button label="Save" onPress={save} />
      <Button label="Add" onPress={add} />
    </>,
  );

  tap(screen.getByText('Save'));
  tap(screen.getByText('Save'), { after: 120 });
  tap(screen.getByText('Add'), { after: 120, pageY: 710 });
  expect([save.mock.calls.length, add.mock.calls.length]).toEqual([1, 0]);

  tap(screen.getByText('Add'), { after: 120, pageY: 400 });
  tap(screen.getByText('Add'), { after: 600, pageY: 400 });
  expect(add).toHaveBeenCalledTimes(2);
});

test('a tap on the scrim closes a sheet only once it has been seen', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  const onClose = jest.fn();
  render(<Sheet visible title="Pay" onClose={onClose} />);
  const scrim = screen.getByTestId('scrim', { includeHiddenElements: true });

  tap(scrim);
  expect(onClose).not.toHaveBeenCalled();

  now.mockReturnValue(1000);
  tap(scrim);
  expect(onClose).toHaveBeenCalledTimes(1);
  now.mockRestore();
});

test('a question over a sheet opens no second modal, and takes the back key', async () => {
  const onClose = jest.fn();
  render(
    <>
      <DialogHost />
      <Sheet visible title="Rename" onClose={onClose} />
    </>,
  );

  const onAnswer = ask();
  expect(screen.getByText('Sure?')).toBeVisible();
  expect(modals()).toHaveLength(1);
  await act(async () => modals()[0].props.onRequestClose());

  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(onClose).not.toHaveBeenCalled();
});

test('on iOS a dialog gives its answer only once its modal has gone', async () => {
  render(<DialogHost />);
  const onAnswer = ask();

  await act(async () => tap(screen.getByText('OK')));
  expect(modals()[0].props.visible).toBe(false);
  expect(onAnswer).not.toHaveBeenCalled();

  await act(async () => modals()[0].props.onDismiss());
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('a sheet is not shown while another screen covers its own', () => {
  useIsFocused.mockReturnValue(false);

  render(<Sheet visible title="Rename" onClose={() => {}} />);

  expect(screen.queryByText('Rename')).toBeNull();
});
