import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../constants';
import Header from '../Header';
import OfflineBanner from '../OfflineBanner';

/**
 * A page: header, body and pinned footer, clear of the system bars and the
 * keyboard. Pass `scroll={false}` when the body is a List or tabs.
 */
export default function Screen({
  title,
  action,
  onBack,
  header = <Header title={title} action={action} onBack={onBack} />,
  needsNetwork = false,
  scroll = true,
  footer,
  overlay,
  contentStyle,
  testID,
  children,
}) {
  const { bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const clearOfHomeBar = { paddingBottom: space.lg + bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.page, sides]}
    >
      {header}
      {needsNetwork && <OfflineBanner style={styles.banner} />}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && clearOfHomeBar,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
      {overlay}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  banner: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    marginBottom: space.xs,
  },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
