import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Gradient from '.';

test('the library’s view gets no padding, border or children, which iOS would clip', () => {
  render(
    <Gradient colors={['red', 'blue']} style={styles.padded} testID="panel">
      <Text>₩12,000</Text>
    </Gradient>,
  );

  const { style, children } = screen.UNSAFE_getByType(LinearGradient).props;
  expect([style, children]).toEqual([StyleSheet.absoluteFill, undefined]);
  expect(screen.getByTestId('panel')).toHaveStyle(styles.padded);
  expect(screen.getByTestId('panel')).toHaveTextContent('₩12,000');
});

const styles = StyleSheet.create({ padded: { padding: 16, borderWidth: 1 } });
