import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radius, space } from '../../constants';
import DialogHost from '../Dialog';
import IconButton from '../IconButton';
import Overlay from '../Overlay';
import Text from '../Text';
import ToastHost from '../Toast';

const RISE = 120;

/** A bottom sheet. Pass `scroll={false}` when the body is a list. */
export default function Sheet({ visible, ...props }) {
  return (
    <Overlay visible={visible} label={props.title} onDismiss={props.onClose}>
      <SheetBody {...props} />
      {/* A native modal covers the root's hosts, so it carries its own. */}
      {visible && <DialogHost />}
      {visible && <ToastHost />}
    </Overlay>
  );
}

function SheetBody({
  title,
  onClose,
  scroll = true,
  footer,
  testID,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  useEffect(() => {
    offset.value = withTiming(0, { duration: motion.calm });
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.anchor, { paddingTop: top + space.xl }]}
    >
      <Animated.View
        testID={testID}
        style={[styles.sheet, { paddingBottom: bottom }, style, rising]}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            kind="sand"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  footer: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
});
