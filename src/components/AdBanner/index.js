import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';

/** The banner slot. It holds a placeholder, as no ad network is used. */
export default function AdBanner() {
  const { t } = useTranslation();
  return (
    <View accessible testID="ad-banner" style={styles.slot}>
      <Icon name="bullhorn-outline" color={colors.goldText} size={24} />
      <View style={styles.words}>
        <Text variant="label" color={colors.goldText}>
          {t('rewards.ad.label')}
        </Text>
        <Text variant="small" color={colors.textSoft}>
          {t('rewards.ad.placeholder')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.sand,
  },
  words: { flex: 1 },
});
