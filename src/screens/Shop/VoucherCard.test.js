import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import records from '../../api/memoryRecords';
import { startApp } from '../../store/testing/phone';
import VoucherCard from './VoucherCard';

jest.mock('../../device/clipboard', () => ({}));
jest.mock('../../device/share', () => ({}));
jest.mock('../../utils/contacts', () => ({}));

test.each([
  ['FAILING', 'ACTIVE', ['The text has not gone out yet']],
  ['NOT_SENT', 'ACTIVE', ['The text was not sent']],
  ['WAITING', 'ACTIVE', []],
  ['SENT', 'ACTIVE', []],
  ['FAILING', 'USED', []],
])(
  'a gift whose text is %s, while %s, says %j',
  async (giftText, status, said) => {
    const { store } = await startApp();
    const voucher = {
      ...records.getOrder.voucher,
      gift: true,
      giftText,
      status,
    };
    render(
      <Provider store={store}>
        <VoucherCard {...voucher} />
      </Provider>,
    );

    const notices = screen.queryAllByText(/^The text/);
    expect(notices.map(({ props }) => props.children)).toEqual(said);
    expect(screen.queryAllByText(/code yourself/)).toHaveLength(said.length);
  },
);
