import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import records from '../../api/memoryRecords';
import { startApp } from '../../store/testing/phone';
import Stakes from './Stakes';

test('deletion warns of a paid voucher only while it has no code', async () => {
  const { store } = await startApp();
  const withIssuing = issuing => (
    <Provider store={store}>
      <Stakes stakes={{ ...records.getStakes, issuing }} />
    </Provider>
  );

  render(withIssuing(1500));
  expect(screen.getByText(/paid ₩1,500 .* no code yet/)).toBeTruthy();

  screen.rerender(withIssuing(0));
  expect(screen.queryByText(/no code yet/)).toBeNull();
});
