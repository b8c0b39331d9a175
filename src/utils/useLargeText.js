import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT } from '../constants';

/** Whether text is so large that what sits side by side must be stacked. */
export default function useLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}
