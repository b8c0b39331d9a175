import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import { layOutBarcode, shrink } from './layout';
import BarcodeSymbol from './Symbol';

/**
 * Black on white with its quiet zone, as large as `room` {width, height} allows.
 * A `small` one keeps the same frame, so that nothing around it moves.
 */
export default function Barcode({ format, value, room, small, label }) {
  const full = layOutBarcode(format, value, room);
  const { width, height, quiet, turned } = small ? shrink(full) : full;
  const margin = format === 'QR' || turned ? quiet : space.lg;
  const frame = { height: (turned ? full.width : full.height) + 2 * margin };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="barcode"
      style={[styles.frame, frame]}
    >
      <View style={[{ width, height }, turned && styles.turned]}>
        <BarcodeSymbol {...{ format, value, width, height }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  turned: { transform: [{ rotate: '90deg' }] },
});
