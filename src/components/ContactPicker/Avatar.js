import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';

/** A person's initial, or a figure when they have no name. */
export default function Avatar({ name, size = 40, style }) {
  const initial = name?.match(/[A-Za-zÀ-žㄱ-ㅎ가-힣]/)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size }, style]}
    >
      {initial ? (
        <Text
          variant={size > 44 ? 'title' : 'heading'}
          color={colors.navy}
          maxFontSizeMultiplier={1.2}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={Math.round(size * 0.56)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
});
