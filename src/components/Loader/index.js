import { useEffect } from 'react';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import Text from '../Text';

/**
 * A Screen's `overlay` while money moves: it takes touches and the back key. It
 * is not a native modal, so a sheet or dialog can open the moment it goes.
 */
export default function Loader({ visible = true, caption }) {
  useEffect(() => {
    const backKey = BackHandler.addEventListener(
      'hardwareBackPress',
      () => visible,
    );
    return () => backKey.remove();
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <View accessibilityViewIsModal testID="loader" style={styles.scrim}>
      <View accessible role="alert" aria-live="assertive" style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.navy} />
        <Text center variant="strong">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  card: {
    minWidth: 180,
    gap: space.lg,
    padding: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
});
