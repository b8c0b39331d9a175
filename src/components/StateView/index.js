import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import Button from '../Button';
import IconWell from '../IconWell';
import Text from '../Text';

/**
 * What stands in for content: `state` is 'loading', 'empty' or 'error'.
 * `action` is a Button's props; `onRetry` is short for a "Try again" one.
 */
export default function StateView({
  state = 'empty',
  icon = state === 'error' ? 'alert-circle-outline' : 'tray',
  title,
  message,
  action,
  onRetry,
  testID,
  style,
}) {
  const { t } = useTranslation();
  if (state === 'loading') {
    return (
      <View testID={testID} style={[styles.view, style]}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.goldText}
        />
      </View>
    );
  }
  const failed = state === 'error';
  const button = onRetry
    ? { label: t('common.retry'), onPress: () => onRetry() }
    : action;
  return (
    <View aria-live="polite" testID={testID} style={[styles.view, style]}>
      <IconWell
        icon={icon}
        tone={failed ? 'error' : 'gold'}
        size={60}
        style={styles.well}
      />
      <Text center variant="heading">
        {title ?? t('common.failed')}
      </Text>
      {message ? (
        <Text center variant="small" color={colors.textSoft}>
          {message}
        </Text>
      ) : null}
      {button && <Button compact style={styles.button} {...button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xl,
  },
  well: { marginBottom: space.sm, borderWidth: 1, borderColor: colors.line },
  button: { marginTop: space.md, paddingHorizontal: space.xl },
});
