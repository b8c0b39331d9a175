import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import isSecondTap from '../Touchable/isSecondTap';

// A tap this soon was aimed at what the scrim has just covered.
const SETTLE_MS = 500;

/** Dims all that is behind `children`. A tap on it calls `onDismiss`. */
export default function Scrim({ onDismiss, style, children, ...props }) {
  const [shownAt] = useState(Date.now);
  function dismiss({ nativeEvent }) {
    if (!isSecondTap(nativeEvent) && Date.now() - shownAt > SETTLE_MS) {
      onDismiss();
    }
  }
  return (
    <View style={[styles.scrim, style]} {...props}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
        testID="scrim"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
});
