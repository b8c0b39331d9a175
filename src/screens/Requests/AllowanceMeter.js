import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius } from '../../constants';

/** What is left of this month's allowance, in words and as a bar that empties. */
export default function AllowanceMeter({ allowance }) {
  const { t } = useTranslation();
  const { left, used, monthlyLimit } = allowance;
  return (
    <View accessible testID="allowance" style={styles.meter}>
      <Text variant="heading">{t('payees.allowance.left', { left })}</Text>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${(100 * left) / monthlyLimit}%` }]}
        />
      </View>
      <Text variant="caption" color={colors.textSoft}>
        {t('payees.allowance.used', { used, monthlyLimit })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.goldEdge,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.navy },
});
