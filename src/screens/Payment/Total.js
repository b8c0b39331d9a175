import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import useLargeText from '../../utils/useLargeText';

export default function Total({ charged, detail }) {
  const { t } = useTranslation();
  const roomy = !useLargeText();
  return (
    <Gradient
      accessible
      colors={gradients.balanceCard}
      testID="total"
      style={[styles.panel, roomy && styles.row]}
    >
      <View style={roomy && styles.words}>
        <Text variant="label" color={colors.gold}>
          {t('payment.total')}
        </Text>
        {detail ? (
          <Text variant="small" color={colors.textSoftOnDark}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="money" color={colors.white}>
        {won(charged)}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
