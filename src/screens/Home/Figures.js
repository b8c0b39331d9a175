import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Icon, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectLastCard } from '../../store/cards';
import { selectProfile } from '../../store/server/session';
import { lastMonths } from '../../utils/spending';
import useLargeText from '../../utils/useLargeText';

export default function Figures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useMoneyAction();
  const largeText = useLargeText();
  const profile = useSelector(selectProfile);
  const card = useSelector(selectLastCard);
  return (
    <View style={[styles.figures, !largeText && styles.row]}>
      <Figure
        icon="star-four-points-circle-outline"
        caption={t(profile ? 'home.rewardCash' : 'home.signInHint')}
        value={profile ? won(profile.rewardCash) : t('home.signIn')}
        onPress={() => open('Rewards')}
        testID="reward-cash"
      />
      {card?.spending.months.length > 0 && (
        <Figure
          icon="chart-bar"
          caption={t('cards.spending.thisMonth')}
          value={won(lastMonths(card.spending, 1)[0].total)}
          onPress={() =>
            navigation.navigate('CardDetail', { number: card.number })
          }
        />
      )}
    </View>
  );
}

function Figure({ icon, caption, value, ...props }) {
  return (
    <Panel style={styles.figure} {...props}>
      <View style={[styles.row, styles.line]}>
        <Icon name={icon} color={colors.goldText} size={16} />
        <Text variant="caption" color={colors.textSoft} style={styles.words}>
          {caption}
        </Text>
      </View>
      <View style={[styles.row, styles.line]}>
        <Text variant="title" color={colors.navy} style={styles.words}>
          {value}
        </Text>
        <Icon name="chevron-right" color={colors.goldText} size={20} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.md },
  row: { flexDirection: 'row' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '46%',
    gap: 2,
    paddingRight: space.sm,
    backgroundColor: colors.card,
  },
  line: { alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
