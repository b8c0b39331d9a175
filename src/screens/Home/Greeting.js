import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { seoulTime } from '../../../core/rules/index.js';
import { Gradient, Icon, IconButton, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';

// By Seoul's clock, like every time that the app shows.
function partOfDay(now) {
  const hour = parseInt(seoulTime(now), 10);
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export default function Greeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const name = useSelector(state => state.session.profile?.displayName);
  return (
    <View style={[styles.bar, { paddingTop: top + space.sm }]}>
      <Gradient colors={gradients.gold} style={styles.avatar}>
        <Icon name="contactless-payment" size={26} />
      </Gradient>
      <View style={styles.words}>
        <Text
          variant="caption"
          color={colors.textSoftOnDark}
          maxFontSizeMultiplier={1.3}
        >
          {t(`home.greeting.${partOfDay(new Date())}`)}
        </Text>
        <Text
          role="heading"
          variant="heading"
          color={colors.white}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {name ?? t('home.appName')}
        </Text>
      </View>
      <IconButton
        icon="headset"
        kind="glass"
        label={t('home.support')}
        onPress={() => navigation.navigate('Support')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: 11,
    paddingBottom: 10,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.graphite,
  },
  avatar: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});
