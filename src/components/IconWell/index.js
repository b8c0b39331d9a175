import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants';
import Icon from '../Icon';

export default function IconWell({ icon, tone = 'gold', size = 42, style }) {
  const { color, tint } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.well, shape, { backgroundColor: tint }, style]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
