import { useIsFocused } from '@react-navigation/native';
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
import { InlineDialog } from '../Dialog';
import { useQuestion } from '../Dialog/questions';
import IconButton from '../IconButton';
import Overlay from '../Overlay';
import Text from '../Text';
import ToastHost from '../Toast';

const RISE = 120;

/**
 * A bottom sheet, shown only while its screen is on top: a held card or a link
 * can open another at any time. Pass `scroll={false}` when the body is a list.
 */
export default function Sheet({ visible = true, ...props }) {
  const shown = useIsFocused() && Boolean(visible);
  // A native modal covers the root's dialogs and toasts, so it hosts its own.
  const question = useQuestion(shown);
  return (
    <Overlay
      visible={shown}
      label={props.title}
      onDismiss={question ? () => question.answer(false) : props.onClose}
    >
      <SheetBody {...props} covered={Boolean(question)} />
      {question && <InlineDialog key={question.id} question={question} />}
      {shown && <ToastHost />}
    </Overlay>
  );
}

function SheetBody({
  title,
  onClose,
  scroll = true,
  footer,
  covered,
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
      aria-hidden={covered}
      inert={covered}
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
