import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, radius, space } from '../../constants';
import { selectOnline } from '../../store/device';
import Icon from '../Icon';
import Text from '../Text';

/** One line, because it stays pinned above a form with the keyboard open. */
export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  if (online) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      testID="offline-banner"
      style={[styles.banner, style]}
    >
      <Icon name="wifi-off" color={colors.gold} size={18} />
      <Text variant="strong" color={colors.gold} maxFontSizeMultiplier={1.5}>
        {t('common.offline')}
      </Text>
      <Text
        variant="small"
        color={colors.white}
        maxFontSizeMultiplier={1.5}
        style={styles.hint}
      >
        {t('common.offlineHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.charcoal,
  },
  hint: { flex: 1 },
});
