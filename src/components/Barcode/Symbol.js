import {
  BarcodeCreatorView,
  BarcodeFormat,
} from 'react-native-barcode-creator';
import { colors } from '../../constants';

/** The bare bars or squares, with no margin. */
export default function BarcodeSymbol({ format, value, width, height }) {
  return (
    <BarcodeCreatorView
      // iOS keeps its last picture when a format and a value arrive out of step.
      key={`${format} ${value}`}
      format={BarcodeFormat[format]}
      value={value}
      // Android's default colours are transparent.
      background={colors.white}
      foregroundColor={colors.black}
      style={{ width, height }}
    />
  );
}
