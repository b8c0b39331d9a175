import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Screen, Text } from '../../components';
import BusinessDetails from '../../components/BusinessDetails';
import { colors, radius, space } from '../../constants';
import useLargeText from '../../utils/useLargeText';

/** What the steps share: the sand backdrop, a tile, a headline and a card. */
export default function Page({
  icon,
  headline,
  lead,
  strong,
  notice,
  below,
  showsBusiness,
  children,
  ...screen
}) {
  const { t } = useTranslation();
  // Large text needs the tile's room, to keep the field and its error in view.
  const roomy = !useLargeText();
  return (
    <Screen needsNetwork title={t('signIn.title')} testID="sign-in" {...screen}>
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.above]} />
        <View style={[styles.circle, styles.below]} />
      </View>
      {notice}
      <View style={styles.heading}>
        {roomy && (
          <View style={styles.tile}>
            <Icon name={icon} color={colors.gold} size={30} />
          </View>
        )}
        <Text
          center
          role="heading"
          aria-level={2}
          variant={roomy ? 'hero' : 'title'}
          color={colors.navy}
        >
          {headline}
        </Text>
        <Text center color={colors.textSoft}>
          {lead}
          {strong && (
            <Text variant="heading" color={colors.navy}>{`\n${strong}`}</Text>
          )}
        </Text>
      </View>
      <View style={styles.card}>{children}</View>
      <Text center variant="caption" color={colors.textSoft}>
        {below}
      </Text>
      {showsBusiness && <BusinessDetails />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  above: { width: 250, height: 250, top: 12, right: -130 },
  below: { width: 200, height: 200, bottom: -60, left: -70 },
  heading: { alignItems: 'center', gap: 6, paddingHorizontal: space.sm },
  tile: {
    margin: space.sm,
    padding: 15,
    borderRadius: 18,
    backgroundColor: colors.navy,
  },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: space.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
