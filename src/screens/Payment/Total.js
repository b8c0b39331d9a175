import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import { Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';

export default function Total({ charged, detail }) {
  const { t } = useTranslation();
  return (
    <Gradient
      accessible
      colors={gradients.balanceCard}
      testID="total"
      style={styles.panel}
    >
      <Text variant="label" color={colors.gold}>
        {t('payment.total')}
      </Text>
      <Text variant="money" color={colors.white}>
        {won(charged)}
      </Text>
      {detail ? (
        <Text variant="small" color={colors.textSoftOnDark}>
          {detail}
        </Text>
      ) : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
});
